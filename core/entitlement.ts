import type { IndexEntry } from './records/content';

export function isEntitled(
  content: { free: boolean },
  enrolled: boolean,
): boolean {
  return content.free || enrolled;
}

export function isInBank(
  question: Pick<IndexEntry, 'free' | 'published'>,
  enrolled: boolean,
): boolean {
  return question.published && isEntitled(question, enrolled);
}
