import { SECOND } from '@school-safety/core/common';
import { useTranslation } from 'react-i18next';
import { QueryView, SectionHeading } from '..';
import { usePolling } from '../../hooks';
import { useDashboardQuery } from '../../services/office/office-api';
import { CountTiles } from './CountTiles';

export function TodayAtSchool() {
  const { t } = useTranslation('office');
  const query = useDashboardQuery(undefined, usePolling(15 * SECOND));
  return query.data?.open && query.data.onRoll > 0 ? (
    <>
      <SectionHeading title={t('dashboard.today')} />
      <QueryView query={query}>
        {dashboard => <CountTiles dashboard={dashboard} show={['present', 'absent', 'late']} />}
      </QueryView>
    </>
  ) : null;
}
