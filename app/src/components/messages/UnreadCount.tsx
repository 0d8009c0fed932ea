import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, spacing, useTheme } from '../../themes';
import { Text } from '..';

export function UnreadCount({ count, style, ...view }: { count: number } & ViewProps) {
  const { colors } = useTheme();
  return count > 0 ? (
    <View {...view} style={[styles.pill, { backgroundColor: colors.accent }, style]}>
      <Text variant="badge" centered style={{ color: colors.onAccent }}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  pill: { minWidth: 18, paddingHorizontal: spacing.xs, borderRadius: radius.pill },
});
