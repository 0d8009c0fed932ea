import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet } from 'react-native';
import { MomentField, Row, Select, Stack, type Option } from '..';

interface DayAndClassFieldsProps {
  day: string | undefined;
  onDay: (day: string | undefined) => void;
  /** Without them, only the day is offered. */
  classes: Option<string | undefined>[] | undefined;
  classId: string | undefined;
  onClass: (classId: string | undefined) => void;
}

export function DayAndClassFields({
  day,
  onDay,
  classes,
  classId,
  onClass,
}: DayAndClassFieldsProps) {
  const { t } = useTranslation(['attendance', 'people']);
  return (
    <Row wrap>
      <Stack style={styles.field}>
        <MomentField
          hideLabel
          mode="date"
          label={t('date')}
          value={day}
          onChange={picked => onDay(picked || undefined)}
        />
      </Stack>
      {classes && (
        <Stack style={styles.field}>
          <Select
            hideLabel
            label={t('people:student.class')}
            options={classes}
            value={classId}
            onChange={onClass}
          />
        </Stack>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 140 * PixelRatio.getFontScale() },
});
