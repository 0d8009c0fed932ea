import { gateEvent, type EventResult, type attendanceApi } from '@school-safety/core/attendance';
import { clientId, type BodyOf } from '@school-safety/core/common';
import { z } from 'zod';
import type { StaffCaller } from '../platform/http/route';
import type { Work } from '../platform/work';
import { recordGateEvents } from './gate-events';

const named = z.object({ clientId });

/** Takes a gate's queue. An event that cannot be read gets its own result, and stops no other. */
export async function syncGateEvents(
  work: Work,
  caller: StaffCaller,
  { events }: BodyOf<typeof attendanceApi.record>,
) {
  const parsed = events.map(event => gateEvent.safeParse(event).data);
  const readable = parsed.filter(event => event !== undefined);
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
