import { BadgeCheck } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, ListRow, Page, QueryView, Text } from '../../components';
import { useUnconfirmedClassesQuery } from '../../services/office/office-api';
import type { ScreenProps } from '../../types/navigation';

export function ConfirmNumbersScreen({ navigation }: ScreenProps<'ConfirmNumbers'>) {
  const { t } = useTranslation(['office', 'common']);
  const allLive = (
    <EmptyState
      icon={BadgeCheck}
      tone="good"
      title={t('numbers.allLive')}
      message={t('numbers.allLiveHelp')}
      action={{ label: t('common:done'), onPress: navigation.goBack }}
    />
  );
  return (
    <Page title={t('numbers.title')}>
      <QueryView
        query={useUnconfirmedClassesQuery()}
        empty={allLive}
        isEmpty={({ classes }) => classes.length === 0}
      >
        {({ classes }) => (
          <>
            <Text muted>{t('numbers.why')}</Text>
            <Card rows>
              {classes.map(({ classId, name, students }) => (
                <ListRow
                  key={classId}
                  title={name}
                  subtitle={t('numbers.waiting', { count: students })}
                  onPress={() => navigation.navigate('ClassNumbers', { classId })}
                />
              ))}
            </Card>
          </>
        )}
      </QueryView>
    </Page>
  );
}
