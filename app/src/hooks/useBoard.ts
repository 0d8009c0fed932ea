import { SECOND } from '@school-safety/core/common';
import type { BoardBatch } from '@school-safety/core/pickup';
import { useState } from 'react';
import { usePickupBoardQuery } from '../services/pickup/pickup-api';
import { useGetSchoolQuery } from '../services/schools/schools-api';
import { useMe } from './useMe';
import { usePolling } from './usePolling';

/** The live board, with one class of one batch opened: at first the teacher's own. */
export function useBoard() {
  const me = useMe();
  const classes = useGetSchoolQuery().data?.classes ?? [];
  const [opened, setOpened] = useState<{ batchId: string; classId: string }>();
  const query = usePickupBoardQuery({ query: opened ?? {} }, usePolling(3 * SECOND));

  function toggle(batch: BoardBatch) {
    const isTaught = (classId: string) =>
      classes.some(({ id, teacherIds }) => id === classId && teacherIds.includes(me.id));
    const first = batch.classes.find(({ id }) => isTaught(id)) ?? batch.classes[0];
    setOpened(
      first && opened?.batchId !== batch.id ? { batchId: batch.id, classId: first.id } : undefined,
    );
  }
  return {
    // The batches stay on screen while another class loads.
    query: { ...query, currentData: query.data },
    pupils: query.currentData?.children,
    opened,
    toggle,
    openClass: (classId: string) => setOpened(opened && { ...opened, classId }),
  };
}
