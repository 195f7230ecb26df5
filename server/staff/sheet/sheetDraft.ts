import { contentIdSchema } from '../../../core/records/fields';
import type { Findings } from '../findings';
import type { Draft } from '../publishing/draft';
import type { StoredContent } from '../publishing/storedContent';
import { counted } from '../wording';
import { orderOptions } from './orderOptions';
import type { QuestionRow } from './questionRows';
import { sheetQuestion } from './sheetQuestion';
import type { SheetSettings } from './sheetSettings';
import { sheetSimulation } from './sheetSimulation';
import { SubjectList } from './subjectList';

export function sheetDraft(
  rows: readonly QuestionRow[],
  asked: SheetSettings,
  stored: StoredContent,
  findings: Findings,
): Draft {
  const id = asked.simulation;
  const paper = stored.simulations.get(id ?? '');
  // A question that joins a free paper is free too.
  const settings = { ...asked, free: asked.free ?? (paper?.free || undefined) };
  const subjects = new SubjectList(stored.subjects.values(), rows);
  const questions = rows.map(row =>
    sheetQuestion(row, { stored, subjects, settings, findings }),
  );

  if (subjects.newNames.length > 0)
    findings.note(`New subjects: ${subjects.newNames.join('; ')}.`);
  const uncoded = rows.filter(row => !row.cells.code).length;
  if (uncoded > 0) {
    findings.note(
      `${counted(uncoded, 'question')} had no code, so the id comes from the text. Later corrections need codes, or a reworded question is added as a new one: write them under "Codice" and publish again, before you correct anything.`,
    );
  }
  const withheld = questions.filter(({ given }) => !given.published).length;
  if (withheld > 0) {
    findings.note(
      `Kept out of the practice bank: ${counted(withheld, 'question')}. Publishing again with --bank lets in all but those with "no" under "Pubblicata".`,
    );
  }

  const draft: Draft = {
    subjects: subjects.entries,
    questions: orderOptions(questions, findings),
    simulations: [],
  };
  if (id !== undefined) {
    // A bad or repeated code is its row's problem, and is listed there.
    const codes = new Set(questions.map(({ given }) => given.id));
    const questionIds = [...codes].filter(
      code => contentIdSchema.safeParse(code).success,
    );
    draft.simulations.push(
      sheetSimulation({ id, questionIds }, settings, paper, findings),
    );
  }
  return draft;
}
