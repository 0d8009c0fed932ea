import { MINUTE } from '@school-safety/core/common';
import { noticesApi, type Notice } from '@school-safety/core/notices';
import type { Account, Story } from './account';
import { inParallel, timeOf } from './agenda';
import type { Scene } from './scene';
import type { Guardian } from './school';

/** Two scans this close are one passage, and a notice drops the seconds. */
const TIME_TOLERANCE = 3 * MINUTE;

type Topic = 'entry' | 'exit';

/** What each kind of notice makes its reader believe. */
const MEANINGS: Record<string, [Topic, 'says' | 'moves' | 'withdraws'] | undefined> = {
  entered: ['entry', 'says'],
  entered_after_absence: ['entry', 'says'],
  entry_retimed: ['entry', 'moves'],
  entry_withdrawn: ['entry', 'withdraws'],
  exited: ['exit', 'says'],
  exit_retimed: ['exit', 'moves'],
  exit_withdrawn: ['exit', 'withdraws'],
};

/** Reads one child's notices in order, as a guardian would, and compares the outcome with the truth. */
function checkBelief(account: Account, story: Story, guardian: Guardian, notices: Notice[]): void {
  const reader = `${guardian.isPrimary ? 'the primary' : 'the other'} guardian of ${story.pupil.name}`;
  const believed: Record<Topic, number | null> = { entry: null, exit: null };
  let absences = 0;
  let thinksAbsent = false;
  for (const { data, body } of notices) {
    const [topic, effect] = MEANINGS[data.kind] ?? [];
    if (topic) {
      // Anything else is a notice sent twice, or a correction of nothing.
      account.expect(
        `Whether "${body}" is news to ${reader}`,
        believed[topic] === null,
        effect === 'says',
      );
      believed[topic] = effect === 'withdraws' ? null : timeOf(/\d\d:\d\d/.exec(body)?.[0] ?? '');
    }
    absences += Number(data.kind === 'absent');
    thinksAbsent ||= data.kind === 'absent';
    thinksAbsent &&= !['entered_after_absence', 'absence_corrected'].includes(data.kind);
  }

  // A handover tells of the exit in its own notice.
  const truth = { entry: story.entryAt, exit: story.pickedUp ? null : story.exitAt };
  for (const topic of ['entry', 'exit'] as const) {
    const [told, real] = [believed[topic], truth[topic]];
    const close = told !== null && real !== null && Math.abs(told - real) < TIME_TOLERANCE;
    account.expect(`The ${topic} told to ${reader}`, close ? real : told, real);
  }
  account.expect(
    `The count of absence notices to ${reader}, and whether one stands,`,
    [absences, thinksAbsent],
    guardian.isPrimary ? [story.absenceNoticesDue, story.status === 'absent'] : [0, false],
  );
}

/** Every guardian's notices, oldest first, by user id. */
export type Inboxes = Map<string, Notice[]>;

export async function readInboxes({ school, phoneOf }: Scene): Promise<Inboxes> {
  const inboxes: Inboxes = new Map();
  const readers = new Set(
    school.pupils.flatMap(pupil => pupil.guardians.map(({ userId }) => userId)),
  );
  await inParallel([...readers], async userId => {
    const { items } = await (
      await phoneOf(userId)
    ).call(noticesApi.history, { query: { limit: 200 } });
    inboxes.set(userId, items.reverse());
  });
  return inboxes;
}

/** Each guardian ends the day believing the truth, was told nothing twice, and hears of no other child. */
export function checkNotices({ account }: Scene, inboxes: Inboxes): void {
  for (const story of account.stories) {
    for (const guardian of story.pupil.guardians) {
      const inbox = inboxes.get(guardian.userId) ?? [];
      checkBelief(
        account,
        story,
        guardian,
        inbox.filter(({ data }) => data.studentId === story.pupil.id),
      );
    }
  }
  for (const [userId, inbox] of inboxes) {
    const strays = inbox.filter(({ data: { studentId = '' } }) =>
      account.storyOf(studentId)?.pupil.guardians.every(guardian => guardian.userId !== userId),
    );
    account.expect("A guardian's notices about other children", strays, []);
    inbox.forEach(({ data }) => account.count(`notices: ${data.kind}`));
  }
}
