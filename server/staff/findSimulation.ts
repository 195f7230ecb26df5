import type { AuthoredSimulation } from '../../core/records/content';
import { simulationFromRow } from '../db/contentRows';
import type { Queries } from '../db/database';
import { StaffError } from './findings';
import { quoted } from './wording';

const SUGGESTIONS = 10;

export async function findSimulation(
  db: Queries,
  id: string,
): Promise<AuthoredSimulation> {
  const simulations = db.selectFrom('simulations').selectAll();
  const row = await simulations.where('id', '=', id).executeTakeFirst();
  if (row) return simulationFromRow(row);

  const latest = await simulations
    .orderBy('published_at', 'desc')
    .limit(SUGGESTIONS)
    .execute();
  const hint =
    latest.length > 0
      ? `The latest are: ${latest.map(other => other.id).join(', ')}.`
      : 'None has been published yet.';
  throw new StaffError(`No simulation has the id ${quoted(id)}. ${hint}`);
}
