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
CREATE FUNCTION public.increment_revision() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  new.revision = old.revision + 1;
  return new;
end
$$;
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
    area_name text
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
	('9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'first-hosted-event', '2026-06-07 08:00:00+00', false),
	('9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'first-activity', '2026-06-07 11:00:00+00', false),
	('fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 'first-activity', '2026-06-07 11:00:00+00', false),
	('0adfe9f8-a892-40a1-97c1-fbe3d9507146', 'first-activity', '2026-06-07 11:00:00+00', false),
	('9d4bae95-6502-4f3f-bc92-a48e03049ccf', 'first-activity', '2026-06-07 11:00:00+00', false),
	('17831e3b-1195-4e73-8e17-790571d8e7be', 'first-activity', '2026-06-07 11:00:00+00', false);
INSERT INTO public.activities (id, user_id, type, started_at, duration_sec, distance_m, notes, manual, outline, elapsed_sec, elevation_gain_m, average_heart_rate_bpm, max_heart_rate_bpm, best_times, created_at) VALUES
	('01d4ac22-2e12-4153-8e24-1f884009634c', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'run', '2026-06-07 09:00:00+00', 500, 2000.0000000002833, '', false, '[[{"lat": 53.9, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90899, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.9, "lon": -1.7}]]', 500, NULL, NULL, NULL, '[{"distanceM": 1000, "durationSec": 250}]', '2026-06-07 11:00:00+00'),
	('3473b7d5-d275-4ca2-9dc7-394859c7f0f1', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 'run', '2026-06-07 09:00:00+00', 500, 2000.0000000002833, '', false, '[[{"lat": 53.9, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90899, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.9, "lon": -1.7}]]', 500, NULL, NULL, NULL, '[{"distanceM": 1000, "durationSec": 250}]', '2026-06-07 11:00:00+00'),
	('a79e018a-11c3-441e-8e8e-b08fc8eb1270', '0adfe9f8-a892-40a1-97c1-fbe3d9507146', 'run', '2026-06-07 09:00:00+00', 500, 2000.0000000002833, '', false, '[[{"lat": 53.9, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90899, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.9, "lon": -1.7}]]', 500, NULL, NULL, NULL, '[{"distanceM": 1000, "durationSec": 250}]', '2026-06-07 11:00:00+00'),
	('05358c94-3155-48be-a00d-e0547c22cf4c', '9d4bae95-6502-4f3f-bc92-a48e03049ccf', 'run', '2026-06-07 09:00:00+00', 500, 2000.0000000002833, '', false, '[[{"lat": 53.9, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90899, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.9, "lon": -1.7}]]', 500, NULL, NULL, NULL, '[{"distanceM": 1000, "durationSec": 250}]', '2026-06-07 11:00:00+00'),
	('a8d2631e-c65e-44fb-97a7-deedbe38871b', '17831e3b-1195-4e73-8e17-790571d8e7be', 'run', '2026-06-07 09:00:00+00', 500, 2000.0000000002833, '', false, '[[{"lat": 53.9, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90899, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.9, "lon": -1.7}]]', 500, NULL, NULL, NULL, '[{"distanceM": 1000, "durationSec": 250}]', '2026-06-07 11:00:00+00'),
	('a8a0d607-82f4-44f7-ba23-4a263179cee0', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'run', '2026-06-01 08:00:00+00', 45, 179.99999999981986, '', false, '[[{"lat": 53.9, "lon": -1.7}, {"lat": 53.90018, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90054, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.9009, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90126, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90162, "lon": -1.7}]]', 45, 0, 150, 169, '[]', '2026-06-07 11:00:00+00'),
	('64c5dd12-4dc3-456c-a556-391539354f29', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'run', '2026-06-06 08:00:00+00', 500, 2000.0000000002833, '', false, '[[{"lat": 53.9, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90899, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.9, "lon": -1.7}]]', 500, NULL, NULL, NULL, '[{"distanceM": 1000, "durationSec": 250}]', '2026-06-07 11:00:00+00'),
	('f84e21de-6af0-4856-b56e-41757187e0b3', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'run', '2026-06-02 08:00:00+00', 1800, 0, '', true, '[]', 0, NULL, NULL, NULL, '[]', '2026-06-07 11:00:00+00');
INSERT INTO public.activity_imports (id, user_id, file_name, status, total_count, processed_count, saved_count, skipped_count, failed_count, lease_ends_at, attempt_count, created_at) VALUES
	('ffd5a0a5-81e1-4aa0-a055-fac87f531c7c', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'monday.gpx', 'done', 1, 1, 1, 0, 0, '2026-06-07 11:02:00+00', 0, '2026-06-07 11:00:00+00');
INSERT INTO public.activity_links (activity_id, event_id, user_id, pace_sec_per_km, is_reviewed) VALUES
	('01d4ac22-2e12-4153-8e24-1f884009634c', 'b1bf2e7b-9152-4644-9add-0dd2428bb862', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 249.99999999993636, false),
	('3473b7d5-d275-4ca2-9dc7-394859c7f0f1', 'b1bf2e7b-9152-4644-9add-0dd2428bb862', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 249.99999999993636, false),
	('a79e018a-11c3-441e-8e8e-b08fc8eb1270', 'b1bf2e7b-9152-4644-9add-0dd2428bb862', '0adfe9f8-a892-40a1-97c1-fbe3d9507146', 249.99999999993636, false),
	('05358c94-3155-48be-a00d-e0547c22cf4c', 'b1bf2e7b-9152-4644-9add-0dd2428bb862', '9d4bae95-6502-4f3f-bc92-a48e03049ccf', 249.99999999993636, false),
	('a8d2631e-c65e-44fb-97a7-deedbe38871b', 'b1bf2e7b-9152-4644-9add-0dd2428bb862', '17831e3b-1195-4e73-8e17-790571d8e7be', 249.99999999993636, false);
INSERT INTO public.activity_routes (activity_id, points, filter_type, untrimmed_ends) VALUES
	('01d4ac22-2e12-4153-8e24-1f884009634c', '[{"t": 1780822800000, "lat": 53.9, "lon": -1.7, "accuracy": 5}, {"t": 1780822805000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780822810000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780822815000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780822820000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780822825000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780822830000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780822835000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780822840000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780822845000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780822850000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780822855000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780822860000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780822865000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780822870000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780822875000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780822880000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780822885000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780822890000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780822895000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780822900000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780822905000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780822910000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780822915000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780822920000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780822925000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780822930000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780822935000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780822940000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780822945000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780822950000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780822955000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780822960000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780822965000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780822970000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780822975000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780822980000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780822985000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780822990000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780822995000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823000000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823005000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823010000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823015000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823020000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823025000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823030000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823035000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823040000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823045000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823050000, "lat": 53.90899321605919, "lon": -1.7, "accuracy": 5}, {"t": 1780823055000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823060000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823065000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823070000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823075000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823080000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823085000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823090000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823095000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823100000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823105000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823110000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780823115000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780823120000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780823125000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780823130000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780823135000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780823140000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780823145000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780823150000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780823155000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780823160000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780823165000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780823170000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780823175000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780823180000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780823185000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780823190000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780823195000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780823200000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780823205000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780823210000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780823215000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780823220000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780823225000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780823230000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780823235000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780823240000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780823245000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780823250000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780823255000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780823260000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780823265000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780823270000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780823275000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780823280000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780823285000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780823290000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780823295000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780823300000, "lat": 53.9, "lon": -1.7, "accuracy": 5}]', 'run', NULL),
	('3473b7d5-d275-4ca2-9dc7-394859c7f0f1', '[{"t": 1780822800000, "lat": 53.9, "lon": -1.7, "accuracy": 5}, {"t": 1780822805000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780822810000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780822815000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780822820000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780822825000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780822830000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780822835000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780822840000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780822845000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780822850000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780822855000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780822860000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780822865000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780822870000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780822875000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780822880000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780822885000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780822890000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780822895000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780822900000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780822905000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780822910000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780822915000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780822920000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780822925000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780822930000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780822935000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780822940000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780822945000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780822950000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780822955000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780822960000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780822965000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780822970000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780822975000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780822980000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780822985000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780822990000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780822995000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823000000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823005000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823010000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823015000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823020000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823025000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823030000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823035000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823040000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823045000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823050000, "lat": 53.90899321605919, "lon": -1.7, "accuracy": 5}, {"t": 1780823055000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823060000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823065000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823070000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823075000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823080000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823085000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823090000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823095000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823100000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823105000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823110000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780823115000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780823120000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780823125000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780823130000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780823135000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780823140000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780823145000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780823150000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780823155000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780823160000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780823165000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780823170000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780823175000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780823180000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780823185000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780823190000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780823195000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780823200000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780823205000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780823210000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780823215000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780823220000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780823225000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780823230000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780823235000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780823240000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780823245000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780823250000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780823255000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780823260000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780823265000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780823270000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780823275000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780823280000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780823285000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780823290000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780823295000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780823300000, "lat": 53.9, "lon": -1.7, "accuracy": 5}]', 'run', NULL),
	('a79e018a-11c3-441e-8e8e-b08fc8eb1270', '[{"t": 1780822800000, "lat": 53.9, "lon": -1.7, "accuracy": 5}, {"t": 1780822805000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780822810000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780822815000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780822820000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780822825000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780822830000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780822835000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780822840000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780822845000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780822850000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780822855000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780822860000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780822865000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780822870000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780822875000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780822880000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780822885000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780822890000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780822895000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780822900000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780822905000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780822910000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780822915000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780822920000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780822925000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780822930000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780822935000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780822940000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780822945000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780822950000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780822955000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780822960000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780822965000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780822970000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780822975000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780822980000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780822985000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780822990000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780822995000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823000000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823005000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823010000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823015000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823020000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823025000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823030000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823035000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823040000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823045000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823050000, "lat": 53.90899321605919, "lon": -1.7, "accuracy": 5}, {"t": 1780823055000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823060000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823065000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823070000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823075000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823080000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823085000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823090000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823095000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823100000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823105000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823110000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780823115000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780823120000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780823125000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780823130000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780823135000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780823140000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780823145000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780823150000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780823155000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780823160000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780823165000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780823170000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780823175000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780823180000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780823185000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780823190000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780823195000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780823200000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780823205000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780823210000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780823215000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780823220000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780823225000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780823230000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780823235000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780823240000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780823245000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780823250000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780823255000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780823260000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780823265000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780823270000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780823275000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780823280000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780823285000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780823290000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780823295000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780823300000, "lat": 53.9, "lon": -1.7, "accuracy": 5}]', 'run', NULL),
	('05358c94-3155-48be-a00d-e0547c22cf4c', '[{"t": 1780822800000, "lat": 53.9, "lon": -1.7, "accuracy": 5}, {"t": 1780822805000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780822810000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780822815000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780822820000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780822825000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780822830000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780822835000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780822840000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780822845000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780822850000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780822855000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780822860000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780822865000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780822870000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780822875000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780822880000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780822885000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780822890000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780822895000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780822900000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780822905000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780822910000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780822915000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780822920000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780822925000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780822930000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780822935000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780822940000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780822945000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780822950000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780822955000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780822960000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780822965000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780822970000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780822975000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780822980000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780822985000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780822990000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780822995000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823000000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823005000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823010000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823015000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823020000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823025000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823030000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823035000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823040000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823045000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823050000, "lat": 53.90899321605919, "lon": -1.7, "accuracy": 5}, {"t": 1780823055000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823060000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823065000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823070000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823075000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823080000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823085000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823090000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823095000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823100000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823105000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823110000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780823115000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780823120000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780823125000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780823130000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780823135000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780823140000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780823145000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780823150000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780823155000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780823160000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780823165000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780823170000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780823175000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780823180000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780823185000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780823190000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780823195000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780823200000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780823205000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780823210000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780823215000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780823220000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780823225000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780823230000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780823235000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780823240000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780823245000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780823250000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780823255000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780823260000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780823265000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780823270000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780823275000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780823280000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780823285000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780823290000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780823295000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780823300000, "lat": 53.9, "lon": -1.7, "accuracy": 5}]', 'run', NULL),
	('a8d2631e-c65e-44fb-97a7-deedbe38871b', '[{"t": 1780822800000, "lat": 53.9, "lon": -1.7, "accuracy": 5}, {"t": 1780822805000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780822810000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780822815000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780822820000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780822825000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780822830000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780822835000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780822840000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780822845000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780822850000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780822855000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780822860000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780822865000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780822870000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780822875000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780822880000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780822885000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780822890000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780822895000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780822900000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780822905000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780822910000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780822915000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780822920000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780822925000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780822930000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780822935000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780822940000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780822945000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780822950000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780822955000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780822960000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780822965000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780822970000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780822975000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780822980000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780822985000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780822990000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780822995000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823000000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823005000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823010000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823015000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823020000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823025000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823030000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823035000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823040000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823045000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823050000, "lat": 53.90899321605919, "lon": -1.7, "accuracy": 5}, {"t": 1780823055000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780823060000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780823065000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780823070000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780823075000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780823080000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780823085000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780823090000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780823095000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780823100000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780823105000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780823110000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780823115000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780823120000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780823125000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780823130000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780823135000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780823140000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780823145000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780823150000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780823155000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780823160000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780823165000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780823170000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780823175000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780823180000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780823185000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780823190000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780823195000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780823200000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780823205000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780823210000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780823215000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780823220000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780823225000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780823230000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780823235000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780823240000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780823245000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780823250000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780823255000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780823260000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780823265000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780823270000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780823275000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780823280000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780823285000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780823290000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780823295000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780823300000, "lat": 53.9, "lon": -1.7, "accuracy": 5}]', 'run', NULL),
	('a8a0d607-82f4-44f7-ba23-4a263179cee0', '[{"t": 1780300800000, "lat": 53.9, "lon": -1.7, "segment": 0, "elevationM": 100, "heartRateBpm": 130}, {"t": 1780300805000, "lat": 53.90017986432118, "lon": -1.7, "segment": 0, "elevationM": 107.01866670643065, "heartRateBpm": 135}, {"t": 1780300810000, "lat": 53.900359728642364, "lon": -1.7, "segment": 0, "elevationM": 124.79055466999208, "heartRateBpm": 147}, {"t": 1780300815000, "lat": 53.90053959296355, "lon": -1.7, "segment": 0, "elevationM": 145, "heartRateBpm": 160}, {"t": 1780300820000, "lat": 53.90071945728474, "lon": -1.7, "segment": 0, "elevationM": 158.19077862357724, "heartRateBpm": 169}, {"t": 1780300825000, "lat": 53.90089932160592, "lon": -1.7, "segment": 0, "elevationM": 158.19077862357724, "heartRateBpm": 169}, {"t": 1780300830000, "lat": 53.9010791859271, "lon": -1.7, "segment": 0, "elevationM": 145, "heartRateBpm": 160}, {"t": 1780300835000, "lat": 53.901259050248285, "lon": -1.7, "segment": 0, "elevationM": 124.7905546699921, "heartRateBpm": 147}, {"t": 1780300840000, "lat": 53.90143891456947, "lon": -1.7, "segment": 0, "elevationM": 107.01866670643066, "heartRateBpm": 135}, {"t": 1780300845000, "lat": 53.90161877889065, "lon": -1.7, "segment": 0, "elevationM": 100, "heartRateBpm": 130}]', NULL, NULL),
	('64c5dd12-4dc3-456c-a556-391539354f29', '[{"t": 1780732800000, "lat": 53.9, "lon": -1.7, "accuracy": 5}, {"t": 1780732805000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780732810000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780732815000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780732820000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780732825000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780732830000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780732835000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780732840000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780732845000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780732850000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780732855000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780732860000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780732865000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780732870000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780732875000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780732880000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780732885000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780732890000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780732895000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780732900000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780732905000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780732910000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780732915000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780732920000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780732925000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780732930000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780732935000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780732940000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780732945000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780732950000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780732955000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780732960000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780732965000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780732970000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780732975000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780732980000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780732985000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780732990000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780732995000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780733000000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780733005000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780733010000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780733015000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780733020000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780733025000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780733030000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780733035000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780733040000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780733045000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780733050000, "lat": 53.90899321605919, "lon": -1.7, "accuracy": 5}, {"t": 1780733055000, "lat": 53.908813351738004, "lon": -1.7, "accuracy": 5}, {"t": 1780733060000, "lat": 53.90863348741682, "lon": -1.7, "accuracy": 5}, {"t": 1780733065000, "lat": 53.90845362309563, "lon": -1.7, "accuracy": 5}, {"t": 1780733070000, "lat": 53.90827375877445, "lon": -1.7, "accuracy": 5}, {"t": 1780733075000, "lat": 53.908093894453266, "lon": -1.7, "accuracy": 5}, {"t": 1780733080000, "lat": 53.90791403013208, "lon": -1.7, "accuracy": 5}, {"t": 1780733085000, "lat": 53.9077341658109, "lon": -1.7, "accuracy": 5}, {"t": 1780733090000, "lat": 53.90755430148972, "lon": -1.7, "accuracy": 5}, {"t": 1780733095000, "lat": 53.907374437168535, "lon": -1.7, "accuracy": 5}, {"t": 1780733100000, "lat": 53.907194572847345, "lon": -1.7, "accuracy": 5}, {"t": 1780733105000, "lat": 53.90701470852616, "lon": -1.7, "accuracy": 5}, {"t": 1780733110000, "lat": 53.90683484420498, "lon": -1.7, "accuracy": 5}, {"t": 1780733115000, "lat": 53.9066549798838, "lon": -1.7, "accuracy": 5}, {"t": 1780733120000, "lat": 53.906475115562614, "lon": -1.7, "accuracy": 5}, {"t": 1780733125000, "lat": 53.90629525124143, "lon": -1.7, "accuracy": 5}, {"t": 1780733130000, "lat": 53.90611538692025, "lon": -1.7, "accuracy": 5}, {"t": 1780733135000, "lat": 53.905935522599066, "lon": -1.7, "accuracy": 5}, {"t": 1780733140000, "lat": 53.905755658277876, "lon": -1.7, "accuracy": 5}, {"t": 1780733145000, "lat": 53.90557579395669, "lon": -1.7, "accuracy": 5}, {"t": 1780733150000, "lat": 53.90539592963551, "lon": -1.7, "accuracy": 5}, {"t": 1780733155000, "lat": 53.90521606531433, "lon": -1.7, "accuracy": 5}, {"t": 1780733160000, "lat": 53.905036200993145, "lon": -1.7, "accuracy": 5}, {"t": 1780733165000, "lat": 53.90485633667196, "lon": -1.7, "accuracy": 5}, {"t": 1780733170000, "lat": 53.90467647235078, "lon": -1.7, "accuracy": 5}, {"t": 1780733175000, "lat": 53.90449660802959, "lon": -1.7, "accuracy": 5}, {"t": 1780733180000, "lat": 53.90431674370841, "lon": -1.7, "accuracy": 5}, {"t": 1780733185000, "lat": 53.904136879387224, "lon": -1.7, "accuracy": 5}, {"t": 1780733190000, "lat": 53.90395701506604, "lon": -1.7, "accuracy": 5}, {"t": 1780733195000, "lat": 53.90377715074486, "lon": -1.7, "accuracy": 5}, {"t": 1780733200000, "lat": 53.903597286423675, "lon": -1.7, "accuracy": 5}, {"t": 1780733205000, "lat": 53.90341742210249, "lon": -1.7, "accuracy": 5}, {"t": 1780733210000, "lat": 53.9032375577813, "lon": -1.7, "accuracy": 5}, {"t": 1780733215000, "lat": 53.90305769346012, "lon": -1.7, "accuracy": 5}, {"t": 1780733220000, "lat": 53.90287782913894, "lon": -1.7, "accuracy": 5}, {"t": 1780733225000, "lat": 53.902697964817754, "lon": -1.7, "accuracy": 5}, {"t": 1780733230000, "lat": 53.90251810049657, "lon": -1.7, "accuracy": 5}, {"t": 1780733235000, "lat": 53.90233823617539, "lon": -1.7, "accuracy": 5}, {"t": 1780733240000, "lat": 53.902158371854206, "lon": -1.7, "accuracy": 5}, {"t": 1780733245000, "lat": 53.90197850753302, "lon": -1.7, "accuracy": 5}, {"t": 1780733250000, "lat": 53.90179864321183, "lon": -1.7, "accuracy": 5}, {"t": 1780733255000, "lat": 53.90161877889065, "lon": -1.7, "accuracy": 5}, {"t": 1780733260000, "lat": 53.90143891456947, "lon": -1.7, "accuracy": 5}, {"t": 1780733265000, "lat": 53.901259050248285, "lon": -1.7, "accuracy": 5}, {"t": 1780733270000, "lat": 53.9010791859271, "lon": -1.7, "accuracy": 5}, {"t": 1780733275000, "lat": 53.90089932160592, "lon": -1.7, "accuracy": 5}, {"t": 1780733280000, "lat": 53.90071945728474, "lon": -1.7, "accuracy": 5}, {"t": 1780733285000, "lat": 53.90053959296355, "lon": -1.7, "accuracy": 5}, {"t": 1780733290000, "lat": 53.900359728642364, "lon": -1.7, "accuracy": 5}, {"t": 1780733295000, "lat": 53.90017986432118, "lon": -1.7, "accuracy": 5}, {"t": 1780733300000, "lat": 53.9, "lon": -1.7, "accuracy": 5}]', 'run', NULL);
INSERT INTO public.admin_actions (id, performed_at, operator, command, subject, detail) OVERRIDING SYSTEM VALUE VALUES
	(1, '2026-06-07 11:00:00+00', 'sample', 'offers import', 'offers.csv', '');
INSERT INTO public.blocks (blocker_id, blocked_id, created_at) VALUES
	('9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'abb0875e-38dc-4332-8e7a-4f31711252d1', '2026-06-07 08:00:00+00');
INSERT INTO public.cheers (post_id, user_id, is_withdrawn) VALUES
	('a319d74f-d5e7-4362-b6e9-5f0f517dd8d6', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', false);
INSERT INTO public.comments (id, seq, post_id, author_id, text, created_at) OVERRIDING SYSTEM VALUE VALUES
	('79078c85-8abe-49ee-95f7-d1d17f15e5c2', 1, 'b575fe4a-07ee-40b8-8f3d-688b2fd10d07', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'Well done', '2026-06-07 11:00:00+00');
INSERT INTO public.communities (id, owner_id, thread_id, name, description, activities, lat, lon, area_label, created_at, photo_url, requires_approval) VALUES
	('f2c687c6-9629-483b-90be-4ec9369f0fb2', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', '3f62acbe-fc54-47c8-9d18-b0ef6d730320', 'Moor Runners', 'Easy miles, good company.', '{run}', 53.82, -1.58, 'Headingley, Leeds, United Kingdom', '2026-06-07 08:00:00+00', NULL, false);
INSERT INTO public.connections (from_id, to_id, status, is_withdrawn, created_at) VALUES
	('9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 'accepted', false, '2026-06-07 08:00:00+00');
INSERT INTO public.direct_participants (thread_id, user_id, peer_id, is_host_inquiry, created_at) VALUES
	('c05be49a-6bdd-4636-b249-196f4a3aba83', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', false, '2026-06-07 11:00:00+00'),
	('c05be49a-6bdd-4636-b249-196f4a3aba83', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', false, '2026-06-07 11:00:00+00');
INSERT INTO public.event_series (id, every_weeks, date_count) VALUES
	('6a41331f-151e-4519-aed4-fad96db6cbc5', 1, 2);
INSERT INTO public.events (id, host_id, community_id, series_id, thread_id, title, description, activity, level, planned_distance_m, fast_pace_sec_per_km, slow_pace_sec_per_km, start_at, end_at, time_zone, lat, lon, place_label, capacity, visibility, status, created_at, revision, photo_url, sign_up_lead_hours, draw_window_hours, drawn_at, extra_spot_count) VALUES
	('909ea3cd-a692-41df-a2c7-a0321ed3556e', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', NULL, '6a41331f-151e-4519-aed4-fad96db6cbc5', 'a8e92fe5-bc26-400b-9537-94908f9b6f55', 'Park run', 'An easy loop.', 'run', 'all', NULL, NULL, NULL, '2026-06-14 09:00:00+00', '2026-06-14 10:00:00+00', 'Europe/London', 53.9, -1.7, 'Woodhouse Moor, Leeds, United Kingdom', 6, 'public', 'published', '2026-06-07 08:00:00+00', 0, NULL, NULL, NULL, NULL, 0),
	('b1bf2e7b-9152-4644-9add-0dd2428bb862', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', NULL, '6a41331f-151e-4519-aed4-fad96db6cbc5', '3989e498-0d68-45f1-a821-a34933e10e7d', 'Park run', 'An easy loop.', 'run', 'all', NULL, NULL, NULL, '2026-06-07 09:00:00+00', '2026-06-07 10:00:00+00', 'Europe/London', 53.9, -1.7, 'Woodhouse Moor, Leeds, United Kingdom', 6, 'public', 'completed', '2026-06-07 08:00:00+00', 0, NULL, NULL, NULL, NULL, 0),
	('ebad7d9c-b2d3-4912-a6d5-e91ef291523c', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', NULL, NULL, 'c9a948c4-921f-4fb0-a54a-5bdc0fa01dd4', 'Track night', 'An easy loop.', 'run', 'all', NULL, NULL, NULL, '2026-06-09 08:00:00+00', '2026-06-09 09:00:00+00', 'Europe/London', 53.81, -1.56, 'Woodhouse Moor, Leeds, United Kingdom', 2, 'public', 'published', '2026-06-07 11:00:00+00', 0, NULL, NULL, NULL, NULL, 0),
	('a348bf18-e6d3-4a5f-859c-b05d9fd8bfa4', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', NULL, NULL, 'c436efac-4bbb-44ff-85e2-ffd4e6e2ed31', 'Park run', 'An easy loop.', 'run', 'all', NULL, NULL, NULL, '2026-06-09 08:00:00+00', '2026-06-09 09:00:00+00', 'Europe/London', 53.81, -1.56, 'Woodhouse Moor, Leeds, United Kingdom', 10, 'invite', 'published', '2026-06-07 11:00:00+00', 0, NULL, NULL, NULL, NULL, 0),
	('1a02a60d-b00a-4d05-b33d-843399fd85fe', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', NULL, NULL, 'd31dfe3e-f502-4ff6-9917-99eedf72ff19', 'Park run', 'An easy loop.', 'run', 'all', NULL, NULL, NULL, '2026-06-09 08:00:00+00', '2026-06-09 09:00:00+00', 'Europe/London', 53.81, -1.56, 'Woodhouse Moor, Leeds, United Kingdom', 10, 'public', 'draft', '2026-06-07 11:00:00+00', 0, NULL, NULL, NULL, NULL, 0);
INSERT INTO public.guests (event_id, id, name, created_at) VALUES
	('b1bf2e7b-9152-4644-9add-0dd2428bb862', '9215e8ce-2c41-47d2-b196-396ac1f5855e', 'Sample guest', '2026-06-07 11:00:00+00');
INSERT INTO public.idempotency_keys (user_id, key, created_at) VALUES
	('9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'c7756fcb-9471-487f-a588-3611198e4b96', '2026-06-07 11:00:00+00');
INSERT INTO public.import_results (import_id, seq, name, outcome, reason, activity_id) OVERRIDING SYSTEM VALUE VALUES
	('ffd5a0a5-81e1-4aa0-a055-fac87f531c7c', 1, 'monday.gpx', 'saved', NULL, 'a8a0d607-82f4-44f7-ba23-4a263179cee0');
INSERT INTO public.imported_places (name_key, lat, lon, label, kind, population) VALUES
	('sample park', 53.9, -1.7, 'Sample Park', 'park', 0);
INSERT INTO public.interests (user_id, activity, skill) VALUES
	('9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'run', 'intermediate'),
	('abb0875e-38dc-4332-8e7a-4f31711252d1', 'run', 'intermediate'),
	('fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 'run', 'intermediate'),
	('9d4bae95-6502-4f3f-bc92-a48e03049ccf', 'run', 'intermediate'),
	('17831e3b-1195-4e73-8e17-790571d8e7be', 'run', 'intermediate'),
	('0adfe9f8-a892-40a1-97c1-fbe3d9507146', 'run', 'intermediate'),
	('d2fbeecb-4689-4356-8a96-3bb016d88b2a', 'run', 'intermediate'),
	('4625eb5c-2f3f-423f-9aaf-0913517de6b7', 'run', 'intermediate');
INSERT INTO public.invite_links (token, event_id) VALUES
	('b61b725e-1b49-4dd7-8650-909ca7a3036a', 'a348bf18-e6d3-4a5f-859c-b05d9fd8bfa4');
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
	('026-extra-spots', '2026-06-07T08:00:00.023Z');
INSERT INTO public.kysely_migration_lock (id, is_locked) VALUES
	('migration_lock', 0);
INSERT INTO public.match_profiles (user_id, skill_bits, lat, lon, is_discoverable, goals, name_words, area_words, area_name) VALUES
	('9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 8, 53.8, -1.5577, true, '{}', ' zoe osample', ' leeds', 'Leeds'),
	('abb0875e-38dc-4332-8e7a-4f31711252d1', 8, 53.8, -1.5577, true, '{}', ' user 1', ' leeds', 'Leeds'),
	('fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 8, 53.8, -1.5577, true, '{}', ' user 2', ' leeds', 'Leeds'),
	('9d4bae95-6502-4f3f-bc92-a48e03049ccf', 8, 53.8, -1.5577, true, '{}', ' user 4', ' leeds', 'Leeds'),
	('17831e3b-1195-4e73-8e17-790571d8e7be', 8, 53.8, -1.5577, true, '{}', ' user 5', ' leeds', 'Leeds'),
	('0adfe9f8-a892-40a1-97c1-fbe3d9507146', 8, 53.8, -1.5577, true, '{}', ' user 3', ' leeds', 'Leeds'),
	('d2fbeecb-4689-4356-8a96-3bb016d88b2a', 8, 53.8, -1.5577, true, '{}', ' user 6', ' leeds', 'Leeds'),
	('4625eb5c-2f3f-423f-9aaf-0913517de6b7', 8, 53.8, -1.5577, true, '{}', ' user 7', ' leeds', 'Leeds');
INSERT INTO public.memberships (community_id, user_id, role, joined_at, appointed_at) VALUES
	('f2c687c6-9629-483b-90be-4ec9369f0fb2', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'host', '2026-06-07 08:00:00+00', NULL),
	('f2c687c6-9629-483b-90be-4ec9369f0fb2', '4625eb5c-2f3f-423f-9aaf-0913517de6b7', 'member', '2026-06-07 08:00:00+00', NULL),
	('f2c687c6-9629-483b-90be-4ec9369f0fb2', '9d4bae95-6502-4f3f-bc92-a48e03049ccf', 'member', '2026-06-07 08:00:00+00', NULL),
	('f2c687c6-9629-483b-90be-4ec9369f0fb2', '17831e3b-1195-4e73-8e17-790571d8e7be', 'member', '2026-06-07 08:00:00+00', NULL),
	('f2c687c6-9629-483b-90be-4ec9369f0fb2', 'd2fbeecb-4689-4356-8a96-3bb016d88b2a', 'member', '2026-06-07 08:00:00+00', NULL),
	('f2c687c6-9629-483b-90be-4ec9369f0fb2', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 'member', '2026-06-07 08:00:00+00', NULL),
	('f2c687c6-9629-483b-90be-4ec9369f0fb2', '0adfe9f8-a892-40a1-97c1-fbe3d9507146', 'member', '2026-06-07 08:00:00+00', NULL);
INSERT INTO public.messages (id, thread_id, seq, changed_seq, kind, sender_id, text, photo_url, is_deleted, sent_at) VALUES
	('873ec289-5533-4c9d-b0da-6307b651c258', 'c05be49a-6bdd-4636-b249-196f4a3aba83', 1, 1, 'user', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'Which gate?', NULL, false, '2026-06-07 11:00:00+00'),
	('b24fc34c-cb86-422a-803f-dd02143f84b5', 'c05be49a-6bdd-4636-b249-196f4a3aba83', 2, 2, 'user', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 'The north one', NULL, false, '2026-06-07 11:00:00+00');
INSERT INTO public.non_members (community_id, user_id, standing, created_at) VALUES
	('f2c687c6-9629-483b-90be-4ec9369f0fb2', 'abb0875e-38dc-4332-8e7a-4f31711252d1', 'banned', '2026-06-07 08:00:00+00');
INSERT INTO public.notifications (id, seq, user_id, actor_id, kind, title, body, path, is_read, created_at) OVERRIDING SYSTEM VALUE VALUES
	('a4efb010-8e9a-49d8-b466-14cd1732464f', 2, '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 'connection-accepted', 'User 2 accepted your request', 'You can now message each other.', '/people/fcb609f9-fe4e-48bf-950a-66f1c24eaf16', false, '2026-06-07 08:00:00+00'),
	('8b4c5400-989c-41a6-bc7d-06f5ae3f74f8', 3, 'abb0875e-38dc-4332-8e7a-4f31711252d1', NULL, 'membership-changed', 'Removed: Moor Runners', 'A host removed you from this community.', '/my-communities', false, '2026-06-07 08:00:00+00'),
	('dca6721d-d2e3-4f95-ac9d-f8deb8931c96', 4, '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 'post-cheered', 'User 2 cheered your moment', '“What a morning”', '/posts/a319d74f-d5e7-4362-b6e9-5f0f517dd8d6', false, '2026-06-07 11:00:00+00'),
	('b08af5d7-1868-45ae-8c6e-da246ee2bd92', 5, 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'post-commented', 'Zoë O''Sample 🏃 commented on your moment', '“What a morning”', '/posts/b575fe4a-07ee-40b8-8f3d-688b2fd10d07', false, '2026-06-07 11:00:00+00'),
	('240ea49e-8e6b-4c32-9432-ab4875913ebc', 6, 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'direct-message', 'Zoë O''Sample 🏃', 'Which gate?', '/chats/with/9c80149e-f355-4ea6-a15e-579b6f1fbdf6', false, '2026-06-07 11:00:00+00'),
	('4de54f89-d9e9-4e71-b844-7a5b2a533e5e', 7, '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 'direct-message', 'User 2', 'The north one', '/chats/with/fcb609f9-fe4e-48bf-950a-66f1c24eaf16', false, '2026-06-07 11:00:00+00');
INSERT INTO public.offers (id, partner_name, title, terms, valid_from, valid_to, time_zone, code, withdrawn_at) VALUES
	('0c48b411-6413-4b0e-b796-084bb67e5696', 'Lakeside Café', 'Free coffee', 'Any regular hot drink, until noon.', '2026-06-06 11:00:00+00', '2026-06-14 11:00:00+00', 'Europe/London', 'COFFEE-6d4274d7', NULL);
INSERT INTO public.photos (id, owner_id, is_stored, check_at) VALUES
	('9f829872-e346-430e-9504-723c43535320', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', true, '2026-06-08 11:00:00+00');
INSERT INTO public.posts (id, author_id, community_id, event_id, activity_id, has_map, is_event_stretch, kind, audience, text, photo_url, created_at) VALUES
	('c790a829-9f09-4727-b2b9-2fb8372a73b1', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', NULL, NULL, '01d4ac22-2e12-4153-8e24-1f884009634c', true, true, 'moment', 'public', 'What a morning', NULL, '2026-06-07 11:00:00+00'),
	('ecb8f51d-2bbb-498f-8a5e-628b00cbdc3a', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', NULL, NULL, '64c5dd12-4dc3-456c-a556-391539354f29', true, false, 'moment', 'public', 'What a morning', '/api/photos/9f829872-e346-430e-9504-723c43535320', '2026-06-07 11:00:00+00'),
	('a319d74f-d5e7-4362-b6e9-5f0f517dd8d6', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', NULL, NULL, NULL, false, false, 'moment', 'public', 'What a morning', NULL, '2026-06-07 11:00:00+00'),
	('b575fe4a-07ee-40b8-8f3d-688b2fd10d07', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', NULL, NULL, NULL, false, false, 'moment', 'public', 'What a morning', NULL, '2026-06-07 11:00:00+00');
INSERT INTO public.privacy_zones (id, user_id, lat, lon) OVERRIDING SYSTEM VALUE VALUES
	(1, '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 53.90075079229602, -1.7007962491444182);
INSERT INTO public.rate_limit_counters (limit_name, key, used_count, window_ends_at) VALUES
	('connection-requests', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 1, '2026-06-08 08:00:00+00'),
	('repeated-connection-requests', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6:fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 1, '2026-06-14 08:00:00+00'),
	('communities', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 1, '2026-06-08 08:00:00+00'),
	('imports-by-account', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 1, '2026-06-07 12:00:00+00'),
	('imports-by-network', '127.0.0.1', 1, '2026-06-07 12:00:00+00'),
	('photo-uploads-by-account', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 1, '2026-06-07 12:00:00+00'),
	('photo-uploads-by-network', '127.0.0.1', 1, '2026-06-07 12:00:00+00'),
	('posts', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 3, '2026-06-07 12:00:00+00'),
	('posts', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 1, '2026-06-07 12:00:00+00'),
	('cheers', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 1, '2026-06-07 12:00:00+00'),
	('reports', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 1, '2026-06-08 11:00:00+00'),
	('comments', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 1, '2026-06-07 12:00:00+00'),
	('messages', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 1, '2026-06-07 11:05:00+00'),
	('messages', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 1, '2026-06-07 11:05:00+00'),
	('codes-per-network', '127.0.0.1', 1, '2026-06-07 12:00:00+00'),
	('codes-per-address', 'sample@example.com', 1, '2026-06-07 11:10:00+00');
INSERT INTO public.read_markers (user_id, thread_id, read_seq) VALUES
	('9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'c05be49a-6bdd-4636-b249-196f4a3aba83', 1);
INSERT INTO public.redemptions (offer_id, user_id, code, redeemed_at, used_at) VALUES
	('0c48b411-6413-4b0e-b796-084bb67e5696', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'DQGV-7AJH-D8P8', '2026-06-07 11:00:00+00', NULL);
INSERT INTO public.registrations (event_id, user_id, status, is_invited, checked_in, queue_order, created_at, revision, draw_priority, is_walk_in, is_no_show) VALUES
	('b1bf2e7b-9152-4644-9add-0dd2428bb862', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'going', false, false, 1, '2026-06-07 08:00:00+00', 0, NULL, false, false),
	('b1bf2e7b-9152-4644-9add-0dd2428bb862', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 'going', false, false, 2, '2026-06-07 08:00:00+00', 0, NULL, false, false),
	('b1bf2e7b-9152-4644-9add-0dd2428bb862', '0adfe9f8-a892-40a1-97c1-fbe3d9507146', 'going', false, false, 3, '2026-06-07 08:00:00+00', 0, NULL, false, false),
	('b1bf2e7b-9152-4644-9add-0dd2428bb862', '9d4bae95-6502-4f3f-bc92-a48e03049ccf', 'going', false, false, 4, '2026-06-07 08:00:00+00', 0, NULL, false, false),
	('b1bf2e7b-9152-4644-9add-0dd2428bb862', '17831e3b-1195-4e73-8e17-790571d8e7be', 'going', false, false, 5, '2026-06-07 08:00:00+00', 0, NULL, false, false),
	('b1bf2e7b-9152-4644-9add-0dd2428bb862', 'd2fbeecb-4689-4356-8a96-3bb016d88b2a', 'going', false, false, 6, '2026-06-07 08:00:00+00', 0, NULL, false, false),
	('b1bf2e7b-9152-4644-9add-0dd2428bb862', '4625eb5c-2f3f-423f-9aaf-0913517de6b7', 'waitlist', false, false, 7, '2026-06-07 08:00:00+00', 0, NULL, false, false),
	('ebad7d9c-b2d3-4912-a6d5-e91ef291523c', '0adfe9f8-a892-40a1-97c1-fbe3d9507146', 'going', false, false, 8, '2026-06-07 11:00:00+00', 0, NULL, false, false),
	('ebad7d9c-b2d3-4912-a6d5-e91ef291523c', '9d4bae95-6502-4f3f-bc92-a48e03049ccf', 'going', false, false, 9, '2026-06-07 11:00:00+00', 0, NULL, false, false),
	('ebad7d9c-b2d3-4912-a6d5-e91ef291523c', '17831e3b-1195-4e73-8e17-790571d8e7be', 'waitlist', false, false, 10, '2026-06-07 11:00:00+00', 0, NULL, false, false);
INSERT INTO public.reports (id, reporter_id, reason, details, subject_kind, subject_id, reported_user_id, text, photo_url, created_at, resolved_at) VALUES
	('c87936c9-44d6-4467-994c-9d04db9271ef', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 'spam', '', 'post', 'a319d74f-d5e7-4362-b6e9-5f0f517dd8d6', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'What a morning', NULL, '2026-06-07 11:00:00+00', NULL);
INSERT INTO public.series_pace_contributors (series_id, user_id) VALUES
	('6a41331f-151e-4519-aed4-fad96db6cbc5', '0adfe9f8-a892-40a1-97c1-fbe3d9507146'),
	('6a41331f-151e-4519-aed4-fad96db6cbc5', '17831e3b-1195-4e73-8e17-790571d8e7be'),
	('6a41331f-151e-4519-aed4-fad96db6cbc5', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6'),
	('6a41331f-151e-4519-aed4-fad96db6cbc5', '9d4bae95-6502-4f3f-bc92-a48e03049ccf'),
	('6a41331f-151e-4519-aed4-fad96db6cbc5', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16');
INSERT INTO public.series_paces (series_id, activity, pace_sec_per_km) VALUES
	('6a41331f-151e-4519-aed4-fad96db6cbc5', 'run', 255);
INSERT INTO public.sessions (id, user_id, created_at, last_used_at) VALUES
	('f5de87a5-7aad-4f30-ae38-5687008d40cb', 'abb0875e-38dc-4332-8e7a-4f31711252d1', '2026-06-07 08:00:00+00', '2026-06-07 08:00:00+00'),
	('ae8e53ba-2625-4bd2-bc3b-b4a604e5fa44', 'd2fbeecb-4689-4356-8a96-3bb016d88b2a', '2026-06-07 08:00:00+00', '2026-06-07 08:00:00+00'),
	('c0fce25c-57b1-4a2e-8b71-900909ffa6b3', '4625eb5c-2f3f-423f-9aaf-0913517de6b7', '2026-06-07 08:00:00+00', '2026-06-07 08:00:00+00'),
	('5a233a81-6010-4e8f-b7f3-fcedfaa41ef0', '9c80149e-f355-4ea6-a15e-579b6f1fbdf6', '2026-06-07 08:00:00+00', '2026-06-07 11:00:00+00'),
	('75a309b6-6cc5-4db8-bf34-f5a8687381d8', '0adfe9f8-a892-40a1-97c1-fbe3d9507146', '2026-06-07 08:00:00+00', '2026-06-07 11:00:00+00'),
	('511ba266-7310-49c1-a276-d6e68873117d', '9d4bae95-6502-4f3f-bc92-a48e03049ccf', '2026-06-07 08:00:00+00', '2026-06-07 11:00:00+00'),
	('2f8dfc2e-9d27-484e-af48-ff8d0f307014', '17831e3b-1195-4e73-8e17-790571d8e7be', '2026-06-07 08:00:00+00', '2026-06-07 11:00:00+00'),
	('67eac03e-e5e7-4d6a-a478-dba608e8b6a8', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16', '2026-06-07 08:00:00+00', '2026-06-07 11:00:00+00');
INSERT INTO public.shared_routes (activity_id, lines, duration_sec, distance_m) VALUES
	('64c5dd12-4dc3-456c-a556-391539354f29', '[[{"lat": 53.9054, "lon": -1.7}, {"lat": 53.90558, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90594, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.9063, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90665, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90701, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90737, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90773, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90809, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90845, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90881, "lon": -1.7}, {"lat": 53.90899, "lon": -1.7}, {"lat": 53.90881, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90845, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90809, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90773, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90737, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90701, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90665, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.9063, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90594, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90558, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}]]', 200, 800.0000000004289);
INSERT INTO public.shared_stretches (activity_id, lines, duration_sec, distance_m) VALUES
	('01d4ac22-2e12-4153-8e24-1f884009634c', '[[{"lat": 53.90018, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90054, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.9009, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.90126, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90162, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90198, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.90234, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.9027, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.90306, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.90342, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90378, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.90414, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.9045, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.90486, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90522, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90558, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90594, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.9063, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.90665, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90701, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90737, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90773, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90809, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90845, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90881, "lon": -1.7}, {"lat": 53.90899, "lon": -1.7}, {"lat": 53.90881, "lon": -1.7}, {"lat": 53.90863, "lon": -1.7}, {"lat": 53.90845, "lon": -1.7}, {"lat": 53.90827, "lon": -1.7}, {"lat": 53.90809, "lon": -1.7}, {"lat": 53.90791, "lon": -1.7}, {"lat": 53.90773, "lon": -1.7}, {"lat": 53.90755, "lon": -1.7}, {"lat": 53.90737, "lon": -1.7}, {"lat": 53.90719, "lon": -1.7}, {"lat": 53.90701, "lon": -1.7}, {"lat": 53.90683, "lon": -1.7}, {"lat": 53.90665, "lon": -1.7}, {"lat": 53.90648, "lon": -1.7}, {"lat": 53.9063, "lon": -1.7}, {"lat": 53.90612, "lon": -1.7}, {"lat": 53.90594, "lon": -1.7}, {"lat": 53.90576, "lon": -1.7}, {"lat": 53.90558, "lon": -1.7}, {"lat": 53.9054, "lon": -1.7}, {"lat": 53.90522, "lon": -1.7}, {"lat": 53.90504, "lon": -1.7}, {"lat": 53.90486, "lon": -1.7}, {"lat": 53.90468, "lon": -1.7}, {"lat": 53.9045, "lon": -1.7}, {"lat": 53.90432, "lon": -1.7}, {"lat": 53.90414, "lon": -1.7}, {"lat": 53.90396, "lon": -1.7}, {"lat": 53.90378, "lon": -1.7}, {"lat": 53.9036, "lon": -1.7}, {"lat": 53.90342, "lon": -1.7}, {"lat": 53.90324, "lon": -1.7}, {"lat": 53.90306, "lon": -1.7}, {"lat": 53.90288, "lon": -1.7}, {"lat": 53.9027, "lon": -1.7}, {"lat": 53.90252, "lon": -1.7}, {"lat": 53.90234, "lon": -1.7}, {"lat": 53.90216, "lon": -1.7}, {"lat": 53.90198, "lon": -1.7}, {"lat": 53.9018, "lon": -1.7}, {"lat": 53.90162, "lon": -1.7}, {"lat": 53.90144, "lon": -1.7}, {"lat": 53.90126, "lon": -1.7}, {"lat": 53.90108, "lon": -1.7}, {"lat": 53.9009, "lon": -1.7}, {"lat": 53.90072, "lon": -1.7}, {"lat": 53.90054, "lon": -1.7}, {"lat": 53.90036, "lon": -1.7}, {"lat": 53.90018, "lon": -1.7}]]', 490, 1960.0000000004989);
INSERT INTO public.sign_in_codes (id, address, code_hash, link_token_hash, guess_count, expires_at) OVERRIDING SYSTEM VALUE VALUES
	(2, 'sample@example.com', '8oGm4mfVTZ3HYHCYpBf4rTaKrkmh_8Oepgh50W6kqbs', 'QDUITbsHqeM2eWNvdw_PowiSiJgf90TIXiF4Pt3VBps', 0, '2026-06-07 11:10:00+00');
INSERT INTO public.thread_mutes (user_id, thread_id) VALUES
	('9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'c05be49a-6bdd-4636-b249-196f4a3aba83');
INSERT INTO public.threads (id, kind, last_seq, last_message_at) VALUES
	('3f62acbe-fc54-47c8-9d18-b0ef6d730320', 'community', 0, NULL),
	('3989e498-0d68-45f1-a821-a34933e10e7d', 'event', 0, NULL),
	('a8e92fe5-bc26-400b-9537-94908f9b6f55', 'event', 0, NULL),
	('c9a948c4-921f-4fb0-a54a-5bdc0fa01dd4', 'event', 0, NULL),
	('c436efac-4bbb-44ff-85e2-ffd4e6e2ed31', 'event', 0, NULL),
	('d31dfe3e-f502-4ff6-9917-99eedf72ff19', 'event', 0, NULL),
	('c05be49a-6bdd-4636-b249-196f4a3aba83', 'direct', 2, '2026-06-07 11:00:00+00');
INSERT INTO public.users (id, email, phone, password_hash, display_name, photo_url, home_lat, home_lon, home_label, goals, units, shares_location, is_discoverable, receives_email, card_token, created_at, suspended_at, calendar_token) VALUES
	('9c80149e-f355-4ea6-a15e-579b6f1fbdf6', 'sample@example.com', NULL, '$argon2id$v=19$m=19456,t=2,p=1$1kb8HJaesNuoWqTwynHMnw$/HYof2VmST8YUTSSa/g8j0AalrD6GK4S7XvkGk9tLuc', 'Zoë O''Sample 🏃', NULL, 53.8, -1.5577, 'Leeds, United Kingdom', '{}', 'metric', true, true, true, '0faea6f6-b7ca-420f-9b61-cb5b41d77a3f', '2026-06-07 08:00:00+00', NULL, 'ef2443fd-1193-4cd1-978c-52ed4610d488'),
	('abb0875e-38dc-4332-8e7a-4f31711252d1', 'abb0875e-38dc-4332-8e7a-4f31711252d1@example.com', NULL, NULL, 'User 1', NULL, 53.8, -1.5577, 'Leeds, United Kingdom', '{}', 'metric', true, true, true, '08b30dd8-0786-43e2-bbd9-7b93e6e905ea', '2026-06-07 08:00:00+00', NULL, '07f99945-ed3b-4cb4-8682-a8ea73495a52'),
	('fcb609f9-fe4e-48bf-950a-66f1c24eaf16', 'fcb609f9-fe4e-48bf-950a-66f1c24eaf16@example.com', NULL, NULL, 'User 2', NULL, 53.8, -1.5577, 'Leeds, United Kingdom', '{}', 'metric', true, true, true, 'c8213523-21b5-489f-a69b-fb2b39184529', '2026-06-07 08:00:00+00', NULL, '9da1cd3f-fe61-435c-8739-94abb62d323f'),
	('9d4bae95-6502-4f3f-bc92-a48e03049ccf', '9d4bae95-6502-4f3f-bc92-a48e03049ccf@example.com', NULL, NULL, 'User 4', NULL, 53.8, -1.5577, 'Leeds, United Kingdom', '{}', 'metric', true, true, true, '0f743272-7e0f-4690-8f92-eba9b9fd2c9d', '2026-06-07 08:00:00+00', NULL, '6bbf2ef6-6ca9-49fc-ba1c-a745f21f3f17'),
	('17831e3b-1195-4e73-8e17-790571d8e7be', '17831e3b-1195-4e73-8e17-790571d8e7be@example.com', NULL, NULL, 'User 5', NULL, 53.8, -1.5577, 'Leeds, United Kingdom', '{}', 'metric', true, true, true, '6f32dfd8-868e-4066-9310-cd58fd887041', '2026-06-07 08:00:00+00', NULL, 'c5661087-1686-454b-97c1-785e17096638'),
	('0adfe9f8-a892-40a1-97c1-fbe3d9507146', '0adfe9f8-a892-40a1-97c1-fbe3d9507146@example.com', NULL, NULL, 'User 3', NULL, 53.8, -1.5577, 'Leeds, United Kingdom', '{}', 'metric', true, true, true, 'f6974c25-ceb5-4a26-affc-a6d6e624b195', '2026-06-07 08:00:00+00', NULL, '3d7af9e8-76a7-434c-a942-ea6738023b74'),
	('d2fbeecb-4689-4356-8a96-3bb016d88b2a', 'd2fbeecb-4689-4356-8a96-3bb016d88b2a@example.com', NULL, NULL, 'User 6', NULL, 53.8, -1.5577, 'Leeds, United Kingdom', '{}', 'metric', true, true, true, 'd920dc77-66bb-406e-b5b7-f46cbbd89dc9', '2026-06-07 08:00:00+00', NULL, '4bac8879-a57c-4423-baea-52c2dc9add70'),
	('4625eb5c-2f3f-423f-9aaf-0913517de6b7', '4625eb5c-2f3f-423f-9aaf-0913517de6b7@example.com', NULL, NULL, 'User 7', NULL, 53.8, -1.5577, 'Leeds, United Kingdom', '{}', 'metric', true, true, true, '59332496-e00a-48e7-a584-81fe1012b231', '2026-06-07 08:00:00+00', NULL, '7ae1f999-7534-4b72-a258-4fb3be77be7c');
INSERT INTO public.weight_entries (user_id, date, kg, logged_at) VALUES
	('9c80149e-f355-4ea6-a15e-579b6f1fbdf6', '2026-06-06', 70.5, '2026-06-06 07:00:00+00');
SELECT pg_catalog.setval('public.admin_actions_id_seq', 1, true);
SELECT pg_catalog.setval('public.comments_seq_seq', 1, true);
SELECT pg_catalog.setval('public.import_results_seq_seq', 1, true);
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
ALTER TABLE ONLY public.match_profiles
    ADD CONSTRAINT match_profiles_pkey PRIMARY KEY (user_id);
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
CREATE INDEX communities_by_name_words ON public.communities USING gin (public.to_word_prefixes(name, 1)) WITH (fastupdate=off);
CREATE INDEX communities_by_owner ON public.communities USING btree (owner_id);
CREATE INDEX communities_by_photo ON public.communities USING btree (photo_url) WHERE (photo_url IS NOT NULL);
CREATE INDEX communities_by_point ON public.communities USING gist (point(lon, lat));
CREATE INDEX connections_by_recipient ON public.connections USING btree (to_id, from_id);
CREATE INDEX direct_participants_by_peer ON public.direct_participants USING btree (peer_id);
CREATE INDEX discoverable_profiles_by_home ON public.match_profiles USING btree (lat, lon) INCLUDE (user_id, skill_bits, unit_x, unit_y, unit_z, goals, name_words, area_words) WHERE is_discoverable;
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
CREATE INDEX memberships_by_user ON public.memberships USING btree (user_id, community_id) INCLUDE (role);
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
CREATE INDEX published_events_by_place_words ON public.events USING gin (public.to_word_prefixes(place_label), public.to_word_prefixes(split_part(place_label, ','::text, 1))) WITH (fastupdate=off) WHERE (status = 'published'::public.event_status);
CREATE INDEX published_events_by_point ON public.events USING gist (point(lon, lat)) INCLUDE (id, lat, lon, start_at, end_at, host_id, community_id, series_id, status, visibility) WHERE (status = 'published'::public.event_status);
CREATE INDEX published_events_by_series ON public.events USING btree (series_id, start_at, id) WHERE ((status = 'published'::public.event_status) AND (series_id IS NOT NULL));
CREATE INDEX published_events_by_start ON public.events USING btree (start_at, id) INCLUDE (lat, lon) WHERE (status = 'published'::public.event_status);
CREATE INDEX published_events_by_title_words ON public.events USING gin (public.to_word_prefixes(title, 1)) WITH (fastupdate=off) WHERE (status = 'published'::public.event_status);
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
CREATE INDEX series_pace_contributors_by_user ON public.series_pace_contributors USING btree (user_id);
CREATE INDEX sessions_by_last_use ON public.sessions USING btree (last_used_at);
CREATE INDEX sessions_by_user ON public.sessions USING btree (user_id);
CREATE INDEX sign_in_codes_by_address ON public.sign_in_codes USING btree (address, id);
CREATE INDEX sign_in_codes_by_expiry ON public.sign_in_codes USING btree (expires_at);
CREATE INDEX thread_mutes_by_thread ON public.thread_mutes USING btree (thread_id);
CREATE INDEX updates_by_community ON public.posts USING btree (community_id, created_at, id) WHERE (kind = 'update'::public.post_kind);
CREATE INDEX users_by_photo ON public.users USING btree (photo_url) WHERE (photo_url IS NOT NULL);
CREATE TRIGGER events_revision BEFORE UPDATE ON public.events FOR EACH ROW WHEN (((((((((old.title IS DISTINCT FROM new.title) OR (old.description IS DISTINCT FROM new.description)) OR (old.start_at IS DISTINCT FROM new.start_at)) OR (old.end_at IS DISTINCT FROM new.end_at)) OR (old.lat IS DISTINCT FROM new.lat)) OR (old.lon IS DISTINCT FROM new.lon)) OR (old.place_label IS DISTINCT FROM new.place_label)) OR ((old.status = 'cancelled'::public.event_status) IS DISTINCT FROM (new.status = 'cancelled'::public.event_status)))) EXECUTE FUNCTION public.increment_revision();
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
