import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../services/feedback/toasts';
import { CameraFrame, type CameraProps } from './CameraFrame';
import { PhotoFeed } from './feeds/PhotoFeed';

interface PhotoCameraProps extends CameraProps {
  onPhoto: (base64Jpeg: string) => void;
}

export function PhotoCamera({ onPhoto, ...camera }: PhotoCameraProps) {
  const { t } = useTranslation('camera');
  const [device, setDevice] = useState<{ shutter: () => Promise<string> }>();
  const [busy, setBusy] = useState(false);

  function takePhoto() {
    setBusy(true);
    device
      ?.shutter()
      .then(onPhoto, () => showToast({ tone: 'danger', title: t('notTaken') }))
      .finally(() => setBusy(false));
  }

  return (
    <CameraFrame
      {...camera}
      guide="face"
      hint={{ text: t('fitFace'), tone: 'info' }}
      shutter={{ onPress: takePhoto, busy, disabled: !device }}
      renderFeed={feed => <PhotoFeed {...feed} onReady={shutter => setDevice({ shutter })} />}
    />
  );
}
