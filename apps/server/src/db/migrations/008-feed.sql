alter table events
  -- A half-degree grid. `features/feed/grid.ts` numbers its cells in the same way.
  add column cell integer not null generated always as (floor(lat * 2) * 1000 + floor(lon * 2)) stored,
  -- The position on the unit sphere, so that a distance test needs no trigonometry for each row.
  add column unit_x double precision not null generated always as (cosd(lat) * cosd(lon)) stored,
  add column unit_y double precision not null generated always as (cosd(lat) * sind(lon)) stored,
  add column unit_z double precision not null generated always as (sind(lat)) stored;

-- Includes every column that the feed's conditions read, so a tier is read from the index alone.
create index public_events_by_tier on events (cell, activity, level, start_at, id)
include (unit_x, unit_y, unit_z, end_at, host_id, community_id, series_id, status, visibility)
where status = 'published' and visibility = 'public';

-- Finds an earlier upcoming date of a series without reading its completed dates.
create index published_events_by_series on events (series_id, start_at, id)
where status = 'published' and series_id is not null;

create index invitations_by_user on registrations (user_id) include (event_id, status) where is_invited;
