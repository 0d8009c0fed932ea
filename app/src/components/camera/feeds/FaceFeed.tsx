import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';
import { HybridFrameConverter, type Frame } from 'react-native-vision-camera';
import { useFaceDetector } from 'react-native-vision-camera-face-detector';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import modelAsset from '../../../../face-model/vector.tflite';
import {
  FRAME_REST_MS,
  type FaceFeedProps,
  type FrameReading,
} from '../../../services/camera/camera-types';
import { loadOnce } from '../../../services/camera/load-once';
import { readFrame } from '../../../services/camera/read-frame';
import { useFrames } from './useFrames';
import { Viewfinder } from './Viewfinder';

// The hook rebuilds its native detector whenever this changes identity.
const DETECTOR = { performanceMode: 'fast', runLandmarks: true, minFaceSize: 0.1 } as const;

/** One unreadable frame must not stop a gate, and nothing but unreadable frames must not pass. */
const MAX_FAILURES_IN_A_ROW = 10;

const loadModel = loadOnce(() => loadTensorflowModel(modelAsset, []));

export function FaceFeed({ wantsPortrait, onReading, ...feed }: FaceFeedProps) {
  const { onProblem } = feed;
  const detector = useFaceDetector(DETECTOR);
  const [model, setModel] = useState<TfliteModel>();
  useEffect(() => {
    loadModel().then(setModel, () => onProblem('failed'));
  }, [onProblem]);

  const latest = useRef({ onReading, failures: 0 });
  latest.current.onReading = onReading;
  const receive = useCallback(
    (reading: FrameReading | null) => {
      latest.current.failures = reading ? 0 : latest.current.failures + 1;
      if (reading) {
        latest.current.onReading(reading);
      } else if (latest.current.failures >= MAX_FAILURES_IN_A_ROW) {
        onProblem('failed');
      }
    },
    [onProblem],
  );

  const onFrame = useMemo(() => {
    const converterMirrors = Platform.OS === 'android';
    const tools = model && { detector, model, converter: HybridFrameConverter, converterMirrors };
    const restsUntil = createSynchronizable(0);
    return (frame: Frame) => {
      'worklet';
      try {
        if (tools && performance.now() >= restsUntil.getDirty()) {
          scheduleOnRN(receive, readFrame(frame, tools, wantsPortrait));
          restsUntil.setBlocking(performance.now() + FRAME_REST_MS);
        }
      } catch (error) {
        scheduleOnRN(receive, null);
        throw error;
      } finally {
        // The camera stalls until it has its frame back.
        frame.dispose();
      }
    };
  }, [detector, model, receive, wantsPortrait]);

  // A passer-by whom the guard cannot see must not be scanned.
  return <Viewfinder {...feed} uncropped output={useFrames(onFrame)} />;
}
