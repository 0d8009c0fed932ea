import Config from 'react-native-config';

/** The server's address, a build setting. */
export const SERVER_URL: string = (Config.SERVER_URL ?? '').replace(/\/+$/, '');
