import { ShieldCheck } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { EmptyState, Page, PagedList } from '../../components';
import { EventCard } from '../../components/pickup/EventCard';
import { usePickupHistoryInfiniteQuery } from '../../services/pickup/pickup-api';
import type { ScreenProps } from '../../types/navigation';

/** One child's handovers and refusals or, with no child named, the whole school's incidents. */
export function PickupHistoryScreen({ navigation, route }: ScreenProps<'PickupHistory'>) {
  const { t } = useTranslation('pickup');
  const studentId = route.params?.studentId;
  const query = usePickupHistoryInfiniteQuery({ query: { studentId } });
  const scope = studentId ? 'history' : 'incidents';
  const childName = studentId && query.currentData?.pages[0]?.items[0]?.child.name;
  return (
    <Page title={t(`${scope}.title`)} subtitle={childName} body="fixed">
      <PagedList
        query={query}
        spaced
        keyExtractor={event => event.id}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t(`${scope}.empty`)}
            message={t(`${scope}.emptyMessage`)}
          />
        }
        renderItem={({ item: event }) => (
          <EventCard
            event={event}
            onOpenChild={
              studentId
                ? undefined
                : () => navigation.navigate('StudentProfile', { studentId: event.child.studentId })
            }
          />
        )}
      />
    </Page>
  );
}
