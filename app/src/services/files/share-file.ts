import type { ExportedFile } from '@school-safety/core/office';
import { Platform } from 'react-native';
import Share from 'react-native-share';

/** Offers a file through the phone's share sheet. Closing the sheet is no error. */
export async function shareFile({ fileName, mediaType, base64 }: ExportedFile): Promise<void> {
  await Share.open({
    url: `data:${mediaType};base64,${base64}`,
    type: mediaType,
    // Android adds the extension of the media type itself; iOS takes the name as it is.
    filename: Platform.OS === 'android' ? fileName.replace(/\.\w+$/, '') : fileName,
    // The library's file provider serves the internal cache, and other apps cannot read it.
    useInternalStorage: true,
    failOnCancel: false,
  });
}
