import { directionAt, planOf, type Direction } from '@school-safety/core/attendance';
import { dayOf } from '@school-safety/core/common';
import type { GateRoster } from '@school-safety/core/matching';
import { directionChosen } from '../redux/gate-slice';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { useNow } from './useNow';

/** Arrivals or departures: by the timetable, unless the guard has switched since it last turned. */
export function useGateDirection(calendar: GateRoster['calendar']) {
  const dispatch = useAppDispatch();
  const choice = useAppSelector(state => state.gate.directionChoice);
  const now = useNow();
  const day = dayOf(now, calendar.timeZone);
  const timetable = directionAt(planOf(calendar, day), calendar.timeZone, now);
  const stands = choice?.day === day && choice.timetable === timetable;
  return {
    direction: stands ? choice.direction : timetable,
    switchTo: (direction: Direction) =>
      void dispatch(directionChosen({ direction, day, timetable })),
  };
}
