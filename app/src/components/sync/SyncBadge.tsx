import { CloudAlert, CloudUpload } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, Touchable } from '..';
import { useAppSelector } from '../../redux/hooks';
import { selectPending, selectRefused } from '../../redux/sync-slice';
import { sizes, spacing } from '../../themes';
import { SyncSheet } from './SyncSheet';

/** Counts the work that is waiting or was refused, and opens its list. Hidden when there is none. */
export function SyncBadge() {
  const { t } = useTranslation('gate');
  const waiting = useAppSelector(selectPending).length;
  const refused = useAppSelector(selectRefused).length;
  const [open, setOpen] = useState(false);
  return (
    <>
      {waiting + refused > 0 && (
        <Touchable
          aria-label={t('sync.badge', { waiting, refused })}
          onPress={() => setOpen(true)}
          style={styles.target}
        >
          {waiting > 0 && <Badge tone="warning" icon={CloudUpload} label={String(waiting)} />}
          {refused > 0 && <Badge tone="danger" icon={CloudAlert} label={String(refused)} />}
        </Touchable>
      )}
      {open && <SyncSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
  },
});
