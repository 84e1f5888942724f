create type units as enum ('metric', 'imperial');
create type skill as enum ('beginner', 'intermediate', 'advanced');

create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  phone text unique,
  password_hash text,
  display_name text not null default 'New member' check (char_length(display_name) between 1 and 50),
  photo_url text,
  home_lat double precision check (home_lat between -90 and 90),
  home_lon double precision check (home_lon between -180 and 180),
  home_label text,
  goals text[] not null default '{}',
  units units not null default 'metric',
  shares_location boolean not null default true,
  is_discoverable boolean not null default true,
  receives_email boolean not null default true,
  card_token uuid not null unique default gen_random_uuid(),
  created_at timestamptz not null,
  constraint users_have_an_address check (num_nonnulls(email, phone) > 0),
  constraint users_home_is_complete check (num_nonnulls(home_lat, home_lon, home_label) in (0, 3))
);

-- `activity` is text, not an enum, so that adding an activity needs no migration.
create table interests (
  user_id uuid not null references users on delete cascade,
  activity text not null,
  skill skill not null,
  primary key (user_id, activity)
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  last_used_at timestamptz not null
);
create index sessions_by_user on sessions (user_id);
create index sessions_by_last_use on sessions (last_used_at);

create table idempotency_keys (
  user_id uuid not null references users on delete cascade,
  key text not null,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index idempotency_keys_by_age on idempotency_keys (created_at);
