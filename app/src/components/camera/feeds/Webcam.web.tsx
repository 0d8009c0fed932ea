import type { Picture } from '@school-safety/core/face';
import { useEffect, useEffectEvent, useRef } from 'react';
import {
  FRAME_REST_MS,
  PHOTO_MAX_SIDE,
  type FeedProps,
} from '../../../services/camera/camera-types';

interface WebcamProps extends FeedProps {
  /** Gets one frame at a time, as RGBA. */
  onFrame?: (picture: Picture) => Promise<void>;
  onStarted?: (grab: () => Picture) => void;
}

/** Grabs only the part that is on the screen: a passer-by beside it must not be scanned. */
function frameGrabber(video: HTMLVideoElement): () => Picture {
  const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error('This browser cannot read video frames');
  }
  return () => {
    const scale = Math.min(1, PHOTO_MAX_SIDE / Math.max(video.videoWidth, video.videoHeight));
    const [wholeWidth, wholeHeight] = [video.videoWidth * scale, video.videoHeight * scale];
    // A video on a screen that is being left has no size.
    const shape =
      video.clientHeight && video.clientWidth ? video.clientWidth / video.clientHeight : 1;
    const width = Math.ceil(Math.min(wholeWidth, wholeHeight * shape));
    const height = Math.ceil(Math.min(wholeHeight, wholeWidth / shape));
    const left = Math.round((width - wholeWidth) / 2);
    const top = Math.round((height - wholeHeight) / 2);
    Object.assign(context.canvas, { width, height });
    context.drawImage(video, left, top, wholeWidth, wholeHeight);
    return { data: context.getImageData(0, 0, width, height).data, width, height, format: 'RGBA' };
  };
}

export function Webcam({ facing, active, onFrame, onStarted, onProblem }: WebcamProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const started = useEffectEvent((grab: () => Picture) => onStarted?.(grab));
  const offerFrame = useEffectEvent((grab: () => Picture) => onFrame?.(grab()));

  useEffect(() => {
    const video = videoRef.current;
    if (!video || !active) {
      return;
    }
    let isOpen = true;
    const fail = (error: Error) =>
      isOpen && onProblem(error.name === 'NotFoundError' ? 'no_camera' : 'failed');
    const opening = navigator.mediaDevices.getUserMedia({
      video: { facingMode: facing === 'front' ? 'user' : 'environment' },
    });

    async function watch(screen: HTMLVideoElement, stream: MediaStream) {
      stream.getTracks()[0]?.addEventListener('ended', () => fail(new Error('Unplugged')));
      screen.srcObject = stream;
      await screen.play();
      const grab = frameGrabber(screen);
      started(grab);
      while (isOpen) {
        await offerFrame(grab);
        await new Promise(resume => setTimeout(resume, FRAME_REST_MS));
      }
    }
    opening.then(stream => (isOpen ? watch(video, stream) : undefined)).catch(fail);

    return () => {
      isOpen = false;
      opening.then(stream => stream.getTracks().forEach(track => track.stop()), fail);
    };
  }, [facing, active, onProblem]);

  return <video ref={videoRef} muted playsInline aria-hidden style={FILL} />;
}

const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;
