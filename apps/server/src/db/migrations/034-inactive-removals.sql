-- Read only while the status is `removed`. True if the person had left or was only invited, so that
-- readmission does not sign them up. The app offered removal only for active registrations.
alter table registrations add column was_inactive_at_removal boolean not null default false;
