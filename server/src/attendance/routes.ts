import { attendanceApi as api, calendarApi } from '@school-safety/core/attendance';
import { DAY, STAFF_ROLES, dayOf } from '@school-safety/core/common';
import { readerOf } from '../platform/context';
import type { Feature } from '../platform/feature';
import { route } from '../platform/http/route';
import { transact } from '../platform/work';
import { absenceNotices, holdAbsenceNotices } from './absence-notices';
import { addCalendarEntry, removeCalendarEntry } from './calendar';
import { loadCalendar } from './calendar-queries';
import { classesToday } from './class-counts';
import { HISTORY_READERS, childrenToday, readHistory } from './family';
import { cancelLeaveNote, sendLeaveNote } from './leave';
import { readLog } from './log';
import { markException, readRoll, takeRoll } from './roll';
import { schoolDays } from './school-days';
import { syncGateEvents } from './sync';
import { readWatch } from './watch';

const TEACHING = ['admin', 'teacher'] as const;
const LEAVE_NOTES = { limit: { count: 30, windowMs: DAY } };

export const attendanceFeature: Feature = {
  routes: [
    route(api.record, ['admin', 'security'], ({ ctx, caller, body }) =>
      transact(ctx, work => syncGateEvents(work, caller, body)),
    ),
    route(api.log, TEACHING, ({ ctx, caller, query }) => readLog(readerOf(ctx), caller, query)),
    route(api.markException, TEACHING, ({ ctx, caller, body }) => markException(ctx, caller, body)),
    route(api.classesToday, TEACHING, async ({ ctx, caller }) => ({
      classes: await classesToday(readerOf(ctx), caller),
    })),
    route(api.getRoll, TEACHING, ({ ctx, caller, params, query }) =>
      readRoll(readerOf(ctx), caller, params.classId, query.day),
    ),
    route(api.takeRoll, TEACHING, ({ ctx, caller, params, body }) =>
      takeRoll(ctx, caller, params.classId, body),
    ),

    route(api.mine, ['signedIn'], async ({ ctx, caller }) => ({
      children: await childrenToday(readerOf(ctx), caller.userId),
    })),
    route(api.history, HISTORY_READERS, ({ ctx, caller, params, query }) =>
      readHistory(readerOf(ctx), caller, params.studentId, query),
    ),
    route(
      api.sendLeaveNote,
      ['guardian'],
      ({ ctx, caller, params, body }) => sendLeaveNote(ctx, caller, params.studentId, body),
      LEAVE_NOTES,
    ),
    route(api.cancelLeaveNote, ['guardian'], ({ ctx, caller, params }) =>
      cancelLeaveNote(ctx, caller, params.studentId, params.noteId),
    ),

    route(api.watch, ['admin'], ({ ctx, caller: { staff } }) =>
      readWatch(readerOf(ctx), staff.schoolId, dayOf(ctx.clock.now(), staff.timeZone)),
    ),
    route(api.hold, ['admin'], ({ ctx, caller, body }) =>
      holdAbsenceNotices(ctx, caller, body.held),
    ),

    route(calendarApi.get, STAFF_ROLES, ({ ctx, caller, query }) =>
      loadCalendar(ctx.db, caller.staff.schoolId, query.fromDay, query.toDay),
    ),
    route(calendarApi.add, ['admin'], ({ ctx, caller, body }) =>
      addCalendarEntry(ctx, caller, body),
    ),
    route(calendarApi.remove, ['admin'], ({ ctx, caller, params }) =>
      removeCalendarEntry(ctx, caller, params.entryId),
    ),
  ],
  sweeps: [schoolDays, absenceNotices],
};
