import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { Avatar, Row, Stack, Text } from '..';
import { radius, spacing, useTheme, type Tone } from '../../themes';

export interface VerdictProps {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message: string;
  /** Whom it is about. */
  person?: { name: string; detail: string; photoUrl: string | null };
}

// Titles start large, and at twice the size one word would be wider than the card.
const TITLE_GROWTH = 1.3;

/** Solid and large, to be read at arm's length in sunlight. */
export function Verdict({ tone, icon: Icon, title, message, person }: VerdictProps) {
  const { solid, onSolid: color } = useTheme().tones[tone];
  return (
    <View role="alert" style={[styles.card, { backgroundColor: solid }]}>
      <Row>
        <Icon size={32} color={color} />
        <Text variant="title" maxFontSizeMultiplier={TITLE_GROWTH} style={{ color }}>
          {title}
        </Text>
      </Row>
      {person && (
        <Row gap="md">
          <Avatar name={person.name} photoUrl={person.photoUrl} size={88} />
          <Stack grow gap="none">
            <Text variant="title" maxFontSizeMultiplier={1.1} style={{ color }}>
              {person.name}
            </Text>
            <Text variant="strong" style={{ color }}>
              {person.detail}
            </Text>
          </Stack>
        </Row>
      )}
      <Text variant="strong" style={{ color }}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.card },
});
