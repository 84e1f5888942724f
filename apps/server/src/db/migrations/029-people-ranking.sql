-- The activities without their skills: the low bit of each pair in `skill_bits` that is not 0.
alter table match_profiles add column activity_bits bigint not null
generated always as ((skill_bits | (skill_bits >> 1)) & x'1555555555555555'::bigint) stored;

create index discoverable_profiles_by_activities on match_profiles (activity_bits, lat, lon)
include (user_id, skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words)
where is_discoverable;

create index discoverable_profiles_by_text on match_profiles
using gin ((to_word_prefixes(name_words || area_words, 1) || goals))
with (fastupdate = off) where is_discoverable;

-- Every value that `activity_bits` has had. Ranking chooses from these the index ranges to scan.
create table activity_sets (activity_bits bigint primary key);

insert into activity_sets select distinct activity_bits from match_profiles;

create function record_activity_sets() returns trigger language plpgsql as $$
begin
  insert into activity_sets select activity_bits from changed_rows on conflict do nothing;
  return null;
end
$$;

create trigger match_profiles_activity_sets after insert on match_profiles
referencing new table as changed_rows for each statement execute function record_activity_sets();

-- A copy of a discoverable user's match profile for each of their memberships, so that the members
-- of a community are ranked from one index range, with no lookup for each.
create table member_profiles (
  community_id uuid not null,
  user_id uuid not null,
  skill_bits bigint not null,
  unit_x double precision not null,
  unit_y double precision not null,
  unit_z double precision not null,
  goals text[] not null,
  name_words text not null,
  area_words text not null
);

insert into member_profiles
select community_id, user_id, skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words
from memberships join match_profiles using (user_id)
where is_discoverable;

alter table member_profiles
  add primary key (community_id, user_id)
    include (skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words),
  add foreign key (community_id, user_id) references memberships on delete cascade;

create function refresh_member_profiles() returns trigger language plpgsql as $$
declare
  user_ids uuid[] := array(select user_id from changed_rows);
begin
  -- Without this lock, a join and a concurrent change of profile would each miss the other.
  perform from users where id = any(user_ids) order by id for no key update;
  -- Waits for a concurrent departure, whose row would fail the foreign key.
  perform from memberships where user_id = any(user_ids) for key share;

  delete from member_profiles
  where (community_id, user_id) in (
    select community_id, user_id from memberships where user_id = any(user_ids)
  );

  insert into member_profiles
  select community_id, user_id, skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words
  from memberships join match_profiles using (user_id)
  where is_discoverable and user_id = any(user_ids);
  return null;
end
$$;

-- A match profile is never updated: it is deleted and inserted again.
create trigger match_profiles_inserted after insert on match_profiles
referencing new table as changed_rows for each statement execute function refresh_member_profiles();

create trigger match_profiles_deleted after delete on match_profiles
referencing old table as changed_rows for each statement execute function refresh_member_profiles();

-- A join touches no other membership, so it does not wait for a change to another community.
create function add_member_profiles() returns trigger language plpgsql as $$
begin
  -- The lock that `refresh_member_profiles` takes.
  perform from users where id = any(array(select user_id from new_memberships))
  order by id for no key update;

  insert into member_profiles
  select community_id, user_id, skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words
  from new_memberships join match_profiles using (user_id)
  where is_discoverable;
  return null;
end
$$;

create trigger memberships_inserted after insert on memberships
referencing new table as new_memberships for each statement execute function add_member_profiles();
