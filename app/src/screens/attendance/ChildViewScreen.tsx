import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ChildToday } from '@school-safety/core/attendance';
import { addDays, MINUTE } from '@school-safety/core/common';
import { addMonths } from '@school-safety/core/office';
import { MessageCircle, UserX, Users } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, EmptyState, ListRow, Page, QueryView } from '../../components';
import { ChildCard } from '../../components/attendance/ChildCard';
import { LeaveNotes } from '../../components/attendance/LeaveNotes';
import { MonthOfDays } from '../../components/attendance/MonthOfDays';
import { GuardianConsentSection } from '../../components/faces/GuardianConsentSection';
import { MonthStepper } from '../../components/inputs/MonthStepper';
import { PickupRows } from '../../components/pickup/family/PickupRows';
import { usePolling, useToday } from '../../hooks';
import {
  useAttendanceHistoryQuery,
  useChildrenTodayQuery,
} from '../../services/attendance/attendance-api';
import type { ScreenProps } from '../../types/navigation';

export function ChildViewScreen({ route }: ScreenProps<'ChildView'>) {
  const { t } = useTranslation(['attendance', 'common']);
  const query = useChildrenTodayQuery(undefined, usePolling(MINUTE));
  const child = query.data?.children.find(({ studentId }) => studentId === route.params.studentId);
  return (
    <Page title={t(child?.link === 'student' ? 'child.ownTitle' : 'child.title')}>
      <QueryView query={query}>
        {() =>
          child ? (
            <>
              <ChildCard withTimeline child={child} fetchedAt={query.fulfilledTimeStamp} />
              <ChildSections key={child.studentId} child={child} />
            </>
          ) : (
            <EmptyState
              icon={UserX}
              title={t('home.notLinked')}
              message={t('common:problems.not_found')}
            />
          )
        }
      </QueryView>
    </Page>
  );
}

interface ChildSectionsProps {
  child: ChildToday;
}

function ChildSections({ child }: ChildSectionsProps) {
  const { t } = useTranslation('attendance');
  const { navigate } = useNavigation();
  const { studentId, link, timeZone } = child;
  const thisMonth = useToday(timeZone).slice(0, 7);
  const [month, setMonth] = useState(thisMonth);
  const query = { fromDay: `${month}-01`, toDay: addDays(`${addMonths(month, 1)}-01`, -1) };
  const history = useAttendanceHistoryQuery(
    link === 'collector' ? skipToken : { params: { studentId }, query },
  );
  return (
    <>
      {link === 'guardian' && (
        <Card rows>
          <PickupRows studentId={studentId} />
          <ListRow
            icon={Users}
            title={t('child.pickupList')}
            onPress={() => navigate('PickupList', { studentId })}
          />
          <ListRow
            icon={MessageCircle}
            title={t('child.message')}
            onPress={() => navigate('Messages', { studentId })}
          />
          <LeaveNotes child={child} notes={history.data?.leaveNotes ?? []} />
        </Card>
      )}
      {link === 'collector' ? (
        <>
          <Card rows>
            <PickupRows studentId={studentId} />
          </Card>
          <Banner message={t('child.collectorOnly')} />
        </>
      ) : (
        <>
          <MonthStepper
            value={month}
            onChange={setMonth}
            min={history.data?.admittedOn.slice(0, 7)}
            max={thisMonth}
          />
          <QueryView query={history}>
            {({ days }) => <MonthOfDays days={days} timeZone={timeZone} />}
          </QueryView>
        </>
      )}
      {link === 'guardian' && <GuardianConsentSection studentId={studentId} />}
    </>
  );
}
