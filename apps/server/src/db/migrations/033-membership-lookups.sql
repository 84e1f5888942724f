-- A thread's access rule reads `joined_at`. If only `memberships_in_list_order` held it, the planner
-- would look for one member by scanning their whole community in that index.
drop index memberships_by_user;
create index memberships_by_user on memberships (user_id, community_id) include (role, joined_at);
