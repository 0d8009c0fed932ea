import { formatPhone } from '@school-safety/core/common';
import type { Student } from '@school-safety/core/students';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Banner, Card, Row, Stack, Text } from '..';
import { useTimeFormat } from '../../hooks';
import { useClassOptions } from '../../hooks/useClassOptions';

export function StudentSummary({ student }: { student: Student }) {
  const { t } = useTranslation('people');
  const format = useTimeFormat();
  const { nextClass, withdrawnOn } = student;
  const nextClassName = useClassOptions().find(
    option => option.value === nextClass?.classId,
  )?.label;
  const facts = [
    [t('student.batch'), student.batchName ?? t('student.noBatch')],
    [t('student.goesHome'), t(`waysHome.${student.goesHome}`)],
    [t('student.admittedOn'), format.date(student.admittedOn)],
    [t('student.phone'), student.phone && formatPhone(student.phone)],
  ];
  return (
    <>
      <Card>
        <Row gap="lg">
          <Avatar name={student.name} photoUrl={student.photoUrl} size={64} />
          <Stack grow gap="xs">
            <Text variant="heading">{student.name}</Text>
            <Text muted>
              {[student.className, student.admissionNo].filter(Boolean).join(' · ')}
            </Text>
          </Stack>
        </Row>
        {facts
          .filter(([, value]) => value)
          .map(([label, value]) => (
            <Row key={label} wrap style={styles.fact}>
              <Text muted>{label}</Text>
              <Text variant="strong">{value}</Text>
            </Row>
          ))}
      </Card>
      {!student.live && <Banner tone="warning" message={t('student.notLive')} />}
      {withdrawnOn && (
        <Banner
          tone="warning"
          message={t('student.withdrawnFrom', { date: format.date(withdrawnOn) })}
        />
      )}
      {nextClass && nextClassName && (
        <Banner
          message={t('student.movesOn', {
            className: nextClassName,
            date: format.date(nextClass.on),
          })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ fact: { justifyContent: 'space-between', rowGap: 0 } });
