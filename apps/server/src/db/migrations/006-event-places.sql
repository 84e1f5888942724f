create extension if not exists unaccent;

-- The first 3, 4 and 5 letters of each word, in lower case without accents. GIN intersects exact
-- keys by skipping, whereas a `tsquery` prefix match reads every row of each word.
create function to_word_prefixes(label text) returns text[]
language sql immutable parallel safe
return array(
  select left(word, prefix_length)
  from
    regexp_split_to_table(lower(translate(unaccent(label), '''`', '')), '[[:space:][:punct:]]+') as word,
    generate_series(3, 5) as prefix_length
  where word <> ''
);

-- The second column covers the name alone, the part before the first comma. Without `fastupdate`
-- there is no pending list for each search to scan.
create index events_by_place_words on events
using gin (to_word_prefixes(place_label), to_word_prefixes(split_part(place_label, ',', 1)))
with (fastupdate = off);

create index published_events_by_point on events using gist (point(lon, lat)) where status = 'published';
