import { isSilent } from '@school-safety/core/attendance';
import type { Dashboard } from '@school-safety/core/office';
import { Wifi, WifiOff } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Badge, Card, ListRow } from '..';
import { useTimeFormat } from '../../hooks';

export function GateContacts({ gates, asOf, day }: Pick<Dashboard, 'gates' | 'asOf' | 'day'>) {
  const { t } = useTranslation('office');
  const format = useTimeFormat();
  const when = (at: string) => (format.dayOf(at) === day ? format.time(at) : format.dayAndTime(at));
  return (
    <Card rows>
      {gates.map(({ id, name, lastContactAt: at }) => {
        const silent = at !== null && isSilent(new Date(at), new Date(asOf));
        return (
          <ListRow
            key={id}
            icon={at && !silent && format.dayOf(at) === day ? Wifi : WifiOff}
            title={name}
            subtitle={
              at ? t('dashboard.lastContact', { time: when(at) }) : t('dashboard.neverUsed')
            }
            trailing={silent && <Badge tone="warning" label={t('dashboard.silent')} />}
          />
        );
      })}
    </Card>
  );
}
