import { X } from 'lucide-react-native';
import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, toasts } from '../../services/feedback/toasts';
import { radius, sizes, spacing, useTheme } from '../../themes';
import { observable, useObservable } from '../../utils/observable';
import { IconButton } from '../buttons/IconButton';
import { ListRow } from '../lists/ListRow';
import { TONE_ICONS } from './Banner';

// A sheet covers the whole app, so each brings a host and only the newest draws.
const hosts = observable<string[]>([]);

/** Toasts hang below the title bar, which leaves Back and its other buttons within reach. */
export function ToastHost() {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { top } = useSafeAreaInsets();
  const shown = useObservable(toasts);
  const hostId = useId();
  useEffect(() => {
    hosts.set([...hosts.get(), hostId]);
    return () => hosts.set(hosts.get().filter(id => id !== hostId));
  }, [hostId]);

  if (useObservable(hosts).at(-1) !== hostId) {
    return null;
  }
  return (
    <View style={[styles.host, { top: top + sizes.titleBar }]}>
      {shown.map(({ id, title, body, tone = 'info', onPress }) => (
        <View
          key={id}
          role="status"
          testID="toast"
          style={[
            styles.toast,
            !onPress && styles.passive,
            { backgroundColor: colors.raised, borderColor: tones[tone].solid },
          ]}
        >
          <View style={styles.message}>
            <ListRow
              icon={TONE_ICONS[tone]}
              tone={tone}
              title={title}
              subtitle={body}
              trailing={false}
              onPress={
                onPress &&
                (() => {
                  dismissToast(id);
                  onPress();
                })
              }
            />
          </View>
          {onPress && <IconButton icon={X} label={t('dismiss')} onPress={() => dismissToast(id)} />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    width: '100%',
    maxWidth: sizes.content,
    alignSelf: 'center',
    padding: spacing.sm,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  // Taps go through a toast that leads nowhere.
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingHorizontal: spacing.md },
});
