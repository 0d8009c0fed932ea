import moment from 'moment-timezone';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const DEFAULT_TIME_ZONE = 'Asia/Kolkata';

type Instant = Date | string | number;

export const isTimeZone = (name: string): boolean => moment.tz.zone(name) !== null;

export const after = (start: Instant, milliseconds: number): Date =>
  new Date(new Date(start).getTime() + milliseconds);

function zoneNamed(timeZone: string): moment.MomentZone {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new RangeError(`Unknown time zone ${timeZone}`);
  }
  return zone;
}

// The zone table alone is consulted: building a moment for each scan costs many times more.
function wallClock(at: Instant, timeZone: string): string {
  const time = new Date(at).getTime();
  return after(time, -zoneNamed(timeZone).utcOffset(time) * MINUTE).toISOString();
}

/** The day, as YYYY-MM-DD, that an instant falls on in a zone. */
export const dayOf = (at: Instant, timeZone: string): string =>
  wallClock(at, timeZone).slice(0, 10);

/** An instant as HH:mm on a zone's clock. */
export const clockTimeOf = (at: Instant, timeZone: string): string =>
  wallClock(at, timeZone).slice(11, 16);

/** The instant at which a zone's clock shows HH:mm on a day. */
export function instantOf(day: string, clockTime: string, timeZone: string): Date {
  const asIfUtc = Date.parse(`${day}T${clockTime}:00Z`);
  return after(asIfUtc, zoneNamed(timeZone).parse(asIfUtc) * MINUTE);
}

export const addDays = (day: string, count: number): string =>
  after(day, count * DAY)
    .toISOString()
    .slice(0, 10);

/** 1 for Monday to 7 for Sunday. */
export const weekdayOf = (day: string): number => new Date(day).getUTCDay() || 7;

/** Every day from the first to the last, both included. */
export function daysBetween(first: string, last: string): string[] {
  const length = (Date.parse(last) - Date.parse(first)) / DAY + 1;
  return Array.from({ length }, (_, index) => addDays(first, index));
}
