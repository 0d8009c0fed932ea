import type { BoardChild } from '@school-safety/core/pickup';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chips, Sheet, Stack } from '../..';
import { useChosenGate } from '../../../hooks/useChosenGate';
import { attempt } from '../../../services/feedback/toasts';
import { useCheckOutChildrenMutation } from '../../../services/pickup/pickup-api';
import { ChildTick } from '../ChildTick';

interface CheckOutSheetProps {
  /** Released children who go by bus or alone. */
  leavers: BoardChild[];
  onClose: () => void;
}

export function CheckOutSheet({ leavers, onClose }: CheckOutSheetProps) {
  const { t } = useTranslation('pickup');
  const { gates, gate, choose } = useChosenGate();
  const [checkOut, { isLoading }] = useCheckOutChildrenMutation();
  const [ticked, setTicked] = useState<string[]>([]);
  const everyone = leavers.map(child => child.studentId);
  const studentIds = everyone.filter(id => ticked.includes(id));
  const count = studentIds.length;

  async function send(gateId: string) {
    if (
      await attempt(
        checkOut({ body: { gateId, studentIds } }).unwrap(),
        t('checkOut.done', { count }),
      )
    ) {
      onClose();
    }
  }
  return (
    <Sheet
      title={t('checkOut.title')}
      onClose={onClose}
      footer={
        <Button
          label={gate ? t('checkOut.confirm', { count }) : t('checkOut.gateFirst')}
          disabled={!gate || count === 0}
          busy={isLoading}
          onPress={() => gate && send(gate.id)}
        />
      }
    >
      {gates.length > 1 && (
        <Chips
          label={t('checkOut.gate')}
          layout="scroll"
          options={gates.map(({ id, name }) => ({ value: id, label: name }))}
          value={gate?.id}
          onChange={choose}
        />
      )}
      <Stack gap="none">
        {leavers.map(child => (
          <ChildTick
            key={child.studentId}
            child={child}
            subtitle={t(`goesHome.${child.goesHome}`)}
            ticked={ticked}
            onChange={setTicked}
          />
        ))}
      </Stack>
      {count < leavers.length && (
        <Button variant="quiet" label={t('checkOut.tickAll')} onPress={() => setTicked(everyone)} />
      )}
    </Sheet>
  );
}
