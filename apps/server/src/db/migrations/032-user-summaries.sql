-- A page of events shows over a hundred hosts and attendees, which are read from this index alone.
create index user_summaries on users (id) include (display_name, photo_url, is_discoverable);
