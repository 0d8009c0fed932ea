import type { GateStudent } from '@school-safety/core/matching';
import { photoUrlOf } from '../photos/service';
import type { Db } from '../platform/database';

/** Students of any school as a gate shows them; finish each row with `toGateStudent`. */
export const gateStudents = (db: Db) =>
  db
    .selectFrom('students')
    .innerJoin('classes', 'classes.id', 'students.classId')
    .select(['students.id', 'students.name', 'students.classId', 'classes.name as className'])
    .select(['admissionNo', 'students.photoId', 'faceStatus', 'goesHome']);

export const gateStudentsOf = (db: Db, schoolId: string) =>
  gateStudents(db).where('students.schoolId', '=', schoolId);

type Row = Awaited<ReturnType<ReturnType<typeof gateStudentsOf>['executeTakeFirstOrThrow']>>;

export const toGateStudent = (row: Row): GateStudent => ({
  id: row.id,
  name: row.name,
  classId: row.classId,
  className: row.className,
  admissionNo: row.admissionNo,
  photoUrl: photoUrlOf(row.photoId),
  faceStatus: row.faceStatus,
  needsGuardian: row.goesHome === 'guardian',
});

export const twinsOf = (db: Db, schoolId: string) =>
  db
    .selectFrom('faceTwins')
    .leftJoin('students as lookalike', 'lookalike.id', 'faceTwins.lookalikeId')
    .select(['faceTwins.studentId', 'source', 'lookalike.name as lookalikeName'])
    .where('faceTwins.schoolId', '=', schoolId);
