import { chooseFile } from './choose-file.web';
import { base64Of, type PickedFile } from './picked-file';

export async function pickSpreadsheet(): Promise<PickedFile | null> {
  const file = await chooseFile('.csv,.tsv,.txt,.xlsx,.xls');
  return file ? { name: file.name, size: file.size, readBase64: () => base64Of(file) } : null;
}
