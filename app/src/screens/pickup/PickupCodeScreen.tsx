import { useFocusEffect } from '@react-navigation/native';
import { SECOND } from '@school-safety/core/common';
import { QrCode } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Chips, EmptyState, Page, QueryView } from '../../components';
import { CodeCard } from '../../components/pickup/family/CodeCard';
import { usePolling } from '../../hooks';
import { isUnreachable } from '../../services/api';
import { keepAwake } from '../../services/device/keep-awake';
import { useOwnPickupsQuery } from '../../services/pickup/pickup-api';
import type { ScreenProps } from '../../types/navigation';

export function PickupCodeScreen({ navigation, route }: ScreenProps<'PickupCode'>) {
  const { t } = useTranslation('pickup');
  const query = useOwnPickupsQuery(undefined, usePolling(30 * SECOND));
  // The code must still be lit when its holder reaches the front of the queue.
  useFocusEffect(keepAwake);
  const pickups = query.currentData ?? [];
  const wanted = route.params?.studentId ?? pickups[0]?.studentId;
  const pickup = pickups.find(({ studentId }) => studentId === wanted);
  // A kept code is as good as a fresh one, and says itself how long it lasts.
  const error = pickup && isUnreachable(query.error) ? undefined : query.error;
  return (
    <Page title={t('code.title')} subtitle={pickup && `${pickup.name} · ${pickup.schoolName}`}>
      <QueryView query={{ ...query, error }}>
        {() => (
          <>
            {pickups.length > 1 && (
              <Chips
                label={t('code.child')}
                hideLabel
                layout="scroll"
                options={pickups.map(({ studentId, name }) => ({ value: studentId, label: name }))}
                value={wanted}
                onChange={studentId => navigation.setParams({ studentId })}
              />
            )}
            {pickup ? (
              <CodeCard key={pickup.studentId} pickup={pickup} />
            ) : (
              <EmptyState
                icon={QrCode}
                title={t('code.nobody')}
                message={t('code.nobodyMessage')}
              />
            )}
          </>
        )}
      </QueryView>
    </Page>
  );
}
