import { isCurrentFix } from '@school-safety/core/alerts';
import { HOUR, MINUTE, SECOND } from '@school-safety/core/common';
import type { Fix } from '@school-safety/core/geo';
import { useTranslation } from 'react-i18next';
import { useNow, useTimeFormat } from '../../hooks';
import { Banner, Text } from '..';
import { describeDistance } from './describe-distance';

/** Says how old a position is, so that a marker that stands still is not taken as live. */
export function FixAge({ fix }: { fix: Fix }) {
  const { t } = useTranslation('safety');
  const format = useTimeFormat();
  const now = useNow(SECOND);
  const age = Math.max(0, now.getTime() - Date.parse(fix.at));
  if (!isCurrentFix(fix, now)) {
    const message =
      age < HOUR
        ? t('map.lastKnownMinutes', { minutes: Math.floor(age / MINUTE) })
        : t('map.lastKnownAt', { time: format.dayAndTime(fix.at) });
    return <Banner tone="warning" message={message} />;
  }
  return (
    <Text variant="caption" muted>
      {t('map.updated', { seconds: Math.floor(age / SECOND) })}
      {fix.accuracy > 0 && ` · ${t('map.within', { distance: describeDistance(fix.accuracy) })}`}
    </Text>
  );
}
