import { createMMKV } from 'react-native-mmkv';

export const deviceStorage = createMMKV({ id: 'school-safety' });
