import { useTranslation } from 'react-i18next';
import { Page } from '../../components';
import { ListSections } from '../../components/people/ListSections';
import { useGuardianshipsQuery } from '../../services/people/people-api';
import type { ScreenProps } from '../../types/navigation';

export function PickupListScreen({ route: { params } }: ScreenProps<'PickupList'>) {
  const { t } = useTranslation('people');
  const { data } = useGuardianshipsQuery({ params });
  return (
    <Page title={t('list.title')} subtitle={data?.studentName}>
      <ListSections studentId={params.studentId} />
    </Page>
  );
}
