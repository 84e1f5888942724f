create table notifications (
  id uuid primary key default gen_random_uuid(),
  seq bigint not null generated always as identity,
  user_id uuid not null references users on delete cascade,
  -- The text names this user, so the notification is deleted with their account.
  actor_id uuid references users on delete cascade,
  kind text not null,
  title text not null,
  body text not null,
  path text not null,
  is_read boolean not null default false,
  created_at timestamptz not null
);
create index notifications_by_user on notifications (user_id, seq);
create index notifications_unread on notifications (user_id, seq) where not is_read;
create index notifications_by_actor on notifications (actor_id) where actor_id is not null;
create unique index notifications_of_direct_messages on notifications (user_id, actor_id)
  where kind = 'direct-message';
