import { HeartHandshake, School } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ListRow, Page, QueryView } from '../../components';
import { AskSchoolSheet } from '../../components/volunteers/AskSchoolSheet';
import { OnDuty } from '../../components/volunteers/OnDuty';
import { STATUS_TONES, StatusBadge } from '../../components/volunteers/StatusBadge';
import { useOwnVolunteeringQuery } from '../../services/safety/volunteers-api';

export function VolunteerHubScreen() {
  const { t } = useTranslation('safety');
  const query = useOwnVolunteeringQuery();
  const [asking, setAsking] = useState(false);
  return (
    <Page title={t('volunteer.title')}>
      <QueryView query={query}>
        {own => (
          <>
            {own.status !== 'none' && (
              <Card rows tone={STATUS_TONES[own.status]}>
                <ListRow
                  icon={School}
                  title={own.schoolName ?? ''}
                  trailing={<StatusBadge status={own.status} />}
                />
              </Card>
            )}
            {own.status === 'verified' ? (
              <OnDuty own={own} />
            ) : (
              <EmptyState
                icon={HeartHandshake}
                title={t(`volunteer.${own.status}.title`)}
                message={t(`volunteer.${own.status}.message`)}
                action={{
                  label: t(own.status === 'none' ? 'volunteer.ask' : 'volunteer.askAnother'),
                  onPress: () => setAsking(true),
                }}
              />
            )}
          </>
        )}
      </QueryView>
      {asking && <AskSchoolSheet onClose={() => setAsking(false)} />}
    </Page>
  );
}
