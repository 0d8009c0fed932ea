import type { Board } from '@school-safety/core/pickup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Stack, Text } from '../..';
import { BoardRow } from './BoardRow';

// More would push the batches off a small screen just when the gate is busiest.
const SHOWN_AT_FIRST = 3;

export function AttentionCard({
  attention,
  moreAttention,
}: Pick<Board, 'attention' | 'moreAttention'>) {
  const { t } = useTranslation(['pickup', 'common']);
  const [unfolded, setUnfolded] = useState(false);
  const shown = unfolded ? attention : attention.slice(0, SHOWN_AT_FIRST);
  return (
    <Card tone="danger" testID="attention">
      <Text variant="heading" role="heading">
        {t('board.attention')} · {attention.length + moreAttention}
      </Text>
      <Stack gap="lg">
        {shown.map(child => (
          <BoardRow key={child.studentId} child={child} />
        ))}
      </Stack>
      {shown.length < attention.length ? (
        <Button variant="quiet" label={t('common:seeAll')} onPress={() => setUnfolded(true)} />
      ) : (
        moreAttention > 0 && <Text muted>{t('board.more', { count: moreAttention })}</Text>
      )}
    </Card>
  );
}
