create extension if not exists unaccent;

-- Each word's prefixes of `min_length` to 5 letters, in lower case without accents. GIN intersects
-- exact keys by skipping, whereas a `tsquery` prefix match reads every row of each word.
-- The cost stops the planner from evaluating it in a sequential scan under a `limit`.
create function to_word_prefixes(label text, min_length integer default 3) returns text[]
language sql immutable cost 10000
return array(
  select left(word, prefix_length)
  from
    regexp_split_to_table(lower(translate(unaccent(label), '''`', '')), '[[:space:][:punct:]]+') as word,
    generate_series(min_length, 5) as prefix_length
  where word <> ''
);

-- The second column covers the name alone, the part before the first comma. Without `fastupdate`
-- there is no pending list for each search to scan.
create index published_events_by_place_words on events
using gin (to_word_prefixes(place_label), to_word_prefixes(split_part(place_label, ',', 1)))
with (fastupdate = off) where status = 'published';

-- Most events are past. They have their own index, which a search for a common word never reads.
create index other_events_by_place_words on events
using gin (to_word_prefixes(place_label), to_word_prefixes(split_part(place_label, ',', 1)))
with (fastupdate = off) where status <> 'published';

-- Includes every column that the map reads, so its pins are counted from the index alone.
create index published_events_by_point on events using gist (point(lon, lat))
include (id, lat, lon, start_at, end_at, host_id, community_id, series_id, status, visibility)
where status = 'published';

create index published_events_by_start on events (start_at, id) include (lat, lon)
where status = 'published';
