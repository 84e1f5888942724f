create index communities_by_point on communities using gist (point(lon, lat));

create index communities_by_name_words on communities
using gin (to_word_prefixes(name, 1)) with (fastupdate = off);

create index communities_by_area_words on communities
using gin (to_word_prefixes(area_label), to_word_prefixes(split_part(area_label, ',', 1)))
with (fastupdate = off);

create index memberships_in_list_order on memberships (community_id, role, joined_at, user_id);
