import { foldText } from '../../../core/foldText';
import type {
  AuthoredQuestion,
  Subject,
  Topic,
} from '../../../core/records/content';
import { sha256Hex } from '../../../core/sha256Hex';
import type { Entry } from '../publishing/draft';
import type { QuestionRow } from './questionRows';

const DEFAULT_TOPIC = 'Generale';
const MAX_SLUG_LENGTH = 80;

type Filing = Pick<AuthoredQuestion, 'subjectId' | 'topicId'>;

/** Names that differ only in case, accents or punctuation are one name. */
function keyOf(name: string): string {
  return (
    foldText(name)
      .match(/[\p{L}\p{N}]+/gu)
      ?.join('-') ?? name
  );
}

/** An id cannot spell "α-bloccanti", which must still differ from "β-bloccanti". */
function slugOf(name: string): string {
  const key = keyOf(name);
  return /^\w[\w-]*$/.test(key) && key.length <= MAX_SLUG_LENGTH
    ? key
    : sha256Hex(key).slice(0, 12);
}

function byNameOrId<Named extends Topic>(
  items: Iterable<Named>,
): Map<string, Named> {
  return new Map(
    [...items].flatMap(item => [
      [keyOf(item.id), item],
      [keyOf(item.name), item],
    ]),
  );
}

/** Turns a sheet's names into subjects and topics, reusing those already published. */
export class SubjectList {
  readonly entries: Entry[] = [];
  readonly newNames: string[] = [];
  private readonly stored: Map<string, Subject>;
  private readonly namedInSheet: Set<string>;
  private readonly used = new Map<
    string,
    { subject: Subject; topics: Map<string, Topic> }
  >();

  constructor(stored: Iterable<Subject>, rows: readonly QuestionRow[]) {
    this.stored = byNameOrId(stored);
    this.namedInSheet = new Set(
      rows.map(row => keyOf(row.cells.subject ?? '')),
    );
  }

  /** Nothing if the row names no subject. */
  file(row: QuestionRow, before: Filing | undefined): Filing | undefined {
    const name = this.firstSubjectIn(row.cells.subject ?? '');
    if (!name) return undefined;
    const { subject, topics } = this.use(name, row);
    if (!row.cells.topic && before?.subjectId === subject.id) {
      return { subjectId: subject.id, topicId: before.topicId };
    }

    const topicName = row.cells.topic?.replace(/\s+/g, ' ') || DEFAULT_TOPIC;
    const newId = `${subject.id}.${slugOf(topicName)}`;
    let topic = topics.get(keyOf(topicName)) ?? topics.get(keyOf(newId));
    if (!topic) {
      topic = { id: newId, name: topicName };
      topics.set(keyOf(topicName), topic);
      subject.topics.push(topic);
    }
    return { subjectId: subject.id, topicId: topic.id };
  }

  /** A comma may be part of a name, as in "Igiene, Epidemiologia e Statistica", so it divides only after a known subject. */
  private firstSubjectIn(cell: string): string {
    const [whole = ''] = cell.split(/[;|\n]/);
    const [start = ''] = whole.split(/[,/+]/);
    const isList =
      !this.stored.has(keyOf(whole)) &&
      (this.stored.has(keyOf(start)) || this.namedInSheet.has(keyOf(start)));
    return (isList ? start : whole).replace(/\s+/g, ' ').trim();
  }

  private use(
    name: string,
    { place }: QuestionRow,
  ): { subject: Subject; topics: Map<string, Topic> } {
    const stored = this.stored.get(keyOf(name));
    const id = stored?.id ?? slugOf(name);
    let used = this.used.get(id);
    if (!used) {
      const subject = { id, name: stored?.name ?? name, topics: [] };
      used = { subject, topics: byNameOrId(stored?.topics ?? []) };
      this.used.set(id, used);
      this.entries.push({ place, given: subject });
      if (!stored) this.newNames.push(name);
    }
    return used;
  }
}
