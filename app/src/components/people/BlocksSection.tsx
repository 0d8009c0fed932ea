import { formatPhone } from '@school-safety/core/common';
import { guardiansApi, type CustodyBlock, type PickupList } from '@school-safety/core/guardians';
import { ShieldBan } from 'lucide-react-native';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Chips,
  ConfirmSheet,
  FormPhone,
  FormSheet,
  FormText,
  SectionHeading,
  Text,
} from '..';
import { useSchemaForm, useTimeFormat } from '../../hooks';
import { useLiftBlockMutation, useSetBlockMutation } from '../../services/people/people-api';

interface BlocksSectionProps {
  studentId: string;
  list: PickupList;
}

export function BlocksSection({ studentId, list }: BlocksSectionProps) {
  const { t } = useTranslation('people');
  const format = useTimeFormat();
  const [lift] = useLiftBlockMutation();
  const [adding, setAdding] = useState(false);
  const [lifting, setLifting] = useState<CustodyBlock>();
  return (
    <>
      <SectionHeading title={t('blocks.heading')} />
      {list.blocks.map(block => (
        <Card key={block.id} tone="danger">
          <Text variant="strong">{block.name ?? t('blocks.erased')}</Text>
          <Text variant="caption" muted>
            {[block.phone && formatPhone(block.phone), format.dayAndTime(block.createdAt)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <Text>{block.reason}</Text>
          <Button
            compact
            variant="secondary"
            label={t('blocks.lift')}
            onPress={() => setLifting(block)}
          />
        </Card>
      ))}
      <Button
        variant="secondary"
        icon={ShieldBan}
        label={t('blocks.add')}
        onPress={() => setAdding(true)}
      />
      {adding && <BlockSheet studentId={studentId} list={list} onClose={() => setAdding(false)} />}
      {lifting && (
        <ConfirmSheet
          danger
          title={t('blocks.liftTitle')}
          message={t('blocks.liftHint')}
          confirmLabel={t('blocks.lift')}
          onConfirm={() => lift({ params: { blockId: lifting.id } }).unwrap()}
          onClose={() => setLifting(undefined)}
        />
      )}
    </>
  );
}

function BlockSheet({ studentId, list, onClose }: BlocksSectionProps & { onClose: () => void }) {
  const { t } = useTranslation(['people', 'common']);
  const [setBlock] = useSetBlockMutation();
  const form = useSchemaForm(
    guardiansApi.block.body,
    { name: '', phone: '', reason: '' },
    async body => {
      await setBlock({ params: { studentId }, body }).unwrap();
      onClose();
    },
  );
  const { control } = form;
  const chosen = useWatch({ control, name: 'phone' });
  const listed = list.people.flatMap(({ phone, name }) =>
    phone ? [{ value: phone, label: name }] : [],
  );

  function choose(phone: string) {
    form.setValue('phone', phone, { shouldDirty: true });
    form.setValue('name', listed.find(option => option.value === phone)?.label ?? '');
  }

  return (
    <FormSheet
      danger
      title={t('blocks.add')}
      submitLabel={t('blocks.confirm')}
      form={form}
      onClose={onClose}
    >
      <Text muted>{t('blocks.hint')}</Text>
      {listed.length > 0 && (
        <Chips label={t('blocks.fromList')} options={listed} value={chosen} onChange={choose} />
      )}
      <FormText control={control} name="name" label={t('common:name')} autoCapitalize="words" />
      <FormPhone control={control} name="phone" label={t('common:phone')} />
      <FormText
        control={control}
        name="reason"
        label={t('common:reason')}
        hint={t('blocks.reasonHint')}
        multiline
      />
    </FormSheet>
  );
}
