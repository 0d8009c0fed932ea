import { useState } from 'react';
import type { FormStatus } from '../../hooks/useSchemaForm';
import { SubmitButton } from '../forms/SubmitButton';
import { DiscardSheet } from './DiscardSheet';
import { Sheet, type SheetProps } from './Sheet';

interface FormSheetProps extends Omit<SheetProps, 'body'> {
  form: FormStatus;
  submitLabel?: string;
  danger?: boolean;
}

/** A short form in a sheet. It asks before it closes over something typed. */
export function FormSheet({
  form,
  submitLabel,
  danger,
  footer,
  onClose,
  children,
  ...sheet
}: FormSheetProps) {
  const [asking, setAsking] = useState(false);
  return (
    <Sheet
      {...sheet}
      onClose={() => (form.unsaved ? setAsking(true) : onClose())}
      footer={
        <>
          <SubmitButton form={form} label={submitLabel} danger={danger} />
          {footer}
        </>
      }
    >
      {children}
      {asking && <DiscardSheet onDiscard={onClose} onClose={() => setAsking(false)} />}
    </Sheet>
  );
}
