import { createMMKV } from 'react-native-mmkv';
import { newClientId } from '../../utils/client-id';

export const deviceStorage = createMMKV({ id: 'school-safety' });

export function installationId(): string {
  const id = deviceStorage.getString('installation') ?? newClientId();
  deviceStorage.set('installation', id);
  return id;
}
