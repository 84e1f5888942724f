SELECT pg_catalog.set_config('search_path', '', false);
CREATE EXTENSION IF NOT EXISTS unaccent WITH SCHEMA public;
COMMENT ON EXTENSION unaccent IS 'text search dictionary that removes accents';
CREATE TYPE public.community_standing AS ENUM (
    'requested',
    'banned'
);
CREATE TYPE public.connection_status AS ENUM (
    'pending',
    'accepted',
    'declined'
);
CREATE TYPE public.draw_priority AS ENUM (
    'missed-out',
    'regular',
    'no-show'
);
CREATE TYPE public.event_level AS ENUM (
    'all',
    'beginner',
    'intermediate',
    'advanced'
);
CREATE TYPE public.event_status AS ENUM (
    'draft',
    'published',
    'cancelled',
    'completed'
);
CREATE TYPE public.event_visibility AS ENUM (
    'public',
    'members',
    'invite'
);
CREATE TYPE public.import_outcome AS ENUM (
    'saved',
    'skipped',
    'failed'
);
CREATE TYPE public.import_status AS ENUM (
    'uploading',
    'running',
    'done',
    'failed'
);
CREATE TYPE public.membership_role AS ENUM (
    'member',
    'host'
);
CREATE TYPE public.message_kind AS ENUM (
    'user',
    'system'
);
CREATE TYPE public.movement_type AS ENUM (
    'run',
    'walk',
    'ride',
    'other'
);
CREATE TYPE public.place_kind AS ENUM (
    'town',
    'neighbourhood',
    'park',
    'venue'
);
CREATE TYPE public.post_audience AS ENUM (
    'community',
    'connections',
    'public'
);
CREATE TYPE public.post_kind AS ENUM (
    'moment',
    'update'
);
CREATE TYPE public.registration_status AS ENUM (
    'invited',
    'entered',
    'going',
    'waitlist',
    'left',
    'removed'
);
CREATE TYPE public.report_subject_kind AS ENUM (
    'post',
    'message',
    'event',
    'community',
    'person',
    'comment'
);
CREATE TYPE public.skill AS ENUM (
    'beginner',
    'intermediate',
    'advanced'
);
CREATE TYPE public.thread_kind AS ENUM (
    'event',
    'community',
    'direct'
);
CREATE TYPE public.units AS ENUM (
    'metric',
    'imperial'
);
CREATE FUNCTION public.add_member_profiles() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  -- The lock that `refresh_member_profiles` takes.
  perform from users where id = any(array(select user_id from new_memberships))
  order by id for no key update;
  insert into member_profiles
  select community_id, user_id, skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words
  from new_memberships join match_profiles using (user_id)
  where is_discoverable;
  return null;
end
$$;
CREATE FUNCTION public.increment_revision() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  new.revision = old.revision + 1;
  return new;
end
$$;
CREATE FUNCTION public.is_in_sample(id uuid) RETURNS boolean
    LANGUAGE sql IMMUTABLE
    RETURN ((get_byte(uuid_send(id), 15) % 32) = 0);
