import type { Picture } from '@school-safety/core/face';
import { fromByteArray } from 'base64-js';
import { Images, type Image } from 'react-native-nitro-image';
import { JPEG_QUALITY } from './camera-types';

/** Gives base64, and disposes of the image. */
export function imageToJpeg(image: Image): string {
  try {
    return fromByteArray(new Uint8Array(image.toEncodedImageData('jpg', JPEG_QUALITY).buffer));
  } finally {
    image.dispose();
  }
}

/** Takes RGBA and gives base64. */
export function pictureToJpeg({ data, width, height }: Picture): string {
  const { buffer } = Uint8Array.from(data);
  return imageToJpeg(Images.loadFromRawPixelData({ buffer, width, height, pixelFormat: 'RGBA' }));
}
