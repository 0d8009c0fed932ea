import { newClientId } from '../../utils/client-id';
import { openStore } from './stores';

export const deviceStorage = openStore('school-safety');

export function installationId(): string {
  const id = deviceStorage.getString('installation') ?? newClientId();
  deviceStorage.set('installation', id);
  return id;
}
