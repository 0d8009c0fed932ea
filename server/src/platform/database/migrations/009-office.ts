import { statements } from './statements';

export const office = statements(`
  create table imported_rows (
    student_id uuid primary key,
    school_id uuid not null,
    fingerprint text not null,
    foreign key (school_id, student_id) references students (school_id, id)
  );

  -- Running totals of attendance_days. Each statement appends its differences, so that gates
  -- never wait for a shared row, and a sweep folds them together.
  create table attendance_totals (
    school_id uuid not null,
    day date not null,
    status text not null,
    whereabouts text not null,
    handed_over boolean not null,
    students integer not null,
    folded boolean not null default false
  );
  create index on attendance_totals (school_id, day);
  create index on attendance_totals (school_id, day) where not folded;

  create function total_rows() returns trigger language plpgsql as $$ begin
    insert into attendance_totals
    select school_id, day, status, whereabouts, handed_over, count(*) * tg_argv[0]::integer
    from changed_rows group by 1, 2, 3, 4, 5; return null; end $$;
  create trigger total_inserts after insert on attendance_days
    referencing new table as changed_rows execute function total_rows(1);
  create trigger total_deletes after delete on attendance_days
    referencing old table as changed_rows execute function total_rows('-1');

  create function total_changes() returns trigger language plpgsql as $$ begin
    insert into attendance_totals
    select school_id, day, status, whereabouts, handed_over, sum(change)
    from (select *, 1 as change from new_rows union all select *, -1 from old_rows) as changes
    group by 1, 2, 3, 4, 5 having sum(change) <> 0; return null; end $$;
  create trigger total_updates after update on attendance_days
    referencing old table as old_rows new table as new_rows execute function total_changes();

  create index on audit_log (school_id, at);
  create index on audit_log (school_id, split_part(action, '.', 1), id);
  create index on audit_log (actor_id, id);
`);
