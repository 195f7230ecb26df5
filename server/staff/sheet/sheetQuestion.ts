import type { AuthoredQuestion } from '../../../core/records/content';
import { RETYPE_AS_TEXT } from '../files/cellText';
import type { Findings } from '../findings';
import type { Entry } from '../publishing/draft';
import type {
  StoredContent,
  StoredQuestion,
} from '../publishing/storedContent';
import { quoted } from '../wording';
import { imagesIn, keyIn, yesOrNoIn } from './cellValues';
import { identify, isAnotherQuestion } from './identity';
import { OPTION_FIELDS, type QuestionRow } from './questionRows';
import type { SheetSettings } from './sheetSettings';
import type { Wording } from './shuffle';
import type { SubjectList } from './subjectList';

/** A row as a record, with its options still in the sheet's order. */
export interface SheetQuestion extends Entry {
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

/** What 1-2, 1:40, 1:80 and a leading minus become in Excel. */
const EXCEL_REWRITE =
  /^(?:\d\d-(?:gen|feb|mar|apr|mag|giu|lug|ago|set|ott|nov|dic)|(?:gen|feb|mar|apr|mag|giu|lug|ago|set|ott|nov|dic)-\d\d|01:\d\d|\d+[.,](?!000)\d{8,}|#(?:NOME\?|NAME\?|VALORE!|VALUE!|RIF!|REF!|DIV\/0!|N\/[AD]|#+))$/;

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
  const { id, newCode } = identify(
    cells.code,
    { stem, options, images: images ?? [] },
    stored,
  );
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
  if (unreadable.includes('stem')) reported.push('stem');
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
      `the option ${quoted(option)} looks like Excel's rewriting of what was typed, such as 1-2 or 1:80. ${RETYPE_AS_TEXT} If it is meant, add a word or a unit to it.`,
    );
  }
  if (was && isAnotherQuestion(was, given)) {
    findings.problem(
      place,
      `the code ${id} belongs to a different question, ${quoted(was.stem)}. Give this one a code of its own. If it is a rewrite, publish its new text first and its new options afterwards.`,
    );
  }
  return { place, newCode, given, reported, before };
}
