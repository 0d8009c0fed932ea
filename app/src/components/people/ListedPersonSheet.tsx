import { formatPhone } from '@school-safety/core/common';
import type { Guardianship } from '@school-safety/core/guardians';
import { Pencil, Phone, Play, Star, Trash2 } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Banner, ConfirmSheet, ListRow, Row, Sheet, Stack, Text } from '..';
import { dial } from '../../services/device/dialler';
import { attempt } from '../../services/feedback/toasts';
import {
  useMakePrimaryMutation,
  useRemoveGuardianshipMutation,
  useResumeCollectorMutation,
} from '../../services/people/people-api';
import { OwnPhoto, PhotoReview } from './ProposedPhoto';

interface ListedPersonSheetProps {
  person: Guardianship;
  isAdmin: boolean;
  canManage: boolean;
  onEdit: () => void;
  onClose: () => void;
}

export function ListedPersonSheet({
  person,
  isAdmin,
  canManage,
  onEdit,
  onClose,
}: ListedPersonSheetProps) {
  const { t } = useTranslation(['people', 'common']);
  const [makePrimary] = useMakePrimaryMutation();
  const [resume] = useResumeCollectorMutation();
  const [remove] = useRemoveGuardianshipMutation();
  const [removing, setRemoving] = useState(false);
  const { name, phone, kind, status } = person;
  const request = { params: { guardianshipId: person.id } };
  const canBePrimary = kind === 'guardian' && person.active && !!phone && !person.isPrimary;

  return (
    <Sheet title={name} onClose={onClose}>
      <Row gap="lg">
        <Avatar name={name} photoUrl={person.photoUrl} size={96} />
        <Stack grow gap="xs">
          <Text variant="strong">{person.relation}</Text>
          {person.needsSms && <Text muted>{t('person.codeBySms')}</Text>}
          {kind === 'guardian' && !isAdmin && <Text muted>{t('person.schoolRecorded')}</Text>}
        </Stack>
      </Row>
      {status === 'suspended' && <Banner tone="warning" message={t('person.suspendedWhy')} />}
      {isAdmin && <PhotoReview person={person} />}
      {!isAdmin && person.isMe && kind === 'guardian' && <OwnPhoto person={person} />}
      <Stack gap="xs">
        {phone && !person.isMe && (
          <ListRow
            icon={Phone}
            title={t('person.call', { phone: formatPhone(phone) })}
            onPress={() => dial(phone)}
          />
        )}
        {canManage && (
          <>
            {status === 'suspended' && (
              <ListRow
                icon={Play}
                title={t('person.resume')}
                onPress={() => attempt(resume(request).unwrap(), t('common:saved'))}
              />
            )}
            <ListRow icon={Pencil} title={t('common:edit')} onPress={onEdit} />
            {canBePrimary && (
              <ListRow
                icon={Star}
                title={t('person.makePrimary')}
                onPress={() => attempt(makePrimary(request).unwrap(), t('common:saved'))}
              />
            )}
            <ListRow
              icon={Trash2}
              tone="danger"
              title={t('person.remove')}
              onPress={() => setRemoving(true)}
            />
          </>
        )}
      </Stack>
      <ConfirmSheet
        danger
        visible={removing}
        title={t('person.removeTitle', { name })}
        message={t(`list.${kind}.removeHint`)}
        confirmLabel={t('common:remove')}
        onConfirm={() => remove(request).unwrap()}
        onClose={() => setRemoving(false)}
      />
    </Sheet>
  );
}
