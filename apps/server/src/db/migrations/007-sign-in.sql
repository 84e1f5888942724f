-- `address` is an e-mail address or an E.164 number. It need not belong to an account yet.
create table sign_in_codes (
  id bigint generated always as identity primary key,
  address text not null,
  code_hash text not null,
  link_token_hash text not null unique,
  guess_count integer not null default 0,
  expires_at timestamptz not null
);
create index sign_in_codes_by_address on sign_in_codes (address, id);
create index sign_in_codes_by_expiry on sign_in_codes (expires_at);

create table rate_limit_counters (
  limit_name text not null,
  key text not null,
  used_count integer not null check (used_count >= 0),
  window_ends_at timestamptz not null,
  primary key (limit_name, key)
);
create index rate_limit_counters_by_window_end on rate_limit_counters (window_ends_at);
