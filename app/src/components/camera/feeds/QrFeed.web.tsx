import type { Picture } from '@school-safety/core/face';
import type { QrFeedProps } from '../../../services/camera/camera-types';
import { Webcam } from './Webcam.web';

export function QrFeed({ onCode, ...feed }: QrFeedProps) {
  async function read({ data, width, height }: Picture) {
    const { default: findCode } = await import('jsqr');
    const code = findCode(new Uint8ClampedArray(data), width, height);
    if (code?.data) {
      onCode(code.data);
    }
  }
  return <Webcam {...feed} onFrame={read} />;
}
