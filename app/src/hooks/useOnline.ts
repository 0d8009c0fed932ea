import { online } from '../services/network/connection';
import { useObservable } from '../utils/observable';

export const useOnline = (): boolean => useObservable(online);
