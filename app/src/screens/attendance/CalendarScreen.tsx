import { planOf, type CalendarEntry, type CalendarKind } from '@school-safety/core/attendance';
import { addDays } from '@school-safety/core/common';
import { CalendarDays, Plus } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ConfirmSheet, EmptyState, Page, QueryView, Text } from '../../components';
import { AbsenceWarning } from '../../components/attendance/AbsenceWarning';
import { CalendarEntries } from '../../components/attendance/CalendarEntries';
import { CalendarEntrySheet } from '../../components/attendance/CalendarEntrySheet';
import { useMe, useTimeFormat, useToday } from '../../hooks';
import {
  useRemoveCalendarEntryMutation,
  useSchoolCalendarQuery,
} from '../../services/attendance/attendance-api';

const DAYS_BACK = 180;
const DAYS_AHEAD = 540;

export function CalendarScreen() {
  const { t } = useTranslation(['attendance', 'common']);
  const format = useTimeFormat();
  const isAdmin = useMe().staff?.role === 'admin';
  const today = useToday();
  const query = useSchoolCalendarQuery({
    query: { fromDay: addDays(today, -DAYS_BACK), toDay: addDays(today, DAYS_AHEAD) },
  });
  const [remove] = useRemoveCalendarEntryMutation();
  const [adding, setAdding] = useState<CalendarKind>();
  const [removing, setRemoving] = useState<CalendarEntry>();
  const onRemove = isAdmin ? setRemoving : undefined;

  return (
    <Page
      title={t('calendar.title')}
      footer={
        isAdmin &&
        query.data && (
          <Button icon={Plus} label={t('calendar.add')} onPress={() => setAdding('holiday')} />
        )
      }
    >
      <QueryView query={query}>
        {calendar => {
          const plan = planOf(calendar, today);
          const entries = [...calendar.entries].sort((a, b) => a.fromDay.localeCompare(b.fromDay));
          const coming = entries.filter(entry => entry.toDay >= today);
          const past = entries.filter(entry => entry.toDay < today).reverse();
          return (
            <>
              <Card tone={plan.open ? 'good' : 'neutral'}>
                <Text variant="caption" muted>
                  {[t('common:today'), format.day(today), plan.note].filter(Boolean).join(' · ')}
                </Text>
                <Text variant="heading">
                  {plan.open
                    ? `${format.clockTime(plan.startTime)} – ${format.clockTime(plan.endTime)}`
                    : t('status.off')}
                </Text>
                {isAdmin && plan.open && (
                  <Button
                    variant="secondary"
                    label={t('calendar.closeToday')}
                    onPress={() => setAdding('closure')}
                  />
                )}
              </Card>
              {isAdmin && <AbsenceWarning always />}
              <CalendarEntries title={t('calendar.coming')} entries={coming} onRemove={onRemove} />
              {coming.length === 0 && (
                <EmptyState
                  icon={CalendarDays}
                  title={t('calendar.empty')}
                  message={t('calendar.emptyHint')}
                />
              )}
              <CalendarEntries title={t('calendar.past')} entries={past} onRemove={onRemove} />
              {adding && (
                <CalendarEntrySheet
                  kind={adding}
                  today={plan}
                  onClose={() => setAdding(undefined)}
                />
              )}
            </>
          );
        }}
      </QueryView>
      {removing && (
        <ConfirmSheet
          danger
          title={t('calendar.remove', { name: removing.name })}
          message={t(
            removing.kind === 'closure' ? 'calendar.removingClosure' : 'calendar.removing',
          )}
          confirmLabel={t('common:remove')}
          onConfirm={() => remove({ params: { entryId: removing.id } }).unwrap()}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Page>
  );
}
