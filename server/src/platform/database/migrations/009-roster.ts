import { statements } from './statements';

export const roster = statements(`
  create table imported_rows (
    student_id uuid primary key,
    school_id uuid not null,
    fingerprint text not null,
    foreign key (school_id, student_id) references students (school_id, id)
  );
`);
