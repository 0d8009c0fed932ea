export { loadCalendar } from './calendar-queries';
export { refileDays } from './enrolment-changes';
export { recordGateEvents, recordSightings, type Sighting } from './gate-events';
export { confirmPresent, logHandoverExits, undoHandoverExit } from './handovers';
export { lockStudents } from './ledger-queries';
export { logFilters } from './log-filters';
