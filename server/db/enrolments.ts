import { sql, type RawBuilder } from 'kysely';
import type { Queries } from './database';

/** Runs a statement over the distinct addresses, as `given`, and gives those that it changed. */
async function changeEnrolments(
  db: Queries,
  addresses: readonly string[],
  statement: RawBuilder<unknown>,
): Promise<{ email: string }[]> {
  const { rows } = await sql<{ email: string }>`
    with given as (
      select email, address_hash(email) as hash from unnest(${addresses}::text[]) email
    ), changed as (${statement} returning address_hash)
    select email from given join changed on address_hash = hash order by email
  `.execute(db);
  return rows;
}

export function startEnrolments(
  db: Queries,
  addresses: readonly string[],
): Promise<{ email: string }[]> {
  return changeEnrolments(
    db,
    addresses,
    sql`insert into enrolments (address_hash) select hash from given
        on conflict (address_hash) do update set ended_at = null
        where enrolments.ended_at is not null`,
  );
}

export function endEnrolments(
  db: Queries,
  addresses: readonly string[],
  endedAt: Date,
): Promise<{ email: string }[]> {
  return changeEnrolments(
    db,
    addresses,
    sql`update enrolments set ended_at = ${endedAt} from given
        where address_hash = hash and ended_at is null`,
  );
}

export async function forgetEnrolment(
  db: Queries,
  email: string,
): Promise<void> {
  await db
    .deleteFrom('enrolments')
    .where('address_hash', '=', sql<Buffer>`address_hash(${email})`)
    .execute();
}
