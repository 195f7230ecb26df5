import type { CatalogEntry } from '../../core/access/questions';
import type { AuthoredSimulation, Subject } from '../../core/records/content';
import { exposureFromRow, simulationFromRow } from '../db/contentRows';
import type { Queries } from '../db/database';
import { loadSubjects } from '../db/subjects';
import type { PackedJson } from '../http/json';
import { SharedLoads } from './sharedLoads';

const MAX_PACKED_BODIES = 64;

/** The content at one revision, without the questions' text. */
export interface Catalog {
  revision: number;
  subjects: Subject[];
  questions: ReadonlyMap<string, CatalogEntry>;
  /** The questions that changed after a revision. */
  changedAfter(revision: number): CatalogEntry[];
  simulations: ReadonlyMap<string, AuthoredSimulation>;
  bodies: SharedLoads<PackedJson>;
}

/** Each request brings the current revision with its caller, so nothing is polled. */
export class CatalogCache {
  private readonly db: Queries;
  private latest: Catalog | undefined;
  private loading: Promise<void> | undefined;

  constructor(db: Queries) {
    this.db = db;
  }

  async atLeast(revision: number): Promise<Catalog> {
    while (!this.latest || this.latest.revision < revision) {
      this.loading ??= this.reload().finally(() => {
        this.loading = undefined;
      });
      await this.loading;
    }
    return this.latest;
  }

  private async reload(): Promise<void> {
    this.latest = await this.db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(trx => loadCatalog(trx, this.latest));
  }
}

async function loadCatalog(
  db: Queries,
  previous: Catalog | undefined,
): Promise<Catalog> {
  const { revision } = await db
    .selectFrom('content_state')
    .select('revision')
    .executeTakeFirstOrThrow();
  const simulations = await db.selectFrom('simulations').selectAll().execute();
  const questions = await loadEntries(db, previous);
  return {
    revision,
    subjects: await loadSubjects(db),
    questions,
    changedAfter: changeFinder(questions),
    simulations: new Map(
      simulations.map(row => [row.id, simulationFromRow(row)]),
    ),
    bodies: new SharedLoads(MAX_PACKED_BODIES),
  };
}

function changeFinder(
  questions: Catalog['questions'],
): Catalog['changedAfter'] {
  const oldestFirst = [...questions.values()].sort(
    (a, b) => a.revision - b.revision,
  );
  return since =>
    oldestFirst.slice(
      oldestFirst.findLastIndex(({ revision }) => revision <= since) + 1,
    );
}

async function loadEntries(
  db: Queries,
  previous: Catalog | undefined,
): Promise<Catalog['questions']> {
  const changed = await db
    .selectFrom('questions')
    .select([
      'id',
      'subject_id',
      'topic_id',
      'correct_index',
      'free',
      'published',
      'revision',
      'first_in_bank_at',
      'ever_in_free_bank',
    ])
    .where('revision', '>', previous?.revision ?? 0)
    .execute();
  const entries = new Map(previous?.questions);
  // One copy of each subject's and topic's id serves all its questions.
  const names = new Map(
    changed.flatMap(row => [row.subject_id, row.topic_id]).map(id => [id, id]),
  );
  for (const row of changed) {
    entries.set(row.id, {
      id: row.id,
      subjectId: names.get(row.subject_id) ?? row.subject_id,
      topicId: names.get(row.topic_id) ?? row.topic_id,
      correctIndex: row.correct_index,
      free: row.free,
      published: row.published,
      revision: row.revision,
      ...exposureFromRow(row),
    });
  }
  return entries;
}
