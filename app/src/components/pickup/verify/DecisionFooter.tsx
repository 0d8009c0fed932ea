import type { Rejection } from '@school-safety/core/pickup';
import { Ban } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, SwipeToConfirm, Text } from '../..';
import { RejectSheet } from './RejectSheet';

interface DecisionFooterProps {
  /** What the guard must still do. The swipe stays locked until then. */
  missing: string | undefined;
  count: number;
  busy?: boolean;
  failure?: string;
  onApprove: () => void;
  onReject: (rejection: Rejection) => Promise<unknown> | void;
  /** Takes the place of the swipe. */
  children?: ReactNode;
}

export function DecisionFooter(props: DecisionFooterProps) {
  const { missing, count, busy, failure, onApprove, onReject, children } = props;
  const { t } = useTranslation('pickup');
  const [rejecting, setRejecting] = useState(false);
  return (
    <>
      {!!failure && <Banner tone="danger" message={failure} />}
      {!children && !!missing && (
        <Text variant="strong" tone="warning" centered aria-live="polite">
          {missing}
        </Text>
      )}
      {children || (
        <SwipeToConfirm
          label={t('check.swipe', { count: Math.max(count, 1) })}
          buttonLabel={t('check.approve')}
          disabled={missing !== undefined}
          busy={busy}
          onConfirm={onApprove}
        />
      )}
      <Button
        variant="secondary"
        icon={Ban}
        label={t('check.reject')}
        disabled={busy}
        onPress={() => setRejecting(true)}
      />
      {rejecting && <RejectSheet onReject={onReject} onClose={() => setRejecting(false)} />}
    </>
  );
}
