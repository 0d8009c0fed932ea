import type { Inboxes } from './check-notices';
import type { Family } from './pickup-family';
import type { Scene } from './scene';

/**
 * Each waiting child has one handover, to the guardian who really came, and nobody else has any.
 * Every guardian heard of it once, and the primary one of every refusal.
 */
export async function checkPickups(
  { stage, school, account }: Scene,
  families: Family[],
  inboxes: Inboxes,
) {
  const events = await stage.world.db
    .selectFrom('pickupEvents')
    .select(['studentId', 'kind', 'guardianshipId'])
    .where('schoolId', '=', school.id)
    .where('kind', 'in', ['handed_over', 'incident', 'left_unverified'])
    .execute();
  const stored = new Map(account.stories.map(story => [story.pupil.id, [] as string[]]));
  events.forEach(event =>
    stored.get(event.studentId)?.push(`${event.kind} ${event.guardianshipId}`),
  );
  const familyOf = new Map(
    families.flatMap(family => family.studentIds.map(id => [id, family] as const)),
  );
  const refused = new Set(families.flatMap(family => family.refused));

  for (const { pupil } of account.stories) {
    const family = familyOf.get(pupil.id);
    const collector = pupil.guardians[family?.takenBy ?? 0];
    account.expect(
      `The list of handovers of ${pupil.name}`,
      stored.get(pupil.id),
      family ? [`handed_over ${collector?.guardianshipId}`] : [],
    );
    for (const { userId, isPrimary } of pupil.guardians) {
      const heard = (kind: string) =>
        inboxes
          .get(userId)
          ?.filter(({ data }) => data.studentId === pupil.id && data.kind.startsWith(kind)).length;
      account.expect(
        `The count of handover and refusal notices about ${pupil.name}`,
        [heard('handed_over'), heard('pickup_refused')],
        [family ? 1 : 0, Number(isPrimary && refused.has(pupil.id))],
      );
    }
  }
}
