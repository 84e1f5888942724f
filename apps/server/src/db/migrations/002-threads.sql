create type thread_kind as enum ('event', 'community', 'direct');
create type message_kind as enum ('user', 'system');

create table threads (
  id uuid primary key default gen_random_uuid(),
  kind thread_kind not null,
  -- Numbers the thread's messages. The row lock makes commit order equal sequence order,
  -- which a serial column does not.
  last_seq integer not null default 0
);

create table messages (
  id uuid primary key default gen_random_uuid(),
  thread_id uuid not null references threads on delete cascade,
  seq integer not null,
  kind message_kind not null,
  sender_id uuid references users on delete set null,
  text text not null check (char_length(text) <= 2000),
  sent_at timestamptz not null,
  unique (thread_id, seq)
);
create index messages_by_sender on messages (sender_id);
