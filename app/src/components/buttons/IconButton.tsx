import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { radius, sizes, useTheme, type Tone } from '../../themes';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Read out by screen readers. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  filled?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  tone = 'info',
  filled,
  disabled,
}: IconButtonProps) {
  const { text, tint } = useTheme().tones[tone];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={[styles.circle, filled && { backgroundColor: tint }]}
    >
      <Icon size={sizes.icon} color={text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
