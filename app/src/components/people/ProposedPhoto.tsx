import type { Guardianship } from '@school-safety/core/guardians';
import { useTranslation } from 'react-i18next';
import { Avatar, Button, Card, Row, Stack, Text } from '..';
import { attempt } from '../../services/feedback/toasts';
import { useProposePhotoMutation, useReviewPhotoMutation } from '../../services/people/people-api';
import { PhotoField } from '../inputs/PhotoField';

interface ProposedPhotoProps {
  person: Guardianship;
}

/** A guardian sends their own picture, which the gate uses once the school approves it. */
export function OwnPhoto({ person }: ProposedPhotoProps) {
  const { t } = useTranslation('people');
  const [propose] = useProposePhotoMutation();
  const send = (photo: string) =>
    attempt(
      propose({ params: { guardianshipId: person.id }, body: { photo } }).unwrap(),
      t('photo.sent'),
    );
  return (
    <PhotoField
      label={t('photo.own')}
      hint={t(person.proposedPhotoUrl ? 'photo.sent' : 'photo.ownHint')}
      facing="front"
      photoUrl={person.proposedPhotoUrl}
      onChange={send}
    />
  );
}

export function PhotoReview({ person: { id, name, proposedPhotoUrl } }: ProposedPhotoProps) {
  const { t } = useTranslation(['people', 'common']);
  const [review, { isLoading }] = useReviewPhotoMutation();
  if (!proposedPhotoUrl) {
    return null;
  }
  const decide = (approve: boolean) =>
    attempt(
      review({ params: { guardianshipId: id }, body: { proposedPhotoUrl, approve } }).unwrap(),
      t('common:saved'),
    );
  return (
    <Card tone="warning">
      <Row gap="lg">
        <Avatar name={name} photoUrl={proposedPhotoUrl} size={96} />
        <Stack grow>
          <Text>{t('photo.review', { name })}</Text>
        </Stack>
      </Row>
      <Button label={t('photo.approve')} disabled={isLoading} onPress={() => decide(true)} />
      <Button
        variant="secondary"
        label={t('photo.decline')}
        disabled={isLoading}
        onPress={() => decide(false)}
      />
    </Card>
  );
}
