import { randomInt } from 'node:crypto';
import { hashPaperPassword } from '../../core/paperPassword';
import type { AuthoredSimulation } from '../../core/records/content';
import { raiseContentRevision, simulationToRow } from '../db/contentRows';
import type { Database } from '../db/database';
import { findSimulation } from './findSimulation';
import { restatePassword } from './instructions';

const CONSONANTS = 'bdfgmnprstvz';
const VOWELS = 'aeiou';
const SYLLABLES = 5;

/** Easy to say to a classroom and to type on a phone. */
export function inventPassword(): string {
  const oneOf = (letters: string): string =>
    letters.charAt(randomInt(letters.length));
  return Array.from(
    { length: SYLLABLES },
    () => oneOf(CONSONANTS) + oneOf(VOWELS),
  ).join('');
}

export function setPassword(
  db: Database,
  id: string,
  password: string,
): Promise<AuthoredSimulation> {
  return db.transaction().execute(async trx => {
    await raiseContentRevision(trx);
    const before = await findSimulation(trx, id);
    const after = {
      ...before,
      passwordHash: hashPaperPassword(id, password),
      instructions: restatePassword(before, password),
    };
    await trx
      .updateTable('simulations')
      .set(simulationToRow(after))
      .where('id', '=', id)
      .execute();
    return after;
  });
}
