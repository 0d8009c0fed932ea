import { Trash2 } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmSheet } from '..';

interface RemoveButtonProps {
  name: string;
  /** What removing it does. */
  consequence: string;
  onRemove: () => Promise<unknown>;
}

export function RemoveButton({ name, consequence, onRemove }: RemoveButtonProps) {
  const { t } = useTranslation(['setup', 'common']);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="secondary"
        icon={Trash2}
        label={t('common:remove')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        visible={asking}
        title={t('removeTitle', { name })}
        message={consequence}
        confirmLabel={t('common:remove')}
        onConfirm={onRemove}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
