import { z } from 'zod';
import { foldedTextSchema } from '../../core/search/matching';
import type { Shelf } from '../services/shelf';
import type { QuestionIndexStore } from './questionIndex';

/** Parsed within a frame, and well under Android's 2 MB. */
const CHARACTERS_PER_PAGE = 200_000;
const QUESTIONS_PER_PAGE = 300;

const editionSchema = z.object({ id: z.string(), revision: z.number() });
type Edition = z.infer<typeof editionSchema>;

const pageSchema = z.array(editionSchema.extend(foldedTextSchema.shape));
export type FoldedQuestion = z.infer<typeof pageSchema>[number];

/** Tells what a page holds, for a twentieth of the reading. */
const labelSchema = z.object({
  full: z.boolean(),
  editions: z.array(editionSchema),
});

/**
 * A copy of the questions' text for Search, folded and many to a record.
 * It may lack any question, and gives none that staff have changed since.
 */
export interface FoldedPages {
  /** Oldest first. */
  list(): Promise<string[]>;
  read(page: string): Promise<FoldedQuestion[]>;
  /** Its questions, and whether they are too few to be worth a page. */
  inspect(page: string): Promise<{ ids: string[]; sparse: boolean }>;
  add(questions: readonly FoldedQuestion[]): Promise<void>;
  remove(page: string): Promise<void>;
}

export function fillsPage(questions: readonly FoldedQuestion[]): boolean {
  const characters = questions.reduce(
    (sum, { asked, commentary }) => sum + asked.length + commentary.length,
    0,
  );
  return (
    characters >= CHARACTERS_PER_PAGE || questions.length >= QUESTIONS_PER_PAGE
  );
}

export function createFoldedPages(
  shelf: Shelf,
  index: QuestionIndexStore,
): FoldedPages {
  let listing: Promise<Set<string>> | undefined;
  const stored = (): Promise<Set<string>> =>
    (listing ??= shelf.listIds('folded').then(pages => new Set(pages)));

  function current<Entry extends Edition>(editions: Entry[]): Entry[] {
    const { entries } = index.store.getState();
    return editions.filter(
      ({ id, revision }) => entries.get(id)?.revision === revision,
    );
  }

  async function remove(page: string): Promise<void> {
    (await stored()).delete(page);
    shelf.write('folded-label', page, null);
    shelf.write('folded', page, null);
  }

  return {
    async list() {
      await index.load();
      return [...(await stored())].sort((a, b) => Number(a) - Number(b));
    },
    async read(page) {
      const questions = await shelf.readOne('folded', page, pageSchema);
      if (!questions) await remove(page);
      return current(questions ?? []);
    },
    async inspect(page) {
      const label = await shelf.readOne('folded-label', page, labelSchema);
      const ids = current(label?.editions ?? []).map(({ id }) => id);
      return {
        ids,
        sparse: !label?.full || ids.length < label.editions.length / 2,
      };
    },
    async add(questions) {
      const pages = await stored();
      const page = String(Math.max(0, ...[...pages].map(Number)) + 1);
      pages.add(page);
      shelf.write('folded', page, questions);
      shelf.write('folded-label', page, {
        full: fillsPage(questions),
        editions: questions.map(({ id, revision }) => ({ id, revision })),
      });
    },
    remove,
  };
}
