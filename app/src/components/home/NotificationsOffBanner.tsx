import { BellOff } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks';
import { Banner } from '..';

export function NotificationsOffBanner() {
  const { t } = useTranslation('account');
  const { state, ask } = usePermission('notifications');
  return state && state !== 'granted' ? (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('home.notificationsOff')}
      message={t('home.notificationsOffWhy')}
      action={{ label: t('home.turnOn'), onPress: ask }}
    />
  ) : null;
}
