import type { School } from '@school-safety/core/schools';
import { Clock, DoorOpen, IdCard, Presentation, Timer } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Card, IconDisc, ListRow, Page, QueryView, Text } from '../../components';
import { useTimeFormat } from '../../hooks';
import { useGetSchoolQuery } from '../../services/schools/schools-api';
import type { ScreenProps } from '../../types/navigation';

export function SchoolSetupScreen({ navigation }: ScreenProps<'SchoolSetup'>) {
  const { t } = useTranslation('setup');
  const { clockTime } = useTimeFormat();

  const partsOf = ({ startTime, endTime, classes, batches, gates }: School) =>
    [
      [
        'SchoolDetails',
        Clock,
        t('school.title'),
        `${clockTime(startTime)} – ${clockTime(endTime)}`,
      ],
      ['Classes', Presentation, t('classes.title'), t('classes.count', { count: classes.length })],
      ['Batches', Timer, t('batches.title'), t('batches.count', { count: batches.length })],
      ['Gates', DoorOpen, t('gates.title'), t('gates.count', { count: gates.length })],
      ['Staff', IdCard, t('staff.title'), t('staff.summary')],
    ] as const;

  return (
    <Page title={t('title')}>
      <QueryView query={useGetSchoolQuery()}>
        {school => (
          <>
            <Card tone="good">
              <Text variant="heading">{school.name}</Text>
              <Text muted>{school.city}</Text>
            </Card>
            <Card rows>
              {partsOf(school).map(([route, icon, title, subtitle]) => (
                <ListRow
                  key={route}
                  leading={<IconDisc icon={icon} />}
                  title={title}
                  subtitle={subtitle}
                  onPress={() => navigation.navigate(route)}
                />
              ))}
            </Card>
          </>
        )}
      </QueryView>
    </Page>
  );
}
