import type { ExportedFile } from '@school-safety/core/office';

/** A browser downloads the file. */
export async function shareFile({ fileName, mediaType, base64 }: ExportedFile): Promise<void> {
  const href = `data:${mediaType};base64,${base64}`;
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}
