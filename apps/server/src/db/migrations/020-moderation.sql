alter table users add column suspended_at timestamptz;

alter table reports add column resolved_at timestamptz;
