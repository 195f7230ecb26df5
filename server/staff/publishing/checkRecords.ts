import type { z } from 'zod';
import type { Findings, Place } from '../findings';
import type { Entry, Origin } from './draft';
import { issueText } from './issueText';

export interface Checked<Item> extends Origin {
  /** Missing if any field is wrong. */
  record: Item | undefined;
  /** The fields that are right, so that one problem hides no other. */
  fields: Partial<Item>;
}

type RecordSchema<Item> = z.ZodType<Item> & {
  partial(): z.ZodType<Partial<NoInfer<Item>>>;
};

/** Holds each entry against its schema, and finds repeated ids. */
export function checkRecords<Item extends { id: string }>(
  entries: readonly Entry[],
  schema: RecordSchema<Item>,
  findings: Findings,
): Checked<Item>[] {
  const partialSchema = schema.partial();
  const firstPlaces = new Map<string, Place>();

  return entries.map(({ place, given, reported, optionOrder, newCode }) => {
    const { data: record, error } = schema.safeParse(given, {
      reportInput: true,
    });
    const remainder = { ...Object(given) };
    for (const issue of error?.issues ?? []) {
      const field = String(issue.path[0]);
      delete remainder[field];
      if (!reported?.includes(field)) findings.problem(place, issueText(issue));
    }
    const fields: Partial<Item> = record ?? partialSchema.parse(remainder);

    if (fields.id !== undefined) {
      const first = firstPlaces.get(fields.id);
      if (first) {
        findings.problem(
          place,
          `the code (id) ${fields.id} is repeated.${first.label === place.label ? '' : ` ${first.label} has it too.`}`,
        );
      } else {
        firstPlaces.set(fields.id, place);
      }
    }
    return { place, optionOrder, newCode, record, fields };
  });
}
