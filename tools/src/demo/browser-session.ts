import { accountsApi } from '@school-safety/core/accounts';
import type { Person } from '@school-safety/server/testing/person';
import type { World } from '@school-safety/server/testing/world';

/** A slice as redux-persist leaves it in MMKV's browser storage. */
const persisted = (slice: string, state: object) => ({
  name: `school-safety\\persist:${slice}`,
  value: JSON.stringify(
    Object.fromEntries(Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)])),
  ),
});

/** What the preview keeps in a browser's local storage once this person has signed in. */
export async function signedInStorage(world: World, person: Person, themeMode = 'dark') {
  // A session of its own: a refresh token that two holders share would count as stolen.
  const phone = await world.signIn({ phone: person.phone });
  return [
    persisted('session', { user: await phone.call(accountsApi.getMe) }),
    persisted('preferences', { themeMode, permissionsExplained: true }),
    { name: 'school-safety.tokens', value: JSON.stringify(phone.tokens) },
  ];
}
