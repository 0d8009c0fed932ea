import { MAX_MESSAGE_LENGTH } from '@school-safety/core/messages';
import { SendHorizontal } from 'lucide-react-native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '../../services/api';
import { useSendMessageMutation } from '../../services/messages/messages-api';
import { newClientId } from '../../utils/client-id';
import { IconButton, LeaveGuard, TextField } from '..';

export function Composer({ threadId }: { threadId: string }) {
  const { t } = useTranslation('safety');
  const [send, { isLoading, error }] = useSendMessageMutation();
  const [draft, setDraft] = useState('');
  const unconfirmed = useRef<{ clientId: string; text: string }>(undefined);
  const text = draft.trim();

  async function sendDraft() {
    // The same words keep their id, so a send whose answer was lost is not made twice.
    if (unconfirmed.current?.text !== text) {
      unconfirmed.current = { clientId: newClientId(), text };
    }
    const result = await send({ params: { threadId }, body: unconfirmed.current });
    if (!result.error) {
      unconfirmed.current = undefined;
      setDraft(current => (current.startsWith(draft) ? current.slice(draft.length) : current));
    }
  }

  return (
    <>
      <TextField
        hideLabel
        multiline
        label={t('messages.write')}
        placeholder={t('messages.write')}
        maxLength={MAX_MESSAGE_LENGTH}
        value={draft}
        onChangeText={setDraft}
        error={error ? describeError(error) : undefined}
        trailing={
          <IconButton
            icon={SendHorizontal}
            tone="good"
            label={t('messages.send')}
            disabled={!text || isLoading}
            onPress={sendDraft}
          />
        }
      />
      <LeaveGuard when={text !== ''} />
    </>
  );
}
