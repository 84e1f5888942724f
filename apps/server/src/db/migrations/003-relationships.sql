create type membership_role as enum ('member', 'host');
create type connection_status as enum ('pending', 'accepted', 'declined');

create table communities (
  id uuid primary key,
  owner_id uuid references users on delete set null,
  thread_id uuid not null unique references threads,
  name text not null check (char_length(name) between 1 and 60),
  description text not null,
  activities text[] not null,
  lat double precision not null check (lat between -90 and 90),
  lon double precision not null check (lon between -180 and 180),
  area_label text not null,
  created_at timestamptz not null
);
create index communities_by_owner on communities (owner_id);

create table memberships (
  community_id uuid not null references communities on delete cascade,
  user_id uuid not null references users on delete cascade,
  role membership_role not null,
  -- A cursor holds milliseconds.
  joined_at timestamptz(3) not null,
  primary key (community_id, user_id)
);
create index memberships_by_user on memberships (user_id, community_id) include (role);

create table connections (
  from_id uuid not null references users on delete cascade,
  to_id uuid not null references users on delete cascade,
  status connection_status not null,
  -- A declined request is kept after its sender withdraws it, so that they cannot ask again.
  is_withdrawn boolean not null default false check (status = 'declined' or not is_withdrawn),
  created_at timestamptz not null,
  primary key (from_id, to_id),
  check (from_id <> to_id)
);
create index connections_by_recipient on connections (to_id, from_id);

create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index blocks_by_blocked on blocks (blocked_id, blocker_id);
