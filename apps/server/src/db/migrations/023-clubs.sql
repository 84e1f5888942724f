create type community_standing as enum ('requested', 'banned');
create type draw_priority as enum ('missed-out', 'regular', 'no-show');

alter table communities add column requires_approval boolean not null default false;

-- When the member became a host. Null for the founder, and for a member who is no host.
alter table memberships add column appointed_at timestamptz;

-- Those who wait for a community's approval, and those whom it has banned.
create table non_members (
  community_id uuid not null references communities on delete cascade,
  user_id uuid not null references users on delete cascade,
  standing community_standing not null,
  -- A cursor holds milliseconds.
  created_at timestamptz(3) not null,
  primary key (user_id, community_id)
);
create index non_members_in_list_order on non_members (community_id, standing, created_at, user_id);

alter table events
  add column sign_up_lead_hours smallint check (sign_up_lead_hours > 0),
  add column draw_window_hours smallint check (draw_window_hours > 0),
  add column drawn_at timestamptz,
  add constraint draw_precedes_start check (draw_window_hours < coalesce(sign_up_lead_hours, 0));

alter table registrations
  -- The group in which the user was drawn. Withdrawing clears it.
  add column draw_priority draw_priority,
  add column is_walk_in boolean not null default false,
  add column is_no_show boolean not null default false,
  add constraint no_shows_are_absent check (not is_no_show or (status = 'going' and not checked_in));
create index registrations_awaiting_draw on registrations (event_id) where status = 'entered';
create index no_shows_by_user on registrations (user_id) include (event_id) where is_no_show;

-- Walk-ins who have no account.
create table guests (
  event_id uuid not null references events on delete cascade,
  id uuid not null,
  name text not null check (char_length(name) between 1 and 60),
  created_at timestamptz not null,
  primary key (event_id, id)
);
