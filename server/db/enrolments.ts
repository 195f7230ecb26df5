import { sql } from 'kysely';
import type { Queries } from './database';

/** Gives those of the distinct addresses that were not enrolled already. */
export async function startEnrolments(
  db: Queries,
  addresses: readonly string[],
): Promise<{ email: string }[]> {
  const { rows } = await sql<{ email: string }>`
    insert into enrolments (email) select unnest(${addresses}::text[])
    on conflict (email) do update set ended_at = null where enrolments.ended_at is not null
    returning email
  `.execute(db);
  return rows;
}

/** Gives those of the distinct addresses that were enrolled. */
export async function endEnrolments(
  db: Queries,
  addresses: readonly string[],
  endedAt: Date,
): Promise<{ email: string }[]> {
  const { rows } = await sql<{ email: string }>`
    update enrolments set ended_at = ${endedAt}
    where email = any(${addresses}::text[]) and ended_at is null
    returning email
  `.execute(db);
  return rows;
}
