import NetInfo from '@react-native-community/netinfo';
import { observable } from '../../utils/observable';

/** Whether the server can be reached, going by the phone's network and the latest call. */
export const online = observable(true);

export function watchNetwork(): () => void {
  // Our own calls show whether the server answers, so NetInfo's probe of a third party is off.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => online.set(isConnected !== false));
}
