import { ShieldCheck } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, EmptyState, Page, PagedList } from '../../components';
import { AlertCard } from '../../components/alerts/AlertCard';
import { usePolling } from '../../hooks';
import { useAlertListInfiniteQuery } from '../../services/safety/alerts-api';

const VIEWS = ['open', 'closed'] as const;

export function AlertsScreen() {
  const { t } = useTranslation('safety');
  const [show, setShow] = useState<(typeof VIEWS)[number]>('open');
  const query = useAlertListInfiniteQuery({ query: { show } }, usePolling());
  return (
    <Page title={t('alerts.title')} body="fixed">
      <Chips
        hideLabel
        layout="segments"
        label={t('show')}
        options={VIEWS.map(value => ({ value, label: t(`alerts.${value}.label`) }))}
        value={show}
        onChange={setShow}
      />
      <PagedList
        spaced
        query={query}
        keyExtractor={alert => alert.id}
        renderItem={({ item }) => <AlertCard alert={item} />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t(`alerts.${show}.none`)}
            message={t('alerts.hint')}
          />
        }
      />
    </Page>
  );
}
