import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { usePhoto } from '../../hooks/usePhoto';
import { radius, useTheme, type Tone } from '../../themes';
import { Text } from '../text/Text';

interface AvatarProps {
  name: string | null;
  /** A path from the API, or a full URI such as `data:`. */
  photoUrl?: string | null;
  size?: number;
  /** Draws a status dot. */
  status?: Tone;
}

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.trim().split(/\s+/);
  return [first, rest.at(-1) ?? ''].map(([letter = '']) => letter.toUpperCase()).join('');
}

export function Avatar({ name, photoUrl, size = 44, status }: AvatarProps) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const uri = usePhoto(photoUrl);
  const box = { width: size, height: size };
  return (
    <View style={[styles.circle, box, { backgroundColor: colors.line }]}>
      {uri ? (
        <Image
          accessible
          accessibilityLabel={t('photoOf', { name: name ?? '' })}
          key={photoUrl}
          source={{ uri }}
          style={[styles.circle, box]}
        />
      ) : (
        <Text
          aria-hidden
          variant="strong"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.6 }}
        >
          {initialsOf(name ?? '')}
        </Text>
      )}
      {status && (
        <View
          style={[styles.dot, { backgroundColor: tones[status].solid, borderColor: colors.page }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    right: -1,
    bottom: -1,
    width: 15,
    height: 15,
    borderRadius: radius.pill,
    borderWidth: 2,
  },
});
