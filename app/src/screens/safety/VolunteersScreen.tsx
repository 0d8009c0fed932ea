import type { Volunteer } from '@school-safety/core/volunteers';
import { HeartHandshake } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, EmptyState, Page, PagedList } from '../../components';
import { VolunteerCard, type Decision } from '../../components/volunteers/VolunteerCard';
import {
  useDecideOnVolunteerMutation,
  useVolunteerListInfiniteQuery,
} from '../../services/safety/volunteers-api';

export function VolunteersScreen() {
  const { t } = useTranslation('safety');
  const query = useVolunteerListInfiniteQuery({ query: {} });
  const [decide] = useDecideOnVolunteerMutation();
  const [pending, setPending] = useState<Volunteer & { decision: Decision }>();
  return (
    <Page title={t('volunteers.title')} body="fixed">
      <PagedList
        spaced
        query={query}
        keyExtractor={volunteer => volunteer.userId}
        renderItem={({ item }) => (
          <VolunteerCard
            volunteer={item}
            onDecide={decision => setPending({ ...item, decision })}
          />
        )}
        empty={
          <EmptyState
            icon={HeartHandshake}
            title={t('volunteers.none')}
            message={t('volunteers.noneHint')}
          />
        }
      />
      {pending && (
        <ConfirmSheet
          danger={pending.decision !== 'verify'}
          title={pending.name ?? pending.phone}
          message={t(`volunteers.${pending.decision}.message`)}
          confirmLabel={t(`volunteers.${pending.decision}.action`)}
          onConfirm={() =>
            decide({
              params: { userId: pending.userId },
              body: { verified: pending.decision === 'verify' },
            }).unwrap()
          }
          onClose={() => setPending(undefined)}
        />
      )}
    </Page>
  );
}
