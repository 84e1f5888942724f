-- A series has one link, which is stored against any one of its dates.
create table invite_links (
  token uuid primary key default gen_random_uuid(),
  event_id uuid not null unique references events on delete cascade
);

alter table users add column calendar_token uuid not null unique default gen_random_uuid();

-- A calendar entry's SEQUENCE is the sum of these two counters. Triggers keep them, so that no
-- writer of either table can change an entry without raising it.
alter table events add column revision integer not null default 0;
alter table registrations add column revision integer not null default 0;

create function increment_revision() returns trigger language plpgsql as $$
begin
  new.revision = old.revision + 1;
  return new;
end
$$;

create trigger events_revision before update on events for each row
when (
  (old.title, old.description, old.start_at, old.end_at, old.lat, old.lon, old.place_label, old.status = 'cancelled')
  is distinct from
  (new.title, new.description, new.start_at, new.end_at, new.lat, new.lon, new.place_label, new.status = 'cancelled')
)
execute function increment_revision();

create trigger registrations_revision before update of status on registrations for each row
when (old.status <> new.status)
execute function increment_revision();

alter table events add column photo_url text references photos (url) on delete set null;
create index events_by_photo on events (photo_url) where photo_url is not null;

alter table communities add column photo_url text references photos (url) on delete set null;
create index communities_by_photo on communities (photo_url) where photo_url is not null;

create index published_events_by_title_words on events
using gin (to_word_prefixes(title, 1)) with (fastupdate = off) where status = 'published';

create table thread_mutes (
  user_id uuid not null references users on delete cascade,
  thread_id uuid not null references threads on delete cascade,
  primary key (user_id, thread_id)
);
create index thread_mutes_by_thread on thread_mutes (thread_id);

create table cheers (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users on delete cascade,
  -- A withdrawn cheer is kept, so that cheering again does not notify again.
  is_withdrawn boolean not null default false,
  primary key (post_id, user_id)
);
create index cheers_by_user on cheers (user_id);

create table comments (
  id uuid primary key,
  seq bigint not null generated always as identity,
  post_id uuid not null references posts on delete cascade,
  author_id uuid not null references users on delete cascade,
  text text not null check (char_length(text) between 1 and 1000),
  created_at timestamptz not null
);
create index comments_by_post on comments (post_id, seq) include (author_id);
create index comments_by_author on comments (author_id);

alter type report_subject_kind add value 'comment';
