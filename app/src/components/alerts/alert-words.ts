import type { AlertSummary } from '@school-safety/core/alerts';
import { i18n } from '../../i18n';
import type { Tone } from '../../themes';
import { describeDistance } from '../map/describe-distance';

export const ALERT_TONES: Record<AlertSummary['state'], Tone> = {
  active: 'danger',
  acknowledged: 'warning',
  resolved: 'neutral',
};

/** Whom an alert is about, as far as the reader may know. */
export function subjectOf({ role, name, distanceMetres }: AlertSummary): string {
  if (role === 'owner') {
    return i18n.t('safety:alert.yours');
  }
  if (name === null && distanceMetres !== null) {
    return i18n.t('safety:alert.someoneAt', { distance: describeDistance(distanceMetres) });
  }
  return name ?? i18n.t('safety:alert.someone');
}
