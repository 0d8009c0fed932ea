import * as Keychain from 'react-native-keychain';

/** Readable from the first unlock on, since an SOS keeps sending while the phone is locked. */
export async function keepSecret(service: string, secret: string): Promise<void> {
  await Keychain.setGenericPassword(service, secret, {
    service,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}
