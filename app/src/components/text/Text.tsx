import { Text as NativeText, StyleSheet, type TextProps as NativeProps } from 'react-native';
import { typography, useTheme, type Tone } from '../../themes';

interface TextProps extends NativeProps {
  variant?: keyof typeof typography;
  tone?: Tone;
  muted?: boolean;
  centered?: boolean;
}

export function Text({ variant = 'body', tone, muted, centered, style, ...rest }: TextProps) {
  const { colors, tones } = useTheme();
  const color = tone ? tones[tone].text : colors[muted ? 'muted' : 'text'];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[styles.text, typography[variant], { color }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 }, centered: { textAlign: 'center' } });
