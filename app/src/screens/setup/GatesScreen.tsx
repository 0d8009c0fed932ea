import { schoolsApi, type Gate } from '@school-safety/core/schools';
import { DoorOpen } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { FormSheet, FormText } from '../../components';
import { RemoveButton } from '../../components/setup/RemoveButton';
import { SchoolListPage, type EditorProps } from '../../components/setup/SchoolListPage';
import { useSchemaForm, useTimeFormat } from '../../hooks';
import {
  useAddGateMutation,
  useRemoveGateMutation,
  useRenameGateMutation,
} from '../../services/schools/schools-api';

export function GatesScreen() {
  const { t } = useTranslation('setup');
  const format = useTimeFormat();
  const describe = ({ lastContactAt }: Gate) =>
    lastContactAt
      ? t('gates.lastContact', { time: format.dayAndTime(lastContactAt) })
      : t('gates.neverUsed');
  return <SchoolListPage kind="gates" icon={DoorOpen} describe={describe} editor={GateSheet} />;
}

function GateSheet({ item: gate, onClose }: EditorProps<Gate>) {
  const { t } = useTranslation('setup');
  const [add] = useAddGateMutation();
  const [rename] = useRenameGateMutation();
  const [remove] = useRemoveGateMutation();
  const params = gate && { gateId: gate.id };
  const form = useSchemaForm(schoolsApi.addGate.body, { name: gate?.name ?? '' }, body =>
    (params ? rename({ params, body }) : add({ body })).unwrap().then(onClose),
  );
  return (
    <FormSheet
      title={gate?.name ?? t('gates.add')}
      form={form}
      onClose={onClose}
      footer={
        params && (
          <RemoveButton
            name={gate.name}
            consequence={t('gates.removing')}
            onRemove={() => remove({ params }).unwrap().then(onClose)}
          />
        )
      }
    >
      <FormText
        control={form.control}
        name="name"
        label={t('gates.name')}
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
