import type { GuardianDetails, Guardianship } from '@school-safety/core/guardians';
import type { Control, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormPhone, FormSwitch, FormText, useBinding } from '..';
import { PhotoField } from '../inputs/PhotoField';

export interface PersonSheetProps {
  studentId: string;
  today: string;
  /** Left out when someone is being added. */
  person?: Guardianship;
  onClose: () => void;
}

interface PersonFieldsProps<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  person?: Guardianship;
  /** A guardian may have no phone; a collector must have one. */
  emptyPhone?: null;
}

/** What guardians and collectors have in common. */
export function PersonFields<Values extends Partial<GuardianDetails>>(
  props: PersonFieldsProps<Values>,
) {
  const { t } = useTranslation(['people', 'common']);
  const { person, emptyPhone } = props;
  // The form library's field paths cannot be checked against a type that is still generic.
  const control = props.control as unknown as Control<GuardianDetails, unknown, FieldValues>;
  const photo = useBinding({ control, name: 'photo' }).input;
  return (
    <>
      <FormText control={control} name="name" label={t('common:name')} autoCapitalize="words" />
      <FormText
        control={control}
        name="relation"
        label={t('person.relation')}
        placeholder={t('person.relationExamples')}
      />
      <FormPhone
        control={control}
        name="phone"
        label={t('common:phone')}
        hint={t(person ? 'person.newPhoneHint' : 'person.phoneHint')}
        emptyAs={emptyPhone}
      />
      <PhotoField
        label={t('photo.label')}
        hint={t('photo.hint')}
        photoUrl={person?.photoUrl}
        value={photo.value as string | undefined}
        error={photo.error}
        onChange={photo.onChange}
      />
      <FormSwitch
        control={control}
        name="needsSms"
        title={t('person.noSmartphone')}
        subtitle={t('person.codeBySms')}
      />
    </>
  );
}
