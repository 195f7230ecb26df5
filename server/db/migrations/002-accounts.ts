export const accounts = `
-- Every save raises attempt_revision: spare room keeps the update within its page.
create table users (
  uid uuid primary key default gen_random_uuid(),
  email text not null unique,
  password_hash text not null,
  language text not null check (language in ('it', 'en')),
  created_at timestamptz not null,
  email_confirmed_at timestamptz,
  data_epoch integer not null default 0,
  data_erased_at timestamptz,
  attempt_revision integer not null default 0
) with (fillfactor = 70);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  uid uuid not null references users on delete cascade,
  token_hash text not null unique,
  previous_token_hash text unique,
  expires_at timestamptz not null
);
create index on sessions (uid);

create table codes (
  uid uuid not null references users on delete cascade,
  purpose text not null check (purpose in ('confirm_email', 'reset_password')),
  code_hash text not null,
  sent_at timestamptz not null,
  wrong_tries integer not null check (wrong_tries >= 0),
  primary key (uid, purpose)
);

create table try_counts (
  key text primary key,
  tries integer not null check (tries > 0),
  resets_at timestamptz not null
);
`;
