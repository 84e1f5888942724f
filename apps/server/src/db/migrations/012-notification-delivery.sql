-- The e-mails that are owed. A row is written with its notification, and deleted once it is sent.
create table notification_emails (
  notification_id uuid primary key references notifications on delete cascade,
  attempt_count integer not null default 0,
  next_attempt_at timestamptz not null
);
create index notification_emails_by_due_time on notification_emails (next_attempt_at);

create index events_awaiting_reminders on events (start_at) where status = 'published';
