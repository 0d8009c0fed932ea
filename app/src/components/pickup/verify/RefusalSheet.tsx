import type { Refusal } from '@school-safety/core/pickup';
import { Ban, Hand } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, Text } from '../..';
import { Verdict } from '../../gate/Verdict';

interface RefusalSheetProps {
  refusal: Pick<Refusal, 'reason' | 'collector'>;
  /** The alerts wait in the offline queue. */
  queued?: boolean;
  onClose: () => void;
}

export function RefusalSheet({
  refusal: { reason, collector },
  queued,
  onClose,
}: RefusalSheetProps) {
  const { t } = useTranslation(['pickup', 'common']);
  // The person may be looking at this screen, so a stop is calm and gives no cause.
  const isStop = reason === 'stop';
  return (
    <Sheet
      title={collector.name}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('common:done')} onPress={onClose} />}
    >
      <Verdict
        icon={isStop ? Hand : Ban}
        tone={isStop ? 'neutral' : 'danger'}
        title={t(isStop ? 'refused.stop' : 'refused.title')}
        message={isStop ? t('refused.stopMessage') : t(`reason.${reason}`)}
      />
      <Text centered>
        {isStop ? t(queued ? 'refused.callOffice' : 'refused.officeComing') : t('refused.alerted')}
      </Text>
    </Sheet>
  );
}
