import { Camera, SwitchCamera } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing, useTheme } from '../../themes';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { TONE_ICONS } from '../feedback/Banner';
import { Text } from '../text/Text';

export interface Hint {
  text: string;
  tone: 'info' | 'good' | 'warning';
}

export interface ControlsProps {
  guide: 'face' | 'code';
  hint: Hint;
  paused?: boolean;
  shutter?: { onPress: () => void; busy: boolean; disabled: boolean };
}

export function CameraControls(props: ControlsProps & { onSwitch: () => void }) {
  const { guide, hint, paused, shutter, onSwitch } = props;
  const { t } = useTranslation('camera');
  const tone = useTheme().tones[hint.tone];
  const Icon = TONE_ICONS[hint.tone];
  return (
    <View style={styles.controls}>
      <View style={styles.guideArea}>
        {!paused && <View style={[styles.guide, styles[guide], { borderColor: tone.solid }]} />}
      </View>
      <View style={styles.bar}>
        {!paused && (
          <View aria-live="polite" style={[styles.hint, { backgroundColor: tone.tint }]}>
            <Icon size={sizes.icon} color={tone.text} />
            <Text variant="strong">{hint.text}</Text>
          </View>
        )}
        <IconButton filled icon={SwitchCamera} label={t('switch')} onPress={onSwitch} />
      </View>
      {shutter && (
        <Button
          compact
          icon={Camera}
          label={t('takePhoto')}
          {...shutter}
          disabled={shutter.disabled || paused}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { ...StyleSheet.absoluteFill, justifyContent: 'space-between', padding: spacing.md },
  bar: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.sm },
  hint: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
  },
  guideArea: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  guide: { height: '58%', maxWidth: '80%', borderWidth: 3 },
  face: { aspectRatio: 0.8, borderRadius: '50%' },
  code: { aspectRatio: 1, borderRadius: radius.sheet },
});
