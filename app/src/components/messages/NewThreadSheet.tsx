import { useNavigation } from '@react-navigation/native';
import type { Correspondent } from '@school-safety/core/messages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounced, useMe } from '../../hooks';
import { attempt } from '../../services/feedback/toasts';
import {
  useCorrespondentsQuery,
  useOpenThreadMutation,
} from '../../services/messages/messages-api';
import { ListRow, QueryView, SearchField, Sheet, Text } from '..';
import { headingOf } from './thread-words';

interface NewThreadSheetProps {
  /** Offers only the threads about this child. */
  studentId?: string;
  onClose: () => void;
}

export function NewThreadSheet({ studentId: about, onClose }: NewThreadSheetProps) {
  const { t } = useTranslation(['safety', 'common']);
  const navigation = useNavigation();
  const canSearch = useMe().staff !== null && !about;
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const query = useCorrespondentsQuery({ query: { search, studentId: about } });
  const [open, { isLoading }] = useOpenThreadMutation();

  async function choose({ studentId, parentId, desk }: Correspondent) {
    const { id: threadId } = await open({ body: { studentId, parentId, desk } }).unwrap();
    onClose();
    navigation.navigate('Thread', { threadId });
  }

  return (
    <Sheet title={t('messages.new')} onClose={onClose}>
      {canSearch && (
        <SearchField label={t('messages.search')} value={typed} onChangeText={setTyped} />
      )}
      <QueryView
        query={query}
        isEmpty={({ correspondents }) => correspondents.length === 0}
        empty={<Text muted>{t(search ? 'common:nothingFound' : 'messages.nobody')}</Text>}
      >
        {({ correspondents }) =>
          correspondents.map(one => (
            <ListRow
              key={`${one.studentId} ${one.parentId} ${one.desk}`}
              {...headingOf(one)}
              disabled={isLoading}
              onPress={() => attempt(choose(one))}
            />
          ))
        }
      </QueryView>
    </Sheet>
  );
}
