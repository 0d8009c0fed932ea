import { formatPhone } from '@school-safety/core/common';
import { Linking } from 'react-native';
import { i18n } from '../../i18n';
import { showToast } from '../feedback/toasts';

export const EMERGENCY_NUMBER = '112';

/** Opens the dialler with a number, or shows the number on a device that has none. */
export function dial(number: string): void {
  Linking.openURL(`tel:${number}`).catch(() =>
    showToast({ tone: 'danger', title: i18n.t('cannotDial', { number: formatPhone(number) }) }),
  );
}
