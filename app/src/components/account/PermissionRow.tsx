import { Bell, Check, MapPin } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../hooks';
import { Badge, Button, ListRow } from '..';

const ICONS = { notifications: Bell, location: MapPin };

export function PermissionRow({ name }: { name: keyof typeof ICONS }) {
  const { t } = useTranslation('account');
  const { state, ask } = usePermission(name);
  const title = t(`permissions.${name}`);
  return (
    <ListRow
      icon={ICONS[name]}
      title={title}
      subtitle={t(`permissions.${name}Why`)}
      trailing={
        state === 'granted' ? (
          <Badge tone="good" icon={Check} label={t('permissions.granted')} />
        ) : (
          <Button
            compact
            variant="secondary"
            label={t('permissions.allow')}
            accessibilityLabel={t('permissions.allowNamed', { name: title })}
            onPress={ask}
          />
        )
      }
    />
  );
}
