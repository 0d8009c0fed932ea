import { attendanceApi, type ChildToday, type LeaveNote } from '@school-safety/core/attendance';
import { CalendarOff, X } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, FormSheet, FormText, IconButton, ListRow } from '..';
import { useSchemaForm, useTimeFormat, useToday } from '../../hooks';
import {
  useCancelLeaveNoteMutation,
  useSendLeaveNoteMutation,
} from '../../services/attendance/attendance-api';
import { showToast } from '../../services/feedback/toasts';
import { DayRangeFields } from './DayRangeFields';

interface LeaveNotesProps {
  child: ChildToday;
  notes: LeaveNote[];
}

/** Rows for a card: a guardian's coming leave notes, and the way to send another. */
export function LeaveNotes({ child, notes }: LeaveNotesProps) {
  const { t } = useTranslation('attendance');
  const format = useTimeFormat();
  const [cancel] = useCancelLeaveNoteMutation();
  const [writing, setWriting] = useState(false);
  const [cancelling, setCancelling] = useState<LeaveNote>();
  const { studentId } = child;
  return (
    <>
      <ListRow icon={CalendarOff} title={t('leave.send')} onPress={() => setWriting(true)} />
      {notes.map(note => (
        <ListRow
          key={note.id}
          title={t('leave.dates', { dates: format.dayRange(note) })}
          subtitle={`${t('leave.days', { count: note.workingDays })} · ${note.reason}`}
          trailing={
            <IconButton icon={X} label={t('leave.cancel')} onPress={() => setCancelling(note)} />
          }
        />
      ))}
      {writing && <LeaveNoteSheet child={child} onClose={() => setWriting(false)} />}
      {cancelling && (
        <ConfirmSheet
          danger
          title={t('leave.dates', { dates: format.dayRange(cancelling) })}
          message={t('leave.cancelling', { name: child.name })}
          confirmLabel={t('leave.cancel')}
          onConfirm={() => cancel({ params: { studentId, noteId: cancelling.id } }).unwrap()}
          onClose={() => setCancelling(undefined)}
        />
      )}
    </>
  );
}

interface LeaveNoteSheetProps {
  child: ChildToday;
  onClose: () => void;
}

function LeaveNoteSheet({ child: { studentId, timeZone }, onClose }: LeaveNoteSheetProps) {
  const { t } = useTranslation(['attendance', 'common']);
  const today = useToday(timeZone);
  const [send] = useSendLeaveNoteMutation();
  const form = useSchemaForm(
    attendanceApi.sendLeaveNote.body,
    { fromDay: today, toDay: today, reason: '' },
    async body => {
      await send({ params: { studentId }, body }).unwrap();
      showToast({ tone: 'good', title: t('leave.sent') });
      onClose();
    },
  );
  return (
    <FormSheet
      title={t('leave.send')}
      submitLabel={t('leave.submit')}
      form={form}
      onClose={onClose}
    >
      <DayRangeFields control={form.control} min={today} />
      <FormText
        multiline
        control={form.control}
        name="reason"
        label={t('common:reason')}
        hint={t('leave.hint')}
      />
    </FormSheet>
  );
}
