import { sql } from 'kysely';
import { raiseContentRevision } from '../../db/contentRows';
import type { Database } from '../../db/database';
import { rescoreAttempts } from '../../db/rescore';
import type { Findings } from '../findings';
import { countChanges, findChanges } from './changes';
import type { Draft, Drafter } from './draft';
import { protectAnswers, protectReleasedPapers } from './protectSittings';
import type {
  Publication,
  PublishReport,
  PublishSettings,
} from './publication';
import { storeChanges } from './storeChanges';
import { loadStoredContent } from './storedContent';
import { storeImages } from './storeImages';
import { validate } from './validate';

async function apply(
  publication: Publication,
  draft: Draft,
): Promise<PublishReport> {
  const { trx, stored, findings, settings } = publication;
  settings.progress?.('Checking the questions');
  const content = validate(draft, stored, findings);
  const imageHashes = await storeImages(publication, content.questions);
  const changes = findChanges(content, imageHashes, stored);
  protectReleasedPapers(publication, changes);
  const regradedIds = await protectAnswers(publication, changes);
  findings.stopOnProblems();

  await storeChanges(publication, changes);
  if (regradedIds.length > 0) settings.progress?.('Scoring sittings again');
  const rescoring = await rescoreAttempts(trx, regradedIds);
  return {
    subjects: countChanges(changes.subjects, content.subjects.length),
    questions: countChanges(changes.questions, content.questions.length),
    simulations: countChanges(changes.simulations, content.simulations.length),
    papers: changes.simulations.map(change => change.after),
    regrade: { keys: regradedIds.length, ...rescoring },
    notes: findings.notes,
  };
}

export function changesAnything({
  subjects,
  questions,
  simulations,
}: PublishReport): boolean {
  return [subjects, questions, simulations].some(
    ({ added, changed }) => added + changed > 0,
  );
}

/** All or nothing. A dry run does all the same work, and rolls it back. */
export async function publishDraft(
  db: Database,
  drafter: Drafter,
  findings: Findings,
  settings: PublishSettings,
): Promise<PublishReport> {
  return db.transaction().execute(async trx => {
    settings.progress?.('Comparing with what is published');
    await sql`savepoint untouched`.execute(trx);
    // Before any reading, so that a second publish waits here and then sees this one's work.
    const revision = await raiseContentRevision(trx);
    const stored = await loadStoredContent(trx);
    const report = await apply(
      { trx, revision, stored, findings, settings },
      drafter(stored),
    );
    if (settings.dryRun || !changesAnything(report)) {
      await sql`rollback to savepoint untouched`.execute(trx);
    }
    return report;
  });
}
