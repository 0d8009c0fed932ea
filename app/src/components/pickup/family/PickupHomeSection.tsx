import { useNavigation } from '@react-navigation/native';
import { isInQueue, type OwnPickup } from '@school-safety/core/pickup';
import { QrCode } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Card, IconDisc, ListRow } from '../..';
import { useTimeFormat } from '../../../hooks';
import { useOwnCode } from '../../../hooks/useOwnCode';
import { useOwnPickupsQuery } from '../../../services/pickup/pickup-api';

/** The way to the code: all day for a collector, who has no child's page, and else at release. */
export function PickupHomeSection() {
  const { data = [] } = useOwnPickupsQuery();
  return data
    .filter(pickup => !pickup.isGuardian || isInQueue(pickup.state))
    .map(pickup => <PickupCard key={pickup.studentId} pickup={pickup} />);
}

function PickupCard({ pickup }: { pickup: OwnPickup }) {
  const { t } = useTranslation('pickup');
  const navigation = useNavigation();
  const { studentId, name, schoolName, releaseTime } = pickup;
  const { clockTime } = useTimeFormat();
  const isReady = isInQueue(pickup.state);
  const { collected, isToday } = useOwnCode(pickup, isReady);
  const tone = isReady ? 'good' : 'neutral';
  // An answer kept from an earlier day says nothing of today's right to collect.
  return (
    isToday &&
    !collected && (
      <Card rows tone={tone}>
        <ListRow
          leading={<IconDisc icon={QrCode} tone={tone} />}
          title={t(isReady ? 'code.ready' : 'code.collect', { name })}
          subtitle={isReady ? t('code.show') : `${schoolName} · ${clockTime(releaseTime)}`}
          onPress={() => navigation.navigate('PickupCode', { studentId })}
        />
      </Card>
    )
  );
}