CREATE FUNCTION public.normalize_name(name text) RETURNS text
    LANGUAGE sql STABLE
    RETURN lower(replace(replace(public.unaccent(name), ''''::text, ''::text), '`'::text, ''::text));
CREATE FUNCTION public.record_activity_sets() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  insert into activity_sets select activity_bits from changed_rows on conflict do nothing;
  return null;
end
$$;
CREATE FUNCTION public.record_community_map_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  if tg_op <> 'INSERT' then
    insert into map_changes (lat, lon) values (old.lat, old.lon);
  end if;
  if tg_op <> 'DELETE' then
    insert into map_changes (lat, lon) values (new.lat, new.lon);
  end if;
  return null;
end
$$;
CREATE FUNCTION public.record_event_map_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  if old.status = 'published' then
    insert into map_changes (lat, lon, series_id) values (old.lat, old.lon, old.series_id);
  end if;
  if new.status = 'published' then
    insert into map_changes (lat, lon, series_id) values (new.lat, new.lon, new.series_id);
  end if;
  return null;
end
$$;
CREATE FUNCTION public.refresh_member_profiles() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
declare
  user_ids uuid[] := array(select user_id from changed_rows);
begin
  -- Without this lock, a join and a concurrent change of profile would each miss the other.
  perform from users where id = any(user_ids) order by id for no key update;
  -- Waits for a concurrent departure, whose row would fail the foreign key.
  perform from memberships where user_id = any(user_ids) for key share;
  delete from member_profiles
  where (community_id, user_id) in (
    select community_id, user_id from memberships where user_id = any(user_ids)
  );
  insert into member_profiles
  select community_id, user_id, skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words
  from memberships join match_profiles using (user_id)
  where is_discoverable and user_id = any(user_ids);
  return null;
end
$$;
CREATE FUNCTION public.to_leaf_tile_id(lat double precision, lon double precision) RETURNS bigint
    LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE
    AS $$
declare
  x integer := floor(lon * 128) + 32768;
  y integer := floor(lat * 256) + 32768;
  tile_id bigint := 1;
begin
  for bit_index in reverse 15..0 loop
    tile_id := 4 * tile_id + 2 * ((y >> bit_index) & 1) + ((x >> bit_index) & 1);
  end loop;
  return tile_id;
end
$$;
CREATE FUNCTION public.to_name_words(name text) RETURNS text[]
    LANGUAGE sql STABLE
    RETURN array_remove(regexp_split_to_array(public.normalize_name(name), '[[:space:][:punct:]]+'::text), ''::text);
CREATE FUNCTION public.to_name_prefixes(name text) RETURNS text[]
    LANGUAGE sql IMMUTABLE COST 10000
    RETURN ARRAY(SELECT "left"(word.word, prefix_length.prefix_length) AS "left" FROM unnest(public.to_name_words(to_name_prefixes.name)) word(word), LATERAL generate_series(1, char_length(word.word)) prefix_length(prefix_length));
CREATE FUNCTION public.to_word_prefixes(label text, min_length integer DEFAULT 3) RETURNS text[]
    LANGUAGE sql IMMUTABLE COST 10000
    RETURN ARRAY(SELECT "left"(word.word, prefix_length.prefix_length) AS "left" FROM regexp_split_to_table(lower(translate(public.unaccent(to_word_prefixes.label), '''`'::text, ''::text)), '[[:space:][:punct:]]+'::text) word(word), generate_series(to_word_prefixes.min_length, 5) prefix_length(prefix_length) WHERE (word.word <> ''::text));
CREATE TABLE public.achievements (
    user_id uuid NOT NULL,
    code text NOT NULL,
    earned_at timestamp with time zone NOT NULL,
    is_celebrated boolean DEFAULT false NOT NULL
);
CREATE TABLE public.activities (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    type public.movement_type NOT NULL,
    started_at timestamp with time zone NOT NULL,
    duration_sec integer NOT NULL,
    distance_m double precision NOT NULL,
    notes text DEFAULT ''::text NOT NULL,
    manual boolean NOT NULL,
    outline jsonb DEFAULT '[]'::jsonb NOT NULL,
    elapsed_sec double precision DEFAULT 0 NOT NULL,
    elevation_gain_m integer,
    average_heart_rate_bpm smallint,
    max_heart_rate_bpm smallint,
    best_times jsonb DEFAULT '[]'::jsonb NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT activities_distance_m_check CHECK ((distance_m >= (0)::double precision)),
    CONSTRAINT activities_duration_sec_check CHECK ((duration_sec > 0)),
    CONSTRAINT activities_notes_check CHECK ((char_length(notes) <= 2000))
);
CREATE TABLE public.activity_imports (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    file_name text NOT NULL,
    status public.import_status DEFAULT 'uploading'::public.import_status NOT NULL,
    total_count integer DEFAULT 0 NOT NULL,
    processed_count integer DEFAULT 0 NOT NULL,
    saved_count integer DEFAULT 0 NOT NULL,
    skipped_count integer DEFAULT 0 NOT NULL,
    failed_count integer DEFAULT 0 NOT NULL,
    lease_ends_at timestamp with time zone,
    attempt_count integer DEFAULT 0 NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.activity_links (
    activity_id uuid NOT NULL,
    event_id uuid NOT NULL,
    user_id uuid NOT NULL,
    pace_sec_per_km double precision,
    is_reviewed boolean DEFAULT false NOT NULL,
    CONSTRAINT activity_links_pace_sec_per_km_check CHECK ((pace_sec_per_km > (0)::double precision))
);
CREATE TABLE public.activity_routes (
    activity_id uuid NOT NULL,
    points jsonb NOT NULL,
    filter_type public.movement_type,
    untrimmed_ends jsonb
);
CREATE TABLE public.activity_sets (
    activity_bits bigint NOT NULL
);
CREATE TABLE public.admin_actions (
    id bigint NOT NULL,
    performed_at timestamp with time zone NOT NULL,
    operator text NOT NULL,
    command text NOT NULL,
    subject text NOT NULL,
    detail text NOT NULL
);
ALTER TABLE public.admin_actions ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.admin_actions_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.blocks (
    blocker_id uuid NOT NULL,
    blocked_id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT blocks_check CHECK ((blocker_id <> blocked_id))
);
CREATE TABLE public.cheers (
    post_id uuid NOT NULL,
    user_id uuid NOT NULL,
    is_withdrawn boolean DEFAULT false NOT NULL
);
CREATE TABLE public.comments (
    id uuid NOT NULL,
    seq bigint NOT NULL,
    post_id uuid NOT NULL,
    author_id uuid NOT NULL,
    text text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT comments_text_check CHECK (((char_length(text) >= 1) AND (char_length(text) <= 1000)))
);
ALTER TABLE public.comments ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.comments_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.communities (
    id uuid NOT NULL,
    owner_id uuid,
    thread_id uuid NOT NULL,
    name text NOT NULL,
    description text NOT NULL,
    activities text[] NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    area_label text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    photo_url text,
    requires_approval boolean DEFAULT false NOT NULL,
    CONSTRAINT communities_lat_check CHECK (((lat >= ('-90'::integer)::double precision) AND (lat <= (90)::double precision))),
    CONSTRAINT communities_lon_check CHECK (((lon >= ('-180'::integer)::double precision) AND (lon <= (180)::double precision))),
    CONSTRAINT communities_name_check CHECK (((char_length(name) >= 1) AND (char_length(name) <= 60)))
);
CREATE TABLE public.connections (
    from_id uuid NOT NULL,
    to_id uuid NOT NULL,
    status public.connection_status NOT NULL,
    is_withdrawn boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT connections_check CHECK (((status = 'declined'::public.connection_status) OR (NOT is_withdrawn))),
    CONSTRAINT connections_check1 CHECK ((from_id <> to_id))
);
CREATE TABLE public.direct_participants (
    thread_id uuid NOT NULL,
    user_id uuid NOT NULL,
    peer_id uuid,
    is_host_inquiry boolean NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT direct_participants_check CHECK ((user_id <> peer_id))
);
CREATE TABLE public.event_series (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    every_weeks smallint NOT NULL,
    date_count smallint NOT NULL,
    CONSTRAINT event_series_date_count_check CHECK ((date_count > 1)),
    CONSTRAINT event_series_every_weeks_check CHECK ((every_weeks = ANY (ARRAY[1, 2])))
);
CREATE TABLE public.events (
    id uuid NOT NULL,
    host_id uuid,
    community_id uuid,
    series_id uuid,
    thread_id uuid NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    activity text NOT NULL,
    level public.event_level NOT NULL,
    planned_distance_m double precision,
    fast_pace_sec_per_km double precision,
    slow_pace_sec_per_km double precision,
    start_at timestamp with time zone NOT NULL,
    end_at timestamp with time zone NOT NULL,
    time_zone text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    place_label text NOT NULL,
    capacity integer NOT NULL,
    visibility public.event_visibility NOT NULL,
    status public.event_status NOT NULL,
    created_at timestamp with time zone NOT NULL,
    cell integer GENERATED ALWAYS AS (((floor((lat * (2)::double precision)) * (1000)::double precision) + floor((lon * (2)::double precision)))) STORED NOT NULL,
    unit_x double precision GENERATED ALWAYS AS ((cosd(lat) * cosd(lon))) STORED NOT NULL,
    unit_y double precision GENERATED ALWAYS AS ((cosd(lat) * sind(lon))) STORED NOT NULL,
    unit_z double precision GENERATED ALWAYS AS (sind(lat)) STORED NOT NULL,
    revision integer DEFAULT 0 NOT NULL,
    photo_url text,
    sign_up_lead_hours smallint,
    draw_window_hours smallint,
    drawn_at timestamp with time zone,
    extra_spot_count smallint DEFAULT 0 NOT NULL,
    original_start_at timestamp with time zone,
    CONSTRAINT draw_precedes_start CHECK ((draw_window_hours < COALESCE((sign_up_lead_hours)::integer, 0))),
    CONSTRAINT events_capacity_check CHECK (((capacity >= 1) AND (capacity <= 500))),
    CONSTRAINT events_check CHECK ((slow_pace_sec_per_km >= fast_pace_sec_per_km)),
    CONSTRAINT events_draw_window_hours_check CHECK ((draw_window_hours > 0)),
    CONSTRAINT events_end_after_start CHECK ((end_at > start_at)),
    CONSTRAINT events_extra_spot_count_check CHECK ((extra_spot_count >= 0)),
    CONSTRAINT events_fast_pace_sec_per_km_check CHECK ((fast_pace_sec_per_km > (0)::double precision)),
    CONSTRAINT events_lat_check CHECK (((lat >= ('-90'::integer)::double precision) AND (lat <= (90)::double precision))),
    CONSTRAINT events_lon_check CHECK (((lon >= ('-180'::integer)::double precision) AND (lon <= (180)::double precision))),
    CONSTRAINT events_planned_distance_m_check CHECK ((planned_distance_m > (0)::double precision)),
    CONSTRAINT events_sign_up_lead_hours_check CHECK ((sign_up_lead_hours > 0)),
    CONSTRAINT events_title_check CHECK (((char_length(title) >= 1) AND (char_length(title) <= 80)))
);
CREATE TABLE public.guests (
    event_id uuid NOT NULL,
    id uuid NOT NULL,
    name text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT guests_name_check CHECK (((char_length(name) >= 1) AND (char_length(name) <= 60)))
);
CREATE TABLE public.idempotency_keys (
    user_id uuid NOT NULL,
    key text NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.import_results (
    import_id uuid NOT NULL,
    seq bigint NOT NULL,
    name text NOT NULL,
    outcome public.import_outcome NOT NULL,
    reason text,
    activity_id uuid,
    CONSTRAINT import_results_check CHECK (((reason IS NOT NULL) = (outcome = 'failed'::public.import_outcome)))
);
ALTER TABLE public.import_results ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.import_results_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.imported_places (
    name_key text NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    label text NOT NULL,
    kind public.place_kind NOT NULL,
    population integer NOT NULL,
    CONSTRAINT imported_places_lat_check CHECK (((lat >= ('-90'::integer)::double precision) AND (lat <= (90)::double precision))),
    CONSTRAINT imported_places_lon_check CHECK (((lon >= ('-180'::integer)::double precision) AND (lon <= (180)::double precision)))
);
CREATE TABLE public.interests (
    user_id uuid NOT NULL,
    activity text NOT NULL,
    skill public.skill NOT NULL
);
CREATE TABLE public.invite_links (
    token uuid DEFAULT gen_random_uuid() NOT NULL,
    event_id uuid NOT NULL
);
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.map_changes (
    id bigint NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    series_id uuid
);
ALTER TABLE public.map_changes ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.map_changes_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.map_tiles (
    id bigint NOT NULL,
    pin_count integer NOT NULL,
    any_pin_id uuid,
    lat_sum double precision,
    lon_sum double precision,
    west double precision,
    south double precision,
    east double precision,
    north double precision,
    extent_west double precision NOT NULL,
    extent_south double precision NOT NULL,
    extent_east double precision NOT NULL,
    extent_north double precision NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.match_profiles (
    user_id uuid NOT NULL,
    skill_bits bigint NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL,
    unit_x double precision GENERATED ALWAYS AS ((cosd(lat) * cosd(lon))) STORED NOT NULL,
    unit_y double precision GENERATED ALWAYS AS ((cosd(lat) * sind(lon))) STORED NOT NULL,
    unit_z double precision GENERATED ALWAYS AS (sind(lat)) STORED NOT NULL,
    is_discoverable boolean NOT NULL,
    goals text[] NOT NULL,
    name_words text NOT NULL,
    area_words text NOT NULL,
    area_name text,
    activity_bits bigint GENERATED ALWAYS AS (((skill_bits | (skill_bits >> 1)) & ('0001010101010101010101010101010101010101010101010101010101010101'::"bit")::bigint)) STORED NOT NULL
);
CREATE TABLE public.member_profiles (
    community_id uuid NOT NULL,
    user_id uuid NOT NULL,
    skill_bits bigint NOT NULL,
    unit_x double precision NOT NULL,
    unit_y double precision NOT NULL,
    unit_z double precision NOT NULL,
    goals text[] NOT NULL,
    name_words text NOT NULL,
    area_words text NOT NULL
);
CREATE TABLE public.memberships (
    community_id uuid NOT NULL,
    user_id uuid NOT NULL,
    role public.membership_role NOT NULL,
    joined_at timestamp(3) with time zone NOT NULL,
    appointed_at timestamp with time zone
);
CREATE TABLE public.messages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    thread_id uuid NOT NULL,
    seq integer NOT NULL,
    changed_seq integer NOT NULL,
    kind public.message_kind NOT NULL,
    sender_id uuid,
    text text NOT NULL,
    photo_url text,
    is_deleted boolean DEFAULT false NOT NULL,
    sent_at timestamp with time zone NOT NULL,
    CONSTRAINT deleted_messages_are_empty CHECK (((NOT is_deleted) OR ((text = ''::text) AND (photo_url IS NULL)))),
    CONSTRAINT messages_check CHECK ((changed_seq >= seq)),
    CONSTRAINT messages_text_check CHECK ((char_length(text) <= 2000))
);
CREATE TABLE public.non_members (
    community_id uuid NOT NULL,
    user_id uuid NOT NULL,
    standing public.community_standing NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.notifications (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    seq bigint NOT NULL,
    user_id uuid NOT NULL,
    actor_id uuid,
    kind text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    path text NOT NULL,
    is_read boolean DEFAULT false NOT NULL,
    created_at timestamp with time zone NOT NULL
);
ALTER TABLE public.notifications ALTER COLUMN seq ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.notifications_seq_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.offers (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    partner_name text NOT NULL,
    title text NOT NULL,
    terms text NOT NULL,
    valid_from timestamp with time zone NOT NULL,
    valid_to timestamp with time zone NOT NULL,
    time_zone text NOT NULL,
    code text NOT NULL,
    withdrawn_at timestamp with time zone,
    CONSTRAINT offers_end_after_start CHECK ((valid_to > valid_from))
);
CREATE TABLE public.owed_emails (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    notification_id uuid,
    mail jsonb,
    attempt_count integer DEFAULT 0 NOT NULL,
    next_attempt_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT owed_emails_check CHECK (((mail IS NULL) <> (notification_id IS NULL)))
);
CREATE TABLE public.photos (
    id uuid NOT NULL,
    url text GENERATED ALWAYS AS (('/api/photos/'::text || (id)::text)) STORED NOT NULL,
    owner_id uuid,
    is_stored boolean DEFAULT false NOT NULL,
    check_at timestamp with time zone NOT NULL
);
CREATE TABLE public.posts (
    id uuid NOT NULL,
    author_id uuid NOT NULL,
    community_id uuid,
    event_id uuid,
    activity_id uuid,
    has_map boolean DEFAULT false NOT NULL,
    is_event_stretch boolean DEFAULT false NOT NULL,
    kind public.post_kind DEFAULT 'moment'::public.post_kind NOT NULL,
    audience public.post_audience NOT NULL,
    text text NOT NULL,
    photo_url text,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT community_posts_have_a_community CHECK (((community_id IS NOT NULL) OR ((audience <> 'community'::public.post_audience) AND (kind <> 'update'::public.post_kind)))),
    CONSTRAINT posts_text_check CHECK ((char_length(text) <= 2000))
);
CREATE TABLE public.privacy_zones (
    id bigint NOT NULL,
    user_id uuid NOT NULL,
    lat double precision NOT NULL,
    lon double precision NOT NULL
);
ALTER TABLE public.privacy_zones ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.privacy_zones_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.rate_limit_counters (
    limit_name text NOT NULL,
    key text NOT NULL,
    used_count integer NOT NULL,
    window_ends_at timestamp with time zone NOT NULL,
    CONSTRAINT rate_limit_counters_used_count_check CHECK ((used_count >= 0))
);
CREATE TABLE public.read_markers (
    user_id uuid NOT NULL,
    thread_id uuid NOT NULL,
    read_seq integer NOT NULL
);
CREATE TABLE public.redemptions (
    offer_id uuid NOT NULL,
    user_id uuid NOT NULL,
    code text NOT NULL,
    redeemed_at timestamp with time zone NOT NULL,
    used_at timestamp with time zone
);
CREATE SEQUENCE public.registration_queue_order
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
CREATE TABLE public.registrations (
    event_id uuid NOT NULL,
    user_id uuid NOT NULL,
    status public.registration_status NOT NULL,
    is_invited boolean DEFAULT false NOT NULL,
    checked_in boolean DEFAULT false NOT NULL,
    queue_order bigint DEFAULT nextval('public.registration_queue_order'::regclass) NOT NULL,
    created_at timestamp with time zone NOT NULL,
    revision integer DEFAULT 0 NOT NULL,
    draw_priority public.draw_priority,
    is_walk_in boolean DEFAULT false NOT NULL,
    is_no_show boolean DEFAULT false NOT NULL,
    was_inactive_at_removal boolean DEFAULT false NOT NULL,
    CONSTRAINT no_shows_are_absent CHECK (((NOT is_no_show) OR ((status = 'going'::public.registration_status) AND (NOT checked_in)))),
    CONSTRAINT only_attendees_check_in CHECK (((status = 'going'::public.registration_status) OR (NOT checked_in)))
);
CREATE TABLE public.reports (
    id uuid NOT NULL,
    reporter_id uuid,
    reason text NOT NULL,
    details text NOT NULL,
    subject_kind public.report_subject_kind NOT NULL,
    subject_id uuid NOT NULL,
    reported_user_id uuid,
    text text NOT NULL,
    photo_url text,
    created_at timestamp with time zone NOT NULL,
    resolved_at timestamp with time zone,
    CONSTRAINT reports_details_check CHECK ((char_length(details) <= 1000))
);
CREATE TABLE public.series_pace_contributors (
    series_id uuid NOT NULL,
    user_id uuid NOT NULL
);
CREATE TABLE public.series_paces (
    series_id uuid NOT NULL,
    activity text NOT NULL,
    pace_sec_per_km integer NOT NULL
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    last_used_at timestamp with time zone NOT NULL
);
CREATE TABLE public.shared_routes (
    activity_id uuid NOT NULL,
    lines jsonb NOT NULL,
    duration_sec double precision NOT NULL,
    distance_m double precision NOT NULL
);
CREATE TABLE public.shared_stretches (
    activity_id uuid NOT NULL,
    lines jsonb NOT NULL,
    duration_sec double precision NOT NULL,
    distance_m double precision NOT NULL
);
CREATE TABLE public.sign_in_codes (
    id bigint NOT NULL,
    address text NOT NULL,
    code_hash text NOT NULL,
    link_token_hash text NOT NULL,
    guess_count integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
ALTER TABLE public.sign_in_codes ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.sign_in_codes_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.thread_mutes (
    user_id uuid NOT NULL,
    thread_id uuid NOT NULL
);
CREATE TABLE public.threads (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    kind public.thread_kind NOT NULL,
    last_seq integer DEFAULT 0 NOT NULL,
    last_message_at timestamp with time zone
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    email text,
    phone text,
    password_hash text,
    display_name text DEFAULT 'New member'::text NOT NULL,
    photo_url text,
    home_lat double precision,
    home_lon double precision,
    home_label text,
    goals text[] DEFAULT '{}'::text[] NOT NULL,
    units public.units DEFAULT 'metric'::public.units NOT NULL,
    shares_location boolean DEFAULT true NOT NULL,
    is_discoverable boolean DEFAULT true NOT NULL,
    receives_email boolean DEFAULT true NOT NULL,
    card_token uuid DEFAULT gen_random_uuid() NOT NULL,
    created_at timestamp with time zone NOT NULL,
    suspended_at timestamp with time zone,
    calendar_token uuid DEFAULT gen_random_uuid() NOT NULL,
    CONSTRAINT users_display_name_check CHECK (((char_length(display_name) >= 1) AND (char_length(display_name) <= 50))),
    CONSTRAINT users_have_an_address CHECK ((num_nonnulls(email, phone) > 0)),
    CONSTRAINT users_home_is_complete CHECK ((num_nonnulls(home_lat, home_lon, home_label) = ANY (ARRAY[0, 3]))),
    CONSTRAINT users_home_lat_check CHECK (((home_lat >= ('-90'::integer)::double precision) AND (home_lat <= (90)::double precision))),
    CONSTRAINT users_home_lon_check CHECK (((home_lon >= ('-180'::integer)::double precision) AND (home_lon <= (180)::double precision)))
);
CREATE TABLE public.weight_entries (
    user_id uuid NOT NULL,
    date date NOT NULL,
    kg double precision,
    logged_at timestamp with time zone NOT NULL,
    CONSTRAINT weight_entries_kg_check CHECK (((kg >= (20)::double precision) AND (kg <= (400)::double precision)))
);
INSERT INTO public.achievements (user_id, code, earned_at, is_celebrated) VALUES
	('cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'first-hosted-event', '2026-06-07 08:00:00+00', false),
	('cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'first-activity', '2026-06-07 11:00:00+00', false),
	('21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 'first-activity', '2026-06-07 11:00:00+00', false),
	('48485c01-c332-420b-b6aa-d2f87691fa4c', 'first-activity', '2026-06-07 11:00:00+00', false),
	('892409f9-3814-4aa6-8525-2075ecbd8f3d', 'first-activity', '2026-06-07 11:00:00+00', false),
	('4df2a875-018f-41f8-945c-24a11a9f7f05', 'first-activity', '2026-06-07 11:00:00+00', false);
INSERT INTO public.activities (id, user_id, type, started_at, duration_sec, distance_m, notes, manual, outline, elapsed_sec, elevation_gain_m, average_heart_rate_bpm, max_heart_rate_bpm, best_times, created_at) VALUES
	('5bc00c97-d3eb-4eba-b0dd-3f6e24bdc15c', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'run', '2026-06-07 09:00:00+00', 500, 2000.0000000002833, '', false, '[[{"lat": 53.9, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90899, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.9, "lon": -1.7}]]', 500, NULL, NULL, NULL, '[{"distanceM": 1000, "durationSec": 250}]', '2026-06-07 11:00:00+00'),
	('341cc1cb-cbcc-48f6-9278-26a206acd23b', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 'run', '2026-06-07 09:00:00+00', 500, 2000.0000000002833, '', false, '[[{"lat": 53.9, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90899, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.9, "lon": -1.7}]]', 500, NULL, NULL, NULL, '[{"distanceM": 1000, "durationSec": 250}]', '2026-06-07 11:00:00+00'),
	('3b8cd50d-a978-420d-a262-943cc69aee4c', '48485c01-c332-420b-b6aa-d2f87691fa4c', 'run', '2026-06-07 09:00:00+00', 500, 2000.0000000002833, '', false, '[[{"lat": 53.9, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90899, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.9, "lon": -1.7}]]', 500, NULL, NULL, NULL, '[{"distanceM": 1000, "durationSec": 250}]', '2026-06-07 11:00:00+00'),
	('2d1dc9be-8591-4d16-97a8-9a52cf9a6b81', '892409f9-3814-4aa6-8525-2075ecbd8f3d', 'run', '2026-06-07 09:00:00+00', 500, 2000.0000000002833, '', false, '[[{"lat": 53.9, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90899, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.9, "lon": -1.7}]]', 500, NULL, NULL, NULL, '[{"distanceM": 1000, "durationSec": 250}]', '2026-06-07 11:00:00+00'),
	('7d117448-ba25-42d3-9a2b-9afb01812f10', '4df2a875-018f-41f8-945c-24a11a9f7f05', 'run', '2026-06-07 09:00:00+00', 500, 2000.0000000002833, '', false, '[[{"lat": 53.9, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90899, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.9, "lon": -1.7}]]', 500, NULL, NULL, NULL, '[{"distanceM": 1000, "durationSec": 250}]', '2026-06-07 11:00:00+00'),
	('b6148189-2d22-42a1-b14a-922b06bf7329', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'run', '2026-06-01 08:00:00+00', 45, 179.99999999981986, '', false, '[[{"lat": 53.9, "lon": -1.7}, {"lat": 53.90018, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90054, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.9009, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90126, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90162, "lon": -1.7}]]', 45, 0, 150, 169, '[]', '2026-06-07 11:00:00+00'),
	('9c0c8f47-45d9-4ceb-b8bf-ea9944112c7d', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'run', '2026-06-06 08:00:00+00', 500, 2000.0000000002833, '', false, '[[{"lat": 53.9, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90899, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.9, "lon": -1.7}]]', 500, NULL, NULL, NULL, '[{"distanceM": 1000, "durationSec": 250}]', '2026-06-07 11:00:00+00'),
	('e9b9e933-92e4-40e7-a938-4a318190eef1', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'run', '2026-06-02 08:00:00+00', 1800, 0, '', true, '[]', 0, NULL, NULL, NULL, '[]', '2026-06-07 11:00:00+00');
INSERT INTO public.activity_imports (id, user_id, file_name, status, total_count, processed_count, saved_count, skipped_count, failed_count, lease_ends_at, attempt_count, created_at) VALUES
	('71b355a1-42b8-42c1-bb6b-b966cee227aa', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'monday.gpx', 'done', 1, 1, 1, 0, 0, '2026-06-07 11:02:00+00', 0, '2026-06-07 11:00:00+00');
INSERT INTO public.activity_links (activity_id, event_id, user_id, pace_sec_per_km, is_reviewed) VALUES
	('5bc00c97-d3eb-4eba-b0dd-3f6e24bdc15c', '670c52dc-e93e-493a-88bc-a574f810b09d', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 249.99999999993636, false),
	('341cc1cb-cbcc-48f6-9278-26a206acd23b', '670c52dc-e93e-493a-88bc-a574f810b09d', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 249.99999999993636, false),
	('3b8cd50d-a978-420d-a262-943cc69aee4c', '670c52dc-e93e-493a-88bc-a574f810b09d', '48485c01-c332-420b-b6aa-d2f87691fa4c', 249.99999999993636, false),
	('2d1dc9be-8591-4d16-97a8-9a52cf9a6b81', '670c52dc-e93e-493a-88bc-a574f810b09d', '892409f9-3814-4aa6-8525-2075ecbd8f3d', 249.99999999993636, false),
	('7d117448-ba25-42d3-9a2b-9afb01812f10', '670c52dc-e93e-493a-88bc-a574f810b09d', '4df2a875-018f-41f8-945c-24a11a9f7f05', 249.99999999993636, false);
INSERT INTO public.activity_routes (activity_id, points, filter_type, untrimmed_ends) VALUES
	('5bc00c97-d3eb-4eba-b0dd-3f6e24bdc15c', '[{"t": 1780822800000, "lat": 53.9, "lon": -1.7, "accuracy": 5}, {"t": 1780822805000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780822810000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780822815000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780822820000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780822825000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780822830000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780822835000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780822840000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780822845000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780822850000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780822855000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780822860000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780822865000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780822870000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780822875000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780822880000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780822885000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780822890000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780822895000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780822900000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780822905000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780822910000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780822915000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780822920000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780822925000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780822930000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780822935000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780822940000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780822945000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780822950000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780822955000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780822960000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780822965000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780822970000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780822975000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780822980000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780822985000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780822990000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780822995000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823000000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823005000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823010000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823015000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823020000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823025000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823030000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823035000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823040000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823045000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823050000, "lat": 53.90899321605919, "lon": -1.7, "accuracy": 5}, {"t": 1780823055000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823060000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823065000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823070000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823075000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823080000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823085000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823090000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823095000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823100000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823105000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823110000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780823115000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780823120000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780823125000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780823130000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780823135000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780823140000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780823145000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780823150000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780823155000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780823160000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780823165000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780823170000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780823175000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780823180000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780823185000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780823190000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780823195000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780823200000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780823205000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780823210000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780823215000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780823220000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780823225000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780823230000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780823235000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780823240000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780823245000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780823250000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780823255000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780823260000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780823265000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780823270000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780823275000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780823280000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780823285000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780823290000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780823295000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780823300000, "lat": 53.9, "lon": -1.7, "accuracy": 5}]', 'run', NULL),
	('341cc1cb-cbcc-48f6-9278-26a206acd23b', '[{"t": 1780822800000, "lat": 53.9, "lon": -1.7, "accuracy": 5}, {"t": 1780822805000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780822810000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780822815000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780822820000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780822825000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780822830000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780822835000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780822840000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780822845000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780822850000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780822855000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780822860000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780822865000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780822870000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780822875000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780822880000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780822885000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780822890000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780822895000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780822900000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780822905000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780822910000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780822915000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780822920000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780822925000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780822930000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780822935000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780822940000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780822945000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780822950000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780822955000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780822960000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780822965000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780822970000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780822975000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780822980000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780822985000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780822990000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780822995000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823000000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823005000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823010000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823015000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823020000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823025000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823030000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823035000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823040000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823045000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823050000, "lat": 53.90899321605919, "lon": -1.7, "accuracy": 5}, {"t": 1780823055000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823060000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823065000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823070000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823075000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823080000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823085000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823090000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823095000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823100000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823105000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823110000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780823115000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780823120000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780823125000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780823130000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780823135000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780823140000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780823145000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780823150000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780823155000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780823160000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780823165000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780823170000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780823175000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780823180000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780823185000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780823190000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780823195000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780823200000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780823205000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780823210000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780823215000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780823220000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780823225000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780823230000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780823235000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780823240000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780823245000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780823250000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780823255000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780823260000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780823265000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780823270000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780823275000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780823280000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780823285000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780823290000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780823295000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780823300000, "lat": 53.9, "lon": -1.7, "accuracy": 5}]', 'run', NULL),
	('3b8cd50d-a978-420d-a262-943cc69aee4c', '[{"t": 1780822800000, "lat": 53.9, "lon": -1.7, "accuracy": 5}, {"t": 1780822805000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780822810000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780822815000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780822820000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780822825000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780822830000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780822835000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780822840000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780822845000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780822850000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780822855000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780822860000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780822865000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780822870000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780822875000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780822880000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780822885000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780822890000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780822895000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780822900000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780822905000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780822910000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780822915000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780822920000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780822925000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780822930000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780822935000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780822940000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780822945000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780822950000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780822955000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780822960000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780822965000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780822970000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780822975000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780822980000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780822985000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780822990000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780822995000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823000000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823005000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823010000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823015000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823020000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823025000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823030000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823035000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823040000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823045000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823050000, "lat": 53.90899321605919, "lon": -1.7, "accuracy": 5}, {"t": 1780823055000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823060000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823065000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823070000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823075000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823080000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823085000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823090000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823095000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823100000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823105000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823110000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780823115000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780823120000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780823125000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780823130000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780823135000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780823140000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780823145000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780823150000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780823155000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780823160000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780823165000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780823170000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780823175000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780823180000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780823185000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780823190000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780823195000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780823200000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780823205000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780823210000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780823215000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780823220000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780823225000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780823230000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780823235000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780823240000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780823245000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780823250000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780823255000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780823260000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780823265000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780823270000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780823275000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780823280000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780823285000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780823290000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780823295000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780823300000, "lat": 53.9, "lon": -1.7, "accuracy": 5}]', 'run', NULL),
	('2d1dc9be-8591-4d16-97a8-9a52cf9a6b81', '[{"t": 1780822800000, "lat": 53.9, "lon": -1.7, "accuracy": 5}, {"t": 1780822805000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780822810000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780822815000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780822820000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780822825000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780822830000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780822835000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780822840000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780822845000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780822850000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780822855000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780822860000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780822865000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780822870000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780822875000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780822880000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780822885000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780822890000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780822895000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780822900000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780822905000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780822910000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780822915000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780822920000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780822925000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780822930000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780822935000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780822940000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780822945000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780822950000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780822955000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780822960000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780822965000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780822970000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780822975000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780822980000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780822985000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780822990000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780822995000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823000000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823005000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823010000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823015000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823020000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823025000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823030000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823035000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823040000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823045000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823050000, "lat": 53.90899321605919, "lon": -1.7, "accuracy": 5}, {"t": 1780823055000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823060000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823065000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823070000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823075000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823080000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823085000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823090000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823095000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823100000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823105000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823110000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780823115000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780823120000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780823125000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780823130000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780823135000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780823140000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780823145000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780823150000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780823155000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780823160000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780823165000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780823170000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780823175000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780823180000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780823185000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780823190000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780823195000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780823200000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780823205000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780823210000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780823215000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780823220000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780823225000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780823230000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780823235000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780823240000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780823245000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780823250000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780823255000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780823260000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780823265000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780823270000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780823275000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780823280000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780823285000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780823290000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780823295000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780823300000, "lat": 53.9, "lon": -1.7, "accuracy": 5}]', 'run', NULL),
	('7d117448-ba25-42d3-9a2b-9afb01812f10', '[{"t": 1780822800000, "lat": 53.9, "lon": -1.7, "accuracy": 5}, {"t": 1780822805000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780822810000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780822815000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780822820000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780822825000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780822830000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780822835000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780822840000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780822845000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780822850000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780822855000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780822860000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780822865000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780822870000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780822875000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780822880000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780822885000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780822890000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780822895000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780822900000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780822905000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780822910000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780822915000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780822920000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780822925000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780822930000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780822935000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780822940000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780822945000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780822950000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780822955000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780822960000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780822965000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780822970000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780822975000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780822980000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780822985000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780822990000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780822995000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823000000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823005000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823010000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823015000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823020000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823025000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823030000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823035000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823040000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823045000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823050000, "lat": 53.90899321605919, "lon": -1.7, "accuracy": 5}, {"t": 1780823055000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823060000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823065000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823070000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823075000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823080000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823085000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823090000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823095000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823100000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823105000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823110000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780823115000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780823120000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780823125000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780823130000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780823135000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780823140000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780823145000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780823150000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780823155000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780823160000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780823165000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780823170000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780823175000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780823180000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780823185000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780823190000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780823195000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780823200000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780823205000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780823210000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780823215000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780823220000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780823225000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780823230000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780823235000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780823240000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780823245000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780823250000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780823255000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780823260000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780823265000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780823270000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780823275000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780823280000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780823285000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780823290000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780823295000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780823300000, "lat": 53.9, "lon": -1.7, "accuracy": 5}]', 'run', NULL),
	('b6148189-2d22-42a1-b14a-922b06bf7329', '[{"t": 1780300800000, "lat": 53.9, "lon": -1.7, "segment": 0, "elevationM": 100, "heartRateBpm": 130}, {"t": 1780300805000, "lat": 53.90017986432118, "lon": -1.7, "segment": 0, "elevationM": 107.01866670643065, "heartRateBpm": 135}, {"t": 1780300810000, "lat": 53.900359728642364, "lon": -1.7, "segment": 0, "elevationM": 124.79055466999208, "heartRateBpm": 147}, {"t": 1780300815000, "lat": 53.90053959296355, "lon": -1.7, "segment": 0, "elevationM": 145, "heartRateBpm": 160}, {"t": 1780300820000, "lat": 53.90071945728474, "lon": -1.7, "segment": 0, "elevationM": 158.19077862357724, "heartRateBpm": 169}, {"t": 1780300825000, "lat": 53.90089932160592, "lon": -1.7, "segment": 0, "elevationM": 158.19077862357724, "heartRateBpm": 169}, {"t": 1780300830000, "lat": 53.9010791859271, "lon": -1.7, "segment": 0, "elevationM": 145, "heartRateBpm": 160}, {"t": 1780300835000, "lat": 53.901259050248285, "lon": -1.7, "segment": 0, "elevationM": 124.7905546699921, "heartRateBpm": 147}, {"t": 1780300840000, "lat": 53.90143891456947, "lon": -1.7, "segment": 0, "elevationM": 107.01866670643066, "heartRateBpm": 135}, {"t": 1780300845000, "lat": 53.90161877889065, "lon": -1.7, "segment": 0, "elevationM": 100, "heartRateBpm": 130}]', NULL, NULL),
	('9c0c8f47-45d9-4ceb-b8bf-ea9944112c7d', '[{"t": 1780732800000, "lat": 53.9, "lon": -1.7, "accuracy": 5}, {"t": 1780732805000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780732810000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780732815000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780732820000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780732825000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780732830000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780732835000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780732840000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780732845000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780732850000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780732855000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780732860000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780732865000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780732870000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780732875000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780732880000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780732885000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780732890000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780732895000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780732900000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780732905000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780732910000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780732915000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780732920000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780732925000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780732930000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780732935000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780732940000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780732945000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780732950000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780732955000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780732960000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780732965000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780732970000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780732975000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780732980000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780732985000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780732990000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780732995000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780733000000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780733005000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780733010000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780733015000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780733020000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780733025000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780733030000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780733035000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780733040000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780733045000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780733050000, "lat": 53.90899321605919, "lon": -1.7, "accuracy": 5}, {"t": 1780733055000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780733060000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780733065000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780733070000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780733075000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780733080000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780733085000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780733090000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780733095000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780733100000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780733105000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780733110000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780733115000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780733120000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780733125000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780733130000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780733135000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780733140000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780733145000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780733150000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780733155000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780733160000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780733165000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780733170000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780733175000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780733180000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780733185000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780733190000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780733195000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780733200000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780733205000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780733210000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780733215000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780733220000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780733225000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780733230000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780733235000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780733240000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780733245000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780733250000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780733255000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780733260000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780733265000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780733270000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780733275000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780733280000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780733285000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780733290000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780733295000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780733300000, "lat": 53.9, "lon": -1.7, "accuracy": 5}]', 'run', NULL);
INSERT INTO public.activity_sets (activity_bits) VALUES
	(4);
INSERT INTO public.admin_actions (id, performed_at, operator, command, subject, detail) OVERRIDING SYSTEM VALUE VALUES
	(1, '2026-06-07 11:00:00+00', 'sample', 'offers import', 'offers.csv', '');
INSERT INTO public.blocks (blocker_id, blocked_id, created_at) VALUES
	('cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'b30ca219-30db-4f44-b3ff-b1e604d665ed', '2026-06-07 08:00:00+00');
INSERT INTO public.cheers (post_id, user_id, is_withdrawn) VALUES
	('133186a7-07b6-4801-a622-f26107bfbe09', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', false);
INSERT INTO public.comments (id, seq, post_id, author_id, text, created_at) OVERRIDING SYSTEM VALUE VALUES
	('d11423a3-2316-4eea-9d04-8f3f2e0cac9a', 1, '9ffabab1-eafa-468a-9972-1b32c7e8bc97', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'Well done', '2026-06-07 11:00:00+00');
INSERT INTO public.communities (id, owner_id, thread_id, name, description, activities, lat, lon, area_label, created_at, photo_url, requires_approval) VALUES
	('c900690b-e2b7-4f00-b776-7170c991c48c', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', '4c51142c-b033-43a7-846b-73dfff1ab222', 'Moor Runners', 'Easy miles, good company.', '{run}', 53.82, -1.58, 'Headingley, Leeds, United Kingdom', '2026-06-07 08:00:00+00', NULL, false);
INSERT INTO public.connections (from_id, to_id, status, is_withdrawn, created_at) VALUES
	('cef1b70c-4340-4612-8ae8-3d3457c13ec4', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 'accepted', false, '2026-06-07 08:00:00+00');
INSERT INTO public.direct_participants (thread_id, user_id, peer_id, is_host_inquiry, created_at) VALUES
	('0dc087fe-082d-424d-aada-514c42e50e30', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', false, '2026-06-07 11:00:00+00'),
	('0dc087fe-082d-424d-aada-514c42e50e30', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', false, '2026-06-07 11:00:00+00');
INSERT INTO public.event_series (id, every_weeks, date_count) VALUES
	('de26de18-55fb-4bb8-a48a-9bf0104ea964', 1, 2);
INSERT INTO public.events (id, host_id, community_id, series_id, thread_id, title, description, activity, level, planned_distance_m, fast_pace_sec_per_km, slow_pace_sec_per_km, start_at, end_at, time_zone, lat, lon, place_label, capacity, visibility, status, created_at, revision, photo_url, sign_up_lead_hours, draw_window_hours, drawn_at, extra_spot_count, original_start_at) VALUES
	('df2dc71b-4355-4e8f-9e75-b0395b916076', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', NULL, 'de26de18-55fb-4bb8-a48a-9bf0104ea964', '5c3dfe1a-6d69-4214-8a79-341b825745d8', 'Park run', 'An easy loop.', 'run', 'all', NULL, NULL, NULL, '2026-06-14 09:00:00+00', '2026-06-14 10:00:00+00', 'Europe/London', 53.9, -1.7, 'Woodhouse Moor, Leeds, United Kingdom', 6, 'public', 'published', '2026-06-07 08:00:00+00', 0, NULL, NULL, NULL, NULL, 0, NULL),
	('670c52dc-e93e-493a-88bc-a574f810b09d', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', NULL, 'de26de18-55fb-4bb8-a48a-9bf0104ea964', '45544e05-e738-4d39-9352-a136a3a3aa8a', 'Park run', 'An easy loop.', 'run', 'all', NULL, NULL, NULL, '2026-06-07 09:00:00+00', '2026-06-07 10:00:00+00', 'Europe/London', 53.9, -1.7, 'Woodhouse Moor, Leeds, United Kingdom', 6, 'public', 'completed', '2026-06-07 08:00:00+00', 0, NULL, NULL, NULL, NULL, 0, NULL),
	('0568503f-4401-4a33-8ee1-30b38ffe82e5', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', NULL, NULL, '8d28b176-70ba-4fe4-853c-3a6ebeb2bd12', 'Track night', 'An easy loop.', 'run', 'all', NULL, NULL, NULL, '2026-06-09 08:00:00+00', '2026-06-09 09:00:00+00', 'Europe/London', 53.81, -1.56, 'Woodhouse Moor, Leeds, United Kingdom', 2, 'public', 'published', '2026-06-07 11:00:00+00', 0, NULL, NULL, NULL, NULL, 0, NULL),
	('d5e95e5f-7e63-4064-ab78-629fe9bc48e9', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', NULL, NULL, 'ff55131e-6770-468c-aaec-49fbb2bdc200', 'Park run', 'An easy loop.', 'run', 'all', NULL, NULL, NULL, '2026-06-09 08:00:00+00', '2026-06-09 09:00:00+00', 'Europe/London', 53.81, -1.56, 'Woodhouse Moor, Leeds, United Kingdom', 10, 'invite', 'published', '2026-06-07 11:00:00+00', 0, NULL, NULL, NULL, NULL, 0, NULL),
	('6c84a714-e59b-4ef2-8c2f-fc40e7e30944', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', NULL, NULL, '5f3f286f-ca8b-4943-935d-7d71fc8448d8', 'Park run', 'An easy loop.', 'run', 'all', NULL, NULL, NULL, '2026-06-09 08:00:00+00', '2026-06-09 09:00:00+00', 'Europe/London', 53.81, -1.56, 'Woodhouse Moor, Leeds, United Kingdom', 10, 'public', 'draft', '2026-06-07 11:00:00+00', 0, NULL, NULL, NULL, NULL, 0, NULL);
INSERT INTO public.guests (event_id, id, name, created_at) VALUES
	('670c52dc-e93e-493a-88bc-a574f810b09d', 'acdb1cdc-9bb7-489f-be7a-d446bf5485c3', 'Sample guest', '2026-06-07 11:00:00+00');
INSERT INTO public.idempotency_keys (user_id, key, created_at) VALUES
	('cef1b70c-4340-4612-8ae8-3d3457c13ec4', '720edc86-09f1-4fd3-8bfc-2d181638016d', '2026-06-07 11:00:00+00');
INSERT INTO public.import_results (import_id, seq, name, outcome, reason, activity_id) OVERRIDING SYSTEM VALUE VALUES
	('71b355a1-42b8-42c1-bb6b-b966cee227aa', 1, 'monday.gpx', 'saved', NULL, 'b6148189-2d22-42a1-b14a-922b06bf7329');
INSERT INTO public.imported_places (name_key, lat, lon, label, kind, population) VALUES
	('sample park', 53.9, -1.7, 'Sample Park', 'park', 0);
INSERT INTO public.interests (user_id, activity, skill) VALUES
	('cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'run', 'intermediate'),
	('21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 'run', 'intermediate'),
	('b30ca219-30db-4f44-b3ff-b1e604d665ed', 'run', 'intermediate'),
	('892409f9-3814-4aa6-8525-2075ecbd8f3d', 'run', 'intermediate'),
	('fba82bda-79e2-4b67-939e-c77d4cb88a8a', 'run', 'intermediate'),
	('48485c01-c332-420b-b6aa-d2f87691fa4c', 'run', 'intermediate'),
	('713c13d4-48ad-4944-ab94-437ba899ebbf', 'run', 'intermediate'),
	('4df2a875-018f-41f8-945c-24a11a9f7f05', 'run', 'intermediate');
INSERT INTO public.invite_links (token, event_id) VALUES
	('40bfa83c-4257-4383-93b6-0a30ae33765e', 'd5e95e5f-7e63-4064-ab78-629fe9bc48e9');
INSERT INTO public.kysely_migration (name, "timestamp") VALUES
	('001-users', '2026-06-07T08:00:00.000Z'),
	('002-threads', '2026-06-07T08:00:00.001Z'),
	('003-relationships', '2026-06-07T08:00:00.002Z'),
	('004-events', '2026-06-07T08:00:00.003Z'),
	('005-notifications', '2026-06-07T08:00:00.004Z'),
	('006-event-places', '2026-06-07T08:00:00.005Z'),
	('007-sign-in', '2026-06-07T08:00:00.006Z'),
	('008-feed', '2026-06-07T08:00:00.007Z'),
	('010-chat', '2026-06-07T08:00:00.008Z'),
	('011-photos', '2026-06-07T08:00:00.009Z'),
	('012-notification-delivery', '2026-06-07T08:00:00.010Z'),
	('013-activities', '2026-06-07T08:00:00.011Z'),
	('014-progress', '2026-06-07T08:00:00.012Z'),
	('015-communities', '2026-06-07T08:00:00.013Z'),
	('016-people', '2026-06-07T08:00:00.014Z'),
	('017-posts', '2026-06-07T08:00:00.015Z'),
	('018-hosting', '2026-06-07T08:00:00.016Z'),
	('019-back-office', '2026-06-07T08:00:00.017Z'),
	('020-moderation', '2026-06-07T08:00:00.018Z'),
	('022-links', '2026-06-07T08:00:00.019Z'),
	('023-clubs', '2026-06-07T08:00:00.020Z'),
	('024-imports', '2026-06-07T08:00:00.021Z'),
	('025-activity-links', '2026-06-07T08:00:00.022Z'),
	('026-extra-spots', '2026-06-07T08:00:00.023Z'),
	('027-map-tiles', '2026-06-07T08:00:00.024Z'),
	('028-place-sample', '2026-06-07T08:00:00.025Z'),
	('029-people-ranking', '2026-06-07T08:00:00.026Z'),
	('030-series-exceptions', '2026-06-07T08:00:00.027Z'),
	('031-name-prefixes', '2026-06-07T08:00:00.028Z'),
	('032-user-summaries', '2026-06-07T08:00:00.029Z'),
	('033-membership-lookups', '2026-06-07T08:00:00.030Z'),
	('034-inactive-removals', '2026-06-07T08:00:00.031Z');
INSERT INTO public.kysely_migration_lock (id, is_locked) VALUES
	('migration_lock', 0);
INSERT INTO public.map_changes (id, lat, lon, series_id) OVERRIDING SYSTEM VALUE VALUES
	(5, 53.81, -1.56, NULL),
	(6, 53.81, -1.56, NULL);
INSERT INTO public.map_tiles (id, pin_count, any_pin_id, lat_sum, lon_sum, west, south, east, north, extent_west, extent_south, extent_east, extent_north, expires_at) VALUES
	(6970386195, 1, 'c900690b-e2b7-4f00-b776-7170c991c48c', 53.82, -1.58, -1.58, 53.82, -1.58, 53.82, -1.58, 53.82, -1.58, 53.82, 'infinity'),
	(6970387516, 1, 'df2dc71b-4355-4e8f-9e75-b0395b916076', 53.9, -1.7, -1.7, 53.9, -1.7, 53.9, -1.7, 53.9, -1.7, 53.9, '2026-06-14 10:00:00+00'),
	(1742596548, 1, 'c900690b-e2b7-4f00-b776-7170c991c48c', 53.82, -1.58, -1.58, 53.82, -1.58, 53.82, -1.58, 53.82, -1.58, 53.82, 'infinity'),
	(1742596879, 1, 'df2dc71b-4355-4e8f-9e75-b0395b916076', 53.9, -1.7, -1.7, 53.9, -1.7, 53.9, -1.7, 53.9, -1.7, 53.9, '2026-06-14 10:00:00+00'),
	(435649137, 1, 'c900690b-e2b7-4f00-b776-7170c991c48c', 53.82, -1.58, -1.58, 53.82, -1.58, 53.82, -1.58, 53.82, -1.58, 53.82, 'infinity'),
	(435649219, 1, 'df2dc71b-4355-4e8f-9e75-b0395b916076', 53.9, -1.7, -1.7, 53.9, -1.7, 53.9, -1.7, 53.9, -1.7, 53.9, '2026-06-14 10:00:00+00'),
	(108912284, 1, 'c900690b-e2b7-4f00-b776-7170c991c48c', 53.82, -1.58, -1.58, 53.82, -1.58, 53.82, -1.58, 53.82, -1.58, 53.82, 'infinity'),
	(108912304, 1, 'df2dc71b-4355-4e8f-9e75-b0395b916076', 53.9, -1.7, -1.7, 53.9, -1.7, 53.9, -1.7, 53.9, -1.7, 53.9, '2026-06-14 10:00:00+00'),
	(27228071, 1, 'c900690b-e2b7-4f00-b776-7170c991c48c', 53.82, -1.58, -1.58, 53.82, -1.58, 53.82, -1.58, 53.82, -1.58, 53.82, 'infinity'),
	(27228076, 1, 'df2dc71b-4355-4e8f-9e75-b0395b916076', 53.9, -1.7, -1.7, 53.9, -1.7, 53.9, -1.7, 53.9, -1.7, 53.9, '2026-06-14 10:00:00+00'),
	(6807017, 1, 'c900690b-e2b7-4f00-b776-7170c991c48c', 53.82, -1.58, -1.58, 53.82, -1.58, 53.82, -1.58, 53.82, -1.58, 53.82, 'infinity'),
	(6807019, 1, 'df2dc71b-4355-4e8f-9e75-b0395b916076', 53.9, -1.7, -1.7, 53.9, -1.7, 53.9, -1.7, 53.9, -1.7, 53.9, '2026-06-14 10:00:00+00'),
	(1701754, 2, 'c900690b-e2b7-4f00-b776-7170c991c48c', 107.72, -3.2800000000000002, -1.7, 53.82, -1.58, 53.9, -1.7, 53.82, -1.58, 53.9, '2026-06-14 10:00:00+00'),
	(425438, 2, 'c900690b-e2b7-4f00-b776-7170c991c48c', 107.72, -3.2800000000000002, -1.7, 53.82, -1.58, 53.9, -1.7, 53.82, -1.58, 53.9, '2026-06-14 10:00:00+00'),
	(106359, 2, 'c900690b-e2b7-4f00-b776-7170c991c48c', 107.72, -3.2800000000000002, -1.7, 53.82, -1.58, 53.9, -1.7, 53.82, -1.58, 53.9, '2026-06-14 10:00:00+00'),
	(26589, 2, 'c900690b-e2b7-4f00-b776-7170c991c48c', 107.72, -3.2800000000000002, -1.7, 53.82, -1.58, 53.9, -1.7, 53.82, -1.58, 53.9, '2026-06-14 10:00:00+00'),
	(6647, 2, 'c900690b-e2b7-4f00-b776-7170c991c48c', 107.72, -3.2800000000000002, -1.7, 53.82, -1.58, 53.9, -1.7, 53.82, -1.58, 53.9, '2026-06-14 10:00:00+00'),
	(1661, 2, 'c900690b-e2b7-4f00-b776-7170c991c48c', 107.72, -3.2800000000000002, -1.7, 53.82, -1.58, 53.9, -1.7, 53.82, -1.58, 53.9, '2026-06-14 10:00:00+00'),
	(415, 2, 'c900690b-e2b7-4f00-b776-7170c991c48c', 107.72, -3.2800000000000002, -1.7, 53.82, -1.58, 53.9, -1.7, 53.82, -1.58, 53.9, '2026-06-14 10:00:00+00'),
	(103, 2, 'c900690b-e2b7-4f00-b776-7170c991c48c', 107.72, -3.2800000000000002, -1.7, 53.82, -1.58, 53.9, -1.7, 53.82, -1.58, 53.9, '2026-06-14 10:00:00+00'),
	(25, 2, 'c900690b-e2b7-4f00-b776-7170c991c48c', 107.72, -3.2800000000000002, -1.7, 53.82, -1.58, 53.9, -1.7, 53.82, -1.58, 53.9, '2026-06-14 10:00:00+00'),
	(6, 2, 'c900690b-e2b7-4f00-b776-7170c991c48c', 107.72, -3.2800000000000002, -1.7, 53.82, -1.58, 53.9, -1.7, 53.82, -1.58, 53.9, '2026-06-14 10:00:00+00'),
	(1, 2, 'c900690b-e2b7-4f00-b776-7170c991c48c', 107.72, -3.2800000000000002, -1.7, 53.82, -1.58, 53.9, -1.7, 53.82, -1.58, 53.9, '2026-06-14 10:00:00+00');
INSERT INTO public.match_profiles (user_id, skill_bits, lat, lon, is_discoverable, goals, name_words, area_words, area_name) VALUES
	('cef1b70c-4340-4612-8ae8-3d3457c13ec4', 8, 53.8, -1.5577, true, '{}', ' zoe osample', ' leeds', 'Leeds'),
	('21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 8, 53.8, -1.5577, true, '{}', ' user 2', ' leeds', 'Leeds'),
	('b30ca219-30db-4f44-b3ff-b1e604d665ed', 8, 53.8, -1.5577, true, '{}', ' user 1', ' leeds', 'Leeds'),
	('892409f9-3814-4aa6-8525-2075ecbd8f3d', 8, 53.8, -1.5577, true, '{}', ' user 4', ' leeds', 'Leeds'),
	('48485c01-c332-420b-b6aa-d2f87691fa4c', 8, 53.8, -1.5577, true, '{}', ' user 3', ' leeds', 'Leeds'),
	('fba82bda-79e2-4b67-939e-c77d4cb88a8a', 8, 53.8, -1.5577, true, '{}', ' user 6', ' leeds', 'Leeds'),
	('4df2a875-018f-41f8-945c-24a11a9f7f05', 8, 53.8, -1.5577, true, '{}', ' user 5', ' leeds', 'Leeds'),
	('713c13d4-48ad-4944-ab94-437ba899ebbf', 8, 53.8, -1.5577, true, '{}', ' user 7', ' leeds', 'Leeds');
INSERT INTO public.member_profiles (community_id, user_id, skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words) VALUES
	('c900690b-e2b7-4f00-b776-7170c991c48c', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 8, 0.5903874131035883, -0.016054814655752144, 0.8069603121438018, '{}', ' zoe osample', ' leeds'),
	('c900690b-e2b7-4f00-b776-7170c991c48c', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 8, 0.5903874131035883, -0.016054814655752144, 0.8069603121438018, '{}', ' user 2', ' leeds'),
	('c900690b-e2b7-4f00-b776-7170c991c48c', '892409f9-3814-4aa6-8525-2075ecbd8f3d', 8, 0.5903874131035883, -0.016054814655752144, 0.8069603121438018, '{}', ' user 4', ' leeds'),
	('c900690b-e2b7-4f00-b776-7170c991c48c', '4df2a875-018f-41f8-945c-24a11a9f7f05', 8, 0.5903874131035883, -0.016054814655752144, 0.8069603121438018, '{}', ' user 5', ' leeds'),
	('c900690b-e2b7-4f00-b776-7170c991c48c', 'fba82bda-79e2-4b67-939e-c77d4cb88a8a', 8, 0.5903874131035883, -0.016054814655752144, 0.8069603121438018, '{}', ' user 6', ' leeds'),
	('c900690b-e2b7-4f00-b776-7170c991c48c', '48485c01-c332-420b-b6aa-d2f87691fa4c', 8, 0.5903874131035883, -0.016054814655752144, 0.8069603121438018, '{}', ' user 3', ' leeds'),
	('c900690b-e2b7-4f00-b776-7170c991c48c', '713c13d4-48ad-4944-ab94-437ba899ebbf', 8, 0.5903874131035883, -0.016054814655752144, 0.8069603121438018, '{}', ' user 7', ' leeds');
INSERT INTO public.memberships (community_id, user_id, role, joined_at, appointed_at) VALUES
	('c900690b-e2b7-4f00-b776-7170c991c48c', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'host', '2026-06-07 08:00:00+00', NULL),
	('c900690b-e2b7-4f00-b776-7170c991c48c', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 'member', '2026-06-07 08:00:00+00', NULL),
	('c900690b-e2b7-4f00-b776-7170c991c48c', '4df2a875-018f-41f8-945c-24a11a9f7f05', 'member', '2026-06-07 08:00:00+00', NULL),
	('c900690b-e2b7-4f00-b776-7170c991c48c', '892409f9-3814-4aa6-8525-2075ecbd8f3d', 'member', '2026-06-07 08:00:00+00', NULL),
	('c900690b-e2b7-4f00-b776-7170c991c48c', 'fba82bda-79e2-4b67-939e-c77d4cb88a8a', 'member', '2026-06-07 08:00:00+00', NULL),
	('c900690b-e2b7-4f00-b776-7170c991c48c', '713c13d4-48ad-4944-ab94-437ba899ebbf', 'member', '2026-06-07 08:00:00+00', NULL),
	('c900690b-e2b7-4f00-b776-7170c991c48c', '48485c01-c332-420b-b6aa-d2f87691fa4c', 'member', '2026-06-07 08:00:00+00', NULL);
INSERT INTO public.messages (id, thread_id, seq, changed_seq, kind, sender_id, text, photo_url, is_deleted, sent_at) VALUES
	('5a90283c-5613-4617-8d9e-23e84e6283a6', '0dc087fe-082d-424d-aada-514c42e50e30', 1, 1, 'user', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'Which gate?', NULL, false, '2026-06-07 11:00:00+00'),
	('0e3c0995-10d2-407c-80f7-51771724b192', '0dc087fe-082d-424d-aada-514c42e50e30', 2, 2, 'user', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 'The north one', NULL, false, '2026-06-07 11:00:00+00');
INSERT INTO public.non_members (community_id, user_id, standing, created_at) VALUES
	('c900690b-e2b7-4f00-b776-7170c991c48c', 'b30ca219-30db-4f44-b3ff-b1e604d665ed', 'banned', '2026-06-07 08:00:00+00');
INSERT INTO public.notifications (id, seq, user_id, actor_id, kind, title, body, path, is_read, created_at) OVERRIDING SYSTEM VALUE VALUES
	('36e22631-9eb2-4a9f-b11b-00192f77539f', 2, 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 'connection-accepted', 'User 2 accepted your request', 'You can now message each other.', '/people/21cf1ee4-f2bb-482d-aff3-5118d38c57ec', false, '2026-06-07 08:00:00+00'),
	('f8118f03-1aac-4fd2-ab4d-60d9015b57fe', 3, 'b30ca219-30db-4f44-b3ff-b1e604d665ed', NULL, 'membership-changed', 'Removed: Moor Runners', 'A host removed you from this community.', '/my-communities', false, '2026-06-07 08:00:00+00'),
	('2873231b-e03d-4a28-9491-48047df4558c', 4, 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 'post-cheered', 'User 2 cheered your moment', '“What a morning”', '/posts/133186a7-07b6-4801-a622-f26107bfbe09', false, '2026-06-07 11:00:00+00'),
	('27f211d6-6056-4668-86d8-16beabbd7ae2', 5, '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'post-commented', 'Zoë O''Sample 🏃 commented on your moment', '“What a morning”', '/posts/9ffabab1-eafa-468a-9972-1b32c7e8bc97', false, '2026-06-07 11:00:00+00'),
	('9a24ed4d-5985-485c-a6ae-fa159fc74efe', 6, '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'direct-message', 'Zoë O''Sample 🏃', 'Which gate?', '/chats/with/cef1b70c-4340-4612-8ae8-3d3457c13ec4', false, '2026-06-07 11:00:00+00'),
	('6dcd72b3-15c2-4ea1-9ff1-9d8cab6f4e49', 7, 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 'direct-message', 'User 2', 'The north one', '/chats/with/21cf1ee4-f2bb-482d-aff3-5118d38c57ec', false, '2026-06-07 11:00:00+00');
INSERT INTO public.offers (id, partner_name, title, terms, valid_from, valid_to, time_zone, code, withdrawn_at) VALUES
	('187e6a5a-aa32-4062-a875-2a6e565712d3', 'Lakeside Café', 'Free coffee', 'Any regular hot drink, until noon.', '2026-06-06 11:00:00+00', '2026-06-14 11:00:00+00', 'Europe/London', 'COFFEE-ac54d2f9', NULL);
INSERT INTO public.photos (id, owner_id, is_stored, check_at) VALUES
	('e630b206-e79c-4bd5-9e3e-291b98e785d9', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', true, '2026-06-08 11:00:00+00');
INSERT INTO public.posts (id, author_id, community_id, event_id, activity_id, has_map, is_event_stretch, kind, audience, text, photo_url, created_at) VALUES
	('75b87dd2-4a4f-4465-9b2c-fe37ec79e715', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', NULL, NULL, '5bc00c97-d3eb-4eba-b0dd-3f6e24bdc15c', true, true, 'moment', 'public', 'What a morning', NULL, '2026-06-07 11:00:00+00'),
	('abf2bf4e-a520-4241-8aa9-c50a7d215587', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', NULL, NULL, '9c0c8f47-45d9-4ceb-b8bf-ea9944112c7d', true, false, 'moment', 'public', 'What a morning', '/api/photos/e630b206-e79c-4bd5-9e3e-291b98e785d9', '2026-06-07 11:00:00+00'),
	('133186a7-07b6-4801-a622-f26107bfbe09', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', NULL, NULL, NULL, false, false, 'moment', 'public', 'What a morning', NULL, '2026-06-07 11:00:00+00'),
	('9ffabab1-eafa-468a-9972-1b32c7e8bc97', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', NULL, NULL, NULL, false, false, 'moment', 'public', 'What a morning', NULL, '2026-06-07 11:00:00+00');
INSERT INTO public.privacy_zones (id, user_id, lat, lon) OVERRIDING SYSTEM VALUE VALUES
	(1, 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 53.90042418945815, -1.698218071550975);
INSERT INTO public.rate_limit_counters (limit_name, key, used_count, window_ends_at) VALUES
	('connection-requests', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 1, '2026-06-08 08:00:00+00'),
	('repeated-connection-requests', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4:21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 1, '2026-06-14 08:00:00+00'),
	('communities', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 1, '2026-06-08 08:00:00+00'),
	('imports-by-account', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 1, '2026-06-07 12:00:00+00'),
	('imports-by-network', '127.0.0.1', 1, '2026-06-07 12:00:00+00'),
	('photo-uploads-by-account', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 1, '2026-06-07 12:00:00+00'),
	('photo-uploads-by-network', '127.0.0.1', 1, '2026-06-07 12:00:00+00'),
	('posts', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 3, '2026-06-07 12:00:00+00'),
	('posts', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 1, '2026-06-07 12:00:00+00'),
	('cheers', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 1, '2026-06-07 12:00:00+00'),
	('reports', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 1, '2026-06-08 11:00:00+00'),
	('comments', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 1, '2026-06-07 12:00:00+00'),
	('messages', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 1, '2026-06-07 11:05:00+00'),
	('messages', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 1, '2026-06-07 11:05:00+00'),
	('codes-per-network', '127.0.0.1', 1, '2026-06-07 12:00:00+00'),
	('codes-per-address', 'sample@example.com', 1, '2026-06-07 11:10:00+00');
INSERT INTO public.read_markers (user_id, thread_id, read_seq) VALUES
	('cef1b70c-4340-4612-8ae8-3d3457c13ec4', '0dc087fe-082d-424d-aada-514c42e50e30', 1);
INSERT INTO public.redemptions (offer_id, user_id, code, redeemed_at, used_at) VALUES
	('187e6a5a-aa32-4062-a875-2a6e565712d3', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'KWWD-P1RA-NKTX', '2026-06-07 11:00:00+00', NULL);
INSERT INTO public.registrations (event_id, user_id, status, is_invited, checked_in, queue_order, created_at, revision, draw_priority, is_walk_in, is_no_show, was_inactive_at_removal) VALUES
	('670c52dc-e93e-493a-88bc-a574f810b09d', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'going', false, false, 1, '2026-06-07 08:00:00+00', 0, NULL, false, false, false),
	('670c52dc-e93e-493a-88bc-a574f810b09d', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 'going', false, false, 2, '2026-06-07 08:00:00+00', 0, NULL, false, false, false),
	('670c52dc-e93e-493a-88bc-a574f810b09d', '48485c01-c332-420b-b6aa-d2f87691fa4c', 'going', false, false, 3, '2026-06-07 08:00:00+00', 0, NULL, false, false, false),
	('670c52dc-e93e-493a-88bc-a574f810b09d', '892409f9-3814-4aa6-8525-2075ecbd8f3d', 'going', false, false, 4, '2026-06-07 08:00:00+00', 0, NULL, false, false, false),
	('670c52dc-e93e-493a-88bc-a574f810b09d', '4df2a875-018f-41f8-945c-24a11a9f7f05', 'going', false, false, 5, '2026-06-07 08:00:00+00', 0, NULL, false, false, false),
	('670c52dc-e93e-493a-88bc-a574f810b09d', 'fba82bda-79e2-4b67-939e-c77d4cb88a8a', 'going', false, false, 6, '2026-06-07 08:00:00+00', 0, NULL, false, false, false),
	('670c52dc-e93e-493a-88bc-a574f810b09d', '713c13d4-48ad-4944-ab94-437ba899ebbf', 'waitlist', false, false, 7, '2026-06-07 08:00:00+00', 0, NULL, false, false, false),
	('0568503f-4401-4a33-8ee1-30b38ffe82e5', '48485c01-c332-420b-b6aa-d2f87691fa4c', 'going', false, false, 8, '2026-06-07 11:00:00+00', 0, NULL, false, false, false),
	('0568503f-4401-4a33-8ee1-30b38ffe82e5', '892409f9-3814-4aa6-8525-2075ecbd8f3d', 'going', false, false, 9, '2026-06-07 11:00:00+00', 0, NULL, false, false, false),
	('0568503f-4401-4a33-8ee1-30b38ffe82e5', '4df2a875-018f-41f8-945c-24a11a9f7f05', 'waitlist', false, false, 10, '2026-06-07 11:00:00+00', 0, NULL, false, false, false);
INSERT INTO public.reports (id, reporter_id, reason, details, subject_kind, subject_id, reported_user_id, text, photo_url, created_at, resolved_at) VALUES
	('c6f60600-be2d-45c7-bed2-9018b839cead', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', 'spam', '', 'post', '133186a7-07b6-4801-a622-f26107bfbe09', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'What a morning', NULL, '2026-06-07 11:00:00+00', NULL);
INSERT INTO public.series_pace_contributors (series_id, user_id) VALUES
	('de26de18-55fb-4bb8-a48a-9bf0104ea964', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec'),
	('de26de18-55fb-4bb8-a48a-9bf0104ea964', '48485c01-c332-420b-b6aa-d2f87691fa4c'),
	('de26de18-55fb-4bb8-a48a-9bf0104ea964', '4df2a875-018f-41f8-945c-24a11a9f7f05'),
	('de26de18-55fb-4bb8-a48a-9bf0104ea964', '892409f9-3814-4aa6-8525-2075ecbd8f3d'),
	('de26de18-55fb-4bb8-a48a-9bf0104ea964', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4');
INSERT INTO public.series_paces (series_id, activity, pace_sec_per_km) VALUES
	('de26de18-55fb-4bb8-a48a-9bf0104ea964', 'run', 255);
INSERT INTO public.sessions (id, user_id, created_at, last_used_at) VALUES
	('b64e87c5-15d7-469d-bd05-ca5aa18d16d8', 'b30ca219-30db-4f44-b3ff-b1e604d665ed', '2026-06-07 08:00:00+00', '2026-06-07 08:00:00+00'),
	('cdd16d01-e5c5-4586-b241-d5fdbda1250e', 'fba82bda-79e2-4b67-939e-c77d4cb88a8a', '2026-06-07 08:00:00+00', '2026-06-07 08:00:00+00'),
	('c6cf4831-f55c-4b0e-b99c-1a702e9e66db', '713c13d4-48ad-4944-ab94-437ba899ebbf', '2026-06-07 08:00:00+00', '2026-06-07 08:00:00+00'),
	('174d284f-e516-43bf-be07-7e7e9d69ea41', 'cef1b70c-4340-4612-8ae8-3d3457c13ec4', '2026-06-07 08:00:00+00', '2026-06-07 11:00:00+00'),
	('0d9995cf-b9fe-4195-97ba-755ebe7dbb1b', '48485c01-c332-420b-b6aa-d2f87691fa4c', '2026-06-07 08:00:00+00', '2026-06-07 11:00:00+00'),
	('32655164-d791-4495-a7c7-bfed23262681', '892409f9-3814-4aa6-8525-2075ecbd8f3d', '2026-06-07 08:00:00+00', '2026-06-07 11:00:00+00'),
	('63e13508-c87e-4cdd-b9fc-cb851a1ddc9e', '4df2a875-018f-41f8-945c-24a11a9f7f05', '2026-06-07 08:00:00+00', '2026-06-07 11:00:00+00'),
	('d63309e2-6161-4905-b9cf-ff5459c3c64c', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec', '2026-06-07 08:00:00+00', '2026-06-07 11:00:00+00');
INSERT INTO public.shared_routes (activity_id, lines, duration_sec, distance_m) VALUES
	('9c0c8f47-45d9-4ceb-b8bf-ea9944112c7d', '[[{"lat": 53.90486, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90522, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90558, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90594, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.9063, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90665, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90701, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90737, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90773, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90809, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90845, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90881, "lon": -1.7}, {"lat": 53.90899, "lon": -1.7}, {"lat": 53.90881, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90845, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90809, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90773, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90737, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90701, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90665, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.9063, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90594, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90558, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90522, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90486, "lon": -1.7}]]', 230, 919.9999999997823);
INSERT INTO public.shared_stretches (activity_id, lines, duration_sec, distance_m) VALUES
	('5bc00c97-d3eb-4eba-b0dd-3f6e24bdc15c', '[[{"lat": 53.90018, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90054, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.9009, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90126, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90162, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90198, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.90234, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.9027, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90306, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.90342, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90378, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.90414, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.9045, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90486, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90522, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90558, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90594, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.9063, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90665, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90701, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90737, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90773, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90809, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90845, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90881, "lon": -1.7}, {"lat": 53.90899, "lon": -1.7}, {"lat": 53.90881, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90845, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90809, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90773, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90737, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90701, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90665, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.9063, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90594, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90558, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90522, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90486, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.9045, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90414, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.90378, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90342, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.90306, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.9027, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90234, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.90198, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90162, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90126, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.9009, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90054, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90018, "lon": -1.7}]]', 490, 1960.0000000004989);
INSERT INTO public.sign_in_codes (id, address, code_hash, link_token_hash, guess_count, expires_at) OVERRIDING SYSTEM VALUE VALUES
	(2, 'sample@example.com', '8o9MPGbCZ6LTVLNvAzWymbmMpy2C7_1zuLo7oSQwMoQ', 'VwEJ_VoE8-1HdzBqW_Um_9nJv3soGXdbkpBop55u-fI', 0, '2026-06-07 11:10:00+00');
INSERT INTO public.thread_mutes (user_id, thread_id) VALUES
	('cef1b70c-4340-4612-8ae8-3d3457c13ec4', '0dc087fe-082d-424d-aada-514c42e50e30');
INSERT INTO public.threads (id, kind, last_seq, last_message_at) VALUES
	('4c51142c-b033-43a7-846b-73dfff1ab222', 'community', 0, NULL),
	('45544e05-e738-4d39-9352-a136a3a3aa8a', 'event', 0, NULL),
	('5c3dfe1a-6d69-4214-8a79-341b825745d8', 'event', 0, NULL),
	('8d28b176-70ba-4fe4-853c-3a6ebeb2bd12', 'event', 0, NULL),
	('ff55131e-6770-468c-aaec-49fbb2bdc200', 'event', 0, NULL),
	('5f3f286f-ca8b-4943-935d-7d71fc8448d8', 'event', 0, NULL),
	('0dc087fe-082d-424d-aada-514c42e50e30', 'direct', 2, '2026-06-07 11:00:00+00');
INSERT INTO public.users (id, email, phone, password_hash, display_name, photo_url, home_lat, home_lon, home_label, goals, units, shares_location, is_discoverable, receives_email, card_token, created_at, suspended_at, calendar_token) VALUES
	('cef1b70c-4340-4612-8ae8-3d3457c13ec4', 'sample@example.com', NULL, '$argon2id$v=19$m=19456,t=2,p=1$0cXl3UDrNKYs3Do7gIJrcw$PdMhhBruR2o2+5XWp2FFgpbD73zVZprOl6ZiKvOuyJo', 'Zoë O''Sample 🏃', NULL, 53.8, -1.5577, 'Leeds, United Kingdom', '{}', 'metric', true, true, true, 'a64b3fbd-9b40-4142-a649-4b8f60be65e5', '2026-06-07 08:00:00+00', NULL, '9084a16c-6ecc-4939-ac01-f1713b39b900'),
	('b30ca219-30db-4f44-b3ff-b1e604d665ed', 'b30ca219-30db-4f44-b3ff-b1e604d665ed@example.com', NULL, NULL, 'User 1', NULL, 53.8, -1.5577, 'Leeds, United Kingdom', '{}', 'metric', true, true, true, 'd3d6637d-8039-4c1a-a8fc-db1b9062800d', '2026-06-07 08:00:00+00', NULL, '15daab22-bd24-4f3b-bf9b-64560eaf32e9'),
	('21cf1ee4-f2bb-482d-aff3-5118d38c57ec', '21cf1ee4-f2bb-482d-aff3-5118d38c57ec@example.com', NULL, NULL, 'User 2', NULL, 53.8, -1.5577, 'Leeds, United Kingdom', '{}', 'metric', true, true, true, '7ff14b40-d6ae-481e-befe-d6a35d91a3de', '2026-06-07 08:00:00+00', NULL, 'f42cdbad-a797-40b4-9108-980ce5b6b98a'),
	('892409f9-3814-4aa6-8525-2075ecbd8f3d', '892409f9-3814-4aa6-8525-2075ecbd8f3d@example.com', NULL, NULL, 'User 4', NULL, 53.8, -1.5577, 'Leeds, United Kingdom', '{}', 'metric', true, true, true, 'bad82e8a-5100-4826-87da-29375ab7d4ed', '2026-06-07 08:00:00+00', NULL, '89cfbd1d-da54-4fff-8db7-2bb195bb31da'),
	('fba82bda-79e2-4b67-939e-c77d4cb88a8a', 'fba82bda-79e2-4b67-939e-c77d4cb88a8a@example.com', NULL, NULL, 'User 6', NULL, 53.8, -1.5577, 'Leeds, United Kingdom', '{}', 'metric', true, true, true, '0a030497-1e88-4f86-b58d-d5e73145664b', '2026-06-07 08:00:00+00', NULL, '131f9f45-f85c-4a23-b6f1-f97b8f0ca7e3'),
	('4df2a875-018f-41f8-945c-24a11a9f7f05', '4df2a875-018f-41f8-945c-24a11a9f7f05@example.com', NULL, NULL, 'User 5', NULL, 53.8, -1.5577, 'Leeds, United Kingdom', '{}', 'metric', true, true, true, '81db8b36-948a-4309-9693-7f681a2090d4', '2026-06-07 08:00:00+00', NULL, 'd7c0bb1f-842f-43b1-afc3-b0ea58a21752'),
	('713c13d4-48ad-4944-ab94-437ba899ebbf', '713c13d4-48ad-4944-ab94-437ba899ebbf@example.com', NULL, NULL, 'User 7', NULL, 53.8, -1.5577, 'Leeds, United Kingdom', '{}', 'metric', true, true, true, '8ed465f1-b4bc-4f99-b552-10ade614662d', '2026-06-07 08:00:00+00', NULL, '05001831-2d4f-4488-9c80-a9bc532afea9'),
	('48485c01-c332-420b-b6aa-d2f87691fa4c', '48485c01-c332-420b-b6aa-d2f87691fa4c@example.com', NULL, NULL, 'User 3', NULL, 53.8, -1.5577, 'Leeds, United Kingdom', '{}', 'metric', true, true, true, '6268cbe9-d03c-4323-addb-81a6d9e519e2', '2026-06-07 08:00:00+00', NULL, 'ed999673-a335-4269-9018-35e933c9ebae');
INSERT INTO public.weight_entries (user_id, date, kg, logged_at) VALUES
	('cef1b70c-4340-4612-8ae8-3d3457c13ec4', '2026-06-06', 70.5, '2026-06-06 07:00:00+00');
SELECT pg_catalog.setval('public.admin_actions_id_seq', 1, true);
SELECT pg_catalog.setval('public.comments_seq_seq', 1, true);
SELECT pg_catalog.setval('public.import_results_seq_seq', 1, true);
SELECT pg_catalog.setval('public.map_changes_id_seq', 6, true);
SELECT pg_catalog.setval('public.notifications_seq_seq', 7, true);
SELECT pg_catalog.setval('public.privacy_zones_id_seq', 1, true);
SELECT pg_catalog.setval('public.registration_queue_order', 10, true);
SELECT pg_catalog.setval('public.sign_in_codes_id_seq', 2, true);
ALTER TABLE ONLY public.achievements
    ADD CONSTRAINT achievements_pkey PRIMARY KEY (user_id, code);
ALTER TABLE ONLY public.activities
    ADD CONSTRAINT activities_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.activity_imports
    ADD CONSTRAINT activity_imports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.activity_links
    ADD CONSTRAINT activity_links_pkey PRIMARY KEY (activity_id);
ALTER TABLE ONLY public.activity_routes
    ADD CONSTRAINT activity_routes_pkey PRIMARY KEY (activity_id);
ALTER TABLE ONLY public.activity_sets
    ADD CONSTRAINT activity_sets_pkey PRIMARY KEY (activity_bits);
ALTER TABLE ONLY public.admin_actions
    ADD CONSTRAINT admin_actions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_pkey PRIMARY KEY (blocker_id, blocked_id);
ALTER TABLE ONLY public.cheers
    ADD CONSTRAINT cheers_pkey PRIMARY KEY (post_id, user_id);
ALTER TABLE ONLY public.comments
    ADD CONSTRAINT comments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.communities
    ADD CONSTRAINT communities_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.communities
    ADD CONSTRAINT communities_thread_id_key UNIQUE (thread_id);
ALTER TABLE ONLY public.connections
    ADD CONSTRAINT connections_pkey PRIMARY KEY (from_id, to_id);
ALTER TABLE ONLY public.direct_participants
    ADD CONSTRAINT direct_participants_pkey PRIMARY KEY (thread_id, user_id);
ALTER TABLE ONLY public.direct_participants
    ADD CONSTRAINT direct_participants_user_id_peer_id_key UNIQUE (user_id, peer_id);
ALTER TABLE ONLY public.event_series
    ADD CONSTRAINT event_series_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_thread_id_key UNIQUE (thread_id);
ALTER TABLE ONLY public.guests
    ADD CONSTRAINT guests_pkey PRIMARY KEY (event_id, id);
ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_pkey PRIMARY KEY (user_id, key);
ALTER TABLE ONLY public.import_results
    ADD CONSTRAINT import_results_pkey PRIMARY KEY (import_id, seq);
ALTER TABLE ONLY public.imported_places
    ADD CONSTRAINT imported_places_pkey PRIMARY KEY (name_key, lat, lon);
ALTER TABLE ONLY public.interests
    ADD CONSTRAINT interests_pkey PRIMARY KEY (user_id, activity);
ALTER TABLE ONLY public.invite_links
    ADD CONSTRAINT invite_links_event_id_key UNIQUE (event_id);
ALTER TABLE ONLY public.invite_links
    ADD CONSTRAINT invite_links_pkey PRIMARY KEY (token);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.map_changes
    ADD CONSTRAINT map_changes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.map_tiles
    ADD CONSTRAINT map_tiles_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.match_profiles
    ADD CONSTRAINT match_profiles_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.member_profiles
    ADD CONSTRAINT member_profiles_pkey PRIMARY KEY (community_id, user_id) INCLUDE (skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words);
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_pkey PRIMARY KEY (community_id, user_id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_thread_id_changed_seq_key UNIQUE (thread_id, changed_seq);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_thread_id_seq_key UNIQUE (thread_id, seq);
ALTER TABLE ONLY public.non_members
    ADD CONSTRAINT non_members_pkey PRIMARY KEY (user_id, community_id);
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.offers
    ADD CONSTRAINT offers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.owed_emails
    ADD CONSTRAINT owed_emails_notification_id_key UNIQUE (notification_id);
ALTER TABLE ONLY public.owed_emails
    ADD CONSTRAINT owed_emails_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_url_key UNIQUE (url);
ALTER TABLE ONLY public.posts
    ADD CONSTRAINT posts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.privacy_zones
    ADD CONSTRAINT privacy_zones_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limit_counters
    ADD CONSTRAINT rate_limit_counters_pkey PRIMARY KEY (limit_name, key);
ALTER TABLE ONLY public.read_markers
    ADD CONSTRAINT read_markers_pkey PRIMARY KEY (user_id, thread_id);
ALTER TABLE ONLY public.redemptions
    ADD CONSTRAINT redemptions_code_key UNIQUE (code);
ALTER TABLE ONLY public.redemptions
    ADD CONSTRAINT redemptions_pkey PRIMARY KEY (offer_id, user_id);
ALTER TABLE ONLY public.registrations
    ADD CONSTRAINT registrations_pkey PRIMARY KEY (event_id, user_id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.series_pace_contributors
    ADD CONSTRAINT series_pace_contributors_pkey PRIMARY KEY (series_id, user_id);
ALTER TABLE ONLY public.series_paces
    ADD CONSTRAINT series_paces_pkey PRIMARY KEY (series_id, activity);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.shared_routes
    ADD CONSTRAINT shared_routes_pkey PRIMARY KEY (activity_id);
ALTER TABLE ONLY public.shared_stretches
    ADD CONSTRAINT shared_stretches_pkey PRIMARY KEY (activity_id);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_link_token_hash_key UNIQUE (link_token_hash);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.thread_mutes
    ADD CONSTRAINT thread_mutes_pkey PRIMARY KEY (user_id, thread_id);
ALTER TABLE ONLY public.threads
    ADD CONSTRAINT threads_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_calendar_token_key UNIQUE (calendar_token);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_card_token_key UNIQUE (card_token);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_phone_key UNIQUE (phone);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.weight_entries
    ADD CONSTRAINT weight_entries_pkey PRIMARY KEY (user_id, date);
CREATE INDEX activities_by_user ON public.activities USING btree (user_id, started_at, id) INCLUDE (type, duration_sec, distance_m);
CREATE INDEX activity_imports_by_status ON public.activity_imports USING btree (status, created_at);
CREATE INDEX activity_imports_by_user ON public.activity_imports USING btree (user_id, created_at, id);
CREATE INDEX activity_links_by_registration ON public.activity_links USING btree (event_id, user_id);
CREATE INDEX blocks_by_blocked ON public.blocks USING btree (blocked_id, blocker_id);
CREATE INDEX cheers_by_user ON public.cheers USING btree (user_id);
CREATE INDEX comments_by_author ON public.comments USING btree (author_id);
CREATE INDEX comments_by_post ON public.comments USING btree (post_id, seq) INCLUDE (author_id);
CREATE INDEX communities_by_area_words ON public.communities USING gin (public.to_word_prefixes(area_label), public.to_word_prefixes(split_part(area_label, ','::text, 1))) WITH (fastupdate=off);
CREATE INDEX communities_by_name_words ON public.communities USING gin (public.to_name_prefixes(name)) WITH (fastupdate=off);
CREATE INDEX communities_by_owner ON public.communities USING btree (owner_id);
CREATE INDEX communities_by_photo ON public.communities USING btree (photo_url) WHERE (photo_url IS NOT NULL);
CREATE INDEX communities_by_point ON public.communities USING gist (point(lon, lat));
CREATE INDEX communities_by_tile ON public.communities USING btree (public.to_leaf_tile_id(lat, lon)) INCLUDE (id, lat, lon, owner_id);
CREATE INDEX connections_by_recipient ON public.connections USING btree (to_id, from_id);
CREATE INDEX direct_participants_by_peer ON public.direct_participants USING btree (peer_id);
CREATE INDEX discoverable_profiles_by_activities ON public.match_profiles USING btree (activity_bits, lat, lon) INCLUDE (user_id, skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words) WHERE is_discoverable;
CREATE INDEX discoverable_profiles_by_home ON public.match_profiles USING btree (lat, lon) INCLUDE (user_id, skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words) WHERE is_discoverable;
CREATE INDEX discoverable_profiles_by_text ON public.match_profiles USING gin (((public.to_word_prefixes((name_words || area_words), 1) || goals))) WITH (fastupdate=off) WHERE is_discoverable;
CREATE INDEX events_awaiting_completion ON public.events USING btree (end_at) WHERE (status = 'published'::public.event_status);
CREATE INDEX events_by_community ON public.events USING btree (community_id, end_at) WHERE (community_id IS NOT NULL);
CREATE INDEX events_by_host ON public.events USING btree (host_id, end_at);
CREATE INDEX events_by_photo ON public.events USING btree (photo_url) WHERE (photo_url IS NOT NULL);
CREATE INDEX events_by_series ON public.events USING btree (series_id, start_at) WHERE (series_id IS NOT NULL);
CREATE INDEX idempotency_keys_by_age ON public.idempotency_keys USING btree (created_at);
CREATE INDEX import_results_by_activity ON public.import_results USING btree (activity_id);
CREATE INDEX imported_places_by_point ON public.imported_places USING gist (point(lon, lat));
CREATE INDEX imported_places_by_words ON public.imported_places USING gin (public.to_word_prefixes(label), public.to_word_prefixes(split_part(label, ','::text, 1)));
CREATE INDEX invitations_by_user ON public.registrations USING btree (user_id) INCLUDE (event_id, status) WHERE is_invited;
CREATE INDEX map_tiles_by_expiry ON public.map_tiles USING btree (expires_at);
CREATE INDEX memberships_by_user ON public.memberships USING btree (user_id, community_id) INCLUDE (role, joined_at);
CREATE INDEX memberships_in_list_order ON public.memberships USING btree (community_id, role, joined_at, user_id);
CREATE INDEX messages_by_photo ON public.messages USING btree (photo_url) WHERE (photo_url IS NOT NULL);
CREATE INDEX messages_by_sender ON public.messages USING btree (sender_id);
CREATE INDEX no_shows_by_user ON public.registrations USING btree (user_id) INCLUDE (event_id) WHERE is_no_show;
CREATE INDEX non_members_in_list_order ON public.non_members USING btree (community_id, standing, created_at, user_id);
CREATE INDEX notifications_by_actor ON public.notifications USING btree (actor_id) WHERE (actor_id IS NOT NULL);
CREATE INDEX notifications_by_user ON public.notifications USING btree (user_id, seq);
CREATE UNIQUE INDEX notifications_of_direct_messages ON public.notifications USING btree (user_id, actor_id) WHERE (kind = 'direct-message'::text);
CREATE INDEX notifications_unread ON public.notifications USING btree (user_id, seq) WHERE (NOT is_read);
CREATE INDEX offers_by_end ON public.offers USING btree (valid_to, id);
CREATE INDEX other_events_by_place_words ON public.events USING gin (public.to_word_prefixes(place_label), public.to_word_prefixes(split_part(place_label, ','::text, 1))) WITH (fastupdate=off) WHERE (status <> 'published'::public.event_status);
CREATE INDEX owed_emails_by_due_time ON public.owed_emails USING btree (next_attempt_at);
CREATE INDEX photos_by_check_time ON public.photos USING btree (check_at);
CREATE INDEX photos_by_owner ON public.photos USING btree (owner_id);
CREATE INDEX posts_by_activity ON public.posts USING btree (activity_id) WHERE (activity_id IS NOT NULL);
CREATE INDEX posts_by_author ON public.posts USING btree (author_id, created_at, id) INCLUDE (audience, community_id);
CREATE INDEX posts_by_community ON public.posts USING btree (community_id, created_at, id) INCLUDE (audience, author_id) WHERE (community_id IS NOT NULL);
CREATE INDEX posts_by_event ON public.posts USING btree (event_id, created_at, id) WHERE (event_id IS NOT NULL);
CREATE INDEX posts_by_photo ON public.posts USING btree (photo_url) WHERE (photo_url IS NOT NULL);
CREATE INDEX privacy_zones_by_user ON public.privacy_zones USING btree (user_id, id);
CREATE INDEX public_events_by_tier ON public.events USING btree (cell, activity, level, start_at, id) INCLUDE (unit_x, unit_y, unit_z, end_at, host_id, community_id, series_id, status, visibility) WHERE ((status = 'published'::public.event_status) AND (visibility = 'public'::public.event_visibility));
CREATE INDEX published_events_by_point ON public.events USING gist (point(lon, lat)) INCLUDE (id, lat, lon, start_at, end_at, host_id, community_id, series_id, status, visibility) WHERE (status = 'published'::public.event_status);
CREATE INDEX published_events_by_series ON public.events USING btree (series_id, start_at, id) WHERE ((status = 'published'::public.event_status) AND (series_id IS NOT NULL));
CREATE INDEX published_events_by_start ON public.events USING btree (start_at, id) INCLUDE (lat, lon, end_at, host_id, community_id, series_id, status, visibility, title) WHERE (status = 'published'::public.event_status);
CREATE INDEX published_events_by_tile ON public.events USING btree (public.to_leaf_tile_id(lat, lon)) INCLUDE (id, lat, lon, end_at, host_id, community_id, series_id, status, visibility) WHERE (status = 'published'::public.event_status);
CREATE INDEX published_events_by_title_words ON public.events USING gin (public.to_name_prefixes(title), (ARRAY[cell])) WITH (fastupdate=off) WHERE (status = 'published'::public.event_status);
CREATE INDEX rate_limit_counters_by_window_end ON public.rate_limit_counters USING btree (window_ends_at);
CREATE INDEX read_markers_by_thread ON public.read_markers USING btree (thread_id);
CREATE INDEX redemptions_by_user ON public.redemptions USING btree (user_id);
CREATE INDEX registrations_awaiting_draw ON public.registrations USING btree (event_id) WHERE (status = 'entered'::public.registration_status);
CREATE INDEX registrations_by_user ON public.registrations USING btree (user_id, status) INCLUDE (event_id);
CREATE INDEX registrations_checked_in ON public.registrations USING btree (event_id) WHERE checked_in;
CREATE INDEX registrations_in_queue_order ON public.registrations USING btree (event_id, status, queue_order) INCLUDE (user_id);
CREATE INDEX reports_by_age ON public.reports USING btree (created_at);
CREATE INDEX reports_by_photo ON public.reports USING btree (photo_url) WHERE (photo_url IS NOT NULL);
CREATE INDEX reports_by_reported_user ON public.reports USING btree (reported_user_id);
CREATE INDEX reports_by_reporter ON public.reports USING btree (reporter_id);
CREATE INDEX sampled_events_by_place_words ON public.events USING gin (public.to_word_prefixes(place_label), public.to_word_prefixes(split_part(place_label, ','::text, 1))) WITH (fastupdate=off) WHERE ((status = 'published'::public.event_status) AND public.is_in_sample(id));
CREATE INDEX series_pace_contributors_by_user ON public.series_pace_contributors USING btree (user_id);
CREATE INDEX sessions_by_last_use ON public.sessions USING btree (last_used_at);
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
CREATE INDEX sign_in_codes_by_address ON public.sign_in_codes USING btree (address, id);
CREATE INDEX sign_in_codes_by_expiry ON public.sign_in_codes USING btree (expires_at);
CREATE INDEX thread_mutes_by_thread ON public.thread_mutes USING btree (thread_id);
CREATE INDEX unsampled_events_by_place_words ON public.events USING gin (public.to_word_prefixes(place_label), public.to_word_prefixes(split_part(place_label, ','::text, 1))) WITH (fastupdate=off) WHERE ((status = 'published'::public.event_status) AND (NOT public.is_in_sample(id)));
CREATE INDEX updates_by_community ON public.posts USING btree (community_id, created_at, id) WHERE (kind = 'update'::public.post_kind);
CREATE INDEX user_summaries ON public.users USING btree (id) INCLUDE (display_name, photo_url, is_discoverable);
CREATE INDEX users_by_photo ON public.users USING btree (photo_url) WHERE (photo_url IS NOT NULL);
CREATE TRIGGER communities_map_change AFTER INSERT OR DELETE OR UPDATE ON public.communities FOR EACH ROW EXECUTE FUNCTION public.record_community_map_change();
CREATE TRIGGER events_map_change AFTER INSERT OR DELETE OR UPDATE ON public.events FOR EACH ROW EXECUTE FUNCTION public.record_event_map_change();
CREATE TRIGGER events_revision BEFORE UPDATE ON public.events FOR EACH ROW WHEN (((((((((old.title IS DISTINCT FROM new.title) OR (old.description IS DISTINCT FROM new.description)) OR (old.start_at IS DISTINCT FROM new.start_at)) OR (old.end_at IS DISTINCT FROM new.end_at)) OR (old.lat IS DISTINCT FROM new.lat)) OR (old.lon IS DISTINCT FROM new.lon)) OR (old.place_label IS DISTINCT FROM new.place_label)) OR ((old.status = 'cancelled'::public.event_status) IS DISTINCT FROM (new.status = 'cancelled'::public.event_status)))) EXECUTE FUNCTION public.increment_revision();
CREATE TRIGGER match_profiles_activity_sets AFTER INSERT ON public.match_profiles REFERENCING NEW TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION public.record_activity_sets();
CREATE TRIGGER match_profiles_deleted AFTER DELETE ON public.match_profiles REFERENCING OLD TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION public.refresh_member_profiles();
CREATE TRIGGER match_profiles_inserted AFTER INSERT ON public.match_profiles REFERENCING NEW TABLE AS changed_rows FOR EACH STATEMENT EXECUTE FUNCTION public.refresh_member_profiles();
CREATE TRIGGER memberships_inserted AFTER INSERT ON public.memberships REFERENCING NEW TABLE AS new_memberships FOR EACH STATEMENT EXECUTE FUNCTION public.add_member_profiles();
CREATE TRIGGER registrations_revision BEFORE UPDATE OF status ON public.registrations FOR EACH ROW WHEN ((old.status <> new.status)) EXECUTE FUNCTION public.increment_revision();
ALTER TABLE ONLY public.achievements
    ADD CONSTRAINT achievements_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.activities
    ADD CONSTRAINT activities_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.activity_imports
    ADD CONSTRAINT activity_imports_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.activity_links
    ADD CONSTRAINT activity_links_activity_id_fkey FOREIGN KEY (activity_id) REFERENCES public.activities(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.activity_links
    ADD CONSTRAINT activity_links_event_id_user_id_fkey FOREIGN KEY (event_id, user_id) REFERENCES public.registrations(event_id, user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.activity_routes
    ADD CONSTRAINT activity_routes_activity_id_fkey FOREIGN KEY (activity_id) REFERENCES public.activities(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocked_id_fkey FOREIGN KEY (blocked_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_blocker_id_fkey FOREIGN KEY (blocker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.cheers
    ADD CONSTRAINT cheers_post_id_fkey FOREIGN KEY (post_id) REFERENCES public.posts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.cheers
    ADD CONSTRAINT cheers_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.comments
    ADD CONSTRAINT comments_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.comments
    ADD CONSTRAINT comments_post_id_fkey FOREIGN KEY (post_id) REFERENCES public.posts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.communities
    ADD CONSTRAINT communities_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.communities
    ADD CONSTRAINT communities_photo_url_fkey FOREIGN KEY (photo_url) REFERENCES public.photos(url) ON DELETE SET NULL;
ALTER TABLE ONLY public.communities
    ADD CONSTRAINT communities_thread_id_fkey FOREIGN KEY (thread_id) REFERENCES public.threads(id);
ALTER TABLE ONLY public.connections
    ADD CONSTRAINT connections_from_id_fkey FOREIGN KEY (from_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.connections
    ADD CONSTRAINT connections_to_id_fkey FOREIGN KEY (to_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.direct_participants
    ADD CONSTRAINT direct_participants_peer_id_fkey FOREIGN KEY (peer_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.direct_participants
    ADD CONSTRAINT direct_participants_thread_id_fkey FOREIGN KEY (thread_id) REFERENCES public.threads(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.direct_participants
    ADD CONSTRAINT direct_participants_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_community_id_fkey FOREIGN KEY (community_id) REFERENCES public.communities(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_host_id_fkey FOREIGN KEY (host_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_photo_url_fkey FOREIGN KEY (photo_url) REFERENCES public.photos(url) ON DELETE SET NULL;
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_series_id_fkey FOREIGN KEY (series_id) REFERENCES public.event_series(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_thread_id_fkey FOREIGN KEY (thread_id) REFERENCES public.threads(id);
ALTER TABLE ONLY public.guests
    ADD CONSTRAINT guests_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.idempotency_keys
    ADD CONSTRAINT idempotency_keys_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.import_results
    ADD CONSTRAINT import_results_activity_id_fkey FOREIGN KEY (activity_id) REFERENCES public.activities(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.import_results
    ADD CONSTRAINT import_results_import_id_fkey FOREIGN KEY (import_id) REFERENCES public.activity_imports(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.interests
    ADD CONSTRAINT interests_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invite_links
    ADD CONSTRAINT invite_links_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.match_profiles
    ADD CONSTRAINT match_profiles_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.member_profiles
    ADD CONSTRAINT member_profiles_community_id_user_id_fkey FOREIGN KEY (community_id, user_id) REFERENCES public.memberships(community_id, user_id) ON DELETE CASCADE;
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_community_id_fkey FOREIGN KEY (community_id) REFERENCES public.communities(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.memberships
    ADD CONSTRAINT memberships_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_photo_url_fkey FOREIGN KEY (photo_url) REFERENCES public.photos(url) ON DELETE SET NULL;
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_sender_id_fkey FOREIGN KEY (sender_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_thread_id_fkey FOREIGN KEY (thread_id) REFERENCES public.threads(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.non_members
    ADD CONSTRAINT non_members_community_id_fkey FOREIGN KEY (community_id) REFERENCES public.communities(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.non_members
    ADD CONSTRAINT non_members_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_actor_id_fkey FOREIGN KEY (actor_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.notifications
    ADD CONSTRAINT notifications_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.owed_emails
    ADD CONSTRAINT owed_emails_notification_id_fkey FOREIGN KEY (notification_id) REFERENCES public.notifications(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.photos
    ADD CONSTRAINT photos_owner_id_fkey FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.posts
    ADD CONSTRAINT posts_activity_id_fkey FOREIGN KEY (activity_id) REFERENCES public.activities(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.posts
    ADD CONSTRAINT posts_author_id_fkey FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.posts
    ADD CONSTRAINT posts_community_id_fkey FOREIGN KEY (community_id) REFERENCES public.communities(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.posts
    ADD CONSTRAINT posts_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.posts
    ADD CONSTRAINT posts_photo_url_fkey FOREIGN KEY (photo_url) REFERENCES public.photos(url) ON DELETE SET NULL;
ALTER TABLE ONLY public.privacy_zones
    ADD CONSTRAINT privacy_zones_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.read_markers
    ADD CONSTRAINT read_markers_thread_id_fkey FOREIGN KEY (thread_id) REFERENCES public.threads(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.read_markers
    ADD CONSTRAINT read_markers_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.redemptions
    ADD CONSTRAINT redemptions_offer_id_fkey FOREIGN KEY (offer_id) REFERENCES public.offers(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.redemptions
    ADD CONSTRAINT redemptions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.registrations
    ADD CONSTRAINT registrations_event_id_fkey FOREIGN KEY (event_id) REFERENCES public.events(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.registrations
    ADD CONSTRAINT registrations_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_photo_url_fkey FOREIGN KEY (photo_url) REFERENCES public.photos(url) ON DELETE SET NULL;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reported_user_id_fkey FOREIGN KEY (reported_user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_fkey FOREIGN KEY (reporter_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.series_pace_contributors
    ADD CONSTRAINT series_pace_contributors_series_id_fkey FOREIGN KEY (series_id) REFERENCES public.event_series(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.series_pace_contributors
    ADD CONSTRAINT series_pace_contributors_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.series_paces
    ADD CONSTRAINT series_paces_series_id_fkey FOREIGN KEY (series_id) REFERENCES public.event_series(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.shared_routes
    ADD CONSTRAINT shared_routes_activity_id_fkey FOREIGN KEY (activity_id) REFERENCES public.activities(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.shared_stretches
    ADD CONSTRAINT shared_stretches_activity_id_fkey FOREIGN KEY (activity_id) REFERENCES public.activities(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.thread_mutes
    ADD CONSTRAINT thread_mutes_thread_id_fkey FOREIGN KEY (thread_id) REFERENCES public.threads(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.thread_mutes
    ADD CONSTRAINT thread_mutes_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_photo_url_fkey FOREIGN KEY (photo_url) REFERENCES public.photos(url) ON DELETE SET NULL;
ALTER TABLE ONLY public.weight_entries
    ADD CONSTRAINT weight_entries_user_id_fkey FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
