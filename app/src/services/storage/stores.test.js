/* global crypto, Buffer */
jest.unmock('./stores');
jest.mock('react-native-mmkv', () => ({
  createMMKV: jest.fn(require('react-native-mmkv/lib/createMMKV/createMockMMKV').createMockMMKV),
  existsMMKV: jest.fn(() => false),
}));
// Like the real app, this one opens storage as it loads.
jest.mock('../../../App', () => {
  require('./device-storage');
  const { Text } = require('react-native');
  return { App: () => <Text>The app</Text> };
});

const service = 'school-safety.storage';
const KEY = 'k'.repeat(32);
let Keychain, mmkv, stores;

beforeEach(() => {
  jest.resetModules();
  Keychain = require('react-native-keychain');
  mmkv = require('react-native-mmkv');
  stores = require('./stores');
});

async function withStoredData() {
  await Keychain.setGenericPassword(service, KEY, { service });
  Keychain.setGenericPassword.mockClear();
  mmkv.existsMMKV.mockImplementation(id => id === 'school-safety');
}

test('the first start keeps a new key in the keychain, and every store is encrypted with it', async () => {
  const random = jest.spyOn(crypto, 'getRandomValues');
  await stores.unlockStores();
  require('../photos/photo-cache');

  const [[, key, options]] = Keychain.setGenericPassword.mock.calls;
  expect(Buffer.from(key, 'base64')).toEqual(Buffer.from(random.mock.results[0].value));
  expect(key).toHaveLength(32);
  expect(options.accessible).toBe(Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
  expect(mmkv.createMMKV.mock.calls).toMatchObject([
    [{ id: 'school-safety', encryptionKey: key, encryptionType: 'AES-256' }],
    [{ id: 'photos', encryptionKey: key, encryptionType: 'AES-256' }],
  ]);
});

test.each([
  ['fails', () => Promise.reject(new Error('locked'))],
  ['wrongly finds nothing', async () => false],
])('a keychain that %s for a moment costs no stored data', async (_, answer) => {
  await withStoredData();
  Keychain.getGenericPassword.mockImplementationOnce(answer);
  await expect(stores.unlockStores()).rejects.toThrow();
  expect(() => stores.openStore('school-safety')).toThrow('before it was unlocked');

  await stores.unlockStores();
  stores.openStore('school-safety');
  expect(Keychain.setGenericPassword).not.toHaveBeenCalled();
  expect(mmkv.createMMKV.mock.calls).toMatchObject([[{ encryptionKey: KEY }]]);
});

test('a key that the keychain did not keep is never used', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(stores.unlockStores()).rejects.toThrow('no key');
});

test('a locked start offers 112 and opens no store, and trying again starts the app', async () => {
  jest.useFakeTimers();
  const { fireEvent, render } = require('@testing-library/react-native/pure');
  await withStoredData();
  Keychain.getGenericPassword.mockRejectedValueOnce(new Error('locked'));
  require('../../../index');
  const { Launch } = require('../../../Launch');
  const screen = render(<Launch />);

  expect(await screen.findByText('Your saved data could not be opened')).toBeTruthy();
  expect(screen.getByRole('button', { name: /112/ })).toBeTruthy();
  expect(require('react-native-bootsplash').hide).toHaveBeenCalled();
  expect(mmkv.createMMKV).not.toHaveBeenCalled();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('The app')).toBeTruthy();
  screen.unmount();
});
