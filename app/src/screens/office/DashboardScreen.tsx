import { SECOND } from '@school-safety/core/common';
import { Contact, FileSpreadsheet, School, Siren } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  EmptyState,
  ListRow,
  Page,
  QueryView,
  Row,
  SectionHeading,
  StatTile,
} from '../../components';
import { AttendanceChart } from '../../components/office/AttendanceChart';
import { CountTiles } from '../../components/office/CountTiles';
import { GateContacts } from '../../components/office/GateContacts';
import { usePolling, useTimeFormat } from '../../hooks';
import { useDashboardQuery } from '../../services/office/office-api';
import type { ScreenProps } from '../../types/navigation';

export function DashboardScreen({ navigation: { navigate } }: ScreenProps<'Dashboard'>) {
  const { t } = useTranslation('office');
  const format = useTimeFormat();
  const query = useDashboardQuery(undefined, usePolling(5 * SECOND));
  const noStudents = (
    <EmptyState
      icon={FileSpreadsheet}
      title={t('dashboard.empty')}
      message={t('dashboard.emptyHelp')}
      action={{ label: t('import.title'), onPress: () => navigate('RosterImport') }}
    />
  );
  return (
    <Page title={t('dashboard.title')} subtitle={query.data && format.dayAndTime(query.data.asOf)}>
      <QueryView query={query}>
        {dashboard => (
          <>
            {!dashboard.open && <Banner message={t('dashboard.closed')} />}
            {dashboard.onRoll === 0 ? (
              noStudents
            ) : (
              <>
                <CountTiles
                  dashboard={dashboard}
                  show={['present', 'absent', 'late', 'exited', 'picked_up', 'leave']}
                />
                <Card rows>
                  <ListRow
                    icon={School}
                    title={t('inside.title')}
                    subtitle={t('inside.of', {
                      inside: dashboard.counts.inside,
                      onRoll: dashboard.onRoll,
                    })}
                    onPress={() => navigate('InsideNow')}
                  />
                </Card>
              </>
            )}
            <Row wrap>
              <StatTile
                icon={Siren}
                tone={dashboard.openAlerts > 0 ? 'danger' : 'neutral'}
                label={t('dashboard.openAlerts')}
                value={dashboard.openAlerts}
                onPress={() => navigate('Alerts')}
              />
              <StatTile
                icon={Contact}
                label={t('dashboard.visitorsInside')}
                value={dashboard.visitorsInside}
                onPress={() => navigate('Visitors')}
              />
            </Row>
            {dashboard.onRoll > 0 && (
              <>
                <SectionHeading
                  title={t('dashboard.byDay')}
                  action={{ label: t('register.title'), onPress: () => navigate('Register') }}
                />
                <AttendanceChart
                  dashboard={dashboard}
                  onPressDay={day => navigate('AttendanceLog', { day })}
                />
              </>
            )}
            <SectionHeading title={t('dashboard.gates')} />
            <GateContacts {...dashboard} />
          </>
        )}
      </QueryView>
    </Page>
  );
}
