import { persistStore } from 'redux-persist';
import { signedIn } from '../redux/session-slice';
import { createStore } from '../redux/store';
import { writeTokens } from '../services/auth/token-vault';

/** A store as it is after a start of the app, with whatever the phone had stored. */
export function startApp() {
  const store = createStore();
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}

export async function signInAsGuard(store, schoolId) {
  await writeTokens({ accessToken: `token of ${schoolId}`, refreshToken: 'refresh' });
  store.dispatch(signedIn({ id: `guard of ${schoolId}`, schoolId, staff: { role: 'security' } }));
}
