import { MAX_EVENTS_PER_BATCH, type Direction } from '@school-safety/core/attendance';
import { searchOver, type GateStudent, type Likeness } from '@school-safety/core/matching';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../redux/hooks';
import { selectPending } from '../redux/sync-slice';
import { useClassOptions } from './useClassOptions';
import { useToday } from './useNow';
import { useTimeFormat } from './useTimeFormat';

const LIKELIEST = 'likeliest';
const EVERYONE = 'everyone';

/** The direction last queued today for each student, so that the guard sees who is done. */
function useQueuedDirections(): Map<string, Direction | undefined> {
  const pending = useAppSelector(selectPending);
  const today = useToday();
  const { dayOf } = useTimeFormat();
  return useMemo(() => {
    const directions = new Map<string, Direction | undefined>();
    for (const item of pending) {
      if (item.kind === 'gateEvent' && dayOf(item.body.at) === today) {
        directions.set(item.body.studentId, item.body.type === 'undo' ? undefined : item.body.type);
      }
    }
    return directions;
  }, [pending, today, dayOf]);
}

export function useManualPick(roster: GateStudent[], shortlist: Likeness[]) {
  const { t } = useTranslation(['gate', 'common']);
  const classes = useClassOptions();
  const queued = useQueuedDirections();
  const search = useMemo(() => searchOver(roster), [roster]);
  const [typed, setTyped] = useState('');
  const [chosenGroup, setGroup] = useState<string>();
  const [chosen, setChosen] = useState<GateStudent[]>([]);

  const hasShortlist = shortlist.length > 0;
  const browsed = chosenGroup ?? (hasShortlist ? LIKELIEST : EVERYONE);
  const group = typed.trim() ? EVERYONE : browsed;

  function studentsShown() {
    if (group === LIKELIEST) {
      return shortlist.map(({ student }) => student);
    }
    return group === EVERYONE ? search(typed) : roster.filter(({ classId }) => classId === group);
  }

  function noteOn({ id }: GateStudent) {
    const likeness = group === LIKELIEST && shortlist.find(({ student }) => student.id === id);
    if (likeness) {
      return t('confidence', { percent: Math.round(likeness.confidence * 100) });
    }
    const direction = queued.get(id);
    return direction && t(`result.queued.${direction}`);
  }

  function toggle(student: GateStudent) {
    const others = chosen.filter(({ id }) => id !== student.id);
    if (others.length < chosen.length) {
      setChosen(others);
    } else {
      // A shortlist is for one face, so a second tap there corrects the first.
      setChosen(
        group === LIKELIEST ? [student] : [...others, student].slice(0, MAX_EVENTS_PER_BATCH),
      );
    }
  }

  return {
    typed,
    type: setTyped,
    group,
    groups: [
      ...(hasShortlist ? [{ value: LIKELIEST, label: t('pick.likeliest') }] : []),
      { value: EVERYONE, label: t('common:all') },
      ...classes,
    ],
    showGroup(next: string) {
      setTyped('');
      setGroup(next === LIKELIEST ? undefined : next);
    },
    students: studentsShown(),
    noteOn,
    chosen,
    toggle,
    /** Ready for the next children, in the same class. */
    reset() {
      setChosen([]);
      setTyped('');
    },
  };
}
