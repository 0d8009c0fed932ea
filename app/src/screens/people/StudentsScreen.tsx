import { STUDENT_GAPS, type StudentGap } from '@school-safety/core/students';
import { SearchX, UserPlus, Users } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  Page,
  PagedList,
  Row,
  SearchField,
  Select,
  Stack,
} from '../../components';
import { AddStudentSheet } from '../../components/people/AddStudentSheet';
import { StudentRow } from '../../components/people/StudentRow';
import { useDebounced, useMe } from '../../hooks';
import { useClassOptions } from '../../hooks/useClassOptions';
import { useStudentsInfiniteQuery } from '../../services/people/people-api';
import type { ScreenProps } from '../../types/navigation';

type Shown = 'all' | 'withdrawn' | StudentGap;
const SHOWN: Shown[] = ['all', ...STUDENT_GAPS, 'withdrawn'];

export function StudentsScreen({ navigation, route }: ScreenProps<'Students'>) {
  const { t } = useTranslation('people');
  const isAdmin = useMe().staff?.role === 'admin';
  const classes = useClassOptions();
  const [typed, setTyped] = useState('');
  const [withdrawn, setWithdrawn] = useState(false);
  const [adding, setAdding] = useState(false);
  const { missing, classId } = route.params ?? {};
  const search = useDebounced(typed.trim()) || undefined;
  const roll = withdrawn && !missing ? 'withdrawn' : 'current';
  const students = useStudentsInfiniteQuery({ query: { search, classId, missing, roll } });

  const add = { label: t('students.add'), icon: UserPlus, onPress: () => setAdding(true) };
  const open = (studentId: string) => navigation.navigate('StudentProfile', { studentId });
  function show(shown: Shown) {
    setWithdrawn(shown === 'withdrawn');
    navigation.setParams({ missing: STUDENT_GAPS.find(gap => gap === shown) });
  }

  return (
    <Page title={t('students.title')} body="fixed" actions={isAdmin && <IconButton {...add} />}>
      <SearchField label={t('students.search')} value={typed} onChangeText={setTyped} />
      <Row>
        <Stack grow>
          <Select
            hideLabel
            label={t('student.class')}
            options={[{ value: '', label: t('students.allClasses') }, ...classes]}
            value={classId ?? ''}
            onChange={chosen => navigation.setParams({ classId: chosen || undefined })}
          />
        </Stack>
        <Stack grow>
          <Select
            hideLabel
            label={t('students.show')}
            options={SHOWN.map(value => ({ value, label: t(`students.shown.${value}`) }))}
            value={missing ?? (withdrawn ? 'withdrawn' : 'all')}
            onChange={show}
          />
        </Stack>
      </Row>
      <PagedList
        query={students}
        keyExtractor={student => student.id}
        renderItem={({ item }) => <StudentRow student={item} onPress={() => open(item.id)} />}
        empty={
          search || classId || missing || withdrawn ? (
            <EmptyState
              icon={SearchX}
              title={t('students.noMatch')}
              message={t('students.noMatchHint')}
            />
          ) : (
            <EmptyState
              icon={Users}
              title={t('students.none')}
              message={t(isAdmin ? 'students.noneHint' : 'students.noneForTeacher')}
              action={
                isAdmin
                  ? {
                      label: t('students.import'),
                      onPress: () => navigation.navigate('RosterImport'),
                    }
                  : undefined
              }
            />
          )
        }
      />
      {adding && (
        <AddStudentSheet classId={classId} onAdded={open} onClose={() => setAdding(false)} />
      )}
    </Page>
  );
}
