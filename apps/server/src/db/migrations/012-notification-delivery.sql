-- The e-mails that are owed. A row is written with the change that it reports, and deleted once it is sent.
create table owed_emails (
  id uuid primary key default gen_random_uuid(),
  notification_id uuid unique references notifications on delete cascade,
  -- A complete e-mail, for a recipient who is not a user.
  mail jsonb check ((mail is null) <> (notification_id is null)),
  attempt_count integer not null default 0,
  next_attempt_at timestamptz not null,
  created_at timestamptz not null
);
create index owed_emails_by_due_time on owed_emails (next_attempt_at);
