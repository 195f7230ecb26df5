import type { z } from 'zod';
import { MAX_IMAGES, OPTION_LETTERS } from '../../../core/records/content';
import { counted, figure, quoted } from '../wording';

const FIELD_NAMES: Record<string, string> = {
  id: 'the code (id)',
  stem: "the question's text",
  commentary: 'the commentary',
  name: 'the name',
  title: 'the title',
  questionIds: 'the list of questions',
  durationMin: 'the duration in minutes',
  ...Object.fromEntries(
    OPTION_LETTERS.map((letter, i) => [`options.${i}`, `option ${letter}`]),
  ),
};

/** Rewords a schema's complaint for someone who has never seen the schema. */
export function issueText(issue: z.core.$ZodIssue): string {
  const { input } = issue;
  const path = issue.path.join('.');
  const field = FIELD_NAMES[path] ?? (path ? `"${path}"` : 'the record');

  if (path === 'passwordHash') {
    return 'it needs a "password" in quotes, or a "passwordHash" of 64 lower-case hexadecimal digits.';
  }
  if (input === undefined || input === null) return `${field} is missing.`;
  if (path === 'correctIndex') {
    return `the key (correctIndex) is ${JSON.stringify(input)}, and must be a number from 0 to 4.`;
  }
  if (path === 'options' && Array.isArray(input)) {
    return `it has ${counted(input.length, 'option')}, and needs exactly five.`;
  }
  if (path === 'images' && Array.isArray(input)) {
    return `it has ${input.length} images, and the limit is ${MAX_IMAGES}.`;
  }
  switch (issue.code) {
    case 'too_small':
      return issue.origin === 'number'
        ? `${field} must be at least ${issue.minimum}.`
        : `${field} is empty.`;
    case 'too_big':
      return `${field} is past the limit of ${figure(issue.maximum)}${issue.origin === 'string' ? ' characters' : ''}.`;
    case 'invalid_format':
      return issue.format === 'datetime'
        ? `${field} must be a time such as 2027-03-01T09:00:00Z.`
        : `${field} is ${quoted(String(input))}, but may hold only letters without accents, digits and the signs _ . : -`;
    default:
      return `${field} is not valid. ${issue.message}.`;
  }
}
