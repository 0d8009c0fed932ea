import type { PhotoFeedProps } from '../../../services/camera/camera-types';
import { pictureToJpeg } from '../../../services/camera/jpeg';
import { Webcam } from './Webcam.web';

export function PhotoFeed({ onReady, ...feed }: PhotoFeedProps) {
  return <Webcam {...feed} onStarted={grab => onReady(async () => pictureToJpeg(grab()))} />;
}
