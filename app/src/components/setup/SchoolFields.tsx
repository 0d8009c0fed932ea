import { MapPin, School } from 'lucide-react-native';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTimeFormat } from '../../hooks';
import { FormMoment, FormMultiChips, FormText, Row, Stack } from '..';

interface SchoolFieldsProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
}

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
// 2024 began on a Monday.
const sampleDay = (weekday: number) => `2024-01-0${weekday}`;

/** What is asked both when a school is created and when it is changed. */
export function SchoolFields<Values extends FieldValues>({ control }: SchoolFieldsProps<Values>) {
  const { t } = useTranslation('setup');
  const format = useTimeFormat();
  const bind = (name: 'name' | 'city' | 'startTime' | 'endTime' | 'workingDays') => ({
    control,
    name: name as Path<Values>,
    label: t(`school.${name}`),
  });
  return (
    <>
      <FormText {...bind('name')} icon={School} autoCapitalize="words" />
      <FormText {...bind('city')} icon={MapPin} autoCapitalize="words" />
      <Row gap="md" style={styles.times}>
        <Stack grow>
          <FormMoment {...bind('startTime')} mode="time" />
        </Stack>
        <Stack grow>
          <FormMoment {...bind('endTime')} mode="time" />
        </Stack>
      </Row>
      <FormMultiChips
        {...bind('workingDays')}
        options={WEEKDAYS.map(value => ({ value, label: format.weekday(sampleDay(value)) }))}
      />
    </>
  );
}

const styles = StyleSheet.create({ times: { alignItems: 'flex-start' } });
