import { addMonths } from '@school-safety/core/office';
import { ChevronLeft, ChevronRight } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTimeFormat } from '../../hooks';
import { IconButton } from '../buttons/IconButton';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';

/** Months are YYYY-MM. */
interface MonthStepperProps {
  value: string;
  onChange: (month: string) => void;
  min?: string;
  max: string;
}

export function MonthStepper({ value, onChange, min = '', max }: MonthStepperProps) {
  const { t } = useTranslation();
  const format = useTimeFormat();
  return (
    <Row style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={t('previousMonth')}
        disabled={value <= min}
        onPress={() => onChange(addMonths(value, -1))}
      />
      <Text variant="heading" aria-live="polite">
        {format.month(value)}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('nextMonth')}
        disabled={value >= max}
        onPress={() => onChange(addMonths(value, 1))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { justifyContent: 'space-between' } });
