import { statements } from './statements';

export const faces = statements(`
  create table face_consents (
    student_id uuid primary key,
    school_id uuid not null,
    guardianship_id uuid references guardianships on delete set null,
    method text not null check (method in ('paper', 'in_person', 'app')),
    notice_version integer not null,
    recorded_by uuid references users on delete set null,
    given_at timestamptz not null,
    standing boolean not null,
    withdrawn_at timestamptz,
    check (standing = (withdrawn_at is null)),
    unique (student_id, standing),
    foreign key (school_id, student_id) references students (school_id, id)
  );
  create index on face_consents (guardianship_id);
  create index on face_consents (recorded_by);

  create table student_faces (
    id uuid primary key,
    student_id uuid not null unique,
    school_id uuid not null,
    consent_standing boolean not null default true check (consent_standing),
    model_id text not null,
    sealed_vector bytea not null,
    created_at timestamptz not null,
    foreign key (student_id, consent_standing) references face_consents (student_id, standing),
    foreign key (school_id, student_id) references students (school_id, id)
  );
  create index on student_faces (school_id);

  create table guardian_faces (
    id uuid primary key,
    user_id uuid not null unique references users on delete cascade,
    notice_version integer not null,
    model_id text not null,
    sealed_vector bytea not null,
    created_at timestamptz not null
  );

  create table face_twins (
    student_id uuid primary key,
    school_id uuid not null,
    source text not null check (source in ('admin', 'enrolment', 'self_check')),
    lookalike_id uuid references students on delete set null,
    foreign key (school_id, student_id) references students (school_id, id)
  );
  create index on face_twins (school_id);

  create table face_sets (
    school_id uuid primary key references schools,
    version integer not null,
    checked_version integer not null default 0,
    checked_at timestamptz,
    checked_faces integer not null default 0,
    default_stranger_rate double precision not null default 0,
    stranger_rate double precision not null default 0
  );
  create index on face_sets (school_id) where checked_version < version;

  create index on students (withdrawn_on) where withdrawn_on is not null and face_status <> 'none';
`);
