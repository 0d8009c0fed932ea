import { Camera, Image as ImageIcon, UserRound } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt } from '../../services/feedback/toasts';
import { pickPhoto } from '../../services/photos/photo-picker';
import { Button } from '../buttons/Button';
import { PhotoCamera } from '../camera/PhotoCamera';
import { Avatar } from '../images/Avatar';
import { IconDisc } from '../images/IconDisc';
import { Row, Stack } from '../layout/Stack';
import { Sheet } from '../sheets/Sheet';
import { Field, type FieldProps } from './Field';

interface PhotoFieldProps extends FieldProps {
  /** The new photo in base64, once there is one. */
  value?: string;
  /** The photo on file. */
  photoUrl?: string | null;
  facing?: 'front' | 'back';
  onChange: (base64: string) => void;
}

const PREVIEW_SIZE = 72;

export function PhotoField({ value, photoUrl, facing, onChange, ...field }: PhotoFieldProps) {
  const { t } = useTranslation();
  const [shooting, setShooting] = useState(false);
  const shown = value ? `data:image/jpeg;base64,${value}` : photoUrl;

  function keep(base64: string) {
    setShooting(false);
    onChange(base64);
  }
  const choose = () => attempt(pickPhoto().then(picked => picked && keep(picked.base64)));

  return (
    <Field {...field}>
      <Row gap="md">
        {shown ? (
          <Avatar name={field.label} photoUrl={shown} size={PREVIEW_SIZE} />
        ) : (
          <IconDisc icon={UserRound} tone="neutral" size={PREVIEW_SIZE} />
        )}
        <Stack grow>
          <Row wrap gap="xs">
            <Button
              compact
              variant="quiet"
              icon={Camera}
              label={t('camera')}
              onPress={() => setShooting(true)}
            />
            <Button
              compact
              variant="quiet"
              icon={ImageIcon}
              label={t('gallery')}
              onPress={choose}
            />
          </Row>
        </Stack>
      </Row>
      {shooting && (
        <Sheet title={field.label} body="fixed" onClose={() => setShooting(false)}>
          <PhotoCamera initialFacing={facing} onPhoto={keep} />
        </Sheet>
      )}
    </Field>
  );
}
