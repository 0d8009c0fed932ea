import { errorCodes, isErrorWithCode, pick } from '@react-native-documents/picker';
import { base64Of, unreadableFile, type PickedFile } from './picked-file';

// React Native reads content:// and file:// only as a blob, and fetch() fails on the status 0
// that a local file may answer with.
const readBlob = (uri: string) =>
  new Promise<Blob>((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', uri);
    request.responseType = 'blob';
    request.onload = () => resolve(request.response);
    request.onerror = () => reject(unreadableFile);
    request.send();
  });

/** A spreadsheet from the phone or its cloud drives, or null when the user backs out. */
export async function pickSpreadsheet(): Promise<PickedFile | null> {
  try {
    // Any type: chat apps save a CSV file under types that a filter would grey out.
    const [{ uri, name, size }] = await pick({ mode: 'import' });
    return { name: name ?? '', size, readBase64: () => readBlob(uri).then(base64Of) };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw unreadableFile;
  }
}
