import { i18n } from '../../i18n';

export function describeDistance(metres: number): string {
  const rounded = Number(metres.toPrecision(2));
  return rounded < 1000
    ? i18n.t('safety:map.metres', { metres: Math.round(rounded) })
    : i18n.t('safety:map.kilometres', { kilometres: rounded / 1000 });
}
