import { z } from 'zod';
import { defaultDurationMin } from '../../../core/examFormat';
import { hashPaperPassword } from '../../../core/paperPassword';
import {
  authoredQuestionSchema,
  authoredSimulationSchema,
  subjectSchema,
} from '../../../core/records/content';
import { contentIdSchema } from '../../../core/records/fields';
import { readText } from '../files/readText';
import { checkRowCount } from '../files/table';
import { StaffError } from '../findings';
import { messageOf } from '../wording';
import type { Draft, Entry } from './draft';

const listSchema = z.array(z.unknown()).default([]);
const listsSchema = z.object({
  subjects: listSchema,
  questions: listSchema,
  simulations: listSchema,
});
const namedSchema = z.object({ id: contentIdSchema });
const fieldsSchema = z.looseObject({});
const KNOWN_NAMES = new Set([
  ...[
    listsSchema,
    subjectSchema,
    authoredQuestionSchema,
    authoredSimulationSchema,
  ].flatMap(schema => Object.keys(schema.shape)),
  'password',
]);

export type Fields = Record<string, unknown>;

/** A copy of an object, and nothing for any other value. */
export function fieldsOf(given: unknown): Fields | undefined {
  return fieldsSchema.safeParse(given).data;
}

/** A misspelt name would otherwise pass for one that was left out. */
export function unreadNames(content: unknown): string[] {
  const records = Object.values(fieldsOf(content) ?? {}).flat();
  const names = [content, ...records].flatMap(given =>
    Object.keys(fieldsOf(given) ?? {}),
  );
  return [...new Set(names)].filter(name => !KNOWN_NAMES.has(name));
}

export async function readJson(path: string): Promise<unknown> {
  const { text } = await readText(path);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new StaffError(`${path} is not valid JSON: ${messageOf(error)}.`);
  }
}

/** A simulation may give its password in the clear, and leave its duration out. */
function spelledOut(given: unknown): unknown {
  const simulation = fieldsOf(given);
  if (!simulation) return given;
  const { id, password, questionIds } = simulation;
  if (typeof password === 'string' && password.trim()) {
    simulation.passwordHash = hashPaperPassword(String(id), password);
  }
  simulation.durationMin ??= defaultDurationMin(
    [questionIds].flat().length || 1,
  );
  return simulation;
}

export function jsonDraft(content: unknown): Draft {
  const lists = listsSchema.safeParse(content).data;
  const longest = Math.max(
    0,
    ...Object.values(lists ?? {}).map(list => list.length),
  );
  if (!lists || longest === 0) {
    throw new StaffError(
      'There is nothing to publish. JSON content is an object with the lists "subjects", "questions" and "simulations".',
    );
  }
  checkRowCount(longest);

  let position = 0;
  const entries = (kind: string, records: unknown[]): Entry[] =>
    records.map((given, i) => {
      const name = namedSchema.safeParse(given).data?.id ?? `number ${i + 1}`;
      return {
        place: { label: `${kind} ${name}`, position: position++ },
        given,
      };
    });
  return {
    subjects: entries('Subject', lists.subjects),
    questions: entries('Question', lists.questions),
    simulations: entries('Simulation', lists.simulations.map(spelledOut)),
  };
}
