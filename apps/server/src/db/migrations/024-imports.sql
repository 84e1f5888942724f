create type import_status as enum ('uploading', 'running', 'done', 'failed');

create table activity_imports (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  file_name text not null,
  status import_status not null default 'uploading',
  -- Items are activity files and manual entries. The total is 0 until the upload has been listed.
  total_count integer not null default 0,
  processed_count integer not null default 0,
  saved_count integer not null default 0,
  skipped_count integer not null default 0,
  failed_count integer not null default 0,
  -- The process that runs it renews this at each item. Once it is past or null, another may take over.
  lease_ends_at timestamptz,
  -- How often it has been taken since it last made progress.
  attempt_count integer not null default 0,
  created_at timestamptz not null
);
create index activity_imports_by_user on activity_imports (user_id, created_at, id);
create index activity_imports_by_status on activity_imports (status, created_at);

create type import_outcome as enum ('saved', 'skipped', 'failed');

create table import_results (
  import_id uuid not null references activity_imports on delete cascade,
  seq bigint generated always as identity,
  name text not null,
  outcome import_outcome not null,
  reason text check ((reason is not null) = (outcome = 'failed')),
  -- The saved activity, or the one that a skipped item duplicates.
  activity_id uuid references activities on delete set null,
  primary key (import_id, seq)
);
create index import_results_by_activity on import_results (activity_id);
