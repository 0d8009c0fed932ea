import { skipToken } from '@reduxjs/toolkit/query';
import { School } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounced } from '../../hooks';
import { attempt } from '../../services/feedback/toasts';
import {
  useAskToVolunteerMutation,
  useSchoolsToAskQuery,
} from '../../services/safety/volunteers-api';
import { ListRow, QueryView, SearchField, Sheet, Text } from '..';

export function AskSchoolSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['safety', 'common']);
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  const query = useSchoolsToAskQuery(search ? { query: { search } } : skipToken);
  const [ask, { isLoading }] = useAskToVolunteerMutation();
  return (
    <Sheet title={t('volunteer.ask')} onClose={onClose}>
      <Text muted>{t('volunteer.askHint')}</Text>
      <SearchField autoFocus label={t('volunteer.search')} value={typed} onChangeText={setTyped} />
      {!!search && (
        <QueryView
          query={query}
          isEmpty={({ schools }) => schools.length === 0}
          empty={<Text muted>{t('common:nothingFound')}</Text>}
        >
          {({ schools }) =>
            schools.map(({ id: schoolId, name, city }) => (
              <ListRow
                key={schoolId}
                icon={School}
                title={name}
                subtitle={city}
                disabled={isLoading}
                onPress={async () =>
                  (await attempt(ask({ body: { schoolId } }).unwrap())) && onClose()
                }
              />
            ))
          }
        </QueryView>
      )}
    </Sheet>
  );
}
