import { i18n } from '../../i18n';
import { showToast } from '../feedback/toasts';
import type { PermissionName, PermissionState } from './permission-types';

const STATES = { granted: 'granted', prompt: 'askable', denied: 'blocked' } as const;

const ASK: Record<PermissionName, () => Promise<unknown>> = {
  notifications: () => Notification.requestPermission(),
  location: () =>
    new Promise(settle => navigator.geolocation.getCurrentPosition(settle, settle, { timeout: 1 })),
  camera: () =>
    navigator.mediaDevices.getUserMedia({ video: true }).then(
      stream => stream.getTracks().forEach(track => track.stop()),
      () => {},
    ),
};

export async function checkPermission(name: PermissionName): Promise<PermissionState> {
  const { state } = await navigator.permissions.query({
    name: name === 'location' ? 'geolocation' : name,
  });
  return STATES[state];
}

export async function requestPermission(name: PermissionName): Promise<PermissionState> {
  if ((await checkPermission(name)) === 'askable') {
    await ASK[name]();
  }
  return checkPermission(name);
}

/** A page cannot open the browser's settings, so it says where to go. */
export async function openPermissionSettings(): Promise<void> {
  showToast({ tone: 'warning', title: i18n.t('permissions.blockedInBrowser', { ns: 'account' }) });
}
