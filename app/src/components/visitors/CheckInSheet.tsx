import type { BodyOf } from '@school-safety/core/common';
import { visitorsApi, type Visitor } from '@school-safety/core/visitors';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks';
import { toFailure } from '../../services/api';
import { useCheckInVisitorMutation } from '../../services/visitors/visitors-api';
import { newClientId } from '../../utils/client-id';
import { ConfirmSheet, FormPhone, FormSheet, FormText, useBinding } from '..';
import { PhotoField } from '../inputs/PhotoField';

interface CheckInSheetProps {
  onIssued: (visitor: Visitor) => void;
  onClose: () => void;
}

type Visit = BodyOf<typeof visitorsApi.checkIn>;

export function CheckInSheet({ onIssued, onClose }: CheckInSheetProps) {
  const { t } = useTranslation(['safety', 'common']);
  const [checkIn] = useCheckInVisitorMutation();
  const [clientId] = useState(newClientId);
  const [blocked, setBlocked] = useState<Visit>();
  const issuePass = (body: Visit) => checkIn({ body }).unwrap().then(onIssued);
  const defaults = { clientId, name: '', phone: '', purpose: '', hostName: '' };
  const form = useSchemaForm(visitorsApi.checkIn.body, defaults, body =>
    issuePass(body).catch(error => {
      setBlocked(toFailure(error).code === 'visitor_blocked' ? body : undefined);
      throw error;
    }),
  );
  const { control } = form;
  const photo = useBinding({ control, name: 'photo' }).input;
  return (
    <FormSheet
      title={t('visitors.new')}
      form={form}
      submitLabel={t('visitors.issue')}
      onClose={onClose}
    >
      <FormText control={control} name="name" label={t('common:name')} autoCapitalize="words" />
      <FormPhone control={control} name="phone" label={t('common:phone')} />
      <FormText control={control} name="purpose" label={t('visitors.purpose')} />
      <FormText
        control={control}
        name="hostName"
        label={t('visitors.host')}
        autoCapitalize="words"
      />
      <PhotoField label={t('visitors.photo')} {...photo} value={form.watch('photo')} />
      {blocked && (
        <ConfirmSheet
          danger
          title={t('visitors.blockedTitle')}
          message={t('visitors.blockedMessage')}
          confirmLabel={t('visitors.admitAnyway')}
          cancelLabel={t('visitors.keepOut')}
          onConfirm={() => issuePass({ ...blocked, despiteBlock: true })}
          onClose={() => setBlocked(undefined)}
        />
      )}
    </FormSheet>
  );
}
