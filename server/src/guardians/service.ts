import type { AuditAction } from '@school-safety/core/audit';
import { Problem } from '@school-safety/core/common';
import {
  guardianProblems,
  type CollectorDetails,
  type GuardianDetails,
  type GuardianshipKind,
  type PickupList,
} from '@school-safety/core/guardians';
import { audit } from '../audit/record';
import { preparePhoto, retirePhotos, savePhoto } from '../photos/service';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/http/route';
import { notFound } from '../platform/sql';
import { transact } from '../platform/work';
import { staffOf } from '../schools/queries';
import type { AccessedStudent } from '../students/access';
import { changeList, changeListed, type ListChange } from './list';
import { delist, enlist, type Person } from './membership';
import { blockedPersonProposed, personAdded, personChanged, personRemoved } from './notices';
import { makePrimary } from './primary';
import type { Listed } from './queries';

type Details = GuardianDetails | CollectorDetails;

export const MANAGERS = { guardian: ['admin'], collector: ['admin', 'guardian'] } as const;

const toPerson = async (
  kind: GuardianshipKind,
  { photo, ...details }: Details,
): Promise<Person> => ({
  ...details,
  kind,
  jpeg: photo ? await preparePhoto(photo, 'large') : undefined,
});

export const auditPerson = (
  { work, student }: ListChange,
  caller: Caller,
  action: AuditAction,
  guardianshipId: string,
) =>
  audit(work, {
    schoolId: student.schoolId,
    studentId: student.id,
    actorId: caller.userId,
    action,
    details: { guardianshipId },
  });

/** The refusal rolls the change back, so the office is told in a transaction of its own. */
async function reportingBlocks(
  ctx: Context,
  attempt: (onStart: (student: AccessedStudent) => void) => Promise<PickupList>,
): Promise<PickupList> {
  let child: AccessedStudent | undefined;
  try {
    return await attempt(student => (child = student));
  } catch (error) {
    if (child && error instanceof Problem && error.code === 'cannot_be_added') {
      const { id: studentId, schoolId, name } = child;
      await transact(ctx, async work => {
        const admins = await staffOf(work.db, schoolId, ['admin']);
        blockedPersonProposed(work, admins, { child: name }, { schoolId, studentId });
      });
    }
    throw error;
  }
}

export async function addPerson(
  ctx: Context,
  caller: Caller,
  studentId: string,
  kind: GuardianshipKind,
  details: Details,
): Promise<PickupList> {
  const person = await toPerson(kind, details);
  return reportingBlocks(ctx, onStart =>
    changeList(ctx, caller, studentId, MANAGERS[kind], async ({ work, student, announce }) => {
      onStart(student);
      await enlist(work, caller, student, person);
      announce(personAdded, person.name);
    }),
  );
}

/** A new number is a new person: the old one loses every right, live codes included. */
async function replace(change: ListChange, caller: Caller, old: Listed, person: Person) {
  const { work, student, announce } = change;
  const kept = await work.db
    .selectFrom('photos')
    .selectAll()
    .where('id', '=', old.photoId)
    .executeTakeFirst();
  const jpeg = person.jpeg ?? (kept && work.keys.open(kept.sealedJpeg, kept.id));
  const suspended = await delist(work, caller.userId, old, 'removed');
  const id = await enlist(work, caller, student, { ...person, jpeg });
  if (old.isPrimary) {
    await makePrimary(work.db, [{ id, studentId: student.id }]);
  }
  if (suspended.length > 0) {
    announce(personRemoved, ...suspended);
  }
}

async function amend(change: ListChange, caller: Caller, old: Listed, person: Person) {
  const { work } = change;
  const { phone, jpeg, ...details } = person;
  const { schoolId, studentId, userId } = old;
  if (jpeg) {
    await retirePhotos(work, [old.photoId]);
  }
  await work.db
    .updateTable('guardianships')
    .set({
      ...details,
      photoId: jpeg && (await savePhoto(work, jpeg, { schoolId, studentId, userId })),
      addedBy: caller.userId,
      editedByHand: true,
    })
    .where('id', '=', old.id)
    .execute();
  await auditPerson(change, caller, `${old.kind}.changed`, old.id);
}

export async function updatePerson(
  ctx: Context,
  caller: Caller,
  guardianshipId: string,
  kind: GuardianshipKind,
  details: Details,
): Promise<PickupList> {
  const person = await toPerson(kind, details);
  return reportingBlocks(ctx, onStart =>
    changeListed(ctx, caller, guardianshipId, MANAGERS[kind], async (change, old) => {
      if (old.kind !== kind) {
        throw notFound();
      }
      onStart(change.student);
      await (old.phone === person.phone ? amend : replace)(change, caller, old, person);
      change.announce(personChanged, person.name);
    }),
  );
}

export const removePerson = (ctx: Context, caller: Caller, guardianshipId: string) =>
  changeListed(
    ctx,
    caller,
    guardianshipId,
    MANAGERS.collector,
    async ({ work, student, announce }, person) => {
      if (person.kind === 'guardian' && student.seenAs !== 'admin') {
        throw guardianProblems.school_recorded();
      }
      announce(
        personRemoved,
        person.name,
        ...(await delist(work, caller.userId, person, 'removed')),
      );
    },
  );

export const resumeCollector = (ctx: Context, caller: Caller, guardianshipId: string) =>
  changeListed(ctx, caller, guardianshipId, MANAGERS.collector, async (change, person) => {
    if (person.status !== 'suspended') {
      return;
    }
    await change.work.db
      .updateTable('guardianships')
      .set({ status: 'active', addedBy: caller.userId })
      .where('id', '=', person.id)
      .execute();
    await auditPerson(change, caller, 'collector.resumed', person.id);
    change.announce(personAdded, person.name);
  });

export const choosePrimaryGuardian = (ctx: Context, caller: Caller, guardianshipId: string) =>
  changeListed(ctx, caller, guardianshipId, MANAGERS.guardian, async (change, person) => {
    if (person.kind !== 'guardian' || person.status !== 'active' || !person.phone) {
      throw guardianProblems.primary_needs_phone();
    }
    await makePrimary(change.work.db, [person]);
    await auditPerson(change, caller, 'guardian.made_primary', person.id);
  });
