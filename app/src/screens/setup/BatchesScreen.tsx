import { schoolsApi, type Batch, type School } from '@school-safety/core/schools';
import { Timer } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { FormMoment, FormMultiChips, FormSheet, FormText } from '../../components';
import { RemoveButton } from '../../components/setup/RemoveButton';
import { SchoolListPage, type EditorProps } from '../../components/setup/SchoolListPage';
import { useSchemaForm, useTimeFormat } from '../../hooks';
import {
  useAddBatchMutation,
  useRemoveBatchMutation,
  useUpdateBatchMutation,
} from '../../services/schools/schools-api';

export function BatchesScreen() {
  const { t } = useTranslation('setup');
  const format = useTimeFormat();
  function describe({ id, releaseTime }: Batch, { classes }: School) {
    const names = classes.filter(({ batchId }) => batchId === id).map(({ name }) => name);
    return `${format.clockTime(releaseTime)} · ${names.join(', ') || t('batches.noClasses')}`;
  }
  return <SchoolListPage kind="batches" icon={Timer} describe={describe} editor={BatchSheet} />;
}

function BatchSheet({ school, item: batch, onClose }: EditorProps<Batch>) {
  const { t } = useTranslation('setup');
  const [add] = useAddBatchMutation();
  const [update] = useUpdateBatchMutation();
  const [remove] = useRemoveBatchMutation();
  const params = batch && { batchId: batch.id };
  const form = useSchemaForm(
    schoolsApi.addBatch.body,
    batch ?? { name: '', releaseTime: school.endTime, classIds: [] },
    body => (params ? update({ params, body }) : add({ body })).unwrap().then(onClose),
  );
  return (
    <FormSheet
      title={batch?.name ?? t('batches.add')}
      form={form}
      onClose={onClose}
      footer={
        params && (
          <RemoveButton
            name={batch.name}
            consequence={t('batches.removing')}
            onRemove={() => remove({ params }).unwrap().then(onClose)}
          />
        )
      }
    >
      <FormText control={form.control} name="name" label={t('batches.name')} />
      <FormMoment
        control={form.control}
        name="releaseTime"
        mode="time"
        label={t('batches.releaseTime')}
      />
      <FormMultiChips
        control={form.control}
        name="classIds"
        label={t('classes.title')}
        hint={t(school.classes.length > 0 ? 'batches.classesHint' : 'batches.addClassesFirst')}
        options={school.classes.map(({ id, name }) => ({ value: id, label: name }))}
      />
    </FormSheet>
  );
}
