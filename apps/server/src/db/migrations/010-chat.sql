-- A direct thread has one row for each of its two users.
create table direct_participants (
  thread_id uuid not null references threads on delete cascade,
  user_id uuid not null references users on delete cascade,
  -- The remaining user keeps the conversation when the other deletes their account.
  peer_id uuid references users on delete set null,
  -- Set by "Ask the host". Such a thread is readable without a connection.
  is_host_inquiry boolean not null,
  created_at timestamptz not null,
  primary key (thread_id, user_id),
  unique (user_id, peer_id),
  check (user_id <> peer_id)
);
create index direct_participants_by_peer on direct_participants (peer_id);

-- Written when a member reads, so sending a message writes nothing for each member.
create table read_markers (
  user_id uuid not null references users on delete cascade,
  thread_id uuid not null references threads on delete cascade,
  read_seq integer not null,
  primary key (user_id, thread_id)
);
create index read_markers_by_thread on read_markers (thread_id);
