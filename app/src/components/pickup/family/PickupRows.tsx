import { useNavigation } from '@react-navigation/native';
import { Clock, QrCode } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../..';
import { useTimeFormat } from '../../../hooks';
import { useOwnPickupsQuery } from '../../../services/pickup/pickup-api';
import { EarlyPickupSheet } from './EarlyPickupSheet';

/** The rows on a child's page: the code and, for a guardian, early pickup until the child is released. */
export function PickupRows({ studentId }: { studentId: string }) {
  const { t } = useTranslation('pickup');
  const navigation = useNavigation();
  const pickup = useOwnPickupsQuery().data?.find(own => own.studentId === studentId);
  const { clockTime } = useTimeFormat();
  const [asking, setAsking] = useState(false);
  const request = pickup?.earlyRequest ?? undefined;
  const answer =
    request && request.status !== 'cancelled'
      ? t(`early.status.${request.status}`, { time: clockTime(request.time) })
      : undefined;
  return (
    <>
      <ListRow
        icon={QrCode}
        title={t('code.title')}
        onPress={() => navigation.navigate('PickupCode', { studentId })}
      />
      {pickup?.isGuardian && pickup.state === 'waiting' && (
        <ListRow
          icon={Clock}
          title={t('early.title')}
          subtitle={answer}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <EarlyPickupSheet
          studentId={studentId}
          pending={request?.status === 'pending' ? request : undefined}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
