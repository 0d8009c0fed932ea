import type { BoardChild } from '@school-safety/core/pickup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNavigation } from '@react-navigation/native';
import { Avatar, Badge, Button, Row, Sheet, Stack, Text, Touchable } from '../..';
import { useMe, useTimeFormat } from '../../../hooks';
import { QueueButton } from '../QueueButton';
import { StatusBadge } from '../StatusBadge';
import { UndoSheet } from '../UndoSheet';

export function BoardRow({ child }: { child: BoardChild }) {
  const [open, setOpen] = useState(false);
  return (
    <Stack gap="sm" testID="board-child">
      <Touchable onPress={() => setOpen(true)}>
        <Summary child={child} />
      </Touchable>
      {child.state === 'rejected' && <QueueButton child={child} hold="rejected" />}
      {open && <ChildSheet child={child} onClose={() => setOpen(false)} />}
    </Stack>
  );
}

function Summary({ child }: { child: BoardChild }) {
  const { t } = useTranslation('pickup');
  const { time } = useTimeFormat();
  const { name, className, goesHome, handover } = child;
  const about = handover
    ? t('handedTo', { name: handover.collectorName ?? '', time: time(handover.at) })
    : t(`goesHome.${goesHome}`);
  return (
    <Row gap="md">
      <Avatar name={name} photoUrl={child.photoUrl} />
      <Stack grow gap="xs">
        <Text variant="strong">{name}</Text>
        <Row wrap>
          {!(child.uncollected && child.status === 'released') && (
            <StatusBadge status={child.status} />
          )}
          {child.uncollected && <Badge tone="danger" label={t('board.uncollected')} />}
          {handover?.offline && <Badge label={t('method.offline')} />}
          <Text variant="caption" muted>
            {className} · {about}
          </Text>
        </Row>
      </Stack>
    </Row>
  );
}

function ChildSheet({ child, onClose }: { child: BoardChild; onClose: () => void }) {
  const { t } = useTranslation('pickup');
  const navigation = useNavigation();
  const role = useMe().staff?.role;
  const [undoing, setUndoing] = useState(false);
  const { studentId, name, state, status, handover } = child;
  const mayUndo = role === 'admin' || (role === 'security' && state === 'handed_over');

  const openFor = (route: 'StudentProfile' | 'PickupHistory') => () => {
    onClose();
    navigation.navigate(route, { studentId });
  };
  if (undoing && handover) {
    return <UndoSheet handoverId={handover.id} name={name} onClose={onClose} />;
  }
  return (
    <Sheet title={name} onClose={onClose}>
      <Summary child={child} />
      <Text muted>{t(`board.explain.${status}`)}</Text>
      {state === 'waiting' && status !== 'left' && (
        <QueueButton
          child={child}
          hold={status === 'absent' ? 'absent' : 'not_released'}
          onQueued={onClose}
        />
      )}
      {handover && mayUndo && (
        <Button variant="secondary" label={t('undo.title')} onPress={() => setUndoing(true)} />
      )}
      {role === 'admin' && (
        <>
          <Button
            variant="secondary"
            label={t('history.title')}
            onPress={openFor('PickupHistory')}
          />
          <Button
            variant="secondary"
            label={t('board.guardians')}
            onPress={openFor('StudentProfile')}
          />
        </>
      )}
    </Sheet>
  );
}
