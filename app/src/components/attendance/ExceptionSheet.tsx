import { MARKS, attendanceApi, type StudentDayRow } from '@school-safety/core/attendance';
import { useTranslation } from 'react-i18next';
import { FormChips, FormSheet, FormText, Row, Text } from '..';
import { useSchemaForm, useTimeFormat } from '../../hooks';
import { useMarkExceptionMutation } from '../../services/attendance/attendance-api';
import { StatusBadge } from './StatusBadge';

interface ExceptionSheetProps {
  row: StudentDayRow;
  onClose: () => void;
}

export function ExceptionSheet({
  row: { studentId, day, name, status },
  onClose,
}: ExceptionSheetProps) {
  const { t } = useTranslation(['attendance', 'common']);
  const format = useTimeFormat();
  const [mark] = useMarkExceptionMutation();
  const form = useSchemaForm(
    attendanceApi.markException.body,
    { studentId, day, reason: '' },
    body => mark({ body }).unwrap().then(onClose),
  );
  return (
    <FormSheet title={name} form={form} onClose={onClose}>
      <Row wrap>
        <Text muted>{format.day(day)}</Text>
        <StatusBadge status={status} />
      </Row>
      <FormChips
        control={form.control}
        name="mark"
        label={t('exception.markAs')}
        hint={form.watch('mark') === 'on_duty' ? t('exception.onDutyHint') : undefined}
        options={MARKS.map(value => ({ value, label: t(`status.${value}`) }))}
      />
      <FormText
        control={form.control}
        name="reason"
        label={t('common:reason')}
        hint={t('exception.reasonHint')}
      />
    </FormSheet>
  );
}
