import { randomUUID } from 'node:crypto';
import { dayOf } from '@school-safety/core/common';
import type { StaffCaller } from '../platform/http/route';
import type { Work } from '../platform/work';
import { openLedger, type PageKey } from './ledger';

export interface HandoverExit {
  studentId: string;
  /** New for each handover; giving it again changes nothing. */
  handoverId: string;
  at: Date;
  gateId: string | null;
}

/** Logs the exit of each child, once and with no notice: the handover has its own. */
export async function logHandoverExits(work: Work, caller: StaffCaller, exits: HandoverExit[]) {
  const { schoolId, timeZone } = caller.staff;
  const dated = exits.map(exit => ({ ...exit, day: dayOf(exit.at, timeZone) }));
  const ledger = await openLedger(work, schoolId, dated);
  for (const { handoverId, at, gateId, ...key } of dated) {
    ledger.page(key)?.add({
      clientId: `handover/${handoverId}`,
      type: 'exit',
      source: 'handover',
      at,
      gateId,
      recordedBy: caller.userId,
    });
  }
  ledger.save();
}

export async function undoHandoverExit(
  work: Work,
  caller: StaffCaller,
  { handoverId, ...key }: PageKey & { handoverId: string },
) {
  const ledger = await openLedger(work, caller.staff.schoolId, [key]);
  ledger.page(key)?.add({
    clientId: `undo/${handoverId}`,
    type: 'undo',
    source: 'handover',
    undoes: `handover/${handoverId}`,
    at: work.now,
    recordedBy: caller.userId,
  });
  ledger.save();
}

/** Records that staff have seen these children at school today, correcting any absence. */
export async function confirmPresent(work: Work, caller: StaffCaller, studentIds: string[]) {
  const { schoolId, timeZone } = caller.staff;
  const day = dayOf(work.now, timeZone);
  const ledger = await openLedger(
    work,
    schoolId,
    studentIds.map(studentId => ({ studentId, day })),
  );
  for (const page of ledger.pages.filter(open => open.derive().whereabouts === 'not_arrived')) {
    page.add({
      clientId: `seen/${randomUUID()}`,
      type: 'present',
      source: 'roll_call',
      at: work.now,
      recordedBy: caller.userId,
    });
  }
  ledger.save();
}
