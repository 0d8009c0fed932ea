/* global jest */
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn(async () => {}) }));
jest.mock('react-native-image-crop-picker', () => ({
  openPicker: jest.fn(),
  clean: jest.fn(async () => {}),
}));
jest.mock('react-native-config', () => ({ SERVER_URL: 'https://school.test' }));
jest.mock('react-native-localize', () => ({ findBestLanguageTag: () => ({ languageTag: 'en' }) }));
jest.mock('react-native-mmkv', () => ({
  createMMKV: require('react-native-mmkv/lib/createMMKV/createMockMMKV').createMockMMKV,
}));
// Unlocked from the start. The tests of the lock itself undo this.
jest.mock('./src/services/storage/stores', () => require('./src/services/storage/stores.web'));
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keychain', () => {
  const vault = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: jest.fn(async ({ service }) => vault.get(service) ?? false),
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      vault.set(service, { username, password }),
    ),
    resetGenericPassword: jest.fn(async ({ service }) => vault.delete(service)),
  };
});
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn(async () => ({})) }));
jest.mock('react-native-nitro-image', () => ({ Images: { loadFromRawPixelData: jest.fn() } }));
jest.mock('react-native-vision-camera', () => {
  const device = { id: 'back' };
  return {
    Camera: 'Camera',
    CommonResolutions: { HD_4_3: { width: 768, height: 1024 } },
    HybridFrameConverter: { convertFrameToImage: jest.fn() },
    VisionCamera: { createFrameOutput: options => options },
    useCameraDevice: jest.fn(() => device),
    useCameraDevices: jest.fn(() => [device]),
    usePhotoOutput: jest.fn(options => options),
  };
});
jest.mock('react-native-vision-camera-worklets', () => ({
  provider: {
    createRuntimeForThread: () => ({
      setOnFrameCallback: (output, onFrame) => {
        output.onFrame = onFrame;
      },
    }),
  },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(options => options),
}));
jest.mock('react-native-vision-camera-face-detector', () => ({ useFaceDetector: jest.fn() }));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));
jest.mock('@sayem314/react-native-keep-awake/NativeKCKeepAwake', () => ({
  activate: jest.fn(),
  deactivate: jest.fn(),
}));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
