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
  ['an excused lateness', [entered], [exception('present', '10:00')], []],
])('tells the right thing of %s', (_, known, added, kinds) => {
  const [before, after] = [known, [...known, ...added]].map(events =>
    deriveDay(events, terms, at('18:00')),
  );
  expect(newsBetween(before, after).map(news => news.kind)).toEqual(kinds);
});
