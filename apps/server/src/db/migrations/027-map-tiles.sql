-- The map is a quadtree. Tile 1 covers 512° × 256°, and the quarters of tile n are 4n to 4n + 3.
-- The leaves are 16 levels down, and cover 1/128° × 1/256°.
create function to_leaf_tile_id(lat double precision, lon double precision) returns bigint
language plpgsql immutable strict parallel safe as $$
declare
  x integer := floor(lon * 128) + 32768;
  y integer := floor(lat * 256) + 32768;
  tile_id bigint := 1;
begin
  for bit_index in reverse 15..0 loop
    tile_id := 4 * tile_id + 2 * ((y >> bit_index) & 1) + ((x >> bit_index) & 1);
  end loop;
  return tile_id;
end
$$;

-- A summary of the pins that everybody may see, for each tile that is not empty.
create table map_tiles (
  id bigint primary key,
  -- 0 where a tile holds only later dates of series. The next seven columns are then null.
  pin_count integer not null,
  any_pin_id uuid,
  lat_sum double precision,
  lon_sum double precision,
  west double precision,
  south double precision,
  east double precision,
  north double precision,
  -- The box around all that the summary depends on: the tile's rows, and the first dates of their series.
  extent_west double precision not null,
  extent_south double precision not null,
  extent_east double precision not null,
  extent_north double precision not null,
  -- When the first of those events ends.
  expires_at timestamptz not null
);
create index map_tiles_by_expiry on map_tiles (expires_at);

-- The positions that have changed since their tiles were summarised. Writers only append, so that
-- none waits for another.
create table map_changes (
  id bigint primary key generated always as identity,
  lat double precision not null,
  lon double precision not null,
  series_id uuid
);

create function record_event_map_change() returns trigger language plpgsql as $$
begin
  if old.status = 'published' then
    insert into map_changes (lat, lon, series_id) values (old.lat, old.lon, old.series_id);
  end if;
  if new.status = 'published' then
    insert into map_changes (lat, lon, series_id) values (new.lat, new.lon, new.series_id);
  end if;
  return null;
end
$$;

create trigger events_map_change after insert or update or delete on events for each row
execute function record_event_map_change();

create function record_community_map_change() returns trigger language plpgsql as $$
begin
  if tg_op <> 'INSERT' then
    insert into map_changes (lat, lon) values (old.lat, old.lon);
  end if;
  if tg_op <> 'DELETE' then
    insert into map_changes (lat, lon) values (new.lat, new.lon);
  end if;
  return null;
end
$$;

create trigger communities_map_change after insert or update or delete on communities for each row
execute function record_community_map_change();

insert into map_changes (lat, lon)
select lat, lon from events where status = 'published'
union
select lat, lon from communities;

-- These two include every column that the map's conditions read, so the table is not visited.
create index published_events_by_tile on events (to_leaf_tile_id(lat, lon))
include (id, lat, lon, end_at, host_id, community_id, series_id, status, visibility)
where status = 'published';

create index communities_by_tile on communities (to_leaf_tile_id(lat, lon))
include (id, lat, lon, owner_id);

-- The same for the list and the search, which test the soonest events one by one.
drop index published_events_by_start;
create index published_events_by_start on events (start_at, id)
include (lat, lon, end_at, host_id, community_id, series_id, status, visibility, title)
where status = 'published';
