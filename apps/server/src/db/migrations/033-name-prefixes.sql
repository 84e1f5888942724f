-- In lower case, without accents or apostrophes.
create or replace function to_name_words(name text) returns text[]
language sql immutable
return array_remove(
  regexp_split_to_array(lower(translate(unaccent(name), '''`', '')), '[[:space:][:punct:]]+'),
  ''
);

-- Every prefix of each word, so that an index decides a match and no row is tested again.
-- The cost stops the planner from evaluating it in a sequential scan under a `limit`.
create or replace function to_name_prefixes(name text) returns text[]
language sql immutable cost 10000
return array(
  select left(word, prefix_length)
  from unnest(to_name_words(name)) as word, generate_series(1, char_length(word)) as prefix_length
);

drop index published_events_by_title_words;
create index published_events_by_title_words on events
using gin (to_name_prefixes(title), (array[cell])) with (fastupdate = off) where status = 'published';

drop index communities_by_name_words;
create index communities_by_name_words on communities
using gin (to_name_prefixes(name)) with (fastupdate = off);
