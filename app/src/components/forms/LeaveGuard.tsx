import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardSheet } from '../sheets/DiscardSheet';

/** Asks before a screen is left with something unsaved. */
export function LeaveGuard({ when }: { when: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(when, ({ data }) => setLeaving(data.action));
  return leaving ? (
    <DiscardSheet
      onDiscard={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  ) : null;
}
