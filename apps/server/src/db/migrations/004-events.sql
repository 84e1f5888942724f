create type event_level as enum ('all', 'beginner', 'intermediate', 'advanced');
create type event_visibility as enum ('public', 'members', 'invite');
create type event_status as enum ('draft', 'published', 'cancelled', 'completed');
create type registration_status as enum ('invited', 'entered', 'going', 'waitlist', 'left', 'removed');

create table event_series (
  id uuid primary key default gen_random_uuid(),
  every_weeks smallint not null check (every_weeks in (1, 2)),
  date_count smallint not null check (date_count > 1)
);

create table events (
  id uuid primary key,
  -- An event outlives its host's account, so that others keep their attendance.
  host_id uuid references users on delete set null,
  community_id uuid references communities on delete set null,
  series_id uuid references event_series on delete set null,
  thread_id uuid not null unique references threads,
  title text not null check (char_length(title) between 1 and 80),
  description text not null,
  activity text not null,
  level event_level not null,
  planned_distance_m double precision check (planned_distance_m > 0),
  fast_pace_sec_per_km double precision check (fast_pace_sec_per_km > 0),
  slow_pace_sec_per_km double precision check (slow_pace_sec_per_km >= fast_pace_sec_per_km),
  start_at timestamptz not null,
  end_at timestamptz not null,
  time_zone text not null,
  lat double precision not null check (lat between -90 and 90),
  lon double precision not null check (lon between -180 and 180),
  place_label text not null,
  capacity integer not null check (capacity between 1 and 500),
  visibility event_visibility not null,
  status event_status not null,
  created_at timestamptz not null,
  constraint events_end_after_start check (end_at > start_at)
);
create index events_by_host on events (host_id, end_at);
create index events_by_community on events (community_id, end_at) where community_id is not null;
create index events_by_series on events (series_id, start_at) where series_id is not null;
create index events_awaiting_completion on events (end_at) where status = 'published';

-- Drawn under the event's row lock, so it orders one event's registrations by arrival.
create sequence registration_queue_order;

create table registrations (
  event_id uuid not null references events on delete cascade,
  user_id uuid not null references users on delete cascade,
  status registration_status not null,
  -- Unlike `status`, it stays set after joining and leaving, and keeps an invite-only event visible.
  is_invited boolean not null default false,
  checked_in boolean not null default false,
  queue_order bigint not null default nextval('registration_queue_order'),
  created_at timestamptz not null,
  primary key (event_id, user_id),
  constraint only_attendees_check_in check (status = 'going' or not checked_in)
);
create index registrations_in_queue_order on registrations (event_id, status, queue_order) include (user_id);
create index registrations_by_user on registrations (user_id, status) include (event_id);
