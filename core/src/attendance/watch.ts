import { DAY, MINUTE } from '../common';

/** How long before the cut-off the admin is warned. */
export const WARNING_LEAD = 15 * MINUTE;
export const GATE_SILENT_AFTER = 10 * MINUTE;
const GATE_DISUSED_AFTER = 7 * DAY;

/** Taken as the usual turnout of a school that has no history yet. */
const DEFAULT_TURNOUT = 0.9;
const UNUSUAL_SHARE = 0.8;
const MIN_SHORTFALL = 5;

/** Whether so few have arrived that a fault is likelier than that many absences. */
export function fewArrived(arrived: number, awaited: number, usualTurnout: number | null): boolean {
  const usual = awaited * (usualTurnout ?? DEFAULT_TURNOUT);
  return arrived < usual * UNUSUAL_SHARE && usual - arrived >= MIN_SHORTFALL;
}

/** A gate that is out of use is not silent: no scans are waiting there. */
export function isSilent(lastContactAt: Date | null, now: Date): boolean {
  const quietFor = now.getTime() - (lastContactAt?.getTime() ?? 0);
  return quietFor > GATE_SILENT_AFTER && quietFor < GATE_DISUSED_AFTER;
}
