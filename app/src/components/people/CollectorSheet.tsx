import { collectorDetails } from '@school-safety/core/guardians';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormMoment, FormSheet, SwitchRow } from '..';
import { useSchemaForm } from '../../hooks';
import {
  useAddCollectorMutation,
  useUpdateCollectorMutation,
} from '../../services/people/people-api';
import { PersonFields, type PersonSheetProps } from './PersonFields';

const BLANK = { name: '', relation: '', needsSms: false, validFrom: null, validUntil: null };

export function CollectorSheet({ studentId, person, today, onClose }: PersonSheetProps) {
  const { t } = useTranslation('people');
  const [add] = useAddCollectorMutation();
  const [update] = useUpdateCollectorMutation();
  const defaults = { ...(person ?? BLANK), phone: person?.phone ?? '', photo: undefined };
  const form = useSchemaForm(collectorDetails, defaults, async body => {
    await (
      person
        ? update({ params: { guardianshipId: person.id }, body })
        : add({ params: { studentId }, body })
    ).unwrap();
    onClose();
  });
  const { control } = form;
  const hasDates = useWatch({ control, name: ['validFrom', 'validUntil'] }).some(Boolean);

  function limitToDates(limited: boolean) {
    form.setValue('validFrom', limited ? today : null, { shouldDirty: true });
    form.setValue('validUntil', limited ? today : null, { shouldDirty: true });
  }

  return (
    <FormSheet title={person?.name ?? t('list.collector.add')} form={form} onClose={onClose}>
      <PersonFields control={control} person={person} />
      <SwitchRow title={t('person.certainDates')} value={hasDates} onChange={limitToDates} />
      {hasDates && (
        <>
          <FormMoment control={control} name="validFrom" mode="date" label={t('person.firstDay')} />
          <FormMoment control={control} name="validUntil" mode="date" label={t('person.lastDay')} />
        </>
      )}
    </FormSheet>
  );
}
