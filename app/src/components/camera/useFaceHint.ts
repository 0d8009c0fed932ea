import type { FaceAdvice } from '@school-safety/core/face';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Hint } from './CameraControls';

/** Turns each frame's advice into words, changing them only when two frames agree. */
export function useFaceHint(whenGood: string) {
  const { t } = useTranslation('camera');
  const [advice, setAdvice] = useState<FaceAdvice | 'starting' | null>('starting');
  const previous = useRef(advice);

  function advise(next: FaceAdvice | null) {
    if (next === previous.current || previous.current === 'starting') {
      setAdvice(next);
    }
    previous.current = next;
  }

  const isWaiting = advice === 'starting' || advice === 'no_face';
  const hint: Hint = advice
    ? { text: t(`advice.${advice}`), tone: isWaiting ? 'info' : 'warning' }
    : { text: whenGood, tone: 'good' };
  return { hint, advise, isStarting: advice === 'starting' };
}
