import { SECOND } from '@school-safety/core/common';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '..';
import { useNow, usePolling, useTimeFormat } from '../../hooks';
import {
  useAbsenceWatchQuery,
  useHoldAbsenceNoticesMutation,
} from '../../services/attendance/attendance-api';
import { attempt } from '../../services/feedback/toasts';

interface AbsenceWarningProps {
  /** Offers the hold until the notices have gone, and not only when something looks wrong. */
  always?: boolean;
}

export function AbsenceWarning({ always }: AbsenceWarningProps) {
  const { t } = useTranslation('attendance');
  const format = useTimeFormat();
  const now = useNow();
  const { data: watch } = useAbsenceWatchQuery(undefined, usePolling(30 * SECOND));
  const [hold, { isLoading }] = useHoldAbsenceNoticesMutation();
  if (!watch?.cutOffAt) {
    return null;
  }
  const { held, warning, arrived, awaited, waiting, silentGates } = watch;
  const canHold = waiting > 0 || now < new Date(watch.cutOffAt);
  if (!(held || warning || (always && canHold))) {
    return null;
  }

  const tone = held || warning ? 'warning' : undefined;
  const toggle = () =>
    attempt(hold({ body: { held: !held } }).unwrap(), held ? t('watch.released') : undefined);
  return (
    <Card tone={tone}>
      <Text variant="strong" tone={tone}>
        {t(held ? 'watch.held' : warning ? 'watch.warning' : 'watch.title')}
      </Text>
      <Text variant="caption">
        {[
          t(watch.fewArrived && warning ? 'watch.few' : 'watch.arrived', {
            arrived,
            total: awaited,
          }),
          tone && silentGates.length > 0 && t('watch.silent', { gates: silentGates.join(', ') }),
          held
            ? t('watch.waiting', { total: waiting })
            : t('watch.goOut', { time: format.time(watch.cutOffAt) }),
        ]
          .filter(Boolean)
          .join(' ')}
      </Text>
      <Button
        variant={tone ? 'primary' : 'secondary'}
        label={t(held ? 'watch.release' : 'watch.hold')}
        busy={isLoading}
        onPress={toggle}
      />
    </Card>
  );
}
