export const work = `
create table paper_gates (
  uid uuid not null references users on delete cascade,
  simulation_id text not null references simulations,
  failures integer not null check (failures >= 0),
  wait_started_at timestamptz,
  primary key (uid, simulation_id)
);

create table paper_unlocks (
  uid uuid not null references users on delete cascade,
  simulation_id text not null references simulations,
  unlocked_at timestamptz not null,
  primary key (uid, simulation_id)
);
create index on paper_unlocks (simulation_id);

create function keep_released_paper() returns trigger language plpgsql as $$
begin
  -- Waits for unlocks in flight, and holds new ones back until this change commits.
  perform from simulations where id = old.id for update;
  if exists (select from paper_unlocks where simulation_id = old.id) then
    raise check_violation using message =
      format('Simulation %s has been released: its questions and duration are fixed', old.id);
  end if;
  return new;
end $$;

create trigger keep_released_paper before update on simulations for each row
  when (old.question_ids <> new.question_ids or old.duration_min <> new.duration_min)
  execute function keep_released_paper();

create type attempt_state as enum ('in_progress', 'submitted', 'expired_submitted');

-- A sheet is rewritten after every answer, so it stays in its row, uncompressed,
-- its page has room for the next version, and no index covers a column that changes.
create table attempts (
  uid uuid not null references users on delete cascade,
  id text collate "C" not null,
  simulation_id text,
  question_ids text[],
  state attempt_state not null,
  score double precision not null,
  revision integer not null,
  received_at timestamptz not null,
  sheet bytea not null,
  primary key (uid, id),
  foreign key (uid, simulation_id) references paper_unlocks deferrable initially deferred,
  check ((simulation_id is null) <> (question_ids is null))
) with (fillfactor = 50, toast_tuple_target = 8160, autovacuum_vacuum_scale_factor = 0.05);
create index on attempts (simulation_id);

create table deleted_attempts (
  uid uuid not null references users on delete cascade,
  id text collate "C" not null,
  revision integer not null,
  primary key (uid, id)
);

create table favorites (
  uid uuid not null references users on delete cascade,
  question_id text not null references questions,
  added_at timestamptz not null,
  primary key (uid, question_id)
);

create table goals (
  uid uuid not null references users on delete cascade,
  id text collate "C" not null,
  specialization text not null check (specialization <> ''),
  city text not null,
  location text not null,
  target_score double precision not null check (target_score > 0 and target_score <= 140),
  created_at timestamptz not null,
  primary key (uid, id)
);

create table deleted_goals (
  uid uuid not null references users on delete cascade,
  id text collate "C" not null,
  primary key (uid, id)
);
`;
