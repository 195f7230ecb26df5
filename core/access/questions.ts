import { isEntitled, isInBank } from '../entitlement';
import type { Attempt } from '../records/attempt';
import {
  indexEntryOf,
  type AuthoredSimulation,
  type IndexEntry,
} from '../records/content';
import type { Removal } from '../records/fields';
import { isEnrolledThrough, type Standing } from './standing';

/** Who may have met a question in the bank, even if it has been withdrawn since. */
export interface Exposure {
  firstInBankAt: number | null;
  everInFreeBank: boolean;
}

export type CatalogEntry = IndexEntry & Exposure;

/** A user's own records, which open questions beyond the bank. */
export interface Holdings {
  attempts: readonly Pick<Attempt, 'questionIds' | 'state'>[];
  favoriteIds: readonly string[];
  unlockedPapers: readonly AuthoredSimulation[];
}

/** A question's exposure once it is published in this form. */
export function exposureAfter(
  before: Exposure | undefined,
  question: Pick<IndexEntry, 'free' | 'published'>,
  now: number,
): Exposure {
  return {
    firstInBankAt:
      before?.firstInBankAt ?? (isInBank(question, true) ? now : null),
    everInFreeBank: before?.everInFreeBank || isInBank(question, false),
  };
}

export function wasEverInBank(question: Exposure, standing: Standing): boolean {
  return (
    question.everInFreeBank ||
    (question.firstInBankAt !== null &&
      isEnrolledThrough(standing, question.firstInBankAt))
  );
}

export function heldQuestionIds(holdings: Holdings): Set<string> {
  const held = new Set(holdings.favoriteIds);
  for (const holder of [...holdings.attempts, ...holdings.unlockedPapers]) {
    for (const id of holder.questionIds) held.add(id);
  }
  return held;
}

/** The bank, one's own attempts and favorites, and unlocked papers for as long as one is entitled to them. */
export function readableBy(
  enrolled: boolean,
  holdings: Holdings,
): (question: Pick<IndexEntry, 'id' | 'free' | 'published'>) => boolean {
  const held = heldQuestionIds({
    ...holdings,
    unlockedPapers: holdings.unlockedPapers.filter(paper =>
      isEntitled(paper, enrolled),
    ),
  });
  return question => isInBank(question, enrolled) || held.has(question.id);
}

/**
 * From 0, what the user may practise. Later, every change to a question that
 * the user may read, so that a key corrected in mid-exam is not missed, and a
 * removal for each that has left their bank.
 */
export function indexChanges(
  questions: Iterable<CatalogEntry>,
  standing: Standing,
  holdings: Holdings,
  since: number,
): (IndexEntry | Removal)[] {
  const isListed = readableBy(
    standing.enrolled,
    since > 0
      ? holdings
      : {
          attempts: holdings.attempts.filter(
            ({ state }) => state !== 'in_progress',
          ),
          favoriteIds: [],
          unlockedPapers: [],
        },
  );
  const changes: (IndexEntry | Removal)[] = [];
  for (const question of questions) {
    const { id, revision } = question;
    if (revision <= since) continue;
    if (isListed(question)) {
      changes.push(indexEntryOf(question));
    } else if (since > 0 && wasEverInBank(question, standing)) {
      changes.push({ id, deleted: true, revision });
    }
  }
  return changes;
}
