import type { Collector } from '@school-safety/core/pickup';
import { ImageOff } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, PixelRatio, StyleSheet, View } from 'react-native';
import { Row, Stack, Text } from '../..';
import { usePhoto } from '../../../hooks';
import { radius, spacing, useTheme } from '../../../themes';

interface CollectorPortraitProps {
  collector: Collector;
  /** Badges under the name. */
  children?: ReactNode;
}

// At title size, "Grandmother" would break in two beside the photo.
const hasLongWord = (text: string) => /[^\s-]{10}/.test(text);

/** Large enough to compare with the person at arm's length. */
export function CollectorPortrait({ collector, children }: CollectorPortraitProps) {
  const { t } = useTranslation(['pickup', 'common']);
  const { colors, tones } = useTheme();
  const { name, relation, photoUrl } = collector;
  const uri = usePhoto(photoUrl);
  return (
    <Row gap="lg" wrap>
      {uri ? (
        <Image
          accessible
          accessibilityLabel={t('common:photoOf', { name })}
          source={{ uri }}
          style={[styles.photo, { backgroundColor: colors.raised }]}
        />
      ) : (
        <View
          style={[
            styles.photo,
            styles.missing,
            !photoUrl && styles.short,
            { backgroundColor: tones.warning.tint },
          ]}
        >
          <ImageOff size={32} color={tones.warning.text} />
          <Text variant="strong" tone="warning" centered>
            {t(photoUrl ? 'check.photoNotLoaded' : 'check.noPhoto')}
          </Text>
        </View>
      )}
      <Stack gap="xs" style={styles.words}>
        <Text variant={hasLongWord(relation) ? 'heading' : 'title'} style={styles.relation}>
          {relation}
        </Text>
        <Text variant="heading">{name}</Text>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 168, height: 196, borderRadius: radius.card },
  missing: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.sm },
  short: { height: 'auto', minHeight: 112 },
  // With large text the words no longer fit beside the photo, and go under it.
  words: { flexGrow: 1, flexBasis: 140 * PixelRatio.getFontScale(), flexShrink: 1 },
  relation: { textTransform: 'capitalize' },
});
