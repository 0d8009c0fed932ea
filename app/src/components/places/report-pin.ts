import type { UnsafeReport } from '@school-safety/core/places';
import { i18n } from '../../i18n';
import type { Pin } from '../map/map-props';

export const pinOfReport = (report: UnsafeReport): Pin => ({
  id: report.id,
  kind: 'spot',
  place: report,
  label: i18n.t(`safety:places.categories.${report.category}`),
});
