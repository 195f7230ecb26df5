import type {
  AuthoredQuestion,
  AuthoredSimulation,
} from '../../../core/records/content';
import { instructionsFor } from '../instructions';
import type { Draft, Entry } from './draft';
import { fieldsOf, type Fields } from './jsonDraft';

interface Published {
  questions: ReadonlyMap<string, { record: AuthoredQuestion }>;
  simulations: ReadonlyMap<string, AuthoredSimulation>;
}

function filled(
  entries: readonly Entry[],
  defaultsFor: (given: Fields) => Fields,
): Entry[] {
  return entries.map(entry => {
    const given = fieldsOf(entry.given);
    if (!given) return entry;
    for (const [name, value] of Object.entries(defaultsFor(given)))
      given[name] ??= value;
    return { ...entry, given };
  });
}

/** What a record leaves out stays as it was published, or starts as it would from a sheet. */
export function withDefaults(
  { subjects, questions, simulations }: Draft,
  stored: Published,
): Draft {
  const inPapers = new Set(
    simulations.flatMap(({ given }) => fieldsOf(given)?.questionIds),
  );
  return {
    subjects,
    questions: filled(questions, ({ id }): Partial<AuthoredQuestion> => {
      const before = stored.questions.get(String(id))?.record;
      return {
        commentary: before?.commentary ?? '',
        images: before?.images ?? [],
        free: before?.free ?? false,
        published: before?.published ?? !inPapers.has(id),
      };
    }),
    simulations: filled(simulations, (given): Partial<AuthoredSimulation> => {
      const before = stored.simulations.get(String(given.id));
      const free = (given.free ?? before?.free) === true;
      const password =
        typeof given.password === 'string' ? given.password.trim() : undefined;
      return {
        free,
        instructions: instructionsFor({ free, password }, before),
        publishedAt: before?.publishedAt ?? new Date().toISOString(),
      };
    }),
  };
}
