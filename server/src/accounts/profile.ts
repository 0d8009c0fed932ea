import type { Me, accountsApi } from '@school-safety/core/accounts';
import type { BodyOf, Role } from '@school-safety/core/common';
import { childrenOf } from '../guardians/queries';
import { deletePhotos, photoUrlOf, preparePhoto, savePhoto } from '../photos/service';
import type { Context, Reader } from '../platform/context';
import type { Caller } from '../platform/http/route';
import { transact } from '../platform/work';
import { ownStudentRecord } from '../students/queries';

export async function readMe(reader: Reader, userId: string): Promise<Me> {
  const user = await reader.db
    .selectFrom('users')
    .leftJoin('staff', 'staff.userId', 'users.id')
    .leftJoin('schools', 'schools.id', 'staff.schoolId')
    .selectAll('users')
    .select(['staff.role', 'staff.schoolId', 'schools.name as schoolName', 'schools.timeZone'])
    .where('users.id', '=', userId)
    .executeTakeFirstOrThrow();
  const children = await childrenOf(reader, userId);
  const student = await ownStudentRecord(reader, userId);
  const { role, schoolName, timeZone } = user;
  const roles: (Role | null | false | undefined)[] = [
    role,
    children.length > 0 && 'parent',
    student && 'student',
    ...user.chosenRoles,
  ];
  return {
    id: user.id,
    phone: user.phone,
    name: user.name,
    roles: [...new Set(roles)].filter((held): held is Role => Boolean(held)),
    schoolId: user.schoolId,
    staff: role && schoolName && timeZone ? { role, schoolName, timeZone } : null,
    studentId: student?.id ?? null,
    photoUrl: photoUrlOf(user.photoId),
    language: user.language,
    createdAt: (user.registeredAt ?? user.createdAt).toISOString(),
    deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
  };
}

export async function updateMe(
  ctx: Context,
  { userId }: Caller,
  { name, language, roles, photo }: BodyOf<typeof accountsApi.updateMe>,
): Promise<Me> {
  const jpeg = photo ? await preparePhoto(photo, 'small') : null;
  return transact(ctx, async work => {
    const before = await work.db
      .selectFrom('users')
      .select('photoId')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow();
    let { photoId } = before;
    if (photo !== undefined) {
      await deletePhotos(work, [photoId]);
      photoId = jpeg && (await savePhoto(work, jpeg, { userId }));
    }
    await work.db
      .updateTable('users')
      .set({ name, language, chosenRoles: roles && [...new Set(roles)], photoId })
      .where('id', '=', userId)
      .execute();
    return readMe(work, userId);
  });
}
