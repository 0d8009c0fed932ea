import { skipToken } from '@reduxjs/toolkit/query';
import type { StudentDayRow } from '@school-safety/core/attendance';
import { Users } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  EmptyState,
  LeaveGuard,
  Page,
  QueryView,
  Stack,
  Text,
} from '../../components';
import { DayAndClassFields } from '../../components/attendance/DayAndClassFields';
import { ExceptionSheet } from '../../components/attendance/ExceptionSheet';
import { RollRow } from '../../components/attendance/RollRow';
import { usePolling, useToday } from '../../hooks';
import { useClassOptions } from '../../hooks/useClassOptions';
import { isOpenToRollCall, useRollDraft } from '../../hooks/useRollDraft';
import { useRollQuery, useTakeRollMutation } from '../../services/attendance/attendance-api';
import { attempt } from '../../services/feedback/toasts';
import { useGetSchoolQuery } from '../../services/schools/schools-api';
import type { ScreenProps } from '../../types/navigation';

export function RollCallScreen({ navigation, route }: ScreenProps<'RollCall'>) {
  const { t } = useTranslation(['attendance', 'common']);
  const school = useGetSchoolQuery();
  const classes = useClassOptions();
  const today = useToday();
  const [pickedDay, setDay] = useState<string>();
  const day = pickedDay ?? today;
  const classId = route.params?.classId ?? classes[0]?.value;
  const query = useRollQuery(
    classId ? { params: { classId }, query: { day } } : skipToken,
    usePolling(),
  );
  const draft = useRollDraft(query.currentData);
  const [take, { isLoading: saving }] = useTakeRollMutation();
  const [marking, setMarking] = useState<StudentDayRow>();

  if (!classId) {
    return (
      <Page title={t('roll.title')}>
        <QueryView query={school}>
          {() => (
            <EmptyState icon={Users} title={t('roll.noClass')} message={t('roll.noClassHint')} />
          )}
        </QueryView>
      </Page>
    );
  }

  const save = async () => {
    const body = { day, marks: draft.marks };
    if (await attempt(take({ params: { classId }, body }).unwrap(), t('common:saved'))) {
      await query.refetch();
      draft.clear();
    }
  };
  const begun = day <= today;

  return (
    <Page
      title={t('roll.title')}
      footer={
        draft.marks.length > 0 && (
          <Button
            label={t('roll.save', { total: draft.marks.length })}
            busy={saving}
            onPress={save}
          />
        )
      }
    >
      <DayAndClassFields
        day={day}
        onDay={setDay}
        classes={classes}
        classId={classId}
        onClass={picked => navigation.setParams({ classId: picked })}
      />
      <QueryView
        query={query}
        isEmpty={roll => roll.students.length === 0}
        empty={<EmptyState icon={Users} title={t('roll.empty')} message={t('roll.emptyHint')} />}
      >
        {({ plan, students }) => (
          <>
            {plan.open ? (
              <Text variant="caption" muted>
                {t(begun ? 'roll.hint' : 'roll.futureHint')}
              </Text>
            ) : (
              <Banner title={plan.note ?? undefined} message={t('problems.day_off')} />
            )}
            <Stack gap="none">
              {students.map(row => (
                <RollRow
                  key={row.studentId}
                  row={row}
                  present={draft.answerOf(row)}
                  onAnswer={
                    begun && isOpenToRollCall(row)
                      ? present => draft.answer(row, present)
                      : undefined
                  }
                  onOpen={() => setMarking(row)}
                />
              ))}
            </Stack>
            {begun && draft.unanswered > 0 && (
              <Button
                variant="secondary"
                label={t('roll.restPresent', { total: draft.unanswered })}
                onPress={draft.markRestPresent}
              />
            )}
          </>
        )}
      </QueryView>
      {marking && <ExceptionSheet row={marking} onClose={() => setMarking(undefined)} />}
      <LeaveGuard when={draft.unsaved} />
    </Page>
  );
}
