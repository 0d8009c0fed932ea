import type { ApiFailure } from '../api';
import { chooseFile } from '../files/choose-file.web';
import { PICKED_SIDE, type PickedPhoto } from './picked-photo';

const unreadable: ApiFailure = { status: 400, code: 'invalid_photo' };

/** The middle square of a chosen image, or null when the user backs out. */
export async function pickPhoto(): Promise<PickedPhoto | null> {
  const file = await chooseFile('image/*');
  if (!file) {
    return null;
  }
  const image = await createImageBitmap(file).catch(() => Promise.reject(unreadable));
  const side = Math.min(image.width, image.height);
  const [left, top] = [(image.width - side) / 2, (image.height - side) / 2];
  const canvas = Object.assign(document.createElement('canvas'), {
    width: PICKED_SIDE,
    height: PICKED_SIDE,
  });
  canvas.getContext('2d')?.drawImage(image, left, top, side, side, 0, 0, PICKED_SIDE, PICKED_SIDE);
  const uri = canvas.toDataURL('image/jpeg', 0.85);
  return { uri, base64: uri.slice(uri.indexOf(',') + 1) };
}
