create table achievements (
  user_id uuid not null references users on delete cascade,
  code text not null,
  earned_at timestamptz not null,
  is_celebrated boolean not null default false,
  primary key (user_id, code)
);

create table weight_entries (
  user_id uuid not null references users on delete cascade,
  -- A date in the calendar of the user's device.
  date date not null,
  -- Null once deleted. The row stays, so that an older entry that arrives later cannot restore it.
  kg double precision check (kg between 20 and 400),
  logged_at timestamptz not null,
  primary key (user_id, date)
);
