import type { Reader } from '../platform/context';
import type { Caller } from '../platform/http/route';
import { notFound } from '../platform/sql';
import { studentFor } from '../students/access';

export async function viewPhoto(reader: Reader, caller: Caller, photoId: string) {
  const photo = await reader.db
    .selectFrom('photos')
    .selectAll()
    .where('id', '=', photoId)
    .executeTakeFirstOrThrow(notFound);
  const isOwn = photo.userId === caller.userId;
  const isOfOwnSchool = photo.schoolId !== null && photo.schoolId === caller.staff?.schoolId;
  if (!isOwn && !isOfOwnSchool) {
    if (!photo.studentId) {
      throw notFound();
    }
    const ties = ['guardian', 'collector', 'student'] as const;
    const student = await studentFor(reader, caller, photo.studentId, ties);
    // Only a guardian sees the other people on the list.
    if (student.seenAs !== 'guardian' && student.photoId !== photoId) {
      throw notFound();
    }
  }
  const jpeg = reader.keys.open(photo.sealedJpeg, photoId);
  return { dataUri: `data:image/jpeg;base64,${jpeg.toString('base64')}` };
}
