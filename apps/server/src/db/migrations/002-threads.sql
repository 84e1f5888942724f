create type thread_kind as enum ('event', 'community', 'direct');
create type message_kind as enum ('user', 'system');

create table threads (
  id uuid primary key default gen_random_uuid(),
  kind thread_kind not null,
  -- Numbers the thread's messages and later changes to them. The row lock makes commit order
  -- equal sequence order, which a serial column does not.
  last_seq integer not null default 0,
  last_message_at timestamptz
);

create table messages (
  id uuid primary key default gen_random_uuid(),
  thread_id uuid not null references threads on delete cascade,
  seq integer not null,
  -- Equals `seq` until the message is deleted or anonymised. Clients sync by it.
  changed_seq integer not null check (changed_seq >= seq),
  kind message_kind not null,
  sender_id uuid references users on delete set null,
  text text not null check (char_length(text) <= 2000),
  photo_url text,
  is_deleted boolean not null default false,
  sent_at timestamptz not null,
  unique (thread_id, seq),
  unique (thread_id, changed_seq),
  constraint deleted_messages_are_empty check (not is_deleted or (text = '' and photo_url is null))
);
create index messages_by_sender on messages (sender_id);
