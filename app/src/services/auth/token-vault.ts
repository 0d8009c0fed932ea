import type { Tokens } from '@school-safety/core/accounts';
import * as Keychain from 'react-native-keychain';

const service = 'school-safety.tokens';

export async function readTokens(): Promise<Tokens | null> {
  const entry = await Keychain.getGenericPassword({ service });
  return entry ? JSON.parse(entry.password) : null;
}

export async function writeTokens(tokens: Tokens | null): Promise<void> {
  if (!tokens) {
    await Keychain.resetGenericPassword({ service });
    return;
  }
  // An SOS keeps sending its location while the phone is locked.
  await Keychain.setGenericPassword('tokens', JSON.stringify(tokens), {
    service,
    accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
}
