import { isDeepStrictEqual } from 'node:util';
import type { AuthoredQuestion } from '../../../core/records/content';
import { answeredQuestionIds } from '../../db/attemptScan';
import { quoted } from '../wording';
import type { Changes } from './changes';
import { isReordered, positionsIn } from './options';
import type { Publication } from './publication';

export function protectReleasedPapers(
  { stored, findings }: Publication,
  { simulations }: Changes,
): void {
  for (const { place, before, after } of simulations) {
    if (!before || !stored.releasedIds.has(after.id)) continue;
    const refuse = (what: string): void =>
      findings.problem(
        place,
        `its paper has been released to candidates, so ${what} is fixed. Publish the new version under another id.`,
      );
    if (!isDeepStrictEqual(before.questionIds, after.questionIds)) {
      refuse('its list of questions');
    }
    if (before.durationMin !== after.durationMin) {
      refuse(`its duration of ${before.durationMin} minutes`);
    }
  }
}

/** A key that only follows its answer to another position is the same key. */
function isKeyChanged(
  before: AuthoredQuestion,
  after: AuthoredQuestion,
): boolean {
  const movedTo = positionsIn(before.options, after.options)[
    before.correctIndex
  ];
  return (
    after.correctIndex !== (movedTo === -1 ? before.correctIndex : movedTo)
  );
}

function rightAnswer({ options, correctIndex }: AuthoredQuestion): string {
  return quoted(options[correctIndex] ?? '');
}

/** An answer is stored as a position, which must keep its meaning. Gives the questions to regrade. */
export async function protectAnswers(
  { trx, stored, findings, settings }: Publication,
  { questions }: Changes,
): Promise<string[]> {
  const reorderedIds = questions
    .filter(
      ({ before, after }) =>
        before && isReordered(before.options, after.options),
    )
    .map(({ after }) => after.id);
  const fixedIds =
    reorderedIds.length > 0
      ? await answeredQuestionIds(trx, reorderedIds)
      : new Set<string>();
  // A released paper may have been answered on a phone that is still offline.
  const releasedIds = new Set(
    [...stored.releasedIds].flatMap(
      id => stored.simulations.get(id)?.questionIds,
    ),
  );
  reorderedIds
    .filter(id => releasedIds.has(id))
    .forEach(id => fixedIds.add(id));

  const regradedIds: string[] = [];
  for (const { place, before, after } of questions) {
    if (fixedIds.has(after.id)) {
      findings.problem(
        place,
        'candidates have answered it or hold its paper, so its options cannot be reordered. Put them back in their published order.',
      );
    } else if (before && isKeyChanged(before, after)) {
      regradedIds.push(after.id);
      if (settings.regrade) continue;
      findings.problem(
        place,
        `the key changes from ${rightAnswer(before)} to ${rightAnswer(after)}. If that is meant, add --regrade, which scores every sitting of it again.`,
      );
    }
  }
  return regradedIds;
}
