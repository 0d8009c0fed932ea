import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme, type Tone } from '../../themes';

interface IconDiscProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon: Icon, tone = 'good', size = 40 }: IconDiscProps) {
  const { text, tint } = useTheme().tones[tone];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      <Icon size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
