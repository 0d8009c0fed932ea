import type { DayTerms } from './calendar';
import type { DayEvent, EventType } from './day';

export const at = (time: string): Date => new Date(`2027-01-07T${time}+05:30`);

export const terms: DayTerms = { open: true, lateAt: at('08:15'), absentAt: at('09:00') };

export const event = (type: EventType, time: string, more: Partial<DayEvent> = {}): DayEvent => ({
  clientId: `${type} ${time}`,
  type,
  source: 'face',
  at: at(time),
  gateId: 'main',
  confirmed: false,
  undoes: null,
  ...more,
});

export const exception = (type: EventType, time: string) =>
  event(type, time, { source: 'exception' });
export const rollCall = (type: EventType, time: string) =>
  event(type, time, { source: 'roll_call' });
export const handover = (time: string) => event('exit', time, { source: 'handover' });
