-- With `user_id` as a key column, the index itself skips the ids outside a range, which is several
-- times faster than a filter.
drop index discoverable_profiles_by_home;
create index discoverable_profiles_by_home on match_profiles (lat, lon, user_id)
include (skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words)
where is_discoverable;

drop index discoverable_profiles_by_activities;
create index discoverable_profiles_by_activities on match_profiles (activity_bits, lat, lon, user_id)
include (skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words)
where is_discoverable;

-- A known share of each region and community, from which ranking estimates a page's lowest rank.
create index sampled_profiles_by_home on match_profiles (lat, lon)
include (user_id, skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words)
where is_discoverable and is_in_sample(user_id);

create index sampled_member_profiles on member_profiles (community_id)
include (user_id, skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words)
where is_in_sample(user_id);
