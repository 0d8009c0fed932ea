import type { Dashboard } from '@school-safety/core/office';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { Badge, Card, Row, Text, Touchable } from '..';
import { useTimeFormat } from '../../hooks';
import { spacing, useTheme } from '../../themes';

interface AttendanceChartProps {
  dashboard: Dashboard;
  onPressDay: (day: string) => void;
}

const BAR = { width: 24, height: 112, gap: 2 };
/** From the bottom up. */
const PARTS = [
  ['present', 'good'],
  ['leave', 'neutral'],
  ['absent', 'danger'],
] as const;

/** A stacked bar for each day, under the share who were present. */
export function AttendanceChart({ dashboard, onPressDay }: AttendanceChartProps) {
  const { t } = useTranslation('office');
  const { tones, colors } = useTheme();
  const format = useTimeFormat();
  const days = dashboard.chart;
  // Until today's cut-off, those who have not come are not yet absent.
  const totalOf = ({ day, present, leave, absent }: (typeof days)[number]) =>
    Math.max(present + leave + absent, day === dashboard.day ? dashboard.onRoll : 0);
  const scale = BAR.height / Math.max(1, ...days.map(totalOf));
  return (
    <Card style={styles.card}>
      <Row gap="none">
        {days.map(counts => {
          const total = totalOf(counts);
          let top = BAR.height;
          return (
            <Touchable
              key={counts.day}
              aria-label={t('dashboard.bar', { ...counts, day: format.day(counts.day) })}
              onPress={() => onPressDay(counts.day)}
              style={styles.column}
            >
              <Text variant="badge" maxFontSizeMultiplier={1.3}>
                {total ? `${Math.floor((counts.present * 100) / total)}%` : '–'}
              </Text>
              <Svg width={BAR.width} height={BAR.height}>
                <Rect width={BAR.width} height={BAR.height} rx={4} fill={colors.raised} />
                {PARTS.filter(([part]) => counts[part] > 0).map(([part, tone]) => {
                  const height = counts[part] * scale;
                  top -= height;
                  return (
                    <Rect
                      key={part}
                      y={top}
                      width={BAR.width}
                      height={Math.max(BAR.gap, height - (part === 'present' ? 0 : BAR.gap))}
                      rx={3}
                      fill={tones[tone].solid}
                    />
                  );
                })}
              </Svg>
              <Text variant="badge" muted centered maxFontSizeMultiplier={1.3}>
                {`${format.weekday(counts.day)}\n${Number(counts.day.slice(8))}`}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <Row wrap style={styles.legend}>
        {PARTS.map(([part, tone]) => (
          <Badge key={part} tone={tone} label={t(`counts.${part}`)} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm },
  column: { flex: 1, alignItems: 'center', gap: spacing.xs },
  legend: { justifyContent: 'center' },
});
