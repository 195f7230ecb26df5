-- A database as release 1.0 left it (pg_dump --inserts). Never edit it: later releases must open it.
CREATE TYPE public.attempt_state AS ENUM (
    'in_progress',
    'submitted',
    'expired_submitted'
);
CREATE FUNCTION public.address_hash(email text) RETURNS bytea
    LANGUAGE sql STABLE
    AS $$ select sha256(convert_to(email, 'UTF8')) $$;
CREATE FUNCTION public.keep_released_paper() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
begin
  -- Waits for unlocks in flight, and holds new ones back until this change commits.
  perform from simulations where id = old.id for update;
  if exists (select from paper_unlocks where simulation_id = old.id) then
    raise check_violation using message =
      format('Simulation %s has been released: its questions and duration are fixed', old.id);
  end if;
  return new;
end $$;
CREATE TABLE public.attempts (
    uid uuid NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C",
    simulation_id text,
    question_ids text[],
    state public.attempt_state NOT NULL,
    score double precision NOT NULL,
    revision integer NOT NULL,
    received_at timestamp with time zone NOT NULL,
    sheet bytea NOT NULL,
    CONSTRAINT attempts_check CHECK (((simulation_id IS NULL) <> (question_ids IS NULL)))
)
WITH (fillfactor='50', toast_tuple_target='8160', autovacuum_vacuum_scale_factor='0.05');
CREATE TABLE public.codes (
    uid uuid NOT NULL,
    purpose text NOT NULL,
    code_hash text NOT NULL,
    sent_at timestamp with time zone NOT NULL,
    wrong_tries integer NOT NULL,
    CONSTRAINT codes_purpose_check CHECK ((purpose = ANY (ARRAY['confirm_email'::text, 'reset_password'::text]))),
    CONSTRAINT codes_wrong_tries_check CHECK ((wrong_tries >= 0))
);
CREATE TABLE public.content_state (
    revision integer NOT NULL,
    CONSTRAINT content_state_revision_check CHECK ((revision >= 0))
);
CREATE TABLE public.deleted_attempts (
    uid uuid NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C",
    revision integer NOT NULL
);
CREATE TABLE public.deleted_goals (
    uid uuid NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C"
);
CREATE TABLE public.enrolments (
    address_hash bytea NOT NULL,
    ended_at timestamp with time zone
);
CREATE TABLE public.favorites (
    uid uuid NOT NULL,
    question_id text NOT NULL,
    added_at timestamp with time zone NOT NULL
);
CREATE TABLE public.goals (
    uid uuid NOT NULL,
    id text NOT NULL COLLATE pg_catalog."C",
    specialization text NOT NULL,
    city text NOT NULL,
    location text NOT NULL,
    target_score double precision NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT goals_specialization_check CHECK ((specialization <> ''::text)),
    CONSTRAINT goals_target_score_check CHECK (((target_score > (0)::double precision) AND (target_score <= (140)::double precision)))
);
CREATE TABLE public.images (
    hash text NOT NULL,
    content_type text NOT NULL,
    bytes bytea NOT NULL,
    CONSTRAINT images_bytes_check CHECK ((length(bytes) > 0)),
    CONSTRAINT images_content_type_check CHECK ((content_type ~~ 'image/%'::text)),
    CONSTRAINT images_hash_check CHECK ((hash ~ '^[0-9a-f]{64}$'::text))
);
ALTER TABLE ONLY public.images ALTER COLUMN bytes SET STORAGE EXTERNAL;
CREATE TABLE public.kysely_migration (
    name character varying(255) NOT NULL,
    "timestamp" character varying(255) NOT NULL
);
CREATE TABLE public.kysely_migration_lock (
    id character varying(255) NOT NULL,
    is_locked integer DEFAULT 0 NOT NULL
);
CREATE TABLE public.paper_gates (
    uid uuid NOT NULL,
    simulation_id text NOT NULL,
    failures integer NOT NULL,
    wait_started_at timestamp with time zone,
    CONSTRAINT paper_gates_failures_check CHECK ((failures >= 0))
);
CREATE TABLE public.paper_unlocks (
    uid uuid NOT NULL,
    simulation_id text NOT NULL,
    unlocked_at timestamp with time zone NOT NULL
);
CREATE TABLE public.questions (
    id text NOT NULL,
    sheet_code text,
    subject_id text NOT NULL,
    topic_id text NOT NULL,
    stem text NOT NULL,
    options text[] NOT NULL,
    option_order smallint[],
    correct_index smallint NOT NULL,
    commentary text NOT NULL,
    images text[] NOT NULL,
    free boolean NOT NULL,
    published boolean NOT NULL,
    first_in_bank_at timestamp with time zone,
    ever_in_free_bank boolean NOT NULL,
    revision integer NOT NULL,
    CONSTRAINT questions_check CHECK (((first_in_bank_at IS NOT NULL) OR (NOT published))),
    CONSTRAINT questions_check1 CHECK ((ever_in_free_bank OR (NOT (published AND free)))),
    CONSTRAINT questions_correct_index_check CHECK (((correct_index >= 0) AND (correct_index <= 4))),
    CONSTRAINT questions_images_check CHECK ((cardinality(images) <= 3)),
    CONSTRAINT questions_option_order_check CHECK ((cardinality(option_order) = 5)),
    CONSTRAINT questions_options_check CHECK ((cardinality(options) = 5)),
    CONSTRAINT questions_revision_check CHECK ((revision > 0)),
    CONSTRAINT questions_stem_check CHECK ((stem <> ''::text))
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    uid uuid NOT NULL,
    token_hash text NOT NULL,
    previous_token_hash text,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.simulations (
    id text NOT NULL,
    title text NOT NULL,
    question_ids text[] NOT NULL,
    duration_min integer NOT NULL,
    password_hash text NOT NULL,
    instructions text NOT NULL,
    free boolean NOT NULL,
    published_at timestamp with time zone NOT NULL,
    CONSTRAINT simulations_duration_min_check CHECK ((duration_min > 0)),
    CONSTRAINT simulations_password_hash_check CHECK ((password_hash ~ '^[0-9a-f]{64}$'::text)),
    CONSTRAINT simulations_question_ids_check CHECK ((cardinality(question_ids) > 0)),
    CONSTRAINT simulations_title_check CHECK ((title <> ''::text))
);
CREATE TABLE public.subjects (
    id text NOT NULL,
    name text NOT NULL,
    "position" integer NOT NULL
);
ALTER TABLE public.subjects ALTER COLUMN "position" ADD GENERATED BY DEFAULT AS IDENTITY (
    SEQUENCE NAME public.subjects_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.topics (
    subject_id text NOT NULL,
    id text NOT NULL,
    name text NOT NULL,
    "position" integer NOT NULL
);
ALTER TABLE public.topics ALTER COLUMN "position" ADD GENERATED BY DEFAULT AS IDENTITY (
    SEQUENCE NAME public.topics_position_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.try_counts (
    key text NOT NULL,
    tries integer NOT NULL,
    resets_at timestamp with time zone NOT NULL,
    CONSTRAINT try_counts_tries_check CHECK ((tries > 0))
);
CREATE TABLE public.users (
    uid uuid DEFAULT gen_random_uuid() NOT NULL,
    email text NOT NULL,
    password_hash text NOT NULL,
    language text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    email_confirmed_at timestamp with time zone,
    data_epoch integer DEFAULT 0 NOT NULL,
    data_erased_at timestamp with time zone,
    attempt_revision integer DEFAULT 0 NOT NULL,
    CONSTRAINT users_language_check CHECK ((language = ANY (ARRAY['it'::text, 'en'::text])))
)
WITH (fillfactor='70');
INSERT INTO public.attempts VALUES ('c6559949-b16d-4233-8128-19eaf063026b', '6f469a3f-4516-47b1-ba25-c4b41a0215c9', 'prova', NULL, 'submitted', 0.75, 1, '2027-01-08 11:52:02.522+00', '\x8ea9737461727465644174b8323032372d30312d30385431313a35323a30332e3633315aab7375626d69747465644174b8323032372d30312d30385431313a35333a30332e3633315aaa656c61707365645365633cab6475726174696f6e4d696e3ca666696c746572c0a8666565646261636ba3656e64a96461746145706f636800a8706f736974696f6e00a7616e7377657273930003c0a96368616e676564417493cd03e8cd0fa0c0aa7375706572736564656490a77370656e744d7393000000a66d61726b656493c2c2c2a673747275636b93000000');
INSERT INTO public.attempts VALUES ('c6559949-b16d-4233-8128-19eaf063026b', '35fb90cd-eb34-4ddc-bf7b-dedb5a756853', NULL, '{q0,q1,q2}', 'in_progress', 0, 2, '2027-01-08 11:52:02.522+00', '\x8ea9737461727465644174b8323032372d30312d30385431313a35323a30332e3633315aab7375626d69747465644174c0aa656c617073656453656300ab6475726174696f6e4d696ec0a666696c746572c0a8666565646261636ba3656e64a96461746145706f636800a8706f736974696f6e00a7616e737765727393c0c000a96368616e676564417493c0c0cd0bb8aa7375706572736564656490a77370656e744d7393000000a66d61726b656493c2c2c2a673747275636b93000000');
INSERT INTO public.attempts VALUES ('c6559949-b16d-4233-8128-19eaf063026b', '14684751-9926-4d59-959e-89609a40f705', 'prova', NULL, 'in_progress', 0, 3, '2027-01-08 11:52:02.522+00', '\x8ea9737461727465644174b8323032372d30312d30385431313a35323a30332e3633315aab7375626d69747465644174c0aa656c617073656453656300ab6475726174696f6e4d696e3ca666696c746572c0a8666565646261636ba3656e64a96461746145706f636800a8706f736974696f6e00a7616e73776572739300c0c0a96368616e676564417493cd03e8c0c0aa7375706572736564656490a77370656e744d7393000000a66d61726b656493c2c2c2a673747275636b93000000');
INSERT INTO public.content_state VALUES (1);
INSERT INTO public.deleted_attempts VALUES ('c6559949-b16d-4233-8128-19eaf063026b', 'daea49d4-73a7-49e0-87e4-378d6ba7d021', 4);
INSERT INTO public.enrolments VALUES ('\xa3bf86238a1c59bd2f0a648af9293620f90d18dad133d8fe2341cf9664a5d6d0', NULL);
INSERT INTO public.favorites VALUES ('c6559949-b16d-4233-8128-19eaf063026b', 'q1', '2027-01-08 11:52:03.631+00');
INSERT INTO public.goals VALUES ('c6559949-b16d-4233-8128-19eaf063026b', 'ca504204-0763-4ef2-bcf6-e774ab5d6a31', 'Pediatria', 'Padova', '', 100, '2027-01-08 11:52:03.631+00');
INSERT INTO public.images VALUES ('aaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaa', 'image/webp', '\x706978656c73');
INSERT INTO public.kysely_migration VALUES ('001-content', '2027-01-08T11:52:02.372Z');
INSERT INTO public.kysely_migration VALUES ('002-accounts', '2027-01-08T11:52:02.430Z');
INSERT INTO public.kysely_migration VALUES ('003-work', '2027-01-08T11:52:02.518Z');
INSERT INTO public.kysely_migration_lock VALUES ('migration_lock', 0);
INSERT INTO public.paper_unlocks VALUES ('c6559949-b16d-4233-8128-19eaf063026b', 'prova', '2027-01-08 11:52:02.522+00');
INSERT INTO public.questions VALUES ('q0', NULL, 'cardio', 'ecg', 'Domanda q0', '{a,b,c,d,e}', NULL, 0, 'Commento', '{aaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaaa}', true, true, '1970-01-01 00:00:00+00', true, 1);
INSERT INTO public.questions VALUES ('q1', NULL, 'cardio', 'ecg', 'Domanda q1', '{a,b,c,d,e}', NULL, 0, 'Commento', '{}', true, true, '1970-01-01 00:00:00+00', true, 1);
INSERT INTO public.questions VALUES ('q2', NULL, 'cardio', 'ecg', 'Domanda q2', '{a,b,c,d,e}', NULL, 0, 'Commento', '{}', true, true, '1970-01-01 00:00:00+00', true, 1);
INSERT INTO public.sessions VALUES ('9973203b-d8a0-481c-8866-8da171f2c538', 'c6559949-b16d-4233-8128-19eaf063026b', '154c1c520196108c25d81e5b2bedb353e67150f86ff8b3c7dedf251a13dc9d87', NULL, '2029-01-07 11:52:02.522+00');
INSERT INTO public.simulations VALUES ('prova', 'Prova', '{q0,q1,q2}', 60, '344719c8788f2970b60c706bf2d2d042cfb00c7cff76409f027e8c027e7a994d', '', true, '2020-01-01 00:00:00+00');
INSERT INTO public.subjects VALUES ('cardio', 'Cardiologia', 1);
INSERT INTO public.topics VALUES ('cardio', 'ecg', 'ECG', 1);
INSERT INTO public.users VALUES ('c6559949-b16d-4233-8128-19eaf063026b', 'anna@example.org', '$argon2id$v=19$m=19456,t=2,p=1$DlfBJKv/lc66rNtqogZKlA$nAvf6kEGu42SiX03KHjyyXj9f5F6dfVf2KNpNWBCS10', 'it', '2027-01-08 11:52:02.522+00', '2027-01-08 11:52:02.522+00', 0, NULL, 4);
SELECT pg_catalog.setval('public.subjects_position_seq', 1, true);
SELECT pg_catalog.setval('public.topics_position_seq', 1, true);
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_pkey PRIMARY KEY (uid, id);
ALTER TABLE ONLY public.codes
    ADD CONSTRAINT codes_pkey PRIMARY KEY (uid, purpose);
ALTER TABLE ONLY public.deleted_attempts
    ADD CONSTRAINT deleted_attempts_pkey PRIMARY KEY (uid, id);
ALTER TABLE ONLY public.deleted_goals
    ADD CONSTRAINT deleted_goals_pkey PRIMARY KEY (uid, id);
ALTER TABLE ONLY public.enrolments
    ADD CONSTRAINT enrolments_pkey PRIMARY KEY (address_hash);
ALTER TABLE ONLY public.favorites
    ADD CONSTRAINT favorites_pkey PRIMARY KEY (uid, question_id);
ALTER TABLE ONLY public.goals
    ADD CONSTRAINT goals_pkey PRIMARY KEY (uid, id);
ALTER TABLE ONLY public.images
    ADD CONSTRAINT images_pkey PRIMARY KEY (hash);
ALTER TABLE ONLY public.kysely_migration_lock
    ADD CONSTRAINT kysely_migration_lock_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.kysely_migration
    ADD CONSTRAINT kysely_migration_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.paper_gates
    ADD CONSTRAINT paper_gates_pkey PRIMARY KEY (uid, simulation_id);
ALTER TABLE ONLY public.paper_unlocks
    ADD CONSTRAINT paper_unlocks_pkey PRIMARY KEY (uid, simulation_id);
ALTER TABLE ONLY public.questions
    ADD CONSTRAINT questions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.questions
    ADD CONSTRAINT questions_sheet_code_key UNIQUE (sheet_code);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_previous_token_hash_key UNIQUE (previous_token_hash);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_token_hash_key UNIQUE (token_hash);
ALTER TABLE ONLY public.simulations
    ADD CONSTRAINT simulations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.subjects
    ADD CONSTRAINT subjects_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.topics
    ADD CONSTRAINT topics_pkey PRIMARY KEY (subject_id, id);
ALTER TABLE ONLY public.try_counts
    ADD CONSTRAINT try_counts_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_email_key UNIQUE (email);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (uid);
CREATE INDEX attempts_simulation_id_idx ON public.attempts USING btree (simulation_id);
CREATE UNIQUE INDEX content_state_one_row ON public.content_state USING btree ((true));
CREATE INDEX paper_unlocks_simulation_id_idx ON public.paper_unlocks USING btree (simulation_id);
CREATE INDEX questions_revision_idx ON public.questions USING btree (revision);
CREATE INDEX sessions_uid_idx ON public.sessions USING btree (uid);
CREATE TRIGGER keep_released_paper BEFORE UPDATE ON public.simulations FOR EACH ROW WHEN (((old.question_ids <> new.question_ids) OR (old.duration_min <> new.duration_min))) EXECUTE FUNCTION public.keep_released_paper();
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_uid_fkey FOREIGN KEY (uid) REFERENCES public.users(uid) ON DELETE CASCADE;
ALTER TABLE ONLY public.attempts
    ADD CONSTRAINT attempts_uid_simulation_id_fkey FOREIGN KEY (uid, simulation_id) REFERENCES public.paper_unlocks(uid, simulation_id) DEFERRABLE INITIALLY DEFERRED;
ALTER TABLE ONLY public.codes
    ADD CONSTRAINT codes_uid_fkey FOREIGN KEY (uid) REFERENCES public.users(uid) ON DELETE CASCADE;
ALTER TABLE ONLY public.deleted_attempts
    ADD CONSTRAINT deleted_attempts_uid_fkey FOREIGN KEY (uid) REFERENCES public.users(uid) ON DELETE CASCADE;
ALTER TABLE ONLY public.deleted_goals
    ADD CONSTRAINT deleted_goals_uid_fkey FOREIGN KEY (uid) REFERENCES public.users(uid) ON DELETE CASCADE;
ALTER TABLE ONLY public.favorites
    ADD CONSTRAINT favorites_question_id_fkey FOREIGN KEY (question_id) REFERENCES public.questions(id);
ALTER TABLE ONLY public.favorites
    ADD CONSTRAINT favorites_uid_fkey FOREIGN KEY (uid) REFERENCES public.users(uid) ON DELETE CASCADE;
ALTER TABLE ONLY public.goals
    ADD CONSTRAINT goals_uid_fkey FOREIGN KEY (uid) REFERENCES public.users(uid) ON DELETE CASCADE;
ALTER TABLE ONLY public.paper_gates
    ADD CONSTRAINT paper_gates_simulation_id_fkey FOREIGN KEY (simulation_id) REFERENCES public.simulations(id);
ALTER TABLE ONLY public.paper_gates
    ADD CONSTRAINT paper_gates_uid_fkey FOREIGN KEY (uid) REFERENCES public.users(uid) ON DELETE CASCADE;
ALTER TABLE ONLY public.paper_unlocks
    ADD CONSTRAINT paper_unlocks_simulation_id_fkey FOREIGN KEY (simulation_id) REFERENCES public.simulations(id);
ALTER TABLE ONLY public.paper_unlocks
    ADD CONSTRAINT paper_unlocks_uid_fkey FOREIGN KEY (uid) REFERENCES public.users(uid) ON DELETE CASCADE;
ALTER TABLE ONLY public.questions
    ADD CONSTRAINT questions_subject_id_topic_id_fkey FOREIGN KEY (subject_id, topic_id) REFERENCES public.topics(subject_id, id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_uid_fkey FOREIGN KEY (uid) REFERENCES public.users(uid) ON DELETE CASCADE;
ALTER TABLE ONLY public.topics
    ADD CONSTRAINT topics_subject_id_fkey FOREIGN KEY (subject_id) REFERENCES public.subjects(id);
