import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { spacing, useTheme, type Tone } from '../../themes';
import { Row } from '../layout/Stack';
import { Text } from '../text/Text';
import { Card } from './Card';

interface StatTileProps {
  label: string;
  value: number | string;
  tone?: Tone;
  icon?: LucideIcon;
  onPress?: () => void;
}

/** One figure. Tiles share a wrapping `Row`. */
export function StatTile({ label, value, tone = 'info', icon: Icon, onPress }: StatTileProps) {
  const { tones } = useTheme();
  const flexBasis = useLargeText() ? '45%' : '30%';
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${label}: ${value}`}
      style={[styles.tile, { flexBasis }]}
    >
      <Row wrap gap="none" style={styles.figure}>
        <Text variant="title" tone={tone}>
          {value}
        </Text>
        {Icon && <Icon size={18} color={tones[tone].text} />}
      </Row>
      <Text variant="caption" muted>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignSelf: 'stretch', padding: spacing.md, gap: 0 },
  figure: { justifyContent: 'space-between' },
});
