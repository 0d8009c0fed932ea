import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { pickPhoto } from '../../services/photos/photo-picker';
import { Sheet } from './Sheet';

jest.useFakeTimers();

test('on iOS nested sheets use no Modal, and step aside while the gallery is open', async () => {
  let backOut;
  ImagePicker.openPicker.mockReturnValue(new Promise((_, reject) => (backOut = reject)));
  render(
    <Sheet title="Outer" onClose={jest.fn()}>
      <Sheet title="Inner" onClose={jest.fn()} />
    </Sheet>,
  );
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  expect(screen.getByText('Inner')).toBeVisible();

  await act(async () => void pickPhoto());
  expect(screen.getByText('Outer')).not.toBeVisible();
  await act(async () => backOut({ code: 'E_PICKER_CANCELLED' }));
  expect(screen.getByText('Inner')).toBeVisible();
});

test("Android's back button closes a sheet", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onClose = jest.fn();
  render(<Sheet title="Outer" onClose={onClose} />);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(onClose).toHaveBeenCalledTimes(1);
});
