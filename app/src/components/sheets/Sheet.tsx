import { X } from 'lucide-react-native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Animated,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, sizes, spacing, useTheme } from '../../themes';
import { IconButton } from '../buttons/IconButton';
import { ToastHost } from '../feedback/ToastHost';
import { Text } from '../text/Text';
import { SheetLayer } from './SheetLayer';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Leave it out to show the sheet for as long as it is mounted. */
  visible?: boolean;
  footer?: ReactNode;
  /** `fixed` makes a tall sheet for a list that scrolls itself. */
  body?: 'scroll' | 'fixed';
  children?: ReactNode;
}

const RISE = Platform.OS === 'web' ? 0 : 120;

function useRise() {
  const [offset] = useState(() => new Animated.Value(RISE));
  useEffect(() => {
    if (RISE > 0) {
      Animated.timing(offset, { toValue: 0, duration: 180, useNativeDriver: true }).start();
    }
  }, [offset]);
  return { transform: [{ translateY: offset }] };
}

export const Sheet = ({ visible = true, ...props }: SheetProps) =>
  visible ? <OpenSheet {...props} /> : null;

function OpenSheet({ title, onClose, footer, body = 'scroll', children }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const rise = useRise();
  return (
    <SheetLayer label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          { backgroundColor: colors.scrim, paddingTop: insets.top + spacing.xl },
        ]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          style={[
            styles.sheet,
            rise,
            body === 'fixed' && styles.fill,
            {
              backgroundColor: colors.sheet,
              borderColor: colors.line,
              paddingBottom: insets.bottom + spacing.md,
            },
          ]}
        >
          <View style={styles.header}>
            <Text variant="heading" role="heading" numberOfLines={2} style={styles.fill}>
              {title}
            </Text>
            <IconButton icon={X} label={t('close')} onPress={onClose} />
          </View>
          {body === 'scroll' ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fill]}>{children}</View>
          )}
          {!!footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
      <ToastHost />
    </SheetLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.content,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs, gap: spacing.md },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, gap: spacing.sm },
});
