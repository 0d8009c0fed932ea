import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Keychain from 'react-native-keychain';
import { App } from '../../App';
import { fakeServer } from '../testing/fake-server';

const user = {
  id: 'u1',
  name: 'Meera Nair',
  phone: '+919876543210',
  roles: ['public'],
  language: 'en',
  staff: null,
};
const ANSWERS = {
  '/auth/otp/request': { phone: user.phone },
  '/auth/otp/verify': { accessToken: 'access', refreshToken: 'refresh', user },
  '/me': user,
};

jest.useFakeTimers();

// The browser tests load the .web twins; this one starts the app with the phone's own modules.
test('on a phone the app starts, signs in to Home, and keeps its tokens in the keychain', async () => {
  fakeServer(({ url }) => ANSWERS[url] && { data: ANSWERS[url] });
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Mobile number'), '98765 43210');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '१२३४५६');
  fireEvent.press(await screen.findByRole('button', { name: 'Continue' }));

  expect(await screen.findByRole('button', { name: 'Send SOS' })).toBeOnTheScreen();
  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'school-safety.tokens',
    JSON.stringify({ accessToken: 'access', refreshToken: 'refresh' }),
    expect.objectContaining({
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  );
  await act(() => jest.advanceTimersByTimeAsync(1000));
});
