import { cosine, templateOf } from '../matching/vectors';
import type { FaceSpot, Refusal } from './inspect';
import { distance } from './picture';
import type { FaceVector } from './vector';

export const FRAMES_PER_SCAN = 3;
/** A detector drops a frame now and then; a face missing for this long has left. */
export const FACE_GONE_MS = 700;
/** Frames of one face moments apart score well above what two people reach. */
const SAME_MOMENT = 0.88;
const SAME_PERSON = 0.8;
/** A face that moves further than this between frames, in its own sizes, is someone else's. */
const MAX_STEP = 0.75;

/** What one camera frame showed. */
export type Sighting = Refusal | { advice: null; spot: FaceSpot; vector: FaceVector };

export interface Track {
  spot: FaceSpot | null;
  missingSince: number | null;
  /** Good frames towards the next scan, all of one face. */
  frames: FaceVector[];
  /** The scan already made of whoever is standing there. */
  scanned: FaceVector | null;
}

export const NO_TRACK: Track = { spot: null, missingSince: null, frames: [], scanned: null };

function hasLeft({ spot, missingSince }: Track, sighting: Sighting, now: number): boolean {
  if (missingSince !== null && now - missingSince >= FACE_GONE_MS) {
    return true;
  }
  return (
    spot !== null &&
    sighting.spot !== null &&
    distance(spot.centre, sighting.spot.centre) > MAX_STEP * Math.max(spot.size, sighting.spot.size)
  );
}

/**
 * Follows the face in front of the camera and gives one scan for each person who steps up.
 * While `paused` it keeps following, so that nobody is scanned again for having waited.
 */
export function followFace(
  previous: Track,
  sighting: Sighting,
  { now, paused = false }: { now: number; paused?: boolean },
): { track: Track; scan: FaceVector | null } {
  const kept = hasLeft(previous, sighting, now) ? NO_TRACK : previous;
  const track = {
    ...kept,
    spot: sighting.spot ?? kept.spot,
    missingSince: sighting.advice === 'no_face' ? (kept.missingSince ?? now) : null,
  };
  if (sighting.advice === 'several_faces' || paused) {
    return { track: { ...track, frames: [] }, scan: null };
  }
  if (sighting.advice) {
    return { track, scan: null };
  }

  const { vector } = sighting;
  if (track.scanned && cosine(track.scanned, vector) >= SAME_PERSON) {
    return { track: { ...track, frames: [] }, scan: null };
  }
  const agrees = track.frames.every(frame => cosine(frame, vector) >= SAME_MOMENT);
  const frames = agrees ? [...track.frames, vector] : [vector];
  if (frames.length < FRAMES_PER_SCAN) {
    return { track: { ...track, frames }, scan: null };
  }
  const scan = Array.from(templateOf(frames));
  return { track: { ...track, frames: [], scanned: scan }, scan };
}
