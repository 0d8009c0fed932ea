import { statements } from './statements';

export const safety = statements(`
  create table trusted_contacts (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    contact_user_id uuid not null references users on delete cascade,
    name text not null,
    constraint trusted_contacts_once unique (user_id, contact_user_id),
    check (user_id <> contact_user_id)
  );
  create index on trusted_contacts (contact_user_id);

  create table alerts (
    id uuid primary key default gen_random_uuid(),
    kind text not null,
    state text not null default 'active' check (state in ('active', 'acknowledged', 'resolved')),
    user_id uuid references users on delete cascade,
    client_id text,
    school_id uuid references schools,
    student_id uuid,
    raised_by uuid references users on delete set null,
    note text,
    located boolean not null default false,
    texts_withheld boolean not null default false,
    created_at timestamptz not null,
    resolved_at timestamptz,
    unique (user_id, client_id),
    check ((user_id is not null) = (kind in ('sos', 'journey', 'panic'))),
    check ((resolved_at is not null) = (state = 'resolved')),
    foreign key (school_id, student_id) references students (school_id, id)
  );
  create unique index alerts_one_open_sos on alerts (user_id)
    where resolved_at is null and kind in ('sos', 'journey');
  create index on alerts (school_id, created_at);
  create index on alerts (school_id) where resolved_at is null;
  create index on alerts (raised_by) where raised_by is not null;

  create table alert_recipients (
    alert_id uuid not null references alerts on delete cascade,
    user_id uuid not null references users on delete cascade,
    role text not null check (role in ('contact', 'school', 'guardian', 'volunteer')),
    distance_metres integer,
    notified_at timestamptz not null,
    ack_at timestamptz,
    declined_at timestamptz,
    primary key (alert_id, user_id)
  );
  create index on alert_recipients (user_id);

  create table journeys (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    client_id text,
    state text not null check (state in ('active', 'overdue', 'arrived', 'escalated')),
    route_polyline text,
    progress jsonb,
    expected_arrival timestamptz not null,
    concern text check (concern in ('late', 'off_route', 'stopped')),
    due_at timestamptz,
    alert_id uuid references alerts on delete set null,
    created_at timestamptz not null,
    unique (user_id, client_id),
    check ((concern is not null) = (state = 'overdue')),
    constraint journeys_forget_places check (
      num_nonnulls(route_polyline, progress, due_at)
        = case when state in ('active', 'overdue') then 3 else 0 end)
  );
  create unique index journeys_one_under_way on journeys (user_id) where due_at is not null;
  create index on journeys (due_at) where due_at is not null;
  create index on journeys (alert_id) where alert_id is not null;

  create table journey_watchers (
    journey_id uuid not null references journeys on delete cascade,
    user_id uuid not null references users on delete cascade,
    primary key (journey_id, user_id)
  );
  create index on journey_watchers (user_id);

  create table location_pings (
    alert_id uuid references alerts on delete cascade,
    journey_id uuid references journeys on delete cascade,
    lat double precision not null,
    lng double precision not null,
    accuracy double precision not null,
    at timestamptz not null,
    check (num_nonnulls(alert_id, journey_id) = 1)
  );
  create index on location_pings (alert_id, at) where alert_id is not null;
  create index on location_pings (journey_id, at) where journey_id is not null;

  create table unsafe_reports (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    client_id text,
    lat double precision not null,
    lng double precision not null,
    category text not null check (category in ('poor_lighting', 'harassment', 'isolated', 'other')),
    note text not null,
    created_at timestamptz not null,
    expires_at timestamptz not null,
    unique (user_id, client_id)
  );
  create index on unsafe_reports (lat, lng);

  create table volunteers (
    user_id uuid primary key references users on delete cascade,
    school_id uuid not null references schools,
    status text not null check (status in ('requested', 'verified', 'revoked')),
    decided_by uuid references users on delete set null,
    requested_at timestamptz not null,
    on_duty boolean not null default false,
    lat double precision,
    lng double precision,
    last_seen timestamptz,
    check (not on_duty or status = 'verified'),
    check (on_duty or num_nonnulls(lat, lng, last_seen) = 0)
  );
  create index on volunteers (school_id, requested_at);
  create index on volunteers (lat, lng) where lat is not null;

  create table visitors (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null references schools,
    client_id text,
    name text not null,
    phone text not null,
    purpose text not null,
    host_name text not null,
    photo_id uuid references photos on delete set null,
    flagged boolean not null,
    recorded_by uuid references users on delete set null,
    in_at timestamptz not null,
    out_at timestamptz,
    unique (school_id, client_id)
  );
  create index on visitors (school_id, in_at);
  create index on visitors (school_id) where out_at is null;
  create index on visitors (photo_id) where photo_id is not null;

  create table threads (
    id uuid primary key default gen_random_uuid(),
    school_id uuid not null,
    student_id uuid not null,
    parent_id uuid not null references users on delete cascade,
    desk text not null check (desk in ('teachers', 'admin')),
    last_position integer not null default 0,
    last_at timestamptz not null,
    unique (student_id, parent_id, desk),
    foreign key (school_id, student_id) references students (school_id, id)
  );
  create index on threads (school_id, last_at);

  create table messages (
    id uuid primary key default gen_random_uuid(),
    thread_id uuid not null references threads on delete cascade,
    position integer not null,
    sender_id uuid not null references users on delete cascade,
    client_id text not null,
    text text not null,
    at timestamptz not null,
    unique (thread_id, position),
    unique (sender_id, thread_id, client_id)
  );

  create table thread_reads (
    thread_id uuid not null references threads on delete cascade,
    user_id uuid not null references users on delete cascade,
    position integer not null,
    primary key (thread_id, user_id)
  );
`);
