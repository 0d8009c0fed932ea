import { gateEvent, type EventResult, type attendanceApi } from '@school-safety/core/attendance';
import { SECOND, after, clientId, type BodyOf } from '@school-safety/core/common';
import { z } from 'zod';
import type { StaffCaller } from '../platform/http/route';
import type { Work } from '../platform/work';
import { recordGateEvents } from './gate-events';

/** A smaller difference between the clocks may be the request's own time on a slow network. */
const CLOCK_TOLERANCE = 30 * SECOND;

const named = z.object({ clientId });

/** Takes a gate's queue. An event that cannot be read gets its own result, and stops no other. */
export async function syncGateEvents(
  work: Work,
  caller: StaffCaller,
  { events, sentAt }: BodyOf<typeof attendanceApi.record>,
) {
  const behind = sentAt ? work.now.getTime() - Date.parse(sentAt) : 0;
  const shift = Math.abs(behind) > CLOCK_TOLERANCE ? behind : 0;
  const parsed = events.map(event => gateEvent.safeParse(event).data);
  const readable = parsed.flatMap(event =>
    event ? { ...event, at: after(event.at, shift).toISOString() } : [],
  );
  const recorded = (await recordGateEvents(work, caller, readable)).reverse();
  const results = parsed.map(
    (event, index): EventResult =>
      (event && recorded.pop()) ?? {
        outcome: 'rejected',
        clientId: named.safeParse(events[index]).data?.clientId ?? null,
        reason: 'malformed',
      },
  );
  return { results, serverTime: work.now.toISOString() };
}
