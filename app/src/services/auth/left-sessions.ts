import { accountsApi, type Tokens } from '@school-safety/core/accounts';
import { toHttpRequest } from '@school-safety/core/common';
import { isUnauthenticated, sendAs } from '../api/http-client';
import { online } from '../network/connection';
import { deviceStorage } from '../storage/device-storage';

const PREFIX = 'left-session.';

/** Notes a session that was signed out of here without the server hearing of it. */
export const leaveSession = ({ refreshToken }: Tokens): void =>
  deviceStorage.set(PREFIX + Date.now(), refreshToken);

async function end(key: string) {
  const body = { refreshToken: deviceStorage.getString(key) ?? '' };
  try {
    const fresh = await sendAs<Tokens>(null, toHttpRequest(accountsApi.refresh, { body }));
    deviceStorage.set(key, fresh.refreshToken);
    await sendAs(fresh, toHttpRequest(accountsApi.signOut, { body: { everywhere: false } }));
  } catch (error) {
    if (!isUnauthenticated(error)) {
      return;
    }
  }
  deviceStorage.remove(key);
}

/** Ends those sessions now and whenever the network returns, until the result is called. */
export function endLeftSessions(): () => void {
  let ending: Promise<unknown> | undefined;
  function endAll() {
    if (online.get()) {
      const keys = deviceStorage.getAllKeys().filter(key => key.startsWith(PREFIX));
      ending ??= Promise.all(keys.map(end)).finally(() => (ending = undefined));
    }
  }
  endAll();
  return online.subscribe(endAll);
}
