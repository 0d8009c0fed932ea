import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraFrame, type CameraProps } from './CameraFrame';
import { QrFeed } from './feeds/QrFeed';

interface QrCameraProps extends CameraProps {
  /** Called once each time a code is held up. */
  onCode: (text: string) => void;
}

const CODE_GONE_MS = 2000;

export function QrCamera({ onCode, ...camera }: QrCameraProps) {
  const { t } = useTranslation('camera');
  const reported = useRef({ text: '', lastSeen: 0 });

  function see(text: string) {
    const now = performance.now();
    const isStillThere =
      text === reported.current.text && now - reported.current.lastSeen < CODE_GONE_MS;
    if (isStillThere || !camera.paused) {
      reported.current = { text, lastSeen: now };
      if (!isStillThere) {
        onCode(text);
      }
    }
  }

  return (
    <CameraFrame
      {...camera}
      guide="code"
      hint={{ text: t('pointAtCode'), tone: 'info' }}
      renderFeed={feed => <QrFeed {...feed} onCode={see} />}
    />
  );
}
