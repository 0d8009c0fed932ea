import { SearchX } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, SearchField, Sheet } from '..';
import { useDebounced } from '../../hooks';
import { useStudentsInfiniteQuery } from '../../services/people/people-api';
import { StudentRow } from '../people/StudentRow';

interface StudentPickerSheetProps {
  onPick: (studentId: string) => void;
  onClose: () => void;
}

export function StudentPickerSheet({ onPick, onClose }: StudentPickerSheetProps) {
  const { t } = useTranslation(['attendance', 'people']);
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim()) || undefined;
  const students = useStudentsInfiniteQuery({ query: { search } });
  return (
    <Sheet body="fixed" title={t('log.findStudent')} onClose={onClose}>
      <SearchField label={t('people:students.search')} value={typed} onChangeText={setTyped} />
      <PagedList
        query={students}
        keyExtractor={student => student.id}
        renderItem={({ item }) => (
          <StudentRow
            student={item}
            onPress={() => {
              onPick(item.id);
              onClose();
            }}
          />
        )}
        empty={
          <EmptyState
            icon={SearchX}
            title={t('people:students.noMatch')}
            message={t('people:students.noMatchHint')}
          />
        }
      />
    </Sheet>
  );
}
