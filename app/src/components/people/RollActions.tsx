import { hasLeft, studentsApi, type Student } from '@school-safety/core/students';
import { ArrowRightLeft, UserCheck, UserMinus } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet, FormMoment, FormSelect, FormSheet, ListRow, Text } from '..';
import { useSchemaForm, useToday } from '../../hooks';
import { useClassOptions } from '../../hooks/useClassOptions';
import {
  useMoveStudentMutation,
  useWithdrawStudentMutation,
} from '../../services/people/people-api';
import { EraseStudentRow } from '../privacy/EraseStudentRow';

interface RollSheetProps {
  student: Student;
  onClose: () => void;
}

/** The rows that move a student to another class, or off the roll and back. */
export function RollActions({ student }: { student: Student }) {
  const { t } = useTranslation('people');
  const [open, setOpen] = useState<'move' | 'withdraw' | 'readmit'>();
  const today = useToday();
  const sheet = { student, onClose: () => setOpen(undefined) };
  return (
    <>
      <ListRow icon={ArrowRightLeft} title={t('roll.move')} onPress={() => setOpen('move')} />
      {student.withdrawnOn ? (
        <ListRow icon={UserCheck} title={t('roll.readmit')} onPress={() => setOpen('readmit')} />
      ) : (
        <ListRow
          icon={UserMinus}
          tone="danger"
          title={t('roll.withdraw')}
          onPress={() => setOpen('withdraw')}
        />
      )}
      {hasLeft(student, today) && <EraseStudentRow student={student} />}
      {open === 'move' && <MoveSheet {...sheet} />}
      {open === 'withdraw' && <WithdrawSheet {...sheet} />}
      {open === 'readmit' && <ReadmitSheet {...sheet} />}
    </>
  );
}

function MoveSheet({ student, onClose }: RollSheetProps) {
  const { t } = useTranslation('people');
  const classes = useClassOptions();
  const today = useToday();
  const [move] = useMoveStudentMutation();
  const defaults = student.nextClass ?? { classId: student.classId, on: today };
  const form = useSchemaForm(studentsApi.move.body, defaults, async body => {
    await move({ params: { studentId: student.id }, body }).unwrap();
    onClose();
  });
  return (
    <FormSheet title={t('roll.move')} form={form} onClose={onClose}>
      <FormSelect
        control={form.control}
        name="classId"
        label={t('student.class')}
        options={classes}
      />
      <FormMoment
        control={form.control}
        name="on"
        mode="date"
        label={t('roll.moveOn')}
        hint={t('roll.moveHint')}
      />
    </FormSheet>
  );
}

function WithdrawSheet({ student, onClose }: RollSheetProps) {
  const { t } = useTranslation('people');
  const [withdraw] = useWithdrawStudentMutation();
  const form = useSchemaForm(studentsApi.withdraw.body, { on: useToday() }, async body => {
    await withdraw({ params: { studentId: student.id }, body }).unwrap();
    onClose();
  });
  return (
    <FormSheet
      danger
      title={t('roll.withdraw')}
      submitLabel={t('roll.withdrawConfirm')}
      form={form}
      onClose={onClose}
    >
      <Text muted>{t('roll.withdrawHint', { name: student.name })}</Text>
      <FormMoment
        control={form.control}
        name="on"
        mode="date"
        min={student.admittedOn}
        label={t('roll.withdrawOn')}
      />
    </FormSheet>
  );
}

function ReadmitSheet({ student, onClose }: RollSheetProps) {
  const { t } = useTranslation('people');
  const [withdraw] = useWithdrawStudentMutation();
  return (
    <ConfirmSheet
      title={t('roll.readmit')}
      message={t('roll.readmitHint', { name: student.name })}
      confirmLabel={t('roll.readmitConfirm')}
      onConfirm={() => withdraw({ params: { studentId: student.id }, body: { on: null } }).unwrap()}
      onClose={onClose}
    />
  );
}
