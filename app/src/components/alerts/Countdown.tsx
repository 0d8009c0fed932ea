import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSosCountdown } from '../../hooks/useSosCountdown';
import { radius, spacing, useTheme } from '../../themes';
import { Stack, Text } from '..';

export function Countdown({ onZero, message }: { onZero: () => void; message: string }) {
  const { t } = useTranslation('safety');
  const { solid, onSolid, tint } = useTheme().tones.danger;
  const seconds = useSosCountdown(onZero);
  return (
    <Stack style={styles.stage}>
      <View style={[styles.halo, { backgroundColor: tint }]}>
        <View style={[styles.disc, { backgroundColor: solid }]}>
          <Text
            aria-hidden
            variant="display"
            allowFontScaling={false}
            style={[styles.number, { color: onSolid }]}
          >
            {seconds}
          </Text>
        </View>
      </View>
      <Text variant="heading" centered aria-live="assertive">
        {t('sos.countdown', { seconds })}
      </Text>
      <Text muted centered>
        {message}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  halo: { padding: spacing.lg, borderRadius: radius.pill },
  disc: {
    width: 140,
    height: 140,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  number: { fontSize: 72, lineHeight: 96 },
});
