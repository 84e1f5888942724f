-- With `card_token`, a register's 1,000 users are also read from this index alone.
drop index user_summaries;
create unique index user_summaries on users (id)
include (display_name, photo_url, is_discoverable, card_token);
