CREATE SCHEMA drizzle;
CREATE TABLE drizzle.adaptation (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.adaptation_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.adaptation_id_seq OWNED BY drizzle.adaptation.id;
CREATE TABLE drizzle.assistant (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.assistant_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.assistant_id_seq OWNED BY drizzle.assistant.id;
CREATE TABLE drizzle.auth (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.auth_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.auth_id_seq OWNED BY drizzle.auth.id;
CREATE TABLE drizzle.billing (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.billing_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.billing_id_seq OWNED BY drizzle.billing.id;
CREATE TABLE drizzle.coaching (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.coaching_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.coaching_id_seq OWNED BY drizzle.coaching.id;
CREATE TABLE drizzle.connections (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.connections_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.connections_id_seq OWNED BY drizzle.connections.id;
CREATE TABLE drizzle.imports (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.imports_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.imports_id_seq OWNED BY drizzle.imports.id;
CREATE TABLE drizzle.routes (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.routes_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.routes_id_seq OWNED BY drizzle.routes.id;
CREATE TABLE drizzle.sync (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.sync_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.sync_id_seq OWNED BY drizzle.sync.id;
CREATE TABLE public.accounts (
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    name text NOT NULL,
    email text NOT NULL,
    email_verified boolean NOT NULL,
    image text
);
CREATE TABLE public.activity_arrivals (
    owner_id uuid NOT NULL,
    provider text NOT NULL,
    external_id text NOT NULL,
    session_id text NOT NULL,
    sport text NOT NULL,
    start_ms bigint NOT NULL,
    elapsed_sec integer NOT NULL
);
CREATE TABLE public.adaptation_mornings (
    user_id uuid NOT NULL,
    date date NOT NULL
);
CREATE TABLE public.ai_message_days (
    user_id uuid NOT NULL,
    ends_at_ms bigint NOT NULL,
    time_zone text NOT NULL,
    digests text[] NOT NULL
);
CREATE TABLE public.coach_links (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    coach_id uuid NOT NULL,
    athlete_id uuid,
    invite_code text NOT NULL,
    invite_email text,
    status text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    athlete_synced_at timestamp with time zone
);
CREATE TABLE public.coach_weeks (
    link_id uuid NOT NULL,
    week_start date NOT NULL,
    draft json,
    publication_id text,
    published_draft json
);
CREATE TABLE public.connections (
    id uuid NOT NULL,
    user_id uuid NOT NULL,
    provider text NOT NULL,
    sealed_grant text,
    status text NOT NULL,
    problem text,
    failures integer DEFAULT 0 NOT NULL,
    last_sync_ms bigint,
    next_sync_ms bigint DEFAULT 0 NOT NULL,
    quiet_until_ms bigint DEFAULT 0 NOT NULL,
    leased_until_ms bigint DEFAULT 0 NOT NULL
);
CREATE TABLE public.deleted_sign_ins (
    token_digest text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.identities (
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    user_id uuid NOT NULL,
    provider_id text NOT NULL,
    subject text NOT NULL,
    id_token text,
    access_token text,
    refresh_token text,
    access_token_expires_at timestamp with time zone,
    refresh_token_expires_at timestamp with time zone,
    scope text,
    password text
);
CREATE TABLE public.oauth_states (
    state text NOT NULL,
    user_id uuid NOT NULL,
    provider text NOT NULL,
    redirect_uri text NOT NULL,
    return_to text NOT NULL,
    expires_ms bigint NOT NULL
);
CREATE TABLE public.rate_limits (
    key text NOT NULL,
    used integer NOT NULL,
    resets_at_ms bigint NOT NULL,
    user_id uuid
);
CREATE TABLE public.records (
    owner_id uuid NOT NULL,
    collection text NOT NULL,
    id text NOT NULL,
    seq bigint NOT NULL,
    updated_at bigint NOT NULL,
    stamps json NOT NULL,
    format smallint NOT NULL,
    date date,
    sport text,
    plan_id text,
    bytes integer NOT NULL,
    data json
);
CREATE TABLE public.routes (
    owner_id uuid NOT NULL,
    id text NOT NULL,
    session_id text NOT NULL,
    format smallint NOT NULL,
    gzipped bytea NOT NULL
);
CREATE TABLE public.sign_in_codes (
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    identifier text NOT NULL,
    value text NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_ins (
    id uuid NOT NULL,
    created_at timestamp with time zone NOT NULL,
    updated_at timestamp with time zone NOT NULL,
    user_id uuid NOT NULL,
    token text NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    ip_address text,
    user_agent text
);
CREATE TABLE public.subscriptions (
    user_id uuid NOT NULL,
    product text NOT NULL,
    state text NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    trial_ends_at timestamp with time zone,
    is_published boolean NOT NULL
);
CREATE TABLE public.sync_epoch (
    is_only boolean DEFAULT true NOT NULL,
    epoch uuid DEFAULT gen_random_uuid() NOT NULL
);
CREATE TABLE public.sync_owners (
    id uuid NOT NULL,
    last_seq bigint DEFAULT 0 NOT NULL
);
ALTER TABLE ONLY drizzle.adaptation ALTER COLUMN id SET DEFAULT nextval('drizzle.adaptation_id_seq'::regclass);
ALTER TABLE ONLY drizzle.assistant ALTER COLUMN id SET DEFAULT nextval('drizzle.assistant_id_seq'::regclass);
ALTER TABLE ONLY drizzle.auth ALTER COLUMN id SET DEFAULT nextval('drizzle.auth_id_seq'::regclass);
ALTER TABLE ONLY drizzle.billing ALTER COLUMN id SET DEFAULT nextval('drizzle.billing_id_seq'::regclass);
ALTER TABLE ONLY drizzle.coaching ALTER COLUMN id SET DEFAULT nextval('drizzle.coaching_id_seq'::regclass);
ALTER TABLE ONLY drizzle.connections ALTER COLUMN id SET DEFAULT nextval('drizzle.connections_id_seq'::regclass);
ALTER TABLE ONLY drizzle.imports ALTER COLUMN id SET DEFAULT nextval('drizzle.imports_id_seq'::regclass);
ALTER TABLE ONLY drizzle.routes ALTER COLUMN id SET DEFAULT nextval('drizzle.routes_id_seq'::regclass);
ALTER TABLE ONLY drizzle.sync ALTER COLUMN id SET DEFAULT nextval('drizzle.sync_id_seq'::regclass);
INSERT INTO drizzle.adaptation (id, hash, created_at) VALUES (1, '70f5bdc0f5b9fd03d478baad91f230e6162836e3b30b55a9a926d127c875bea0', 1799218741421);
INSERT INTO drizzle.assistant (id, hash, created_at) VALUES (1, 'ed39dab1f931181330fe0df10d57b8882ff6babf2677b00fa1b25824154b747b', 1799216539873);
INSERT INTO drizzle.auth (id, hash, created_at) VALUES (1, '4cfafde09514a4fe8c296b9bc63b1dfb7a3ca6b7605c46ffdbcfe0ae019ba923', 1799215293409);
INSERT INTO drizzle.auth (id, hash, created_at) VALUES (2, 'd8d6416a83493d540782af737de420820cf5827ab46669328e270cb640abca68', 1799225591696);
INSERT INTO drizzle.billing (id, hash, created_at) VALUES (1, 'e07ccd335f677e00868a28e35c24029512d0a173fc696d8610fcb01d0ad7fa03', 1799216271351);
INSERT INTO drizzle.coaching (id, hash, created_at) VALUES (1, 'e9a817e449135bc3304f96c873c625a0e5aee0284d0e24bf2b0e49c2dec138f4', 1799217695930);
INSERT INTO drizzle.connections (id, hash, created_at) VALUES (1, 'afaa24e5bd17535ae9a5c54932f2623ca1c742e0780004a2de17da1a0d4348fb', 1799218738274);
INSERT INTO drizzle.imports (id, hash, created_at) VALUES (1, 'aea349e3f3e5003d7409e8b7a2b311dca90df3c2356e5d942999ab553a52b8dd', 1799215852595);
INSERT INTO drizzle.routes (id, hash, created_at) VALUES (1, '265bbec4bf1bead2ec046f13a250ee93e0aecf237d3b094af6af161fb5f7550d', 1799215296433);
INSERT INTO drizzle.sync (id, hash, created_at) VALUES (1, 'b030f29d7069c4b57900ac8c93725fe17863121c09d476e9498706350799eb03', 1799215294912);
INSERT INTO public.accounts (id, created_at, updated_at, name, email, email_verified, image) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', '2027-01-06 09:06:41.42+00', '2027-01-06 09:06:41.42+00', '', 'athlete@example.com', true, NULL);
INSERT INTO public.accounts (id, created_at, updated_at, name, email, email_verified, image) VALUES ('e33de75a-e572-4a15-8aa7-8e3f36b72634', '2027-01-06 09:06:41.894+00', '2027-01-06 09:06:41.894+00', '', 'coach@example.com', true, NULL);
INSERT INTO public.activity_arrivals (owner_id, provider, external_id, session_id, sport, start_ms, elapsed_sec) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'file', '2030-02-12T18:00:00.000Z/60', 'ad1a4a09-3978-59c4-bf58-25889e2cdf5e', 'run', 1897149600000, 60);
INSERT INTO public.adaptation_mornings (user_id, date) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', '2030-03-04');
INSERT INTO public.ai_message_days (user_id, ends_at_ms, time_zone, digests) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 1898899200000, 'UTC', '{eTzM6aNkumRh7r1pZWIFQZdxosiI7Dd5VG59Xe_r0R4}');
INSERT INTO public.coach_links (id, coach_id, athlete_id, invite_code, invite_email, status, created_at, athlete_synced_at) VALUES ('ddfe3d75-7c02-4a40-bc9d-99238abf7e7c', 'e33de75a-e572-4a15-8aa7-8e3f36b72634', 'bc6524c2-f905-49dd-be5c-1d4f1e99005f', '2RF8JBJ5', NULL, 'active', '2030-03-04 09:00:02.441+00', '2030-03-04 09:00:09.606+00');
INSERT INTO public.coach_weeks (link_id, week_start, draft, publication_id, published_draft) VALUES ('ddfe3d75-7c02-4a40-bc9d-99238abf7e7c', '2030-03-11', NULL, '076f9250-fe98-4d91-9537-7f226a65f6c7', '{"weekStart":"2030-03-11","items":[{"date":"2030-03-11","workout":{"sport":"run","title":"Acceptance check 2","blocks":[{"name":"Main","repeats":5,"steps":[{"kind":"interval","distanceM":400,"zone":4},{"kind":"rest","durationSec":90}]}]},"id":"39ec4de7-b19c-46bf-903d-f4097717f2c9"}]}');
INSERT INTO public.coach_weeks (link_id, week_start, draft, publication_id, published_draft) VALUES ('ddfe3d75-7c02-4a40-bc9d-99238abf7e7c', '2030-03-18', '{"weekStart":"2030-03-18","items":[{"date":"2030-03-18","workout":{"sport":"run","title":"Acceptance check 2","blocks":[{"name":"Main","repeats":5,"steps":[{"kind":"interval","distanceM":400,"zone":4},{"kind":"rest","durationSec":90}]}]},"id":"0241fb29-b972-4471-b6c9-69f2bc666f4f"}]}', NULL, NULL);
INSERT INTO public.connections (id, user_id, provider, sealed_grant, status, problem, failures, last_sync_ms, next_sync_ms, quiet_until_ms, leased_until_ms) VALUES ('51e85a00-dcc5-4973-bb9a-65d18de0279f', 'bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'intervals', 'eyJhbGciOiJkaXIiLCJlbmMiOiJBMjU2R0NNIn0..JltHQn7vwbWSwCJu.qRZiviP9WRaKYZwrE5UIcS0SG_v6DbvmuSDB14Cx4QXAcLt25GB78fyxgc_94VM2T6rUOZg.3g6cn-yiWBt_m8EWqLUgEw', 'connected', NULL, 0, 1898845208858, 1898848808858, 0, 0);
INSERT INTO public.deleted_sign_ins (token_digest, expires_at) VALUES ('84262fe0db2f2a68a6fcaf0f452d665ebbb12862c61d2c3a08dcefa75aad1a42', '2999-01-01 00:00:00+00');
INSERT INTO public.identities (id, created_at, updated_at, user_id, provider_id, subject, id_token, access_token, refresh_token, access_token_expires_at, refresh_token_expires_at, scope, password) VALUES ('4dafeb39-2475-4509-a28c-4627f3891dd9', '2027-01-06 09:06:51.337478+00', '2027-01-06 09:06:51.337478+00', 'bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'google', 'stored-subject', NULL, NULL, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.oauth_states (state, user_id, provider, redirect_uri, return_to, expires_ms) VALUES ('48e38edea6f9260c40713a664a1f0dd6', 'bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'whoop', 'http://127.0.0.1:42187/api/connections/callback', 'web', 1898845808922);
INSERT INTO public.rate_limits (key, used, resets_at_ms, user_id) VALUES ('code:athlete@example.com', 1, 1898848800074, NULL);
INSERT INTO public.rate_limits (key, used, resets_at_ms, user_id) VALUES ('code:coach@example.com', 1, 1898848800670, NULL);
INSERT INTO public.rate_limits (key, used, resets_at_ms, user_id) VALUES ('invite:e33de75a-e572-4a15-8aa7-8e3f36b72634', 1, 1898931602431, 'e33de75a-e572-4a15-8aa7-8e3f36b72634');
INSERT INTO public.rate_limits (key, used, resets_at_ms, user_id) VALUES ('redeem:bc6524c2-f905-49dd-be5c-1d4f1e99005f', 1, 1898846102466, 'bc6524c2-f905-49dd-be5c-1d4f1e99005f');
INSERT INTO public.rate_limits (key, used, resets_at_ms, user_id) VALUES ('providers:bc6524c2-f905-49dd-be5c-1d4f1e99005f', 2, 1898847008580, 'bc6524c2-f905-49dd-be5c-1d4f1e99005f');
INSERT INTO public.rate_limits (key, used, resets_at_ms, user_id) VALUES ('signin:127.0.0.1', 7, 1898845800069, NULL);
INSERT INTO public.rate_limits (key, used, resets_at_ms, user_id) VALUES ('code:newcomer@example.com', 1, 1898848809193, NULL);
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'plannedWorkout', 'c18d148b-a4fc-4b21-8967-5642ad006ac7', 30, 1898845201536, '{"edit":[1898845201536,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-02-24', 'bike', NULL, 368, '{"id":"c18d148b-a4fc-4b21-8967-5642ad006ac7","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","date":"2030-02-24","templateSnapshot":{"sport":"bike","title":"Long ride","blocks":[{"name":"Long ride","repeats":1,"steps":[{"kind":"interval","durationSec":9600,"zone":2}]}],"estDurationSec":9600},"status":"completed","sessionId":"7c8e4ea5-0d64-4c9c-8333-aa2c98332179"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'exercise', '22999fcf-f5a5-417d-a43a-6c0f0f3a93af', 39, 1898845202147, '{"edit":[1898845202147,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, NULL, NULL, NULL, 262, '{"id":"22999fcf-f5a5-417d-a43a-6c0f0f3a93af","ownerId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","name":"Stone \"Atlas\" lift 💪","muscleGroups":["back"],"sports":["gym"],"equipment":[],"imageUrls":[],"instructions":"Lap it.\nDon''t round \\ twist.","formCues":[]}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'comment', '64bc8360-51fd-40c1-a1b7-b5dd20cdf302', 40, 1898845202193, '{"edit":[1898845202193,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, NULL, NULL, NULL, 252, '{"id":"64bc8360-51fd-40c1-a1b7-b5dd20cdf302","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","authorId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","sessionId":"7fd0f176-2b77-435e-87ab-7f2f4f052140","text":"Felt heavy","createdAt":"2030-03-04T09:00:00Z"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'dailyMetric', 'b7355730-eb5a-42c0-a91f-be03e834c7d6', 41, 1898845202222, '{"edit":[1898845202222,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-03-01', NULL, NULL, 157, '{"id":"b7355730-eb5a-42c0-a91f-be03e834c7d6","userId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","source":"manual","date":"2030-03-01","hrvMs":55,"sleepMin":300}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'dailyMetric', '9a387fc0-56b3-42de-a700-468fe5574abf', 42, 1898845202223, '{"edit":[1898845202223,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-03-02', NULL, NULL, 157, '{"id":"9a387fc0-56b3-42de-a700-468fe5574abf","userId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","source":"manual","date":"2030-03-02","hrvMs":60,"sleepMin":300}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'dailyMetric', 'b4230bef-7de4-42d1-a918-c39c920f0b59', 43, 1898845202224, '{"edit":[1898845202224,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-03-03', NULL, NULL, 157, '{"id":"b4230bef-7de4-42d1-a918-c39c920f0b59","userId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","source":"manual","date":"2030-03-03","hrvMs":65,"sleepMin":300}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('e33de75a-e572-4a15-8aa7-8e3f36b72634', 'user', 'e33de75a-e572-4a15-8aa7-8e3f36b72634', 2, 1898845202363, '{"edit":[1898845202363,"61d4f86b-e7b9-4f15-b4c0-02446f0bbe7b"]}', 1, NULL, NULL, NULL, 228, '{"id":"e33de75a-e572-4a15-8aa7-8e3f36b72634","email":"coach@example.com","displayName":"Stored coach","role":"coach","sports":["run"],"experience":"beginner","units":"metric","tier":"free","createdAt":"2030-03-04T09:00:00.961Z"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('e33de75a-e572-4a15-8aa7-8e3f36b72634', 'coachLink', 'ddfe3d75-7c02-4a40-bc9d-99238abf7e7c', 4, 1898845202519, '{"edit":[1898845202519,""]}', 1, NULL, NULL, NULL, 253, '{"id":"ddfe3d75-7c02-4a40-bc9d-99238abf7e7c","coachId":"e33de75a-e572-4a15-8aa7-8e3f36b72634","coachName":"Stored coach","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","inviteCode":"2RF8JBJ5","status":"active","createdAt":"2030-03-04T09:00:02.441Z"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'coachLink', 'ddfe3d75-7c02-4a40-bc9d-99238abf7e7c', 46, 1898845202528, '{"edit":[1898845202528,""]}', 1, NULL, NULL, NULL, 253, '{"id":"ddfe3d75-7c02-4a40-bc9d-99238abf7e7c","coachId":"e33de75a-e572-4a15-8aa7-8e3f36b72634","coachName":"Stored coach","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","inviteCode":"2RF8JBJ5","status":"active","createdAt":"2030-03-04T09:00:02.441Z"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'plannedWorkout', '39ec4de7-b19c-46bf-903d-f4097717f2c9', 47, 1898845202598, '{"edit":[0,""],"planner":1898845202598}', 1, '2030-03-11', 'run', NULL, 444, '{"id":"39ec4de7-b19c-46bf-903d-f4097717f2c9","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","date":"2030-03-11","templateSnapshot":{"sport":"run","title":"Acceptance check 2","blocks":[{"name":"Main","repeats":5,"steps":[{"kind":"interval","distanceM":400,"zone":4},{"kind":"rest","durationSec":90}]}],"id":"39ec4de7-b19c-46bf-903d-f4097717f2c9","estDurationSec":1107},"status":"planned","assignedBy":"e33de75a-e572-4a15-8aa7-8e3f36b72634"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'planUpdate', '076f9250-fe98-4d91-9537-7f226a65f6c7', 48, 1898845202598, '{"edit":[1898845202598,""]}', 1, NULL, NULL, NULL, 310, '{"id":"076f9250-fe98-4d91-9537-7f226a65f6c7","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","coachId":"e33de75a-e572-4a15-8aa7-8e3f36b72634","createdAt":"2030-03-04T09:00:02.597Z","changes":[{"planId":"39ec4de7-b19c-46bf-903d-f4097717f2c9","kind":"added","title":"Acceptance check 2","date":"2030-03-11"}]}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'user', 'bc6524c2-f905-49dd-be5c-1d4f1e99005f', 52, 1898845201208, '{"edit":[1898845201208,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, NULL, NULL, NULL, 449, '{"id":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","email":"athlete@example.com","displayName":"Stored athlete","role":"athlete","sports":["gym","run","bike","swim","crossfit","hyrox","functional","triathlon"],"experience":"intermediate","division":"women","units":"metric","tier":"pro","timeZone":"UTC","createdAt":"2030-03-04T09:00:00.584Z","maxHr":179,"thresholdPaceSecPerKm":322,"ftpW":178,"cssSecPer100m":107,"trialEndsAt":"2030-03-11T09:00:04.314Z"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'session', '7fd0f176-2b77-435e-87ab-7f2f4f052140', 17, 1898845201684, '{"edit":[1898845201684,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-02-21', 'gym', '0d0ae176-bb60-469c-836b-0d9b62474288', 4302, '{"sport":"gym","title":"Upper body","localDate":"2030-02-21","durationSec":2910,"setsLogged":[{"exerciseId":"bench-press","setNo":1,"stepKey":"0.0.0","role":"warmup","reps":4,"loadKg":22.5,"loadUnit":"kg","restTakenSec":57},{"exerciseId":"bench-press","setNo":2,"stepKey":"0.1.0","role":"warmup","reps":4,"loadKg":32.5,"loadUnit":"kg","restTakenSec":62},{"exerciseId":"bench-press","setNo":3,"stepKey":"0.2.0","role":"warmup","reps":4,"loadKg":37.5,"loadUnit":"kg","restTakenSec":67},{"exerciseId":"bench-press","setNo":4,"stepKey":"0.3.0","reps":5,"loadKg":45,"loadUnit":"kg","restTakenSec":218},{"exerciseId":"bench-press","setNo":5,"stepKey":"0.3.1","reps":5,"loadKg":45,"loadUnit":"kg","restTakenSec":180},{"exerciseId":"bench-press","setNo":6,"stepKey":"0.3.2","reps":5,"loadKg":45,"loadUnit":"kg","restTakenSec":191},{"exerciseId":"bench-press","setNo":7,"stepKey":"0.3.3","reps":5,"loadKg":45,"loadUnit":"kg","restTakenSec":206},{"exerciseId":"barbell-row","setNo":1,"stepKey":"1.0.0","reps":8,"loadKg":40,"loadUnit":"kg","restTakenSec":91},{"exerciseId":"barbell-row","setNo":2,"stepKey":"1.0.1","reps":8,"loadKg":40,"loadUnit":"kg","restTakenSec":102},{"exerciseId":"barbell-row","setNo":3,"stepKey":"1.0.2","reps":8,"loadKg":40,"loadUnit":"kg","restTakenSec":83},{"exerciseId":"barbell-row","setNo":4,"stepKey":"1.0.3","reps":8,"loadKg":40,"loadUnit":"kg","restTakenSec":101},{"exerciseId":"overhead-press","setNo":1,"stepKey":"2.0.0","reps":8,"loadKg":25,"loadUnit":"kg","restTakenSec":90},{"exerciseId":"overhead-press","setNo":2,"stepKey":"2.0.1","reps":8,"loadKg":25,"loadUnit":"kg","restTakenSec":106},{"exerciseId":"overhead-press","setNo":3,"stepKey":"2.0.2","reps":8,"loadKg":25,"loadUnit":"kg","restTakenSec":110},{"exerciseId":"pull-up","setNo":1,"stepKey":"3.0.0","reps":7,"loadKg":0,"restTakenSec":98},{"exerciseId":"pull-up","setNo":2,"stepKey":"3.0.1","reps":7,"loadKg":0,"restTakenSec":105},{"exerciseId":"pull-up","setNo":3,"stepKey":"3.0.2","reps":7,"loadKg":0,"restTakenSec":91},{"exerciseId":"lateral-raise","setNo":1,"stepKey":"4.0.0","reps":15,"loadKg":5,"loadUnit":"kg","restTakenSec":110},{"exerciseId":"lateral-raise","setNo":2,"stepKey":"4.0.1","reps":15,"loadKg":5,"loadUnit":"kg","restTakenSec":89},{"exerciseId":"lateral-raise","setNo":3,"stepKey":"4.0.2","reps":15,"loadKg":5,"loadUnit":"kg","restTakenSec":97},{"exerciseId":"triceps-pushdown","setNo":1,"stepKey":"5.0.0","reps":12,"loadKg":17.5,"loadUnit":"kg","restTakenSec":83},{"exerciseId":"triceps-pushdown","setNo":2,"stepKey":"5.0.1","reps":12,"loadKg":17.5,"loadUnit":"kg","restTakenSec":104},{"exerciseId":"triceps-pushdown","setNo":3,"stepKey":"5.0.2","reps":12,"loadKg":17.5,"loadUnit":"kg","restTakenSec":106}],"linkMode":"explicit","performed":{"sport":"gym","title":"Upper body","blocks":[{"name":"","repeats":1,"steps":[{"kind":"exercise","exerciseId":"bench-press","reps":4,"loadKg":22.5,"loadUnit":"kg","role":"warmup","restSec":60},{"kind":"exercise","exerciseId":"bench-press","reps":4,"loadKg":32.5,"loadUnit":"kg","role":"warmup","restSec":60},{"kind":"exercise","exerciseId":"bench-press","reps":4,"loadKg":37.5,"loadUnit":"kg","role":"warmup","restSec":60},{"kind":"exercise","exerciseId":"bench-press","sets":4,"reps":5,"loadKg":45,"loadUnit":"kg","restSec":180}]},{"name":"","repeats":1,"steps":[{"kind":"exercise","exerciseId":"barbell-row","sets":4,"reps":8,"loadKg":40,"loadUnit":"kg","restSec":90}]},{"name":"","repeats":1,"steps":[{"kind":"exercise","exerciseId":"overhead-press","sets":3,"reps":8,"loadKg":25,"loadUnit":"kg","restSec":90}]},{"name":"","repeats":1,"steps":[{"kind":"exercise","exerciseId":"pull-up","sets":3,"reps":7,"restSec":90}]},{"name":"","repeats":1,"steps":[{"kind":"exercise","exerciseId":"lateral-raise","sets":3,"reps":15,"loadKg":5,"loadUnit":"kg","restSec":90}]},{"name":"","repeats":1,"steps":[{"kind":"exercise","exerciseId":"triceps-pushdown","sets":3,"reps":12,"loadKg":17.5,"loadUnit":"kg","restSec":90}]}],"estDurationSec":2910},"thresholds":{"maxHr":179,"thresholdPaceSecPerKm":322,"ftpW":178,"cssSecPer100m":107},"id":"7fd0f176-2b77-435e-87ab-7f2f4f052140","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","startAt":"2030-02-21T06:37:00.000Z","source":"guided","plannedWorkoutId":"0d0ae176-bb60-469c-836b-0d9b62474288","loadScore":291,"rpe":6}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'plannedWorkout', '5d062629-0e82-4540-81b4-890081cf182b', 24, 1898845201540, '{"edit":[1898845201540,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-02-19', 'functional', NULL, 778, '{"id":"5d062629-0e82-4540-81b4-890081cf182b","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","date":"2030-02-19","templateSnapshot":{"sport":"functional","title":"Kettlebell circuit","blocks":[{"name":"Circuit","repeats":5,"steps":[{"kind":"exercise","exerciseId":"goblet-squat","reps":12,"loadKg":15,"loadUnit":"kg","restSec":45},{"kind":"exercise","exerciseId":"kettlebell-swing","reps":15,"loadKg":15,"loadUnit":"kg","restSec":45},{"kind":"exercise","exerciseId":"push-up","reps":12,"restSec":45},{"kind":"exercise","exerciseId":"suitcase-carry","distanceM":30,"loadKg":15,"loadUnit":"kg","restSec":45},{"kind":"exercise","exerciseId":"plank","durationSec":45,"restSec":45}]}],"estDurationSec":2145},"status":"completed","sessionId":"3b7f8fec-7a21-43cf-850b-2551724940ed"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'session', '7c8e4ea5-0d64-4c9c-8333-aa2c98332179', 18, 1898845201685, '{"edit":[1898845201685,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-02-24', 'bike', 'c18d148b-a4fc-4b21-8967-5642ad006ac7', 919, '{"sport":"bike","title":"Long ride","localDate":"2030-02-24","durationSec":9600,"distanceM":71352,"setsLogged":[],"laps":[{"stepKey":"0.0.0","durationSec":9600,"distanceM":71352,"zone":2,"avgWatts":115,"avgHr":117}],"metrics":{"hrZoneSec":[960,7680,960,0,0],"avgWatts":115,"weightedWatts":118,"workKj":1104,"powerZoneSec":[960,7680,960,0,0],"bestWatts":{"5":303,"60":152,"300":123,"1200":117}},"linkMode":"explicit","performed":{"sport":"bike","title":"Long ride","blocks":[{"name":"Long ride","repeats":1,"steps":[{"kind":"interval","durationSec":9600,"zone":2}]}],"estDurationSec":9600},"thresholds":{"maxHr":179,"thresholdPaceSecPerKm":322,"ftpW":178,"cssSecPer100m":107},"id":"7c8e4ea5-0d64-4c9c-8333-aa2c98332179","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","startAt":"2030-02-24T06:32:00.000Z","source":"guided","plannedWorkoutId":"c18d148b-a4fc-4b21-8967-5642ad006ac7","loadScore":640,"avgHr":117,"rpe":4}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'session', '93496722-dc4e-49de-815a-932d0a7b9058', 19, 1898845201686, '{"edit":[1898845201686,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-02-19', 'swim', 'cdb3bb7b-3a0f-4298-80d4-4d6a772b636b', 2712, '{"sport":"swim","title":"CSS 100s","localDate":"2030-02-19","durationSec":2771,"distanceM":2100,"setsLogged":[],"laps":[{"stepKey":"0.0.0","durationSec":507,"distanceM":400,"role":"warmup","zone":1,"avgHr":100},{"stepKey":"0.1.0","durationSec":83,"distanceM":50,"role":"warmup","exerciseId":"swim-kick","zone":2,"avgHr":121},{"stepKey":"0.1.1","durationSec":84,"distanceM":50,"role":"warmup","exerciseId":"swim-kick","zone":2,"avgHr":121},{"stepKey":"0.1.2","durationSec":82,"distanceM":50,"role":"warmup","exerciseId":"swim-kick","zone":2,"avgHr":118},{"stepKey":"0.1.3","durationSec":83,"distanceM":50,"role":"warmup","exerciseId":"swim-kick","zone":2,"avgHr":118},{"stepKey":"1.0.0","durationSec":109,"distanceM":100,"zone":4,"avgHr":153},{"stepKey":"1.0.1","durationSec":106,"distanceM":100,"zone":4,"avgHr":156},{"stepKey":"1.0.2","durationSec":108,"distanceM":100,"zone":4,"avgHr":157},{"stepKey":"1.0.3","durationSec":107,"distanceM":100,"zone":4,"avgHr":154},{"stepKey":"1.0.4","durationSec":108,"distanceM":100,"zone":4,"avgHr":152},{"stepKey":"1.0.5","durationSec":108,"distanceM":100,"zone":4,"avgHr":157},{"stepKey":"1.0.6","durationSec":107,"distanceM":100,"zone":4,"avgHr":157},{"stepKey":"1.0.7","durationSec":108,"distanceM":100,"zone":4,"avgHr":156},{"stepKey":"1.0.8","durationSec":105,"distanceM":100,"zone":4,"avgHr":157},{"stepKey":"1.0.9","durationSec":106,"distanceM":100,"zone":4,"avgHr":155},{"stepKey":"1.0.10","durationSec":108,"distanceM":100,"zone":4,"avgHr":152},{"stepKey":"1.0.11","durationSec":106,"distanceM":100,"zone":4,"avgHr":156},{"stepKey":"1.0.12","durationSec":108,"distanceM":100,"zone":4,"avgHr":156},{"stepKey":"2.0.0","durationSec":283,"distanceM":200,"role":"cooldown","exerciseId":"backstroke","zone":1,"avgHr":99}],"pool":{"length":25,"unit":"m"},"linkMode":"explicit","performed":{"sport":"swim","title":"CSS 100s","pool":{"length":25,"unit":"m"},"blocks":[{"name":"Warm-up","repeats":1,"steps":[{"kind":"interval","distanceM":400,"zone":1,"role":"warmup"},{"kind":"interval","distanceM":50,"zone":2,"exerciseId":"swim-kick","sets":4,"restSec":15,"role":"warmup"}]},{"name":"Main set","repeats":1,"steps":[{"kind":"interval","distanceM":100,"zone":4,"sets":13,"restSec":15}]},{"name":"Cool-down","repeats":1,"steps":[{"kind":"interval","distanceM":200,"zone":1,"exerciseId":"backstroke","role":"cooldown"}]}],"estDurationSec":2741},"thresholds":{"maxHr":179,"thresholdPaceSecPerKm":322,"ftpW":178,"cssSecPer100m":107},"id":"93496722-dc4e-49de-815a-932d0a7b9058","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","startAt":"2030-02-19T06:47:00.000Z","source":"guided","plannedWorkoutId":"cdb3bb7b-3a0f-4298-80d4-4d6a772b636b","loadScore":369,"avgHr":133,"rpe":8}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'session', 'e1db8d08-2c63-4e4f-886b-7f7e7d7b15c2', 20, 1898845201687, '{"edit":[1898845201687,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-02-20', 'crossfit', '347405d0-862e-432d-8f11-5302e3df51a8', 1965, '{"sport":"crossfit","title":"Helen","localDate":"2030-02-20","durationSec":770,"distanceM":1200,"setsLogged":[{"exerciseId":"american-kettlebell-swing","setNo":1,"stepKey":"0.1.0","reps":21,"loadKg":16,"loadUnit":"kg","restTakenSec":0,"scored":true},{"exerciseId":"pull-up","setNo":1,"stepKey":"0.2.0","reps":12,"loadKg":0,"restTakenSec":0,"scored":true},{"exerciseId":"american-kettlebell-swing","setNo":2,"stepKey":"0.1.1","reps":21,"loadKg":16,"loadUnit":"kg","restTakenSec":0,"scored":true},{"exerciseId":"pull-up","setNo":2,"stepKey":"0.2.1","reps":12,"loadKg":0,"restTakenSec":0,"scored":true},{"exerciseId":"american-kettlebell-swing","setNo":3,"stepKey":"0.1.2","reps":21,"loadKg":16,"loadUnit":"kg","restTakenSec":0,"scored":true},{"exerciseId":"pull-up","setNo":3,"stepKey":"0.2.2","reps":12,"loadKg":0,"restTakenSec":0,"scored":true}],"laps":[{"stepKey":"0.0.0","durationSec":131,"distanceM":400,"sport":"run","zone":4,"avgHr":155},{"stepKey":"0.0.1","durationSec":132,"distanceM":400,"sport":"run","zone":4,"avgHr":157},{"stepKey":"0.0.2","durationSec":131,"distanceM":400,"sport":"run","zone":4,"avgHr":153}],"benchmarkId":"helen","linkMode":"explicit","performed":{"sport":"crossfit","title":"Helen","benchmarkId":"helen","blocks":[{"name":"Helen","repeats":3,"steps":[{"kind":"interval","distanceM":400,"zone":4,"sport":"run"},{"kind":"exercise","exerciseId":"american-kettlebell-swing","loadKg":16,"loadKgBy":{"men":24,"women":16},"loadUnit":"kg","reps":21},{"kind":"exercise","exerciseId":"pull-up","reps":12}],"score":"time"}],"estDurationSec":741},"thresholds":{"maxHr":179,"thresholdPaceSecPerKm":322,"ftpW":178,"cssSecPer100m":107},"id":"e1db8d08-2c63-4e4f-886b-7f7e7d7b15c2","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","startAt":"2030-02-20T07:00:00.000Z","source":"guided","plannedWorkoutId":"347405d0-862e-432d-8f11-5302e3df51a8","loadScore":103,"avgHr":155,"rpe":8,"results":[{"blockIndex":0,"score":"time","timeSec":770,"rx":true}]}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'session', '434ef4e0-23b9-4c3d-8cb2-77be34cc82e0', 21, 1898845201688, '{"edit":[1898845201688,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-02-23', 'hyrox', '3db0dcff-7b39-4169-809c-06cde2c5a980', 3721, '{"sport":"hyrox","title":"Station EMOM 30","localDate":"2030-02-23","durationSec":1800,"setsLogged":[{"exerciseId":"ski-erg","setNo":1,"stepKey":"0.0.0","reps":0,"loadKg":0,"durationSec":52,"calories":12,"restTakenSec":0},{"exerciseId":"burpee-broad-jump","setNo":1,"stepKey":"0.1.0","reps":10,"loadKg":0,"durationSec":29,"restTakenSec":0},{"exerciseId":"row-erg","setNo":1,"stepKey":"0.2.0","reps":0,"loadKg":0,"durationSec":55,"calories":12,"restTakenSec":0},{"exerciseId":"wall-ball","setNo":1,"stepKey":"0.3.0","reps":15,"loadKg":6,"durationSec":44,"restTakenSec":0},{"exerciseId":"ski-erg","setNo":2,"stepKey":"0.0.1","reps":0,"loadKg":0,"durationSec":56,"calories":12,"restTakenSec":0},{"exerciseId":"burpee-broad-jump","setNo":2,"stepKey":"0.1.1","reps":10,"loadKg":0,"durationSec":31,"restTakenSec":0},{"exerciseId":"row-erg","setNo":2,"stepKey":"0.2.1","reps":0,"loadKg":0,"durationSec":55,"calories":12,"restTakenSec":0},{"exerciseId":"wall-ball","setNo":2,"stepKey":"0.3.1","reps":15,"loadKg":6,"durationSec":47,"restTakenSec":0},{"exerciseId":"ski-erg","setNo":3,"stepKey":"0.0.2","reps":0,"loadKg":0,"durationSec":52,"calories":12,"restTakenSec":0},{"exerciseId":"burpee-broad-jump","setNo":3,"stepKey":"0.1.2","reps":10,"loadKg":0,"durationSec":31,"restTakenSec":0},{"exerciseId":"row-erg","setNo":3,"stepKey":"0.2.2","reps":0,"loadKg":0,"durationSec":53,"calories":12,"restTakenSec":0},{"exerciseId":"wall-ball","setNo":3,"stepKey":"0.3.2","reps":15,"loadKg":6,"durationSec":46,"restTakenSec":0},{"exerciseId":"ski-erg","setNo":4,"stepKey":"0.0.3","reps":0,"loadKg":0,"durationSec":54,"calories":12,"restTakenSec":0},{"exerciseId":"burpee-broad-jump","setNo":4,"stepKey":"0.1.3","reps":10,"loadKg":0,"durationSec":29,"restTakenSec":0},{"exerciseId":"row-erg","setNo":4,"stepKey":"0.2.3","reps":0,"loadKg":0,"durationSec":55,"calories":12,"restTakenSec":0},{"exerciseId":"wall-ball","setNo":4,"stepKey":"0.3.3","reps":15,"loadKg":6,"durationSec":44,"restTakenSec":0},{"exerciseId":"ski-erg","setNo":5,"stepKey":"0.0.4","reps":0,"loadKg":0,"durationSec":54,"calories":12,"restTakenSec":0},{"exerciseId":"burpee-broad-jump","setNo":5,"stepKey":"0.1.4","reps":10,"loadKg":0,"durationSec":30,"restTakenSec":0},{"exerciseId":"row-erg","setNo":5,"stepKey":"0.2.4","reps":0,"loadKg":0,"durationSec":55,"calories":12,"restTakenSec":0},{"exerciseId":"wall-ball","setNo":5,"stepKey":"0.3.4","reps":15,"loadKg":6,"durationSec":44,"restTakenSec":0},{"exerciseId":"ski-erg","setNo":6,"stepKey":"0.0.5","reps":0,"loadKg":0,"durationSec":52,"calories":12,"restTakenSec":0},{"exerciseId":"burpee-broad-jump","setNo":6,"stepKey":"0.1.5","reps":10,"loadKg":0,"durationSec":29,"restTakenSec":0},{"exerciseId":"row-erg","setNo":6,"stepKey":"0.2.5","reps":0,"loadKg":0,"durationSec":53,"calories":12,"restTakenSec":0},{"exerciseId":"wall-ball","setNo":6,"stepKey":"0.3.5","reps":15,"loadKg":6,"durationSec":44,"restTakenSec":0}],"linkMode":"explicit","performed":{"sport":"hyrox","title":"Station EMOM 30","blocks":[{"name":"EMOM","repeats":6,"steps":[{"kind":"exercise","exerciseId":"ski-erg","calories":12,"everySec":60},{"kind":"exercise","exerciseId":"burpee-broad-jump","reps":10,"everySec":60},{"kind":"exercise","exerciseId":"row-erg","calories":12,"everySec":60},{"kind":"exercise","exerciseId":"wall-ball","reps":15,"loadKg":6,"everySec":60},{"kind":"rest","durationSec":60}]}],"estDurationSec":1800},"thresholds":{"maxHr":179,"thresholdPaceSecPerKm":322,"ftpW":178,"cssSecPer100m":107},"id":"434ef4e0-23b9-4c3d-8cb2-77be34cc82e0","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","startAt":"2030-02-23T11:02:00.000Z","source":"guided","plannedWorkoutId":"3db0dcff-7b39-4169-809c-06cde2c5a980","loadScore":210,"rpe":7}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'session', '3b7f8fec-7a21-43cf-850b-2551724940ed', 22, 1898845201689, '{"edit":[1898845201689,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-02-19', 'functional', '5d062629-0e82-4540-81b4-890081cf182b', 3833, '{"sport":"functional","title":"Kettlebell circuit","localDate":"2030-02-19","durationSec":2145,"setsLogged":[{"exerciseId":"goblet-squat","setNo":1,"stepKey":"0.0.0","reps":12,"loadKg":15,"loadUnit":"kg","restTakenSec":45},{"exerciseId":"kettlebell-swing","setNo":1,"stepKey":"0.1.0","reps":15,"loadKg":15,"loadUnit":"kg","restTakenSec":42},{"exerciseId":"push-up","setNo":1,"stepKey":"0.2.0","reps":12,"loadKg":0,"restTakenSec":47},{"exerciseId":"suitcase-carry","setNo":1,"stepKey":"0.3.0","reps":0,"loadKg":15,"loadUnit":"kg","distanceM":30,"restTakenSec":53},{"exerciseId":"plank","setNo":1,"stepKey":"0.4.0","reps":0,"loadKg":0,"durationSec":45,"restTakenSec":47},{"exerciseId":"goblet-squat","setNo":2,"stepKey":"0.0.1","reps":12,"loadKg":15,"loadUnit":"kg","restTakenSec":50},{"exerciseId":"kettlebell-swing","setNo":2,"stepKey":"0.1.1","reps":15,"loadKg":15,"loadUnit":"kg","restTakenSec":51},{"exerciseId":"push-up","setNo":2,"stepKey":"0.2.1","reps":12,"loadKg":0,"restTakenSec":52},{"exerciseId":"suitcase-carry","setNo":2,"stepKey":"0.3.1","reps":0,"loadKg":15,"loadUnit":"kg","distanceM":30,"restTakenSec":44},{"exerciseId":"plank","setNo":2,"stepKey":"0.4.1","reps":0,"loadKg":0,"durationSec":45,"restTakenSec":50},{"exerciseId":"goblet-squat","setNo":3,"stepKey":"0.0.2","reps":12,"loadKg":15,"loadUnit":"kg","restTakenSec":42},{"exerciseId":"kettlebell-swing","setNo":3,"stepKey":"0.1.2","reps":15,"loadKg":15,"loadUnit":"kg","restTakenSec":51},{"exerciseId":"push-up","setNo":3,"stepKey":"0.2.2","reps":12,"loadKg":0,"restTakenSec":51},{"exerciseId":"suitcase-carry","setNo":3,"stepKey":"0.3.2","reps":0,"loadKg":15,"loadUnit":"kg","distanceM":30,"restTakenSec":51},{"exerciseId":"plank","setNo":3,"stepKey":"0.4.2","reps":0,"loadKg":0,"durationSec":45,"restTakenSec":54},{"exerciseId":"goblet-squat","setNo":4,"stepKey":"0.0.3","reps":12,"loadKg":15,"loadUnit":"kg","restTakenSec":54},{"exerciseId":"kettlebell-swing","setNo":4,"stepKey":"0.1.3","reps":15,"loadKg":15,"loadUnit":"kg","restTakenSec":45},{"exerciseId":"push-up","setNo":4,"stepKey":"0.2.3","reps":12,"loadKg":0,"restTakenSec":47},{"exerciseId":"suitcase-carry","setNo":4,"stepKey":"0.3.3","reps":0,"loadKg":15,"loadUnit":"kg","distanceM":30,"restTakenSec":53},{"exerciseId":"plank","setNo":4,"stepKey":"0.4.3","reps":0,"loadKg":0,"durationSec":45,"restTakenSec":52},{"exerciseId":"goblet-squat","setNo":5,"stepKey":"0.0.4","reps":12,"loadKg":15,"loadUnit":"kg","restTakenSec":43},{"exerciseId":"kettlebell-swing","setNo":5,"stepKey":"0.1.4","reps":15,"loadKg":15,"loadUnit":"kg","restTakenSec":43},{"exerciseId":"push-up","setNo":5,"stepKey":"0.2.4","reps":12,"loadKg":0,"restTakenSec":52},{"exerciseId":"suitcase-carry","setNo":5,"stepKey":"0.3.4","reps":0,"loadKg":15,"loadUnit":"kg","distanceM":30,"restTakenSec":44},{"exerciseId":"plank","setNo":5,"stepKey":"0.4.4","reps":0,"loadKg":0,"durationSec":45,"restTakenSec":43}],"linkMode":"explicit","performed":{"sport":"functional","title":"Kettlebell circuit","blocks":[{"name":"Circuit","repeats":5,"steps":[{"kind":"exercise","exerciseId":"goblet-squat","reps":12,"loadKg":15,"loadUnit":"kg","restSec":45},{"kind":"exercise","exerciseId":"kettlebell-swing","reps":15,"loadKg":15,"loadUnit":"kg","restSec":45},{"kind":"exercise","exerciseId":"push-up","reps":12,"restSec":45},{"kind":"exercise","exerciseId":"suitcase-carry","distanceM":30,"loadKg":15,"loadUnit":"kg","restSec":45},{"kind":"exercise","exerciseId":"plank","durationSec":45,"restSec":45}]}],"estDurationSec":2145},"thresholds":{"maxHr":179,"thresholdPaceSecPerKm":322,"ftpW":178,"cssSecPer100m":107},"id":"3b7f8fec-7a21-43cf-850b-2551724940ed","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","startAt":"2030-02-19T11:23:00.000Z","source":"guided","plannedWorkoutId":"5d062629-0e82-4540-81b4-890081cf182b","loadScore":215,"rpe":6}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'session', '644d7a75-5bdc-455f-8e98-cc391fd43b63', 23, 1898845201690, '{"edit":[1898845201690,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-02-23', 'triathlon', '3732e6bf-e481-48a2-8af5-4d821bca44da', 1542, '{"sport":"triathlon","title":"Classic brick","localDate":"2030-02-23","durationSec":6721,"distanceM":43692,"setsLogged":[],"laps":[{"stepKey":"0.0.0","durationSec":5400,"distanceM":40264,"sport":"bike","zone":2,"avgWatts":115,"avgHr":121},{"stepKey":"0.1.0","durationSec":121,"role":"transition","avgHr":120},{"stepKey":"0.2.0","durationSec":1200,"distanceM":3428,"sport":"run","zone":3,"avgHr":137}],"legs":[{"sport":"bike","durationSec":5400,"distanceM":40264,"metrics":{"hrZoneSec":[540,4320,540,0,0],"avgWatts":115,"weightedWatts":118,"workKj":621,"powerZoneSec":[540,4320,540,0,0],"bestWatts":{"5":301,"60":151,"300":123,"1200":115}}},{"sport":"transition","durationSec":121},{"sport":"run","durationSec":1200,"distanceM":3428,"metrics":{"hrZoneSec":[0,120,960,120,0],"elevationGainM":17,"zoneDistanceM":[0,343,2742,343,0],"bestEffortSec":{"1000":350,"1609":563}}}],"linkMode":"explicit","performed":{"sport":"triathlon","title":"Classic brick","blocks":[{"name":"Brick","repeats":1,"steps":[{"kind":"interval","durationSec":5400,"zone":2,"sport":"bike"},{"kind":"interval","role":"transition","open":true,"note":"T2"},{"kind":"interval","durationSec":1200,"zone":3,"sport":"run"}]}],"estDurationSec":6720},"thresholds":{"maxHr":179,"thresholdPaceSecPerKm":322,"ftpW":178,"cssSecPer100m":107},"id":"644d7a75-5bdc-455f-8e98-cc391fd43b63","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","startAt":"2030-02-23T15:58:00.000Z","source":"guided","plannedWorkoutId":"3732e6bf-e481-48a2-8af5-4d821bca44da","loadScore":336,"avgHr":124,"rpe":3}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'plannedWorkout', 'cdb3bb7b-3a0f-4298-80d4-4d6a772b636b', 25, 1898845201537, '{"edit":[1898845201537,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-02-19', 'swim', NULL, 759, '{"id":"cdb3bb7b-3a0f-4298-80d4-4d6a772b636b","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","date":"2030-02-19","templateSnapshot":{"sport":"swim","title":"CSS 100s","pool":{"length":25,"unit":"m"},"blocks":[{"name":"Warm-up","repeats":1,"steps":[{"kind":"interval","distanceM":400,"zone":1,"role":"warmup"},{"kind":"interval","distanceM":50,"zone":2,"exerciseId":"swim-kick","sets":4,"restSec":15,"role":"warmup"}]},{"name":"Main set","repeats":1,"steps":[{"kind":"interval","distanceM":100,"zone":4,"sets":13,"restSec":15}]},{"name":"Cool-down","repeats":1,"steps":[{"kind":"interval","distanceM":200,"zone":1,"exerciseId":"backstroke","role":"cooldown"}]}],"estDurationSec":2741},"status":"completed","sessionId":"93496722-dc4e-49de-815a-932d0a7b9058"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'plannedWorkout', '347405d0-862e-432d-8f11-5302e3df51a8', 26, 1898845201538, '{"edit":[1898845201538,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-02-20', 'crossfit', NULL, 596, '{"id":"347405d0-862e-432d-8f11-5302e3df51a8","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","date":"2030-02-20","templateSnapshot":{"sport":"crossfit","title":"Helen","benchmarkId":"helen","blocks":[{"name":"Helen","repeats":3,"steps":[{"kind":"interval","distanceM":400,"zone":4,"sport":"run"},{"kind":"exercise","exerciseId":"american-kettlebell-swing","loadKg":24,"loadKgBy":{"men":24,"women":16},"loadUnit":"kg","reps":21},{"kind":"exercise","exerciseId":"pull-up","reps":12}],"score":"time"}],"estDurationSec":741},"status":"completed","sessionId":"e1db8d08-2c63-4e4f-886b-7f7e7d7b15c2"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'plannedWorkout', '0d0ae176-bb60-469c-836b-0d9b62474288', 27, 1898845201535, '{"edit":[1898845201535,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-02-21', 'gym', NULL, 1444, '{"id":"0d0ae176-bb60-469c-836b-0d9b62474288","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","date":"2030-02-21","templateSnapshot":{"sport":"gym","title":"Upper body","blocks":[{"name":"","repeats":1,"steps":[{"kind":"exercise","exerciseId":"bench-press","reps":4,"loadKg":22.5,"loadUnit":"kg","role":"warmup","restSec":60},{"kind":"exercise","exerciseId":"bench-press","reps":4,"loadKg":32.5,"loadUnit":"kg","role":"warmup","restSec":60},{"kind":"exercise","exerciseId":"bench-press","reps":4,"loadKg":37.5,"loadUnit":"kg","role":"warmup","restSec":60},{"kind":"exercise","exerciseId":"bench-press","sets":4,"reps":5,"loadKg":45,"loadUnit":"kg","restSec":180}]},{"name":"","repeats":1,"steps":[{"kind":"exercise","exerciseId":"barbell-row","sets":4,"reps":8,"loadKg":40,"loadUnit":"kg","restSec":90}]},{"name":"","repeats":1,"steps":[{"kind":"exercise","exerciseId":"overhead-press","sets":3,"reps":8,"loadKg":25,"loadUnit":"kg","restSec":90}]},{"name":"","repeats":1,"steps":[{"kind":"exercise","exerciseId":"pull-up","sets":3,"reps":7,"restSec":90}]},{"name":"","repeats":1,"steps":[{"kind":"exercise","exerciseId":"lateral-raise","sets":3,"reps":15,"loadKg":5,"loadUnit":"kg","restSec":90}]},{"name":"","repeats":1,"steps":[{"kind":"exercise","exerciseId":"triceps-pushdown","sets":3,"reps":12,"loadKg":17.5,"loadUnit":"kg","restSec":90}]}],"estDurationSec":2910},"status":"completed","sessionId":"7fd0f176-2b77-435e-87ab-7f2f4f052140"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'plannedWorkout', '3732e6bf-e481-48a2-8af5-4d821bca44da', 28, 1898845201541, '{"edit":[1898845201541,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-02-23', 'triathlon', NULL, 514, '{"id":"3732e6bf-e481-48a2-8af5-4d821bca44da","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","date":"2030-02-23","templateSnapshot":{"sport":"triathlon","title":"Classic brick","blocks":[{"name":"Brick","repeats":1,"steps":[{"kind":"interval","durationSec":5400,"zone":2,"sport":"bike"},{"kind":"interval","role":"transition","open":true,"note":"T2"},{"kind":"interval","durationSec":1200,"zone":3,"sport":"run"}]}],"estDurationSec":6720},"status":"completed","sessionId":"644d7a75-5bdc-455f-8e98-cc391fd43b63"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'plannedWorkout', '3db0dcff-7b39-4169-809c-06cde2c5a980', 29, 1898845201539, '{"edit":[1898845201539,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-02-23', 'hyrox', NULL, 654, '{"id":"3db0dcff-7b39-4169-809c-06cde2c5a980","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","date":"2030-02-23","templateSnapshot":{"sport":"hyrox","title":"Station EMOM 30","blocks":[{"name":"EMOM","repeats":6,"steps":[{"kind":"exercise","exerciseId":"ski-erg","calories":12,"everySec":60},{"kind":"exercise","exerciseId":"burpee-broad-jump","reps":10,"everySec":60},{"kind":"exercise","exerciseId":"row-erg","calories":12,"everySec":60},{"kind":"exercise","exerciseId":"wall-ball","reps":15,"loadKg":6,"everySec":60},{"kind":"rest","durationSec":60}]}],"estDurationSec":1800},"status":"completed","sessionId":"434ef4e0-23b9-4c3d-8cb2-77be34cc82e0"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'goal', '6767f08f-9f7d-4cdf-891b-8aacefd7d7b0', 31, 1898845201831, '{"edit":[1898845201831,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, NULL, NULL, NULL, 206, '{"id":"6767f08f-9f7d-4cdf-891b-8aacefd7d7b0","userId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","metric":"estimatedMax:back-squat","target":75,"startDate":"2030-01-07","dueDate":"2030-06-01","status":"active"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'goal', 'dfb2c383-3bf5-48f6-8903-a5a4ebf29c69', 32, 1898845201832, '{"edit":[1898845201832,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, NULL, NULL, NULL, 198, '{"id":"dfb2c383-3bf5-48f6-8903-a5a4ebf29c69","userId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","metric":"race:run-half","target":7080,"startDate":"2030-01-07","dueDate":"2030-06-01","status":"active"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'measurement', '92314cd5-d5a5-45b4-8527-77ad359f1650', 34, 1898845201884, '{"edit":[1898845201884,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-02-18', NULL, NULL, 154, '{"id":"92314cd5-d5a5-45b4-8527-77ad359f1650","userId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","type":"bodyFat","date":"2030-02-18","unit":"%","value":15.3}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'measurement', '26babac4-b5f9-4c81-81a5-3cbca432e51c', 35, 1898845201885, '{"edit":[1898845201885,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-02-18', NULL, NULL, 151, '{"id":"26babac4-b5f9-4c81-81a5-3cbca432e51c","userId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","type":"waist","date":"2030-02-18","unit":"cm","value":74}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'measurement', '0b99a328-6713-41dd-8b43-32423c53efda', 36, 1898845201943, '{"edit":[1898845201943,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, NULL, NULL, NULL, 4, NULL);
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'workoutTemplate', '51247e50-8533-4ccd-adeb-927fc2a65f25', 37, 1898845202022, '{"edit":[1898845202022,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, NULL, NULL, NULL, 304, '{"sport":"run","title":"Acceptance check 2","blocks":[{"name":"Main","repeats":5,"steps":[{"kind":"interval","distanceM":400,"zone":4},{"kind":"rest","durationSec":90}]}],"id":"51247e50-8533-4ccd-adeb-927fc2a65f25","ownerId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","estDurationSec":1800,"source":"manual"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'program', 'e5c8c1e5-5582-4ca8-a64c-81d08e2a7e3d', 38, 1898845202104, '{"edit":[1898845202104,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, NULL, NULL, NULL, 316, '{"id":"e5c8c1e5-5582-4ca8-a64c-81d08e2a7e3d","ownerId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","title":"Base","days":[{"dayOffset":0,"workout":{"sport":"run","title":"Acceptance check 2","blocks":[{"name":"Main","repeats":5,"steps":[{"kind":"interval","distanceM":400,"zone":4},{"kind":"rest","durationSec":90}]}]}}]}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'chatMessage', '982fc0d0-c113-4e3e-bb68-cb306c3f9fe3', 49, 1898845202910, '{"edit":[1898845202910,""]}', 1, NULL, NULL, NULL, 185, '{"id":"982fc0d0-c113-4e3e-bb68-cb306c3f9fe3","userId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","role":"user","content":"30 min easy run","cards":[],"createdAt":"2030-03-04T09:00:02.882Z"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'chatMessage', 'c07b017c-b8ca-5b7e-b43b-dc30029b3832', 50, 1898845204254, '{"edit":[1898845204254,""]}', 1, NULL, NULL, NULL, 954, '{"id":"c07b017c-b8ca-5b7e-b43b-dc30029b3832","userId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","role":"assistant","content":"Easy run for today, about 30 min. Easy enough to talk in full sentences.\n\nI assumed:\n• Your level is intermediate, as in your profile","cards":[{"sport":"run","title":"Easy run","note":"Easy enough to talk in full sentences.","blocks":[{"name":"Warm-up","repeats":1,"steps":[{"kind":"interval","durationSec":300,"zone":1,"role":"warmup"}]},{"name":"Easy","repeats":1,"steps":[{"kind":"interval","durationSec":1500,"zone":2}]}],"source":"ai","estDurationSec":1800,"date":"2030-03-04","id":"01a2ea40-314d-75fb-8eea-db7551e86f00","ownerId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f"}],"createdAt":"2030-03-04T09:00:02.883Z","replyTo":"982fc0d0-c113-4e3e-bb68-cb306c3f9fe3","writtenBy":"rules","choices":["Make it shorter","Make it easier","Make it intervals"],"brief":{"sports":["run"],"style":"easy","minutes":30,"scope":"workout"}}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'subscription', 'bc6524c2-f905-49dd-be5c-1d4f1e99005f', 51, 1898845204341, '{"edit":[1898845204341,""]}', 1, NULL, NULL, NULL, 176, '{"id":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","userId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","product":"athlete_monthly","state":"trial","expiresAt":"2030-03-11T09:00:04.314Z"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'dailyMetric', 'ed893af2-511f-47a5-91de-a6c4c735ebdb', 53, 1898845202225, '{"edit":[1898845202225,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-03-04', NULL, NULL, 172, '{"id":"ed893af2-511f-47a5-91de-a6c4c735ebdb","userId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","source":"manual","date":"2030-03-04","hrvMs":50,"sleepMin":300,"readiness":19}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'plannedWorkout', '6720369e-7498-41c0-a343-348eee17646f', 54, 1898845202276, '{"edit":[1898845202276,"998da7f3-6c90-4d31-9347-8f17bd1887c5"]}', 1, '2030-03-04', 'gym', NULL, 2367, '{"id":"6720369e-7498-41c0-a343-348eee17646f","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","date":"2030-03-04","status":"adapted","templateSnapshot":{"sport":"gym","title":"5/3/1 week 1 with Boring But Big","blocks":[{"name":"Warm-up","repeats":1,"steps":[{"kind":"exercise","exerciseId":"back-squat","reps":5,"targets":[{"metric":"pctTm","low":40}],"role":"warmup","restSec":60},{"kind":"exercise","exerciseId":"back-squat","reps":5,"targets":[{"metric":"pctTm","low":50}],"role":"warmup","restSec":60},{"kind":"exercise","exerciseId":"back-squat","reps":3,"targets":[{"metric":"pctTm","low":60}],"role":"warmup","restSec":60}]},{"name":"Main","repeats":1,"steps":[{"kind":"exercise","exerciseId":"back-squat","reps":5,"targets":[{"metric":"pctTm","low":65}],"restSec":180},{"kind":"exercise","exerciseId":"back-squat","reps":5,"targets":[{"metric":"pctTm","low":75}],"restSec":180},{"kind":"exercise","exerciseId":"back-squat","reps":5,"targets":[{"metric":"pctTm","low":85}],"open":true,"restSec":180}]},{"name":"Volume","repeats":1,"steps":[{"kind":"exercise","exerciseId":"back-squat","reps":10,"targets":[{"metric":"pctTm","low":50}],"sets":4,"restSec":90}]}],"estDurationSec":1284},"adaptedAtReadiness":19,"originalSnapshot":{"sport":"gym","title":"5/3/1 week 1 with Boring But Big","blocks":[{"name":"Warm-up","repeats":1,"steps":[{"kind":"exercise","exerciseId":"back-squat","reps":5,"targets":[{"metric":"pctTm","low":40}],"role":"warmup","restSec":60},{"kind":"exercise","exerciseId":"back-squat","reps":5,"targets":[{"metric":"pctTm","low":50}],"role":"warmup","restSec":60},{"kind":"exercise","exerciseId":"back-squat","reps":3,"targets":[{"metric":"pctTm","low":60}],"role":"warmup","restSec":60}]},{"name":"Main","repeats":1,"steps":[{"kind":"exercise","exerciseId":"back-squat","reps":5,"targets":[{"metric":"pctTm","low":65}],"restSec":180},{"kind":"exercise","exerciseId":"back-squat","reps":5,"targets":[{"metric":"pctTm","low":75}],"restSec":180},{"kind":"exercise","exerciseId":"back-squat","reps":5,"targets":[{"metric":"pctTm","low":85}],"open":true,"restSec":180}]},{"name":"Volume","repeats":1,"steps":[{"kind":"exercise","exerciseId":"back-squat","reps":10,"targets":[{"metric":"pctTm","low":50}],"sets":5,"restSec":90}]}]},"adaptedReason":"Readiness is 19: HRV 50 ms against a usual 60, 5:00 h of sleep. An easier day helps recovery."}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'session', 'ad1a4a09-3978-59c4-bf58-25889e2cdf5e', 55, 1898845208519, '{"edit":[1898845208519,""]}', 1, '2030-02-12', 'run', NULL, 644, '{"title":"Lake & back","activityType":"running","sport":"run","elapsedSec":60,"distanceM":180,"avgHr":145,"provider":"file","externalId":"2030-02-12T18:00:00.000Z/60","source":"device","startAt":"2030-02-12T18:00:00.000Z","localDate":"2030-02-12","durationSec":60,"maxHr":170,"metrics":{"hasPositions":true,"elevationGainM":3,"hrZoneSec":[0,7,22,21,11],"zoneDistanceM":[0,0,0,180,0]},"thresholds":{"maxHr":179,"thresholdPaceSecPerKm":322,"ftpW":178,"cssSecPer100m":107},"loadScore":6,"id":"ad1a4a09-3978-59c4-bf58-25889e2cdf5e","athleteId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","setsLogged":[],"routeId":"04312bad-ca7a-5e59-93e8-6c64c05be3a4"}');
INSERT INTO public.records (owner_id, collection, id, seq, updated_at, stamps, format, date, sport, plan_id, bytes, data) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'deviceConnection', '7184874c-df24-5611-8c0b-17ddacc2a4a8', 58, 1898845208889, '{"edit":[1898845208889,""]}', 1, NULL, NULL, NULL, 177, '{"id":"7184874c-df24-5611-8c0b-17ddacc2a4a8","userId":"bc6524c2-f905-49dd-be5c-1d4f1e99005f","provider":"intervals","status":"connected","lastSyncAt":"2030-03-04T09:00:08.858Z"}');
INSERT INTO public.routes (owner_id, id, session_id, format, gzipped) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', '04312bad-ca7a-5e59-93e8-6c64c05be3a4', 'ad1a4a09-3978-59c4-bf58-25889e2cdf5e', 1, '\x1f8b08000000000000037d984d6e1c390c46efa2757741a4fefb06b398130cb2287777660c044e30ddbbc0770fa82952249df1ce069c0752fa1ec5cacff07a0b971073027cd96fe7ebdef673b997711ee9decff55af33596977bda733885c7fdf178fdfef607fd93fd067bdee338a7d1fab98c6b3ebf7c2dfd8ca5f771c7ebed6bb98753f8f1fdf5edf90897bf7e8667b8c453f8b63fc3a5d20f6f7f870bc42d424e904e61fff6a4dfe329fcf36fb800c653b8bd3e9efbdbf5fe67b8c4f7d3248010b61863c4f6ffa00d180506950e145a54c99fa090516850f540258bea54a56e0f577b9ba092418d034555fc7744d420c4fe092a7155160578b08a6525fa5d9705aaacccac6cca8272b0aa65553a3dc58a43b10ab38a65f5834597a67aecc3b1faef58d5b0100e169dcf6221509dbaaea65895eb6a96950f16d5a15899ae55b38a62356675cb6a1cd49575ba481fd4a812bff5dfb39284dea61e874b7dd41729b06153cfb1079bfb8436f738f4e98fa3b2646d4c1c7c12571d592a36f938aa1c19db989c8d1c7cb0c94fcd261fc73a3110b593f53173f2c1463f47dfe42a6bb1ac4599933f23b56291a901150bec2b6220762707e3e883cd7e2eaecb9e5565ec77b24e16ce3ed8f0e76e05c77593b0b1df3404d45c2d9c7db0e12f33262bfcd8d44d2e9895b270f86978ab232bc91a8e6d0d44d8785a246b65e5f4a34d7fa95671acba4d563c592dab0c7d9bfe42a9d26d567dfeecb88771fad1a6dfcd442c6b26c2262cab65e5f84f0d57ca6ab68e6359c307646064ab65e3f8a38d7f6dae4bcd62c5b3f5b271fcd1c6df9595d779f1c396ad938da33f47e0eab0b99188149263091094b5a873f029d91ae5de6e24fb18257ed33857c9ef9c7cb4c96feef546a5118adfd4b78671f26950aacaba7bbf1157f27163bfb3757270f2e7a45927d6690ee8b0d264923605669d1c9c7c1a951a56dd18532f388ae09442d5e69085c726bf7737c6d4f3862278b64e0e8efe6c6bb539e6f05ea307d423821b0bee601039fb73cb51348aa3a6d1b6218726346b25444e7fb2e91f346c0c4ddf273b5eac961059011a71bab6e13a6dca26919cde547507006c018da5458348d9d2b5d5f530e1c69a176b27006b3067b49c1b443a604d53d34cd1dce609ec014d264d6bae536aeab8050e6ef15b2c6b409349b120ba3e496c6689ed3412f4a9217b30f3b0fa84394b54da288d42e34144d3d7d05884b9232a1afda1a6d124fe48b38a02caf26f4c00e8ae53da1e8426e7661d85c426d05851b5a19b45f3db4268bc1fd042a23b4d6c42362600baaf89a8f6c624ca7fa0b109f3795be7866e1a4565a9a2394b339b30b3aa686e1cc5b69c4f3241e82354779ad9846c4d4873335d0989fa125879aadfc058049a05aab434c3ac606b8427d9116891d0b0c226ccf57af599c8700da3cae546f943a03aaf0a9b40a340d386eb533dc849e6c7071a9b40fa2a9a1bbb51bda21c35dab54c9bacc17cce579bd9ed4291f6dea34d613941ab7c035b09b25b85a2bacd2cc383564c5d5965098a95c0c89e068d73ae4b3605ba23c362058a55a0cc454b929186fa14c8b22ad0fba3698d15981f12ebcccabc5c45532bf72734568086bda691409a4671974ee50e9c9e8d1d98ffddb36aabd19d9b8a6d96d1d19c9e3dbe7f79ff051979eb69b0120000');
INSERT INTO public.sign_in_codes (id, created_at, updated_at, identifier, value, expires_at) VALUES ('36b02db4-c4cc-4686-aa7a-17ba807d9db2', '2027-01-06 09:06:50.208+00', '2027-01-06 09:06:50.208+00', 'sign-in-otp-newcomer@example.com', '53f7a9f9681424800c3704034c7f424a185dcf00975000405a42d0dc34dbab9076d1c916c021c384ee0c2c4592e8:0', '2027-01-06 09:16:50.203+00');
INSERT INTO public.sign_ins (id, created_at, updated_at, user_id, token, expires_at, ip_address, user_agent) VALUES ('6e17b9ab-7d22-4374-b885-eb9fcc299d06', '2027-01-06 09:06:41.461+00', '2027-01-06 09:06:41.461+00', 'bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'u8zWgYPtyWCJ8FxIYkSIPsXVz61Gh6eZ', '2999-01-01 00:00:00+00', '', '');
INSERT INTO public.sign_ins (id, created_at, updated_at, user_id, token, expires_at, ip_address, user_agent) VALUES ('ec0b31d9-7c3a-40a5-b299-64e7b46cc3a5', '2027-01-06 09:06:41.901+00', '2027-01-06 09:06:41.901+00', 'e33de75a-e572-4a15-8aa7-8e3f36b72634', 'pZwTbseoZQcCioKUtmyLRzQtW4NDegQH', '2999-01-01 00:00:00+00', '', '');
INSERT INTO public.subscriptions (user_id, product, state, expires_at, trial_ends_at, is_published) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 'athlete_monthly', 'trial', '2030-03-11 09:00:04.314+00', '2030-03-11 09:00:04.314+00', true);
INSERT INTO public.sync_epoch (is_only, epoch) VALUES (true, 'b376dde9-ccf9-4b76-a54c-69b2fc565845');
INSERT INTO public.sync_owners (id, last_seq) VALUES ('e33de75a-e572-4a15-8aa7-8e3f36b72634', 4);
INSERT INTO public.sync_owners (id, last_seq) VALUES ('bc6524c2-f905-49dd-be5c-1d4f1e99005f', 58);
SELECT pg_catalog.setval('drizzle.adaptation_id_seq', 1, true);
SELECT pg_catalog.setval('drizzle.assistant_id_seq', 1, true);
SELECT pg_catalog.setval('drizzle.auth_id_seq', 2, true);
SELECT pg_catalog.setval('drizzle.billing_id_seq', 1, true);
SELECT pg_catalog.setval('drizzle.coaching_id_seq', 1, true);
SELECT pg_catalog.setval('drizzle.connections_id_seq', 1, true);
SELECT pg_catalog.setval('drizzle.imports_id_seq', 1, true);
SELECT pg_catalog.setval('drizzle.routes_id_seq', 1, true);
SELECT pg_catalog.setval('drizzle.sync_id_seq', 1, true);
ALTER TABLE ONLY drizzle.adaptation
    ADD CONSTRAINT adaptation_pkey PRIMARY KEY (id);
ALTER TABLE ONLY drizzle.assistant
    ADD CONSTRAINT assistant_pkey PRIMARY KEY (id);
ALTER TABLE ONLY drizzle.auth
    ADD CONSTRAINT auth_pkey PRIMARY KEY (id);
ALTER TABLE ONLY drizzle.billing
    ADD CONSTRAINT billing_pkey PRIMARY KEY (id);
ALTER TABLE ONLY drizzle.coaching
    ADD CONSTRAINT coaching_pkey PRIMARY KEY (id);
ALTER TABLE ONLY drizzle.connections
    ADD CONSTRAINT connections_pkey PRIMARY KEY (id);
ALTER TABLE ONLY drizzle.imports
    ADD CONSTRAINT imports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY drizzle.routes
    ADD CONSTRAINT routes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY drizzle.sync
    ADD CONSTRAINT sync_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_email_unique UNIQUE (email);
ALTER TABLE ONLY public.accounts
    ADD CONSTRAINT accounts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.activity_arrivals
    ADD CONSTRAINT activity_arrivals_owner_id_provider_external_id_pk PRIMARY KEY (owner_id, provider, external_id);
ALTER TABLE ONLY public.adaptation_mornings
    ADD CONSTRAINT adaptation_mornings_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.ai_message_days
    ADD CONSTRAINT ai_message_days_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.coach_links
    ADD CONSTRAINT coach_links_invite_code_unique UNIQUE (invite_code);
ALTER TABLE ONLY public.coach_links
    ADD CONSTRAINT coach_links_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.coach_weeks
    ADD CONSTRAINT coach_weeks_link_id_week_start_pk PRIMARY KEY (link_id, week_start);
ALTER TABLE ONLY public.connections
    ADD CONSTRAINT connections_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.connections
    ADD CONSTRAINT connections_user_id_provider_unique UNIQUE (user_id, provider);
ALTER TABLE ONLY public.deleted_sign_ins
    ADD CONSTRAINT deleted_sign_ins_pkey PRIMARY KEY (token_digest);
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_provider_id_subject_unique UNIQUE (provider_id, subject);
ALTER TABLE ONLY public.oauth_states
    ADD CONSTRAINT oauth_states_pkey PRIMARY KEY (state);
ALTER TABLE ONLY public.oauth_states
    ADD CONSTRAINT oauth_states_user_id_provider_unique UNIQUE (user_id, provider);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_owner_id_collection_id_pk PRIMARY KEY (owner_id, collection, id);
ALTER TABLE ONLY public.routes
    ADD CONSTRAINT routes_owner_id_id_pk PRIMARY KEY (owner_id, id);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_token_unique UNIQUE (token);
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.sync_epoch
    ADD CONSTRAINT sync_epoch_pkey PRIMARY KEY (is_only);
ALTER TABLE ONLY public.sync_owners
    ADD CONSTRAINT sync_owners_pkey PRIMARY KEY (id);
CREATE INDEX activity_arrivals_by_start ON public.activity_arrivals USING btree (owner_id, start_ms);
CREATE INDEX coach_links_coach_id_status_index ON public.coach_links USING btree (coach_id, status);
CREATE INDEX connections_next_sync_ms_index ON public.connections USING btree (next_sync_ms);
CREATE INDEX identities_user_id_index ON public.identities USING btree (user_id);
CREATE UNIQUE INDEX one_coach_each ON public.coach_links USING btree (athlete_id) WHERE (status = 'active'::text);
CREATE INDEX records_by_date ON public.records USING btree (owner_id, collection, date) WHERE (date IS NOT NULL);
CREATE INDEX records_by_plan ON public.records USING btree (owner_id, plan_id) WHERE (plan_id IS NOT NULL);
CREATE INDEX records_by_seq ON public.records USING btree (owner_id, seq) WHERE (seq > 0);
CREATE INDEX records_open_plans ON public.records USING btree (date) WHERE ((collection = 'plannedWorkout'::text) AND ((data ->> 'status'::text) = ANY (ARRAY['planned'::text, 'adapted'::text])));
CREATE INDEX sign_in_codes_identifier_index ON public.sign_in_codes USING btree (identifier);
CREATE INDEX sign_ins_user_id_index ON public.sign_ins USING btree (user_id);
CREATE INDEX subscriptions_state_expires_at_index ON public.subscriptions USING btree (state, expires_at);
ALTER TABLE ONLY public.activity_arrivals
    ADD CONSTRAINT activity_arrivals_owner_id_accounts_id_fk FOREIGN KEY (owner_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.adaptation_mornings
    ADD CONSTRAINT adaptation_mornings_user_id_accounts_id_fk FOREIGN KEY (user_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.ai_message_days
    ADD CONSTRAINT ai_message_days_user_id_accounts_id_fk FOREIGN KEY (user_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.coach_links
    ADD CONSTRAINT coach_links_athlete_id_accounts_id_fk FOREIGN KEY (athlete_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.coach_links
    ADD CONSTRAINT coach_links_coach_id_accounts_id_fk FOREIGN KEY (coach_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.coach_weeks
    ADD CONSTRAINT coach_weeks_link_id_coach_links_id_fk FOREIGN KEY (link_id) REFERENCES public.coach_links(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.connections
    ADD CONSTRAINT connections_user_id_accounts_id_fk FOREIGN KEY (user_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_user_id_accounts_id_fk FOREIGN KEY (user_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.oauth_states
    ADD CONSTRAINT oauth_states_user_id_accounts_id_fk FOREIGN KEY (user_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_user_id_accounts_id_fk FOREIGN KEY (user_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.records
    ADD CONSTRAINT records_owner_id_sync_owners_id_fk FOREIGN KEY (owner_id) REFERENCES public.sync_owners(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.routes
    ADD CONSTRAINT routes_owner_id_accounts_id_fk FOREIGN KEY (owner_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sign_ins
    ADD CONSTRAINT sign_ins_user_id_accounts_id_fk FOREIGN KEY (user_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_user_id_accounts_id_fk FOREIGN KEY (user_id) REFERENCES public.accounts(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sync_owners
    ADD CONSTRAINT sync_owners_id_accounts_id_fk FOREIGN KEY (id) REFERENCES public.accounts(id) ON DELETE CASCADE;
