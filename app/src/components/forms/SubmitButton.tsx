import { useTranslation } from 'react-i18next';
import type { FormStatus } from '../../hooks/useSchemaForm';
import { Button } from '../buttons/Button';
import { Banner } from '../feedback/Banner';

interface SubmitButtonProps {
  form: FormStatus;
  label?: string;
  danger?: boolean;
}

/** A form's main button, with the reason above it when a save failed. */
export function SubmitButton({ form, label, danger }: SubmitButtonProps) {
  const { t } = useTranslation();
  return (
    <>
      {form.failure && <Banner tone="danger" message={form.failure} />}
      <Button
        variant={danger ? 'danger' : 'primary'}
        label={label ?? t('save')}
        busy={form.busy}
        onPress={form.submit}
      />
    </>
  );
}
