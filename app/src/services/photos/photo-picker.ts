import ImagePicker from 'react-native-image-crop-picker';
import type { ApiFailure } from '../api';
import { inSystemView } from '../device/system-view';
import { PICKED_SIDE, type PickedPhoto } from './picked-photo';

const accessDenied: ApiFailure = { status: 403, code: 'photo_access_denied' };
const unreadable: ApiFailure = { status: 400, code: 'invalid_photo' };

/** A square photo from the gallery, or null when the user backs out. */
export async function pickPhoto(): Promise<PickedPhoto | null> {
  try {
    const { data, mime } = await inSystemView(() =>
      ImagePicker.openPicker({
        mediaType: 'photo',
        cropping: true,
        width: PICKED_SIDE,
        height: PICKED_SIDE,
        compressImageQuality: 0.85,
        forceJpg: true,
        includeBase64: true,
      }),
    );
    // The cropped copy has no business staying on the phone.
    ImagePicker.clean().catch(() => {});
    return data ? { base64: data, uri: `data:${mime};base64,${data}` } : Promise.reject(unreadable);
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === 'E_PICKER_CANCELLED') {
      return null;
    }
    throw code === 'E_NO_LIBRARY_PERMISSION' ? accessDenied : unreadable;
  }
}
