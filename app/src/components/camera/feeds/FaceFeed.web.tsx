import { cutPortrait, inspectFaces, pictureSource, type Picture } from '@school-safety/core/face';
import type { FaceFeedProps, FrameReading } from '../../../services/camera/camera-types';
import { loadOnce } from '../../../services/camera/load-once';
import { Webcam } from './Webcam.web';

// Some 15 MB, which only those who open a face camera download.
const loadEngine = loadOnce(async () =>
  (await import('../../../services/camera/face-engine.web')).loadFaceEngine(),
);

async function readPicture(picture: Picture, wantsPortrait: boolean): Promise<FrameReading> {
  const engine = await loadEngine();
  const source = pictureSource(picture);
  const face = inspectFaces(await engine.findNearestFaces(picture), source);
  if (face.advice) {
    return { sighting: face };
  }
  return {
    sighting: { advice: null, spot: face.spot, vector: await engine.describe(face.pixels) },
    portrait: wantsPortrait ? cutPortrait(face, source) : undefined,
  };
}

export function FaceFeed({ wantsPortrait, onReading, ...feed }: FaceFeedProps) {
  return (
    <Webcam {...feed} onFrame={picture => readPicture(picture, wantsPortrait).then(onReading)} />
  );
}
