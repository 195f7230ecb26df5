import {
  authoredQuestionSchema,
  authoredSimulationSchema,
  OPTION_LETTERS,
  subjectSchema,
  type AuthoredQuestion,
  type AuthoredSimulation,
  type Subject,
} from '../../../core/records/content';
import type { Findings } from '../findings';
import { quoted } from '../wording';
import { checkRecords, type Checked } from './checkRecords';
import type { Draft } from './draft';
import { firstPositions } from './options';
import type { StoredContent } from './storedContent';

export interface CheckedContent {
  subjects: Checked<Subject>[];
  questions: Checked<AuthoredQuestion>[];
  simulations: Checked<AuthoredSimulation>[];
}

/** What is left of è, °, β or ’ once some program has opened a file in the wrong encoding. */
const GARBLED = /[\uFFFD\p{Cs}]|[^\P{Cc}\s]|[ÃÂÎ][\u00A0-\u00BF]|â[€‰†]/u;

function checkWording(
  { place, fields }: Checked<AuthoredQuestion>,
  findings: Findings,
): void {
  const { stem, options = [], commentary } = fields;
  if ([stem, ...options].some(text => text?.trim() === '')) {
    findings.problem(place, 'its text or an option holds only spaces.');
  }
  firstPositions(options).forEach((first, position) => {
    if (first === position) return;
    findings.problem(
      place,
      `options ${OPTION_LETTERS[first]} and ${OPTION_LETTERS[position]} are the same.`,
    );
  });
  const text = [stem, ...options, commentary].join(' ');
  const garbledAt = text.search(GARBLED);
  if (garbledAt >= 0) {
    findings.problem(
      place,
      `some letters are garbled, in ${quoted(text.slice(Math.max(0, garbledAt - 20)))}. Retype them, or save the original again as .xlsx or in UTF-8.`,
    );
  }
}

function checkTopics(
  { subjects, questions }: CheckedContent,
  stored: StoredContent,
  findings: Findings,
): void {
  const topicIds = new Map<string | undefined, Set<string>>();
  const given = subjects.map(subject => subject.fields);
  for (const { id, topics = [] } of [...stored.subjects.values(), ...given]) {
    const known = topicIds.get(id) ?? new Set();
    topics.forEach(topic => known.add(topic.id));
    topicIds.set(id, known);
  }
  for (const { place, fields } of subjects) {
    for (const id of repeated(fields.topics?.map(topic => topic.id))) {
      findings.problem(place, `the topic ${id} is repeated.`);
    }
  }
  for (const { place, fields } of questions) {
    const { subjectId, topicId } = fields;
    if (!subjectId) continue;
    const known = topicIds.get(subjectId);
    if (!known) {
      findings.problem(place, `the subject ${subjectId} is unknown.`);
    } else if (topicId && !known.has(topicId)) {
      findings.problem(place, `${subjectId} has no topic ${topicId}.`);
    }
  }
}

function checkPapers(
  { questions, simulations }: CheckedContent,
  stored: StoredContent,
  findings: Findings,
): void {
  const given = new Map(questions.map(entry => [entry.fields.id, entry]));
  for (const { place, fields } of simulations) {
    for (const id of repeated(fields.questionIds)) {
      findings.problem(place, `it holds the question ${id} twice.`);
    }
    for (const id of fields.questionIds ?? []) {
      if (given.has(id)) continue;
      const question = stored.questions.get(id)?.record;
      if (!question) {
        findings.problem(place, `the question ${id} is unknown.`);
      } else if (fields.free && !question.free) {
        findings.problem(
          place,
          `it is free, but its question ${id} is not free.`,
        );
      }
    }
  }

  const papers = new Map<string | undefined, Partial<AuthoredSimulation>>(
    stored.simulations,
  );
  simulations.forEach(({ fields }) => papers.set(fields.id, fields));
  for (const paper of papers.values()) {
    if (!paper.free) continue;
    for (const id of paper.questionIds ?? []) {
      const question = given.get(id);
      if (question?.fields.free !== false) continue;
      findings.problem(
        question.place,
        `it is not free, but the free simulation ${paper.id} holds it.`,
      );
    }
  }
}

function repeated(ids: readonly string[] = []): Set<string> {
  const unseen = new Set(ids);
  return new Set(ids.filter(id => !unseen.delete(id)));
}

/** Checks the records themselves, and that all they refer to exists. */
export function validate(
  draft: Draft,
  stored: StoredContent,
  findings: Findings,
): CheckedContent {
  const content: CheckedContent = {
    subjects: checkRecords(draft.subjects, subjectSchema, findings),
    questions: checkRecords(draft.questions, authoredQuestionSchema, findings),
    simulations: checkRecords(
      draft.simulations,
      authoredSimulationSchema,
      findings,
    ),
  };
  content.questions.forEach(question => checkWording(question, findings));
  checkTopics(content, stored, findings);
  checkPapers(content, stored, findings);
  return content;
}
