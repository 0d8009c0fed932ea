import { ENROLMENT_PHOTOS, showOnePerson } from '@school-safety/core/matching';
import { RotateCcw } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Banner, Button, IconButton, Row, Stack, Text } from '..';
import { describeError } from '../../services/api';
import { radius } from '../../themes';
import type { CameraProps } from '../camera/CameraFrame';
import { FaceEnrolCamera, type FaceCapture } from '../camera/FaceEnrolCamera';

const POSES = ['straight', 'left', 'right'] as const;

export interface Photos {
  modelId: string;
  vectors: number[][];
  /** The first, which looks straight at the camera. */
  portrait: string;
}

interface ThreePhotosProps extends Pick<CameraProps, 'initialFacing'> {
  captures: FaceCapture[];
  onChange: (captures: FaceCapture[]) => void;
  /** Asked before saving, such as "Is this Asha?". */
  question: string;
  /** What it throws is shown, and the photos stay. */
  onSave: (photos: Photos) => Promise<unknown>;
}

const uriOf = (capture?: FaceCapture) => capture && `data:image/jpeg;base64,${capture.portrait}`;

export function ThreePhotos(props: ThreePhotosProps) {
  const { captures, onChange, question, initialFacing, onSave } = props;
  const { t } = useTranslation('faces');
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const [first] = captures;
  const pose = POSES[captures.length];

  function add(capture: FaceCapture) {
    const isSamePerson = showOnePerson([...captures, capture].map(({ vector }) => vector));
    setFailure(isSamePerson ? undefined : t('photos.someoneElse'));
    onChange(isSamePerson ? [...captures, capture] : captures);
  }

  function startAgain() {
    onChange([]);
    setFailure(undefined);
  }

  async function save({ modelId, portrait }: FaceCapture) {
    setBusy(true);
    setFailure(undefined);
    try {
      await onSave({ modelId, portrait, vectors: captures.map(({ vector }) => vector) });
    } catch (error) {
      setFailure(describeError(error));
    }
    setBusy(false);
  }

  const thumbnails = (size: number) =>
    POSES.map((key, index) => (
      <Avatar key={key} name={String(index + 1)} photoUrl={uriOf(captures[index])} size={size} />
    ));
  const problem = failure && <Banner tone="danger" message={failure} />;

  if (first && !pose) {
    return (
      <>
        <Stack grow gap="lg" style={styles.review}>
          <Row>{thumbnails(96)}</Row>
          <Text variant="title" centered>
            {question}
          </Text>
        </Stack>
        {problem}
        <Button label={t('photos.save')} busy={busy} onPress={() => save(first)} />
        <Button
          variant="secondary"
          label={t('photos.again')}
          disabled={busy}
          onPress={startAgain}
        />
      </>
    );
  }
  return (
    <>
      <Row>
        {thumbnails(44)}
        <Text variant="strong" aria-live="polite" style={styles.step}>
          {t('photos.step', { number: captures.length + 1, total: ENROLMENT_PHOTOS })}
        </Text>
        {first && <IconButton icon={RotateCcw} label={t('photos.again')} onPress={startAgain} />}
      </Row>
      {problem}
      <FaceEnrolCamera
        style={styles.camera}
        initialFacing={initialFacing}
        prompt={t(`photos.poses.${pose ?? 'straight'}`)}
        onCapture={add}
      />
    </>
  );
}

const styles = StyleSheet.create({
  review: { alignItems: 'center', justifyContent: 'center' },
  step: { flex: 1 },
  camera: { flex: 1, minHeight: 340, borderRadius: radius.card },
});
