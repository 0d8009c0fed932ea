import type { Tokens } from '@school-safety/core/accounts';
import * as Keychain from 'react-native-keychain';
import { keepSecret } from '../storage/keychain';

const service = 'school-safety.tokens';

// Read once: the keystore of a cheap phone is too slow to ask before every call.
let current: Promise<Tokens | null> | undefined;

export function readTokens(): Promise<Tokens | null> {
  current ??= Keychain.getGenericPassword({ service }).then(
    entry => (entry ? JSON.parse(entry.password) : null),
    error => {
      current = undefined;
      throw error;
    },
  );
  return current;
}

export async function writeTokens(tokens: Tokens | null): Promise<void> {
  current = Promise.resolve(tokens);
  if (!tokens) {
    await Keychain.resetGenericPassword({ service });
    return;
  }
  await keepSecret(service, JSON.stringify(tokens));
}
