import { win32 } from 'node:path';
import { foldText } from '../../../core/foldText';
import { sha256Hex } from '../../../core/paperPassword';
import type { AuthoredQuestion } from '../../../core/records/content';
import { RETYPE_AS_TEXT } from '../files/cellText';
import type { Findings, Place } from '../findings';
import { positionsIn } from '../publishing/options';
import type {
  StoredContent,
  StoredQuestion,
} from '../publishing/storedContent';
import { quoted } from '../wording';
import { imagesIn, keyIn, yesOrNoIn } from './cellValues';
import { OPTION_FIELDS, type QuestionRow } from './questionRows';
import type { SheetSettings } from './sheetSettings';
import type { Wording } from './shuffle';
import type { SubjectList } from './subjectList';

/** A row as a record, with its options still in the sheet's order. */
export interface SheetQuestion {
  place: Place;
  given: Partial<AuthoredQuestion> & Wording & { id: string };
  reported: (keyof AuthoredQuestion)[];
  before: StoredQuestion | undefined;
}

interface SheetContext {
  stored: StoredContent;
  subjects: SubjectList;
  settings: SheetSettings;
  findings: Findings;
}

/** What 1-2, 1:80 and a leading minus become in Excel. */
const EXCEL_REWRITE =
  /^(?:\d\d-(?:gen|feb|mar|apr|mag|giu|lug|ago|set|ott|nov|dic)|(?:gen|feb|mar|apr|mag|giu|lug|ago|set|ott|nov|dic)-\d\d|\d+[.,](?!000)\d{8,}|#(?:NOME\?|NAME\?|VALORE!|VALUE!|RIF!|REF!|DIV\/0!|N\/[AD]|#+))$/;

function idFromText(stem: string, options: string[], images: string[]): string {
  const plain = (text: string): string =>
    text.replace(/\s+/g, ' ').replaceAll('’', "'");
  const parts = [
    plain(stem),
    options.map(plain).sort(),
    images.map(image => win32.basename(image)),
  ];
  return `q-${sha256Hex(JSON.stringify(parts)).slice(0, 16)}`;
}

/** Two teachers who both number from 1 must not overwrite each other. */
function isAnotherQuestion(before: Wording, after: Wording): boolean {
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

/** Correcting a paper's sheet must not put its questions in the bank before the exam. */
function goesInBank(
  cell: boolean | undefined,
  was: boolean | undefined,
  { simulation, bank }: SheetSettings,
): boolean {
  if (cell === false) return false;
  if (bank) return true;
  return simulation === undefined ? (cell ?? was ?? true) : (was ?? false);
}

/** What the sheet has no column for stays as it was published. */
export function sheetQuestion(
  row: QuestionRow,
  { stored, subjects, settings, findings }: SheetContext,
): SheetQuestion {
  const { place, cells, unreadable } = row;
  const stem = cells.stem ?? '';
  const options = OPTION_FIELDS.flatMap(field => cells[field] || []);
  const images = imagesIn(row);
  const id = cells.code || idFromText(stem, options, images ?? []);
  const before = stored.questions.get(id);
  const was = before?.record;
  const given: SheetQuestion['given'] = {
    id,
    ...subjects.file(row, was),
    stem,
    options,
    correctIndex: keyIn(row, findings),
    commentary: cells.commentary ?? was?.commentary ?? '',
    images: images ?? was?.images ?? [],
    free:
      yesOrNoIn(row, 'free', findings) ?? settings.free ?? was?.free ?? false,
    published: goesInBank(
      yesOrNoIn(row, 'published', findings),
      was?.published,
      settings,
    ),
  };

  const reported: SheetQuestion['reported'] = ['correctIndex'];
  if (OPTION_FIELDS.some(field => unreadable.includes(field)))
    reported.push('options');
  if (!given.subjectId) {
    findings.problem(place, 'the subject is missing.');
    reported.push('subjectId', 'topicId');
  }
  if (cells.f && options.length < OPTION_FIELDS.length) {
    findings.problem(
      place,
      'it has an option F. The five options go under A to E.',
    );
  }
  for (const option of options.filter(text => EXCEL_REWRITE.test(text))) {
    findings.problem(
      place,
      `the option ${quoted(option)} looks like Excel's rewriting of what was typed, such as 1-2 or 1:80. ${RETYPE_AS_TEXT}`,
    );
  }
  if (was && isAnotherQuestion(was, given)) {
    findings.problem(
      place,
      `the code ${id} belongs to a different question, ${quoted(was.stem)}. Give this one a code of its own. If it is a rewrite, publish its new text first and its new options afterwards.`,
    );
  }
  return { place, given, reported, before };
}
