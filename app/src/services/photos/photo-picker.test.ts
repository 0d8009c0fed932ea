import ImagePicker from 'react-native-image-crop-picker';
import { describeError } from '../api';
import { pickPhoto } from './photo-picker';

test('a picked photo comes as base64, and its file is deleted', async () => {
  ImagePicker.openPicker.mockResolvedValue({ data: 'QUJD', mime: 'image/jpeg' });
  expect(await pickPhoto()).toEqual({ base64: 'QUJD', uri: 'data:image/jpeg;base64,QUJD' });
  expect(ImagePicker.clean).toHaveBeenCalled();
});

test('backing out is no error', async () => {
  ImagePicker.openPicker.mockRejectedValue({ code: 'E_PICKER_CANCELLED' });
  expect(await pickPhoto()).toBeNull();
});

test('a refused gallery says what to do', async () => {
  ImagePicker.openPicker.mockRejectedValue({ code: 'E_NO_LIBRARY_PERMISSION' });
  expect(await pickPhoto().catch(describeError)).toMatch(/Allow it in the phone's settings/);
});
