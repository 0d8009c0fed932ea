import type { Me } from '@school-safety/core/accounts';
import { useAppSelector } from '../redux/hooks';

/** The signed-in user. For screens behind the sign-in only. */
export function useMe(): Me {
  const user = useAppSelector(state => state.session.user);
  if (!user) {
    throw new Error('Nobody is signed in.');
  }
  return user;
}
