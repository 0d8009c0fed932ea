import Config from 'react-native-config';

/** The server's address, a build setting. */
export const SERVER_URL: string = (Config.SERVER_URL ?? '').replace(/\/+$/, '');

// iOS lets any build reach a local address without TLS.
if (!__DEV__ && !SERVER_URL.startsWith('https://')) {
  throw new Error('A release build needs an https SERVER_URL');
}
