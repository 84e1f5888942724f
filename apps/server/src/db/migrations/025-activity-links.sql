-- A recording that its owner linked to an event. It proposes their check-in.
create table activity_links (
  activity_id uuid primary key references activities on delete cascade,
  event_id uuid not null,
  user_id uuid not null,
  -- The moving pace during the event, measured from the route. Null when that part is too short.
  pace_sec_per_km double precision check (pace_sec_per_km > 0),
  -- Set when a host changes the person's check-in, so that an undone one is not proposed again.
  is_reviewed boolean not null default false,
  foreign key (event_id, user_id) references registrations on delete cascade
);
create index activity_links_by_registration on activity_links (event_id, user_id);

-- The published median. It is stored, so that nothing but a new publication changes it.
create table series_paces (
  series_id uuid not null references event_series on delete cascade,
  -- The dates of a series can differ in activity.
  activity text not null,
  pace_sec_per_km integer not null,
  primary key (series_id, activity)
);

-- The people whom a publication has counted. A row outlives its link, so nobody is new twice.
create table series_pace_contributors (
  series_id uuid not null references event_series on delete cascade,
  user_id uuid not null references users on delete cascade,
  primary key (series_id, user_id)
);
create index series_pace_contributors_by_user on series_pace_contributors (user_id);

-- The visible part of a linked activity's event stretch, stored when it is shared.
create table shared_stretches (
  activity_id uuid primary key references activities on delete cascade,
  lines jsonb not null,
  duration_sec double precision not null,
  distance_m double precision not null
);
