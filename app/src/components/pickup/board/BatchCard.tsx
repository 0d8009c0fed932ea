import { BOARD_STATUSES, type BoardBatch } from '@school-safety/core/pickup';
import { ChevronDown, ChevronUp, DoorOpen } from 'lucide-react-native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ConfirmSheet, Row, Stack, Text, Touchable } from '../..';
import { useMe, useTimeFormat } from '../../../hooks';
import { attempt, showToast } from '../../../services/feedback/toasts';
import { useReleaseBatchMutation } from '../../../services/pickup/pickup-api';
import { sizes, useTheme } from '../../../themes';
import { ProgressBar } from './ProgressBar';

interface BatchCardProps {
  batch: BoardBatch;
  onToggle: () => void;
  /** The batch's children, while it is open. */
  children: ReactNode;
}

export function BatchCard({ batch, onToggle, children }: BatchCardProps) {
  const { t } = useTranslation('pickup');
  const { colors } = useTheme();
  const { clockTime } = useTimeFormat();
  const { counts, releasedAt } = batch;
  const name = batch.name ?? t('board.noBatch');
  const Chevron = children ? ChevronUp : ChevronDown;
  const atGate = counts.released + counts.verified + counts.rejected;
  const tone = atGate > 0 ? 'warning' : releasedAt && counts.waiting === 0 ? 'good' : 'neutral';
  const tally = BOARD_STATUSES.filter(status => counts[status] > 0).map(
    status => `${t(`status.${status}`)}\u00a0${counts[status]}`,
  );
  return (
    <Card tone={tone} testID="batch">
      <Touchable aria-expanded={Boolean(children)} onPress={onToggle}>
        <Stack gap="sm">
          <Row>
            <Stack grow gap="none">
              <Text variant="heading">{name}</Text>
            </Stack>
            <Text variant="strong">{clockTime(batch.releaseTime)}</Text>
            <Chevron size={sizes.icon} color={colors.muted} />
          </Row>
          <ProgressBar counts={counts} />
          <Text variant="caption" muted>
            {tally.length > 0 ? tally.join(' · ') : t('board.emptyBatch')}
          </Text>
        </Stack>
      </Touchable>
      {counts.waiting > 0 && <ReleaseBatch batch={batch} name={name} />}
      {children}
    </Card>
  );
}

function ReleaseBatch({ batch, name }: { batch: BoardBatch; name: string }) {
  const { t } = useTranslation('pickup');
  const time = useTimeFormat().clockTime(batch.releaseTime);
  const isAdmin = useMe().staff?.role === 'admin';
  const [release, { isLoading }] = useReleaseBatchMutation();
  const [confirming, setConfirming] = useState(false);

  async function send() {
    const { released, absent } = await release({ params: { id: batch.id } }).unwrap();
    const body = absent > 0 ? t('board.absentLeftOut', { count: absent }) : undefined;
    showToast({ title: t('board.released', { count: released }), body, tone: 'good' });
  }

  if (batch.due || batch.releasedAt) {
    return (
      <Button
        icon={DoorOpen}
        label={t('board.release')}
        busy={isLoading}
        onPress={() => attempt(send())}
      />
    );
  }
  if (!isAdmin) {
    return (
      <Text variant="caption" muted>
        {t('board.opensAt', { time })}
      </Text>
    );
  }
  return (
    <>
      <Button
        variant="secondary"
        label={t('board.releaseEarly')}
        onPress={() => setConfirming(true)}
      />
      <ConfirmSheet
        visible={confirming}
        title={t('board.releaseEarlyTitle', { name })}
        message={t('board.releaseEarlyMessage', { time })}
        confirmLabel={t('board.release')}
        onConfirm={send}
        onClose={() => setConfirming(false)}
      />
    </>
  );
}
