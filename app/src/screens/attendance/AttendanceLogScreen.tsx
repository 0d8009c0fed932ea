import { skipToken } from '@reduxjs/toolkit/query';
import { MAX_LEAVE_DAYS, dayKeyOf, type StudentDayRow } from '@school-safety/core/attendance';
import { addDays } from '@school-safety/core/common';
import { ClipboardCheck, FunnelX, Pencil, Search } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, IconButton, Page, PagedList } from '../../components';
import { DayCard } from '../../components/attendance/DayCard';
import { ExceptionSheet } from '../../components/attendance/ExceptionSheet';
import { LogFilters } from '../../components/attendance/LogFilters';
import { StudentPickerSheet } from '../../components/attendance/StudentPickerSheet';
import { usePolling, useToday } from '../../hooks';
import { useAttendanceLogInfiniteQuery } from '../../services/attendance/attendance-api';
import { useStudentQuery } from '../../services/people/people-api';
import type { ScreenProps } from '../../types/navigation';

const NO_FILTERS = { day: undefined, classId: undefined, studentId: undefined, show: undefined };

export function AttendanceLogScreen({ navigation, route }: ScreenProps<'AttendanceLog'>) {
  const { t } = useTranslation('attendance');
  const today = useToday();
  const { classId, studentId, show, day: pickedDay } = route.params ?? {};
  const day = pickedDay ?? (studentId ? undefined : today);
  const [open, setOpen] = useState<string>();
  const [marking, setMarking] = useState<StudentDayRow>();
  const [finding, setFinding] = useState(false);
  const [atTop, setAtTop] = useState(true);
  const student = useStudentQuery(studentId ? { params: { studentId } } : skipToken).currentData;

  // One student's log also shows the leave that is still to come.
  const toDay = day ?? addDays(today, MAX_LEAVE_DAYS);
  // A refresh fetches every loaded page and shifts the rows, so it waits for the top of the list.
  const polling = usePolling(atTop ? undefined : 0);
  const log = useAttendanceLogInfiniteQuery(
    { query: { fromDay: day, toDay, classId, studentId, show } },
    polling,
  );
  const filtered = Boolean(pickedDay ?? classId ?? studentId ?? show);
  const clear = { label: t('log.clear'), onPress: () => navigation.setParams(NO_FILTERS) };

  return (
    <Page
      body="fixed"
      title={t('log.title')}
      subtitle={student && `${student.name} · ${student.className}`}
      actions={
        <>
          {filtered && <IconButton icon={FunnelX} {...clear} />}
          <IconButton icon={Search} label={t('log.findStudent')} onPress={() => setFinding(true)} />
        </>
      }
    >
      <LogFilters
        chosen={{ ...route.params, day }}
        onChange={change => navigation.setParams(change)}
      />
      <PagedList
        spaced
        query={log}
        extraData={open}
        keyExtractor={dayKeyOf}
        onScroll={({ nativeEvent }) => setAtTop(nativeEvent.contentOffset.y <= 0)}
        renderItem={({ item }) => (
          <DayCard
            day={item}
            today={today}
            student={studentId ? undefined : item}
            open={open === dayKeyOf(item)}
            onToggle={() => setOpen(open === dayKeyOf(item) ? undefined : dayKeyOf(item))}
          >
            <Button
              variant="secondary"
              icon={Pencil}
              label={t('exception.mark')}
              onPress={() => setMarking(item)}
            />
          </DayCard>
        )}
        empty={
          <EmptyState
            icon={ClipboardCheck}
            title={t('log.empty')}
            message={t(filtered ? 'log.emptyFiltered' : 'log.emptyHint')}
            action={
              filtered
                ? clear
                : { label: t('roll.title'), onPress: () => navigation.navigate('RollCall') }
            }
          />
        }
      />
      {marking && <ExceptionSheet row={marking} onClose={() => setMarking(undefined)} />}
      {finding && (
        <StudentPickerSheet
          onPick={picked => navigation.setParams({ ...NO_FILTERS, studentId: picked })}
          onClose={() => setFinding(false)}
        />
      )}
    </Page>
  );
}
