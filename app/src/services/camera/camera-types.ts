import type { Picture, Sighting } from '@school-safety/core/face';

export type Facing = 'front' | 'back';
export type CameraProblem = 'no_camera' | 'failed';

/** What the frame round a camera tells the device's part of it. */
export interface FeedProps {
  facing: Facing;
  active: boolean;
  onProblem: (problem: CameraProblem) => void;
}

export interface FrameReading {
  sighting: Sighting;
  /** Only of a good face, and only when asked for. */
  portrait?: Picture;
}

export interface FaceFeedProps extends FeedProps {
  wantsPortrait: boolean;
  onReading: (reading: FrameReading) => void;
}

export interface QrFeedProps extends FeedProps {
  /** Called for every frame that holds a code. */
  onCode: (text: string) => void;
}

export interface PhotoFeedProps extends FeedProps {
  /** Hands over the shutter, which gives a base64 JPEG, once there is a picture. */
  onReady: (shutter: () => Promise<string>) => void;
}

/** The rest between frames that keeps a cheap phone cool through a morning. */
export const FRAME_REST_MS = 100;
export const PHOTO_MAX_SIDE = 800;
export const JPEG_QUALITY = 85;
