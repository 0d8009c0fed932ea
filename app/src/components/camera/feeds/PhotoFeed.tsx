import { CommonResolutions, usePhotoOutput } from 'react-native-vision-camera';
import { PHOTO_MAX_SIDE, type PhotoFeedProps } from '../../../services/camera/camera-types';
import { imageToJpeg } from '../../../services/camera/jpeg';
import { Viewfinder } from './Viewfinder';

const OUTPUT = { containerFormat: 'jpeg', targetResolution: CommonResolutions.HD_4_3 } as const;

export function PhotoFeed({ onReady, ...feed }: PhotoFeedProps) {
  const output = usePhotoOutput(OUTPUT);

  async function shutter(): Promise<string> {
    const photo = await output.capturePhoto({}, {});
    const image = await photo.toImageAsync().finally(() => photo.dispose());
    try {
      const scale = Math.min(1, PHOTO_MAX_SIDE / Math.max(image.width, image.height));
      // Resizing also draws an iPhone's photo upright.
      return imageToJpeg(
        await image.resizeAsync(Math.round(image.width * scale), Math.round(image.height * scale)),
      );
    } finally {
      image.dispose();
    }
  }
  return <Viewfinder {...feed} output={output} onStarted={() => onReady(shutter)} />;
}
