import { Check } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../../themes';
import { ListRow, type ListRowProps } from './ListRow';

export interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'disabled'
> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes it easy to hit and one stop for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View
          style={[
            styles.track,
            value && styles.on,
            { backgroundColor: value ? colors.accent : colors.line },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.muted }]}>
            {value && <Check size={14} strokeWidth={3} color={colors.accent} />}
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.pill },
  on: { alignItems: 'flex-end' },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
