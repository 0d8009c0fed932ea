import type { AlertRecipient } from '@school-safety/core/alerts';
import { Check } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { useTimeFormat } from '../../hooks';
import { Badge, Card, ListRow, SectionHeading } from '..';

export function RecipientList({ recipients }: { recipients: AlertRecipient[] }) {
  const { t } = useTranslation('safety');
  const format = useTimeFormat();
  if (recipients.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('alert.told')} />
      <Card rows>
        {recipients.map(({ name, role, notifiedAt, ackAt }, index) => (
          <ListRow
            key={index}
            testID="recipient"
            title={name ?? t(`alert.roles.${role}`)}
            subtitle={`${t(`alert.roles.${role}`)} · ${format.time(ackAt ?? notifiedAt)}`}
            trailing={
              ackAt ? (
                <Badge tone="good" icon={Check} label={t('alert.states.acknowledged')} />
              ) : (
                <Badge label={t('alert.noAnswer')} />
              )
            }
          />
        ))}
      </Card>
    </>
  );
}
