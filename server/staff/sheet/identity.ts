import { win32 } from 'node:path';
import { foldText } from '../../../core/foldText';
import { contentIdSchema } from '../../../core/records/fields';
import type { AuthoredQuestion } from '../../../core/records/content';
import { sha256Hex } from '../../../core/sha256Hex';
import { positionsIn, singleSpaced } from '../publishing/options';
import type { StoredContent } from '../publishing/storedContent';
import type { Wording } from './shuffle';

type Text = Pick<AuthoredQuestion, 'stem' | 'options' | 'images'>;

function idFromText({ stem, options, images }: Text): string {
  const plain = (text: string): string =>
    singleSpaced(text).replaceAll('’', "'");
  const parts = [
    plain(stem),
    options.map(plain).sort(),
    images.map(image => win32.basename(image)),
  ];
  return `q-${sha256Hex(JSON.stringify(parts)).slice(0, 16)}`;
}

/** A row's code is its id, unless the same text was published before it had one. */
export function identify(
  code: string | undefined,
  text: Text,
  stored: StoredContent,
): { id: string; newCode?: string } {
  if (!code) return { id: idFromText(text) };
  const id = stored.idsBySheetCode.get(code) ?? code;
  if (stored.questions.has(id) || !contentIdSchema.safeParse(code).success)
    return { id };
  const uncoded = stored.questions.get(idFromText(text));
  return uncoded?.sheetCode === null
    ? { id: uncoded.record.id, newCode: code }
    : { id };
}

/** Two teachers who both number from 1 must not overwrite each other. */
export function isAnotherQuestion(before: Wording, after: Wording): boolean {
  if (before.stem === after.stem) return false;
  const kept = positionsIn(before.options, after.options).filter(
    position => position >= 0,
  );
  if (kept.length > 1) return false;
  const wordsOf = ({ stem }: Wording): Set<string> =>
    new Set(foldText(stem).match(/\p{L}{4,}/gu));
  const [earlier, later] = [wordsOf(before), wordsOf(after)];
  const shared = [...later].filter(word => earlier.has(word));
  return shared.length < Math.min(earlier.size, later.size) / 2;
}
