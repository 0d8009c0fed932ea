import { formatPhone } from '@school-safety/core/common';
import { Camera, Image, Trash2 } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../hooks';
import { useUpdateMeMutation } from '../../services/accounts/accounts-api';
import { attempt } from '../../services/feedback/toasts';
import { pickPhoto } from '../../services/photos/photo-picker';
import { radius, spacing, useTheme } from '../../themes';
import { Avatar, Badge, Button, IconDisc, Row, Sheet, Stack, Text, Touchable } from '..';

export function ProfileSummary() {
  const { t } = useTranslation(['account', 'common']);
  const { colors } = useTheme();
  const { name, phone, photoUrl, roles, staff } = useMe();
  const [editing, setEditing] = useState(false);
  return (
    <Stack gap="xs" style={styles.summary}>
      <Touchable
        aria-label={t('settings.picture')}
        onPress={() => setEditing(true)}
        style={[styles.ring, { borderColor: colors.accent }]}
      >
        <Avatar name={name} photoUrl={photoUrl} size={96} />
        <View style={styles.corner}>
          <IconDisc icon={Camera} tone="info" size={34} />
        </View>
      </Touchable>
      <Text variant="title" centered>
        {name}
      </Text>
      <Text muted centered>
        {formatPhone(phone)}
      </Text>
      {staff && (
        <Text muted centered>
          {staff.schoolName}
        </Text>
      )}
      <Row wrap style={styles.roles}>
        {roles.map(role => (
          <Badge key={role} tone="good" label={t(`common:roles.${role}`)} />
        ))}
      </Row>
      {editing && <PictureSheet hasPicture={!!photoUrl} onClose={() => setEditing(false)} />}
    </Stack>
  );
}

function PictureSheet({ hasPicture, onClose }: { hasPicture: boolean; onClose: () => void }) {
  const { t } = useTranslation('account');
  const [updateMe, { isLoading }] = useUpdateMeMutation();
  const save = (photo: string | null) => updateMe({ body: { photo } }).unwrap().then(onClose);
  const choose = () => pickPhoto().then(picked => picked && save(picked.base64));
  return (
    <Sheet title={t('settings.picture')} onClose={onClose}>
      <Button
        icon={Image}
        label={t('settings.choosePicture')}
        busy={isLoading}
        onPress={() => attempt(choose())}
      />
      {hasPicture && (
        <Button
          variant="secondary"
          icon={Trash2}
          label={t('settings.removePicture')}
          disabled={isLoading}
          onPress={() => attempt(save(null))}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingBottom: spacing.sm },
  ring: { padding: 3, borderWidth: 3, borderRadius: radius.pill },
  corner: { position: 'absolute', right: -4, bottom: -4 },
  roles: { justifyContent: 'center' },
});
