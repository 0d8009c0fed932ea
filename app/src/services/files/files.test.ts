import { pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { pickSpreadsheet } from './document-picker';
import { shareFile } from './share-file';

describe('picking a spreadsheet', () => {
  const files = { 'content://downloads/7': 'TmFtZQ==' };
  beforeAll(() => {
    global.XMLHttpRequest = class {
      open(_method, uri) {
        this.response = files[uri];
      }
      send() {
        return this.response && this.responseType === 'blob' ? this.onload() : this.onerror();
      }
    };
    global.FileReader = class {
      readAsDataURL(blob) {
        this.result = `data:text/csv;base64,${blob}`;
        this.onload();
      }
    };
  });

  it('gives its name and size before any of it is read', async () => {
    pick.mockResolvedValue([{ uri: 'content://downloads/7', name: 'list.csv', size: 4 }]);
    const file = await pickSpreadsheet();
    expect(file).toMatchObject({ name: 'list.csv', size: 4 });
    expect(await file.readBase64()).toBe('TmFtZQ==');
  });

  it('says so when the file cannot be read', async () => {
    pick.mockResolvedValue([{ uri: 'content://drive/offline', name: null, size: null }]);
    const file = await pickSpreadsheet();
    await expect(file.readBase64()).rejects.toMatchObject({ code: 'file_unreadable' });
  });

  it('is no error when the user backs out', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await pickSpreadsheet()).toBeNull();
  });
});

it.each([
  ['android', 'register'],
  ['ios', 'register.csv'],
])('shares a file on %s under a name with one extension', async (os, filename) => {
  jest.replaceProperty(Platform, 'OS', os);
  await shareFile({ fileName: 'register.csv', mediaType: 'text/csv', base64: 'QQ==' });
  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ filename, url: 'data:text/csv;base64,QQ==', failOnCancel: false }),
  );
});
