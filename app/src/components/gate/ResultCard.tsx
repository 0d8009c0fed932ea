import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Avatar, Row, Text } from '..';
import { usePassingSummary } from '../../hooks/usePassingSummary';
import type { Passing } from '../../services/gate/passing';
import { radius, spacing, useTheme } from '../../themes';

const LONG_NAME = 22;

interface ResultCardProps {
  passing: Passing;
  /** How many others were picked with this child. */
  companions: number;
}

/** Solid and large, to be read at arm's length in sunlight. */
export function ResultCard({ passing, companions }: ResultCardProps) {
  const { t } = useTranslation('gate');
  const { student, scan, notedAt } = passing;
  const { headline, tone, icon: Icon } = usePassingSummary(passing);
  const { solid, onSolid: color } = useTheme().tones[tone];
  const how = scan.confidence
    ? t('confidence', { percent: Math.round(scan.confidence * 100) })
    : t('pickedByHand');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${headline}, ${student.name}`);
  }, [headline, student.name, notedAt]);

  return (
    <Row
      role="status"
      testID="scan-result"
      gap="md"
      style={[styles.card, { backgroundColor: solid }]}
    >
      <Avatar name={student.name} photoUrl={student.photoUrl} size={96} />
      <View style={styles.texts}>
        <Row>
          <Icon size={26} color={color} />
          <Text
            variant={passing.result.outcome === 'repeat' ? 'heading' : 'title'}
            maxFontSizeMultiplier={1.2}
            style={{ color }}
          >
            {headline}
          </Text>
        </Row>
        <Text
          variant={student.name.length > LONG_NAME ? 'heading' : 'title'}
          numberOfLines={3}
          maxFontSizeMultiplier={1.2}
          style={{ color }}
        >
          {student.name}
        </Text>
        <Text variant="strong" maxFontSizeMultiplier={1.4} style={{ color }}>
          {student.className} · {companions > 0 ? t('result.more', { number: companions }) : how}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radius.card },
  texts: { flex: 1 },
});
