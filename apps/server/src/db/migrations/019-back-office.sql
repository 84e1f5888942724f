create table admin_actions (
  id bigint primary key generated always as identity,
  performed_at timestamptz not null,
  operator text not null,
  command text not null,
  subject text not null,
  detail text not null
);

create table offers (
  id uuid primary key default gen_random_uuid(),
  partner_name text not null,
  title text not null,
  terms text not null,
  -- Both bounds are inclusive.
  valid_from timestamptz not null,
  valid_to timestamptz not null,
  time_zone text not null,
  code text not null,
  withdrawn_at timestamptz,
  constraint offers_end_after_start check (valid_to > valid_from)
);
create index offers_by_end on offers (valid_to, id);

create table redemptions (
  offer_id uuid not null references offers on delete cascade,
  user_id uuid not null references users on delete cascade,
  code text not null unique,
  redeemed_at timestamptz not null,
  used_at timestamptz,
  primary key (offer_id, user_id)
);
create index redemptions_by_user on redemptions (user_id);

create type place_kind as enum ('town', 'neighbourhood', 'park', 'venue');

create table imported_places (
  -- The words of the name, in lower case without accents or punctuation.
  name_key text not null,
  lat double precision not null check (lat between -90 and 90),
  lon double precision not null check (lon between -180 and 180),
  label text not null,
  kind place_kind not null,
  population integer not null,
  primary key (name_key, lat, lon)
);
create index imported_places_by_words on imported_places
using gin (to_word_prefixes(label), to_word_prefixes(split_part(label, ',', 1)));
create index imported_places_by_point on imported_places using gist (point(lon, lat));
