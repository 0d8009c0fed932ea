import { MapPinOff } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks';
import { Banner } from '..';

/** Shown only while the app may not read the location. */
export function LocationOffBanner({ message }: { message: string }) {
  const { t } = useTranslation('safety');
  const { state, ask } = usePermission('location');
  if (state === undefined || state === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      message={message}
      action={{ label: t('map.allowLocation'), onPress: ask }}
    />
  );
}
