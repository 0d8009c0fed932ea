import { MINUTE } from '@school-safety/core/common';
import { useMe } from '../../hooks';
import { useInsideNowQuery } from '../../services/office/office-api';

/** An emergency may take the network with it, so staff keep a recent list without asking. */
export function InsideNowKeeper() {
  useInsideNowQuery(undefined, {
    skip: !useMe().staff,
    pollingInterval: 5 * MINUTE,
    skipPollingIfUnfocused: true,
    selectFromResult: () => ({}),
  });
  return null;
}
