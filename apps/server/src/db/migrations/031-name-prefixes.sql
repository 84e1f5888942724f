-- In lower case, without accents or apostrophes. Being `stable`, like `unaccent`, lets it be inlined.
create function normalize_name(name text) returns text
language sql stable
return lower(replace(replace(unaccent(name), '''', ''), '`', ''));

create function to_name_words(name text) returns text[]
language sql stable
return array_remove(regexp_split_to_array(normalize_name(name), '[[:space:][:punct:]]+'), '');

-- Every prefix of each word, so that an index decides a match and no row is tested again.
-- The cost stops the planner from evaluating it in a sequential scan under a `limit`.
create function to_name_prefixes(name text) returns text[]
language sql immutable cost 10000
return array(
  select left(word, prefix_length)
  from unnest(to_name_words(name)) as word, generate_series(1, char_length(word)) as prefix_length
);

-- With the cell, a search near the user reads no match from elsewhere.
drop index published_events_by_title_words;
create index published_events_by_title_words on events
using gin (to_name_prefixes(title), (array[cell])) with (fastupdate = off) where status = 'published';

drop index communities_by_name_words;
create index communities_by_name_words on communities
using gin (to_name_prefixes(name)) with (fastupdate = off);
