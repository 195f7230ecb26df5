import { z } from 'zod';
import { Refusal } from '../../core/refusal';

/** The input as its route's schema reads it, or the 400 that the server would give. */
export function checked<Value>(
  schema: z.ZodType<Value>,
  input: unknown,
): Value {
  const { success, data, error } = schema.safeParse(input);
  if (!success) throw new Refusal('invalid_request', z.prettifyError(error));
  return data;
}
