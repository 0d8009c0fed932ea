import type { ApiFailure } from '../api';

export interface PickedFile {
  name: string;
  /** In bytes, where the device knows it. */
  size: number | null;
  readBase64(): Promise<string>;
}

export const unreadableFile: ApiFailure = { status: 400, code: 'file_unreadable' };

export const base64Of = (blob: Blob): Promise<string> =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(unreadableFile);
    reader.readAsDataURL(blob);
  });
