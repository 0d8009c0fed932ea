import { useIsFocused } from '@react-navigation/native';
import { SECOND } from '@school-safety/core/common';

/** Options for a query that is fetched again at an interval while its screen is in front. */
export function usePolling(interval = 10 * SECOND) {
  return { pollingInterval: useIsFocused() ? interval : 0, skipPollingIfUnfocused: true };
}
