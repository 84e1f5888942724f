-- The part of `capacity` that was added for walk-ins.
alter table events add column extra_spot_count smallint not null default 0 check (extra_spot_count >= 0);
