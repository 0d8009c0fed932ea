import type { Option } from '../components';
import { useGetSchoolQuery } from '../services/schools/schools-api';
import { useMe } from './useMe';

/** The classes that the user may pick from: for a teacher, their own. */
export function useClassOptions(): Option<string>[] {
  const me = useMe();
  const classes = useGetSchoolQuery().data?.classes ?? [];
  return classes
    .filter(({ teacherIds }) => me.staff?.role !== 'teacher' || teacherIds.includes(me.id))
    .map(({ id, name }) => ({ value: id, label: name }));
}
