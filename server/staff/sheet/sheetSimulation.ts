import { defaultDurationMin } from '../../../core/examFormat';
import { hashPaperPassword } from '../../../core/paperPassword';
import type { AuthoredSimulation } from '../../../core/records/content';
import type { Findings } from '../findings';
import { instructionsFor } from '../instructions';
import type { Entry } from '../publishing/draft';
import type { SheetSettings } from './sheetSettings';

export function sheetSimulation(
  { id, questionIds }: Pick<AuthoredSimulation, 'id' | 'questionIds'>,
  settings: SheetSettings,
  before: AuthoredSimulation | undefined,
  findings: Findings,
): Entry {
  const { title, password, minutes, instructions, free = false, at } = settings;
  const isSameLength = before?.questionIds.length === questionIds.length;
  const given: Partial<AuthoredSimulation> = {
    id,
    title: title ?? before?.title,
    questionIds,
    durationMin:
      minutes ??
      (isSameLength
        ? before.durationMin
        : defaultDurationMin(questionIds.length)),
    passwordHash: password
      ? hashPaperPassword(id, password)
      : before?.passwordHash,
    instructions: instructions ?? instructionsFor(settings, before),
    free,
    publishedAt: at ?? before?.publishedAt ?? new Date().toISOString(),
  };

  const place = { label: `Simulation ${id}`, position: 0 };
  const reported: (keyof AuthoredSimulation)[] = [];
  if (given.title === undefined) {
    findings.problem(place, 'it is new, so it needs --title.');
    reported.push('title');
  }
  if (given.passwordHash === undefined) {
    findings.problem(place, 'it is new, so it needs --password.');
    reported.push('passwordHash');
  }
  return { place, given, reported };
}
