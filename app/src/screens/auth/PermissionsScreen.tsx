import { ShieldCheck } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, Page } from '../../components';
import { PermissionRow } from '../../components/account/PermissionRow';
import { SosButton } from '../../components/buttons/SosButton';
import { useAppDispatch } from '../../redux/hooks';
import { preferencesChanged } from '../../redux/preferences-slice';

export function PermissionsScreen() {
  const { t } = useTranslation(['account', 'common']);
  const dispatch = useAppDispatch();
  return (
    <Page
      actions={<SosButton />}
      footer={
        <Button
          label={t('common:continue')}
          onPress={() => dispatch(preferencesChanged({ permissionsExplained: true }))}
        />
      }
    >
      <EmptyState
        icon={ShieldCheck}
        tone="good"
        title={t('permissions.title')}
        message={t('permissions.intro')}
      />
      <Card rows>
        <PermissionRow name="notifications" />
        <PermissionRow name="location" />
      </Card>
    </Page>
  );
}
