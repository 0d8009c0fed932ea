import fc from 'fast-check';
import { expect, it } from 'vitest';
import { deriveDay } from './day';
import { newsBetween } from './news';
import { at, event, exception, handover, rollCall, terms } from './testing';

const undo = target => event('undo', '12:00', { undoes: target.clientId });
const entered = event('entry', '08:20');
const left = event('exit', '14:00');

it.each([
  ['an entry', [], [entered], ['passed']],
  ['a lingering child', [entered], [event('entry', '08:30')], []],
  ['the same entry at another gate', [entered], [event('entry', '08:19:59')], []],
  ['an earlier entry that syncs late', [entered], [event('entry', '07:55')], ['retimed']],
  ['an entry that syncs after the exit', [left], [entered], ['passed']],
  ['a whole day at once', [], [entered, left], ['passed', 'passed']],
  ['an undo', [entered], [undo(entered)], ['withdrawn']],
  ['a scan undone before it synced', [], [entered, undo(entered)], []],
  ['a handover that syncs after the exit', [entered, left], [handover('13:50')], []],
  ['a handover', [entered], [handover('14:00')], []],
  ['a roll call', [], [rollCall('present', '08:05')], ['marked_present']],
  ['an exception against the gate', [entered], [exception('absent', '10:00')], ['marked_away']],
  [
    'an overruled entry that syncs late',
    [exception('absent', '10:00')],
    [entered],
    ['passed', 'marked_away'],
  ],
  [
    'an undo that a mark outlives',
    [entered, exception('present', '10:00')],
    [undo(entered)],
    ['withdrawn', 'marked_present'],
  ],
  ['an excused lateness', [entered], [exception('present', '10:00')], []],
])('tells the right thing of %s', (_, known, added, kinds) => {
  const [before, after] = [known, [...known, ...added]].map(events =>
    deriveDay(events, terms, at('18:00')),
  );
  expect(newsBetween(before, after).map(news => news.kind)).toEqual(kinds);
});

it('never leaves "in school" as the last word on a child who has not arrived', () => {
  const time = fc.constantFrom('07:50', '07:51', '08:30', '10:00');
  const anyEvent = fc.oneof(
    time.map(when => event('entry', when)),
    time
      .map(when => undo(event('entry', when)))
      .map(made => ({ ...made, clientId: `un${made.undoes}` })),
    fc
      .tuple(
        fc.constantFrom(exception, rollCall),
        fc.constantFrom('present', 'absent', 'leave', 'on_duty'),
        time,
      )
      .map(([make, type, when]) => make(type, when)),
  );
  fc.assert(
    fc.property(fc.uniqueArray(anyEvent, { selector: made => made.clientId }), events => {
      const days = [...events.keys(), events.length].map(count =>
        deriveDay(events.slice(0, count), terms, at('18:00')),
      );
      const last = days
        .slice(1)
        .flatMap((day, index) => newsBetween(days[index], day))
        .at(-1);
      const toldInside = ['passed', 'retimed', 'marked_present'].includes(last?.kind);
      expect(toldInside && days.at(-1).whereabouts === 'not_arrived').toBe(false);
    }),
    { numRuns: 1000 },
  );
});
