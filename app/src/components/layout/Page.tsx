import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, useTheme } from '../../themes';
import { OfflineStrip } from '../feedback/OfflineStrip';
import { TitleBar, type TitleBarProps } from './TitleBar';

interface PageProps extends TitleBarProps {
  /** Replaces the title bar. */
  header?: ReactNode;
  /** `scroll` pads and scrolls; `fixed` pads, for a list that scrolls itself; `bleed` is for a camera or map. */
  body?: 'scroll' | 'fixed' | 'bleed';
  /** Stays in view below the body and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Page({ header, body = 'scroll', footer, children, ...titleBar }: PageProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  // A browser keeps the tabs behind this one laid out, where a keyboard could reach them.
  const hidden = !useIsFocused() && Platform.OS === 'web';
  const clearance = isTab ? sizes.tabBarRise : 0;
  const frame = {
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }, hidden && styles.hidden]}
    >
      <View role="main" style={[styles.fill, styles.column, frame]}>
        {header ?? <TitleBar {...titleBar} isTab={isTab} />}
        <OfflineStrip />
        {body === 'scroll' ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.padded,
              styles.scrolled,
              { paddingBottom: spacing.lg + (footer ? 0 : clearance) },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, body === 'fixed' && styles.padded]}>{children}</View>
        )}
        {!!footer && (
          <View style={[styles.footer, { paddingBottom: spacing.md + clearance }]}>{footer}</View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  column: { width: '100%', maxWidth: sizes.content, alignSelf: 'center' },
  padded: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.md },
  scrolled: { flexGrow: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, gap: spacing.sm },
});
