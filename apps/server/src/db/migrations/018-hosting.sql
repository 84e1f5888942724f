create index registrations_checked_in on registrations (event_id) where checked_in;
