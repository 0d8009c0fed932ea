import { useTranslation } from 'react-i18next';
import { Button } from '..';
import { attempt } from '../../services/feedback/toasts';
import { useReleaseChildMutation, useRequeueChildMutation } from '../../services/pickup/pickup-api';

interface QueueButtonProps {
  child: { studentId: string; name: string };
  /** Why the child is not in the queue. */
  hold: 'not_released' | 'absent' | 'rejected';
  onQueued?: () => unknown;
}

/** The one tap that puts a held child in the pickup queue. */
export function QueueButton({ child, hold, onQueued }: QueueButtonProps) {
  const { t } = useTranslation('pickup');
  const [release, releasing] = useReleaseChildMutation();
  const [requeue, requeueing] = useRequeueChildMutation();
  const params = { studentId: child.studentId };
  const label = t(`queue.${hold}`);

  async function queue() {
    const request =
      hold === 'rejected'
        ? requeue({ params })
        : release({ params, body: { confirmHere: hold === 'absent' } });
    if (await attempt(request.unwrap())) {
      onQueued?.();
    }
  }
  return (
    <Button
      variant="secondary"
      label={label}
      accessibilityLabel={`${label}: ${child.name}`}
      busy={releasing.isLoading || requeueing.isLoading}
      onPress={queue}
    />
  );
}
