import { isInQueue, type BoardBatch, type BoardChild } from '@school-safety/core/pickup';
import { Bus } from 'lucide-react-native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, Spinner, Stack } from '../..';
import { BoardRow } from './BoardRow';
import { CheckOutSheet } from './CheckOutSheet';

interface ClassChildrenProps {
  classes: BoardBatch['classes'];
  classId: string;
  /** Undefined while they load. */
  pupils: BoardChild[] | undefined;
  onChangeClass: (classId: string) => void;
}

export function ClassChildren({ classes, classId, pupils, onChangeClass }: ClassChildrenProps) {
  const { t } = useTranslation('pickup');
  const [checkingOut, setCheckingOut] = useState(false);
  const leavers = (pupils ?? []).filter(
    ({ goesHome, state, status }) =>
      goesHome !== 'guardian' && isInQueue(state) && status !== 'left',
  );
  return (
    <Stack gap="lg">
      {classes.length > 1 && (
        <Chips
          label={t('board.class')}
          hideLabel
          layout="scroll"
          options={classes.map(({ id, name }) => ({ value: id, label: name }))}
          value={classId}
          onChange={onChangeClass}
        />
      )}
      {leavers.length > 0 && (
        <Button
          variant="secondary"
          icon={Bus}
          label={t('checkOut.title')}
          onPress={() => setCheckingOut(true)}
        />
      )}
      {pupils ? pupils.map(child => <BoardRow key={child.studentId} child={child} />) : <Spinner />}
      {checkingOut && <CheckOutSheet leavers={leavers} onClose={() => setCheckingOut(false)} />}
    </Stack>
  );
}
