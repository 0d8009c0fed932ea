import 'react-native-get-random-values';
import { fromByteArray } from 'base64-js';
import * as Keychain from 'react-native-keychain';
import { createMMKV, existsMMKV, type MMKV } from 'react-native-mmkv';
import { keepSecret } from './keychain';
import { STORE_IDS, type StoreId } from './store-ids';

const service = 'school-safety.storage';
// As base64 they fill the 32 bytes that MMKV takes for AES-256.
const KEY_BYTES = 24;

let encryptionKey: string | undefined;

async function readKey(): Promise<string | undefined> {
  const entry = await Keychain.getGenericPassword({ service });
  return entry ? entry.password : undefined;
}

/**
 * Fetches the stores' key, or makes one on the first start. MMKV empties a store that is opened
 * with the wrong key, so when in doubt this fails and touches nothing.
 */
export async function unlockStores(): Promise<void> {
  encryptionKey ??= await readKey();
  if (!encryptionKey && !STORE_IDS.some(id => existsMMKV(id))) {
    await keepSecret(service, fromByteArray(crypto.getRandomValues(new Uint8Array(KEY_BYTES))));
    // Only a key that the keychain gives back is used.
    encryptionKey = await readKey();
  }
  if (!encryptionKey) {
    throw new Error('The keychain has no key for the stored data');
  }
}

export function openStore(id: StoreId): MMKV {
  if (!encryptionKey) {
    throw new Error(`The store ${id} was opened before it was unlocked`);
  }
  return createMMKV({
    id,
    encryptionKey,
    encryptionType: 'AES-256',
    // By default one torn write, as when the battery dies, discards the whole store.
    recoveryStrategy: 'recover-on-error',
  });
}
