create table photos (
  id uuid primary key,
  url text not null unique generated always as ('/api/photos/' || id::text) stored,
  -- The row outlives the account until the sweep has deleted its files.
  owner_id uuid references users on delete set null,
  -- The row is committed before its files are written, so that no crash leaves an unknown file.
  is_stored boolean not null default false,
  -- When the sweep next checks whether anything refers to the photo.
  check_at timestamptz not null
);
create index photos_by_owner on photos (owner_id);
create index photos_by_check_time on photos (check_at);

-- Each table that refers to a photo also needs a rule in `access/photos.ts`.
alter table users add foreign key (photo_url) references photos (url) on delete set null;
create index users_by_photo on users (photo_url) where photo_url is not null;

alter table messages add foreign key (photo_url) references photos (url) on delete set null;
create index messages_by_photo on messages (photo_url) where photo_url is not null;
