import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../themes';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

/** Children one above another. */
export function Stack({ gap = 'md', grow, style, ...rest }: StackProps) {
  return <View style={[{ gap: spacing[gap] }, grow && styles.grow, style]} {...rest} />;
}

/** Children side by side. */
export function Row({ wrap, style, gap = 'sm', ...rest }: StackProps & { wrap?: boolean }) {
  return <Stack gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
