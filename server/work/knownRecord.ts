import { preparedStatement, type Queries } from '../db/database';

type Table = 'attempts' | 'goals';

interface KnownRecord {
  /** As it was first sent. */
  id: string;
  isDeleted: boolean;
}

type Search = (db: Queries, uid: string, id: string) => Promise<KnownRecord[]>;

/** A database may hold a record under each of two spellings, so the exact one comes first. */
function searchOf(table: Table): Search {
  return preparedStatement<[uid: string, id: string], KnownRecord>(
    `known ${table}`,
    `select id, "isDeleted" from (
       select uid, id, false as "isDeleted" from ${table}
       union all select uid, id, true from deleted_${table}
     ) known
     where uid = $1 and lower(id) = lower($2) order by id <> $2, id limit 1`,
  );
}

const SEARCHES: Record<Table, Search> = {
  attempts: searchOf('attempts'),
  goals: searchOf('goals'),
};

/** The user's record with this UUID in any letter case, whether stored or deleted. */
export async function knownRecord(
  db: Queries,
  table: Table,
  uid: string,
  id: string,
): Promise<KnownRecord | undefined> {
  const [known] = await SEARCHES[table](db, uid, id);
  return known;
}
