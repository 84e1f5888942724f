create type movement_type as enum ('run', 'walk', 'ride', 'other');

create table activities (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  type movement_type not null,
  started_at timestamptz not null,
  duration_sec integer not null check (duration_sec > 0),
  distance_m double precision not null check (distance_m >= 0),
  notes text not null default '' check (char_length(notes) <= 2000),
  manual boolean not null,
  -- A few dozen points for the thumbnail, so that a list never reads activity_routes.
  outline jsonb not null default '[]',
  -- From the first point to the last, with the pauses. 0 when there are no timed points.
  elapsed_sec double precision not null default 0,
  elevation_gain_m integer,
  average_heart_rate_bpm smallint,
  max_heart_rate_bpm smallint,
  -- The route's fastest { distanceM, durationSec } for each standard distance that it covers.
  best_times jsonb not null default '[]',
  created_at timestamptz not null
);
create index activities_by_user on activities (user_id, started_at, id)
  include (type, duration_sec, distance_m);

create table activity_routes (
  activity_id uuid primary key references activities on delete cascade,
  -- The points as received. Each is an object, in which only lat and lon are required.
  points jsonb not null,
  -- The type whose GPS filter applies when the points are read, or null to use them as they are.
  -- Editing the activity's type leaves it unchanged.
  filter_type movement_type,
  -- Where the route started and ended before it was first trimmed. Sharing still hides both.
  untrimmed_ends jsonb
);

-- What is left of a route after the privacy cut, stored when its map is shared.
create table shared_routes (
  activity_id uuid primary key references activities on delete cascade,
  lines jsonb not null,
  duration_sec double precision not null,
  distance_m double precision not null
);

-- The centres of the circles that hide where a user's shared routes start and end.
create table privacy_zones (
  id bigint primary key generated always as identity,
  user_id uuid not null references users on delete cascade,
  lat double precision not null,
  lon double precision not null
);
create index privacy_zones_by_user on privacy_zones (user_id, id);
