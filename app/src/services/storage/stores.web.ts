import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { StoreId } from './store-ids';

/** Local storage, unencrypted: a browser has no keychain. */
export const openStore = (id: StoreId): MMKV => createMMKV({ id });
