import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { after, MINUTE } from '../common';
import { REPEAT_WINDOW, countsAsPresent, deriveDay, questionFor } from './day';
import { at, event, exception, handover, rollCall, terms } from './testing';

const dayOf = (...events) => deriveDay(events, terms, at('18:00'));

const scans = fc
  .array(
    fc.record({
      type: fc.constantFrom('entry', 'exit', 'undo'),
      source: fc.constantFrom('face', 'manual'),
      // Few distinct times, so that ties and repeats are common.
      at: fc.oneof(fc.nat(6), fc.nat(420)).map(minutes => after(at('08:12'), minutes * MINUTE)),
      confirmed: fc.boolean(),
      target: fc.nat(9),
    }),
    { maxLength: 10 },
  )
  .map(list =>
    list.map((scan, index) => ({
      ...scan,
      clientId: `scan-${index}`,
      undoes: scan.type === 'undo' ? `scan-${scan.target}` : null,
    })),
  );

describe('a derived day', () => {
  it('field case 8: every order of arrival gives the same day', () => {
    const shuffled = scans.chain(list =>
      fc.tuple(fc.constant(list), fc.shuffledSubarray(list, { minLength: list.length })),
    );
    fc.assert(
      fc.property(shuffled, ([sent, arrived]) => {
        expect(dayOf(...arrived)).toEqual(dayOf(...sent));
      }),
      { numRuns: 1000 },
    );
  });

  it('alternates directions, two minutes apart unless the guard confirmed', () => {
    fc.assert(
      fc.property(scans, list => {
        const { passages, status } = dayOf(...list);
        passages.slice(1).forEach((passage, index) => {
          expect(passage.type).not.toBe(passages[index].type);
          expect(passage.confirmed || passage.at - passages[index].at >= REPEAT_WINDOW).toBe(true);
        });
        expect(countsAsPresent(status)).toBe(passages.length > 0);
      }),
    );
  });

  it('is as if an undone scan had never been', () => {
    fc.assert(
      fc.property(scans, list => {
        const wrong = event('entry', '08:13');
        const undo = event('undo', '07:00', { undoes: wrong.clientId });
        expect(dayOf(undo, ...list, wrong)).toEqual(dayOf(...list));
      }),
    );
  });

  it('takes back the repeats of an undone scan, but not a later scan or another gate', () => {
    const wrong = event('entry', '07:50:00');
    const undone = [
      wrong,
      event('entry', '07:50:05'),
      event('undo', '07:50:20', { undoes: wrong.clientId }),
    ];
    expect(dayOf(...undone).passages).toEqual([]);
    expect(dayOf(...undone, event('entry', '07:50:30')).entryAt).toEqual(at('07:50:30'));
    expect(dayOf(...undone, event('entry', '07:50:10', { gateId: 'side' })).status).toBe('present');
  });

  it('is late only after fifteen minutes, and absent from the cut-off', () => {
    expect(dayOf(event('entry', '08:15:00')).status).toBe('present');
    expect(dayOf(event('entry', '08:15:01')).status).toBe('late');
    expect(deriveDay([], terms, at('08:59:59')).status).toBe('expected');
    expect(deriveDay([], terms, at('09:00')).status).toBe('absent');
  });

  it('has nobody late, absent or on leave on a day off', () => {
    const off = { ...terms, open: false, absentAt: null };
    const days = [[], [exception('leave', '07:00')], [event('entry', '10:00')]];
    expect(days.map(events => deriveDay(events, off, at('18:00')).status)).toEqual([
      'off',
      'off',
      'present',
    ]);
  });

  it('never has a lingering child leave, nor a leaving child arrive', () => {
    expect(dayOf(event('entry', '07:50'), event('entry', '07:58')).whereabouts).toBe('inside');
    expect(dayOf(event('exit', '14:05'))).toMatchObject({ status: 'present', entryAt: null });
  });

  it("logs a handover's exit once, and a return only on the guard's word", () => {
    const collected = [event('entry', '07:50'), event('exit', '14:00'), handover('14:01')];
    expect(dayOf(...collected)).toMatchObject({ handedOver: true, exitAt: at('14:00') });
    expect(dayOf(...collected, event('entry', '14:10')).whereabouts).toBe('left');
    expect(dayOf(...collected, event('entry', '14:10', { confirmed: true }))).toMatchObject({
      whereabouts: 'inside',
      handedOver: false,
      entryAt: at('07:50'),
    });
  });

  it('lets an exception overrule the gate, but not a roll call or a leave note', () => {
    const entered = event('entry', '08:30');
    const note = event('leave', '09:30', { source: 'leave_note' });
    expect(dayOf(entered, rollCall('absent', '09:30')).status).toBe('late');
    expect(dayOf(entered, note).status).toBe('late');
    expect(dayOf(entered, exception('present', '09:30')).status).toBe('present');
    expect(dayOf(entered, exception('absent', '09:30'))).toMatchObject({
      status: 'absent',
      whereabouts: 'not_arrived',
    });
  });

  it('keeps leave through a roll call, until the child turns up', () => {
    const note = event('leave', '06:00', { source: 'leave_note' });
    expect(dayOf(note, rollCall('absent', '08:10')).status).toBe('leave');
    expect(dayOf(note, rollCall('present', '08:10')).status).toBe('present');
    expect(dayOf(note, event('entry', '10:00')).status).toBe('late');
  });
});

it.each([
  [null, [], 'entry', '07:50'],
  [null, [event('entry', '07:50')], 'entry', '07:51'],
  [null, [event('entry', '07:50')], 'exit', '14:00'],
  ['already_inside', [event('entry', '07:50')], 'entry', '07:55'],
  ['no_entry', [], 'exit', '14:05'],
  ['already_left', [event('exit', '14:00')], 'exit', '14:05'],
  ['handed_over', [handover('10:00')], 'entry', '10:05'],
])('asks the guard %s (%#)', (question, events, direction, time) => {
  expect(questionFor(dayOf(...events), direction, at(time))).toBe(question);
});
