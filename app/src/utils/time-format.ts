import { clockTimeOf, dayOf } from '@school-safety/core/common';

type Instant = Date | string | number;

/** Formats times on a zone's clock, whatever the phone's own zone. */
export function createTimeFormat(language: string, timeZone: string) {
  // Intl only supplies the words: Hermes lacks zone data, so it is given wall-clock times as UTC.
  const formatter = (options: Intl.DateTimeFormatOptions) => {
    let format: Intl.DateTimeFormat | undefined;
    return (iso: string) => {
      format ??= new Intl.DateTimeFormat(`${language}-IN-u-nu-latn`, {
        ...options,
        timeZone: 'UTC',
      });
      return format.format(new Date(iso));
    };
  };
  const hours = formatter({ hour: 'numeric', minute: '2-digit', hour12: true });
  const month = formatter({ month: 'long', year: 'numeric' });
  const day = formatter({ weekday: 'short', day: 'numeric', month: 'short' });
  const clockTime = (time: string) => hours(`2000-01-01T${time}:00Z`);
  const time = (at: Instant) => clockTime(clockTimeOf(at, timeZone));

  return {
    timeZone,
    /** An instant as "7:55 am". */
    time,
    /** HH:mm as "7:55 am". */
    clockTime,
    /** An instant as YYYY-MM-DD. */
    dayOf: (at: Instant) => dayOf(at, timeZone),
    /** YYYY-MM-DD as "Wed, 6 Jan". */
    day,
    /** A range of days as "Wed, 6 Jan – Fri, 8 Jan", or as one day. */
    dayRange: ({ fromDay, toDay }: { fromDay: string; toDay: string }) =>
      fromDay === toDay ? day(fromDay) : `${day(fromDay)} – ${day(toDay)}`,
    /** YYYY-MM-DD as "6 Jan". */
    dayOfMonth: formatter({ day: 'numeric', month: 'short' }),
    /** YYYY-MM-DD as "6 Jan 2027". */
    date: formatter({ day: 'numeric', month: 'short', year: 'numeric' }),
    /** YYYY-MM-DD as "Wed". */
    weekday: formatter({ weekday: 'short' }),
    /** YYYY-MM or YYYY-MM-DD as "January 2027". */
    month: (yearMonth: string) => month(`${yearMonth.slice(0, 7)}-01`),
    /** An instant as "Wed, 6 Jan, 7:55 am". */
    dayAndTime: (at: Instant) => `${day(dayOf(at, timeZone))}, ${time(at)}`,
  };
}

export type TimeFormat = ReturnType<typeof createTimeFormat>;
