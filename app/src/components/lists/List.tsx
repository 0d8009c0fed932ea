import { useIsFocused } from '@react-navigation/native';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { Platform, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../themes';

export interface ListProps<Item> extends FlashListProps<Item> {
  /** Leaves room between items, as cards need. */
  spaced?: boolean;
}

const Gap = () => <View style={styles.gap} />;

/** A long list, for a page with `body="fixed"`. */
export function List<Item>({ spaced, ...rest }: ListProps<Item>) {
  // In a browser a hidden list measures its rows as empty, and then draws them all.
  if (!useIsFocused() && Platform.OS === 'web') {
    return null;
  }
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={spaced ? Gap : undefined}
      contentContainerStyle={styles.content}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  gap: { height: spacing.sm },
  content: { paddingBottom: sizes.tabBarRise + spacing.lg },
});
