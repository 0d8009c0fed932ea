import { recipientsById } from '../accounts/queries';
import { deletePhotos, photoUrlOf, preparePhoto, retirePhotos, savePhoto } from '../photos/service';
import type { Context } from '../platform/context';
import type { Caller } from '../platform/http/route';
import { notFound } from '../platform/sql';
import { staffOf } from '../schools/queries';
import { changeListed } from './list';
import { personChanged, photoDeclined, photoProposed } from './notices';
import { auditPerson } from './service';

export async function proposePhoto(
  ctx: Context,
  caller: Caller,
  guardianshipId: string,
  photo: string,
) {
  const jpeg = await preparePhoto(photo, 'large');
  return changeListed(
    ctx,
    caller,
    guardianshipId,
    ['guardian'],
    async ({ work, student }, person) => {
      const { schoolId, studentId, userId } = person;
      if (userId !== caller.userId) {
        throw notFound();
      }
      await deletePhotos(work, [person.proposedPhotoId]);
      await work.db
        .updateTable('guardianships')
        .set({ proposedPhotoId: await savePhoto(work, jpeg, { schoolId, studentId, userId }) })
        .where('id', '=', person.id)
        .execute();
      const admins = await staffOf(work.db, schoolId, ['admin']);
      photoProposed(
        work,
        admins,
        { person: person.name, child: student.name },
        { schoolId, studentId },
      );
    },
  );
}

export const reviewPhoto = (
  ctx: Context,
  caller: Caller,
  guardianshipId: string,
  { proposedPhotoUrl, approve }: { proposedPhotoUrl: string; approve: boolean },
) =>
  changeListed(ctx, caller, guardianshipId, ['admin'], async (change, person) => {
    const { work, student } = change;
    const { schoolId, studentId, photoId, proposedPhotoId } = person;
    if (photoUrlOf(proposedPhotoId) !== proposedPhotoUrl) {
      throw notFound();
    }
    await work.db
      .updateTable('guardianships')
      .set({ photoId: approve ? proposedPhotoId : photoId, proposedPhotoId: null })
      .where('id', '=', person.id)
      .execute();
    await retirePhotos(work, [approve ? photoId : proposedPhotoId]);
    await auditPerson(
      change,
      caller,
      approve ? 'guardian.photo_approved' : 'guardian.photo_declined',
      person.id,
    );
    if (approve) {
      change.announce(personChanged, person.name);
    } else {
      const sender = await recipientsById(work.db, person.userId ? [person.userId] : []);
      photoDeclined(work, sender, { child: student.name }, { schoolId, studentId });
    }
  });
