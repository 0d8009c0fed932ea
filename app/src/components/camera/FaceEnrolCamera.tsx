import type { FaceSample } from '@school-safety/core/face';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FrameReading } from '../../services/camera/camera-types';
import { FACE_MODEL_ID } from '../../services/camera/face-model';
import { pictureToJpeg } from '../../services/camera/jpeg';
import { showToast } from '../../services/feedback/toasts';
import { CameraFrame, type CameraProps } from './CameraFrame';
import { FaceFeed } from './feeds/FaceFeed';
import { useFaceHint } from './useFaceHint';

export interface FaceCapture extends FaceSample {
  /** A small JPEG in base64. */
  portrait: string;
}

interface FaceEnrolCameraProps extends CameraProps {
  /** Called with the first good frame after each press of the shutter. */
  onCapture: (capture: FaceCapture) => void;
  /** Shown while the face is good. */
  prompt?: string;
}

/** A press lapses after a few seconds, or it would catch whoever steps up next. */
const FRAMES_PER_PRESS = 20;

export function FaceEnrolCamera({ onCapture, prompt, ...camera }: FaceEnrolCameraProps) {
  const { t } = useTranslation('camera');
  const { hint, advise, isStarting } = useFaceHint(prompt ?? t('ready'));
  const [isPressed, setIsPressed] = useState(false);
  const framesLeft = useRef(0);

  function waitFor(frames: number) {
    framesLeft.current = frames;
    setIsPressed(frames > 0);
  }

  function capture({ sighting, portrait }: FrameReading) {
    advise(sighting.advice);
    if (framesLeft.current === 0 || camera.paused) {
      waitFor(0);
    } else if (!sighting.advice && portrait) {
      waitFor(0);
      const { vector } = sighting;
      onCapture({ vector, modelId: FACE_MODEL_ID, portrait: pictureToJpeg(portrait) });
    } else {
      waitFor(framesLeft.current - 1);
      if (framesLeft.current === 0) {
        showToast({ tone: 'warning', title: t('notTaken'), body: hint.text });
      }
    }
  }

  return (
    <CameraFrame
      {...camera}
      guide="face"
      hint={hint}
      shutter={{ onPress: () => waitFor(FRAMES_PER_PRESS), busy: isPressed, disabled: isStarting }}
      renderFeed={feed => <FaceFeed {...feed} wantsPortrait={isPressed} onReading={capture} />}
    />
  );
}
