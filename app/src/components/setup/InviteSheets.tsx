import { schoolsApi, type StaffInvite } from '@school-safety/core/schools';
import { Share2 } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { Share } from 'react-native';
import { useMe, useSchemaForm, useTimeFormat } from '../../hooks';
import { inSystemView } from '../../services/device/system-view';
import { showToast } from '../../services/feedback/toasts';
import {
  useInviteStaffMutation,
  useRevokeInviteMutation,
} from '../../services/schools/schools-api';
import { Button, Card, FormSheet, Sheet, Text } from '..';
import { RemoveButton } from './RemoveButton';
import { StaffRoleField } from './StaffRoleField';

interface NewInviteSheetProps {
  onMade: (invite: StaffInvite) => void;
  onClose: () => void;
}

export function NewInviteSheet({ onMade, onClose }: NewInviteSheetProps) {
  const { t } = useTranslation('setup');
  const [invite] = useInviteStaffMutation();
  const form = useSchemaForm(schoolsApi.inviteStaff.body, { role: 'teacher' }, body =>
    invite({ body }).unwrap().then(onMade),
  );
  return (
    <FormSheet
      title={t('invites.add')}
      form={form}
      submitLabel={t('invites.make')}
      onClose={onClose}
    >
      <StaffRoleField control={form.control} />
    </FormSheet>
  );
}

export function InviteSheet({ invite, onClose }: { invite: StaffInvite; onClose: () => void }) {
  const { t } = useTranslation(['setup', 'common']);
  const format = useTimeFormat();
  const school = useMe().staff?.schoolName ?? '';
  const [revoke] = useRevokeInviteMutation();
  const { id: inviteId, code } = invite;
  const role = t(`common:roles.${invite.role}`);
  const share = () =>
    inSystemView(() =>
      Share.share({ message: t('invites.message', { school, role, code }) }),
    ).catch(() => showToast({ title: t('invites.cannotShare') }));

  return (
    <Sheet
      title={t('invites.for', { role })}
      onClose={onClose}
      footer={
        <>
          <Button icon={Share2} label={t('invites.share')} onPress={share} />
          <RemoveButton
            name={code}
            consequence={t('invites.removing')}
            onRemove={() => revoke({ params: { inviteId } }).unwrap().then(onClose)}
          />
        </>
      }
    >
      <Card>
        <Text variant="title" centered selectable testID="invite-code">
          {code}
        </Text>
      </Card>
      <Text muted>{t('invites.about', { time: format.dayAndTime(invite.expiresAt) })}</Text>
    </Sheet>
  );
}
