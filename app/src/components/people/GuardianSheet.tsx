import { guardianDetails } from '@school-safety/core/guardians';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '..';
import { useSchemaForm } from '../../hooks';
import {
  useAddGuardianMutation,
  useUpdateGuardianMutation,
} from '../../services/people/people-api';
import { PersonFields, type PersonSheetProps } from './PersonFields';

const BLANK = { name: '', relation: '', phone: null, needsSms: false };

export function GuardianSheet({ studentId, person, onClose }: PersonSheetProps) {
  const { t } = useTranslation('people');
  const [add] = useAddGuardianMutation();
  const [update] = useUpdateGuardianMutation();
  const form = useSchemaForm(
    guardianDetails,
    { ...(person ?? BLANK), photo: undefined },
    async body => {
      await (
        person
          ? update({ params: { guardianshipId: person.id }, body })
          : add({ params: { studentId }, body })
      ).unwrap();
      onClose();
    },
  );
  return (
    <FormSheet title={person?.name ?? t('list.guardian.add')} form={form} onClose={onClose}>
      <PersonFields control={form.control} person={person} emptyPhone={null} />
    </FormSheet>
  );
}
