import { z } from 'zod';
import { localDatabaseUrl } from '../database/localServer';
import { SetupProblem } from './SetupProblem';

const settingsSchema = z.object({
  PORT: z.coerce.number().int().min(1).max(65_535).default(8081),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Expected postgresql://user@host/database')
    .default(() => localDatabaseUrl('corsia_dev')),
  CORSIA_API: z.enum(['http', 'memory']).default('http'),
  CORSIA_PAPER: z.string().optional(),
});
export type DevSettings = z.infer<typeof settingsSchema>;

/** An empty setting counts as not given. */
export function readDevSettings(env: NodeJS.ProcessEnv): DevSettings {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) throw new SetupProblem(z.prettifyError(error));
  return data;
}
