import { isDeepStrictEqual } from 'node:util';
import type {
  AuthoredQuestion,
  AuthoredSimulation,
  Subject,
} from '../../../core/records/content';
import type { Checked } from './checkRecords';
import type { Origin } from './draft';
import type { Counts } from './publication';
import type { StoredContent } from './storedContent';
import type { CheckedContent } from './validate';

export interface Change<Item> extends Origin {
  before: Item | undefined;
  after: Item;
}

export interface Changes {
  subjects: Change<Subject>[];
  questions: Change<AuthoredQuestion>[];
  simulations: Change<AuthoredSimulation>[];
}

function changesAmong<Item extends { id: string }>(
  entries: readonly Checked<Item>[],
  findStored: (id: string) => Item | undefined,
  asStored: (record: Item, before: Item | undefined) => Item,
): Change<Item>[] {
  return entries.flatMap(({ place, optionOrder, newCode, record }) => {
    if (!record) return [];
    const before = findStored(record.id);
    const after = asStored(record, before);
    return !newCode && isDeepStrictEqual(before, after)
      ? []
      : [{ place, optionOrder, newCode, before, after }];
  });
}

/** Topics that a file leaves out stay, since other questions may be in them. */
function withEarlierTopics(
  subject: Subject,
  before: Subject | undefined,
): Subject {
  const topics = [...(before?.topics ?? []), ...subject.topics];
  const byId = new Map(topics.map(topic => [topic.id, topic]));
  return { ...subject, topics: [...byId.values()] };
}

export function findChanges(
  content: CheckedContent,
  imageHashes: ReadonlyMap<string, string>,
  stored: StoredContent,
): Changes {
  return {
    subjects: changesAmong(
      content.subjects,
      id => stored.subjects.get(id),
      withEarlierTopics,
    ),
    questions: changesAmong(
      content.questions,
      id => stored.questions.get(id)?.record,
      question => ({
        ...question,
        images: question.images.map(image => imageHashes.get(image) ?? image),
      }),
    ),
    simulations: changesAmong(
      content.simulations,
      id => stored.simulations.get(id),
      simulation => ({
        ...simulation,
        publishedAt: new Date(simulation.publishedAt).toISOString(),
      }),
    ),
  };
}

export function countChanges(
  changes: readonly Change<unknown>[],
  total: number,
): Counts {
  const changed = changes.filter(change => change.before).length;
  return {
    added: changes.length - changed,
    changed,
    unchanged: total - changes.length,
  };
}
