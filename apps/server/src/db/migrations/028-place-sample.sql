-- True for one id in 32. The last byte of a UUID is random in versions 4 and 7.
create function is_in_sample(id uuid) returns boolean
language sql immutable
return get_byte(uuid_send(id), 15) % 32 = 0;

-- A GIN scan collects every match before it returns the first, so a `limit` does not shorten it.
-- A word that is common fills the limit from the sample's small index. One that does not has few
-- matches in the large index too.
drop index published_events_by_place_words;

create index sampled_events_by_place_words on events
using gin (to_word_prefixes(place_label), to_word_prefixes(split_part(place_label, ',', 1)))
with (fastupdate = off) where status = 'published' and is_in_sample(id);

create index unsampled_events_by_place_words on events
using gin (to_word_prefixes(place_label), to_word_prefixes(split_part(place_label, ',', 1)))
with (fastupdate = off) where status = 'published' and not is_in_sample(id);
