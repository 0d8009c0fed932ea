import { attendanceApi, calendarApi } from '@school-safety/core/attendance';
import { api, mutation, pagedQuery, query } from '../api';
import type { Tag } from '../api/base-api';

const live = { tags: ['attendance', 'live'] satisfies Tag[] };
const changesDays = { invalidates: ['attendance', 'office', 'pickup'] satisfies Tag[] };
const changesCalendar = { invalidates: [...changesDays.invalidates, 'calendar'] satisfies Tag[] };

export const {
  useChildrenTodayQuery,
  useAttendanceHistoryQuery,
  useSendLeaveNoteMutation,
  useCancelLeaveNoteMutation,
  useAttendanceLogInfiniteQuery,
  useMarkExceptionMutation,
  useClassesTodayQuery,
  useRollQuery,
  useTakeRollMutation,
  useAbsenceWatchQuery,
  useHoldAbsenceNoticesMutation,
  useSchoolCalendarQuery,
  useAddCalendarEntryMutation,
  useRemoveCalendarEntryMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    childrenToday: query(build, attendanceApi.mine, { ...live, keepOffline: true }),
    attendanceHistory: query(build, attendanceApi.history, live),
    sendLeaveNote: mutation(build, attendanceApi.sendLeaveNote, changesDays),
    cancelLeaveNote: mutation(build, attendanceApi.cancelLeaveNote, changesDays),
    attendanceLog: pagedQuery(build, attendanceApi.log, { tags: ['attendance'] }),
    markException: mutation(build, attendanceApi.markException, changesDays),
    classesToday: query(build, attendanceApi.classesToday, live),
    roll: query(build, attendanceApi.getRoll, live),
    takeRoll: mutation(build, attendanceApi.takeRoll, changesDays),
    absenceWatch: query(build, attendanceApi.watch, live),
    holdAbsenceNotices: mutation(build, attendanceApi.hold, changesDays),
    schoolCalendar: query(build, calendarApi.get, { tags: ['calendar', 'school'] }),
    addCalendarEntry: mutation(build, calendarApi.add, changesCalendar),
    removeCalendarEntry: mutation(build, calendarApi.remove, changesCalendar),
  }),
});
