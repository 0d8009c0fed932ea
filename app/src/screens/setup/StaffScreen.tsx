import { formatPhone } from '@school-safety/core/common';
import type { StaffInvite, StaffMember } from '@school-safety/core/schools';
import { KeyRound, UserPlus } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Badge,
  Button,
  Card,
  ListRow,
  Page,
  QueryView,
  SectionHeading,
} from '../../components';
import { InviteSheet, NewInviteSheet } from '../../components/setup/InviteSheets';
import { StaffMemberSheet } from '../../components/setup/StaffMemberSheet';
import { usePolling, useTimeFormat } from '../../hooks';
import { useListStaffQuery } from '../../services/schools/schools-api';
import { staffName } from '../../services/schools/staff-name';

export function StaffScreen() {
  const { t } = useTranslation(['setup', 'common']);
  const format = useTimeFormat();
  const query = useListStaffQuery(undefined, usePolling());
  const [open, setOpen] = useState<{ member?: StaffMember; invite?: StaffInvite; inviting?: true }>(
    {},
  );
  const close = () => setOpen({});

  return (
    <Page
      title={t('staff.title')}
      footer={
        <Button
          icon={UserPlus}
          label={t('invites.add')}
          onPress={() => setOpen({ inviting: true })}
        />
      }
    >
      <QueryView query={query}>
        {({ members, invites }) => (
          <>
            {invites.length > 0 && (
              <>
                <SectionHeading title={t('invites.title')} />
                <Card rows>
                  {invites.map(invite => (
                    <ListRow
                      key={invite.id}
                      icon={KeyRound}
                      title={invite.code}
                      subtitle={t('invites.until', { time: format.dayAndTime(invite.expiresAt) })}
                      trailing={<Badge label={t(`common:roles.${invite.role}`)} />}
                      onPress={() => setOpen({ invite })}
                    />
                  ))}
                </Card>
                <SectionHeading title={t('staff.members')} />
              </>
            )}
            <Card rows>
              {members.map(member => (
                <ListRow
                  key={member.userId}
                  leading={<Avatar name={member.name} />}
                  title={staffName(member)}
                  subtitle={formatPhone(member.phone)}
                  trailing={<Badge tone="good" label={t(`common:roles.${member.role}`)} />}
                  onPress={() => setOpen({ member })}
                />
              ))}
            </Card>
          </>
        )}
      </QueryView>
      {open.inviting && <NewInviteSheet onMade={invite => setOpen({ invite })} onClose={close} />}
      {open.invite && <InviteSheet invite={open.invite} onClose={close} />}
      {open.member && <StaffMemberSheet member={open.member} onClose={close} />}
    </Page>
  );
}
