import { followFace, forSending, NO_TRACK, type FaceSample } from '@school-safety/core/face';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { FrameReading } from '../../services/camera/camera-types';
import { FACE_MODEL_ID } from '../../services/camera/face-model';
import { CameraFrame, type CameraProps } from './CameraFrame';
import { FaceFeed } from './feeds/FaceFeed';
import { useFaceHint } from './useFaceHint';

interface FaceScanCameraProps extends CameraProps {
  /** Called once for each person who steps up. */
  onScan: (sample: FaceSample) => void;
}

export function FaceScanCamera({ onScan, ...camera }: FaceScanCameraProps) {
  const { t } = useTranslation('camera');
  const [isScanned, setIsScanned] = useState(false);
  const { hint, advise } = useFaceHint(t(isScanned ? 'scanned' : 'holdStill'));
  const current = useRef(NO_TRACK);

  function follow({ sighting }: FrameReading) {
    const { track, scan } = followFace(current.current, sighting, {
      now: performance.now(),
      paused: camera.paused,
    });
    current.current = track;
    advise(sighting.advice);
    setIsScanned(track.scanned !== null && track.frames.length === 0);
    if (scan) {
      onScan({ vector: forSending(scan), modelId: FACE_MODEL_ID });
    }
  }

  return (
    <CameraFrame
      {...camera}
      guide="face"
      hint={hint}
      renderFeed={feed => <FaceFeed {...feed} wantsPortrait={false} onReading={follow} />}
    />
  );
}
