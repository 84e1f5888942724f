create type post_audience as enum ('community', 'connections', 'public');
create type post_kind as enum ('moment', 'update');

create table posts (
  id uuid primary key,
  author_id uuid not null references users on delete cascade,
  community_id uuid references communities on delete cascade,
  event_id uuid references events on delete set null,
  activity_id uuid references activities on delete set null,
  has_map boolean not null default false,
  is_event_stretch boolean not null default false,
  kind post_kind not null default 'moment',
  audience post_audience not null,
  text text not null check (char_length(text) <= 2000),
  photo_url text references photos (url) on delete set null,
  -- A cursor holds milliseconds.
  created_at timestamptz(3) not null,
  constraint community_posts_have_a_community
    check (community_id is not null or (audience <> 'community' and kind <> 'update'))
);
create index posts_by_author on posts (author_id, created_at, id) include (audience, community_id);
create index posts_by_community on posts (community_id, created_at, id) include (audience, author_id)
where community_id is not null;
create index updates_by_community on posts (community_id, created_at, id) where kind = 'update';
create index posts_by_event on posts (event_id, created_at, id) where event_id is not null;
create index posts_by_activity on posts (activity_id) where activity_id is not null;
create index posts_by_photo on posts (photo_url) where photo_url is not null;
