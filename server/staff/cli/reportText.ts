import type { AuthoredSimulation } from '../../../core/records/content';
import { statedPassword } from '../instructions';
import type { Counts, PublishReport } from '../publishing/publication';
import { changesAnything } from '../publishing/publishDraft';
import { counted, figure } from '../wording';
import { asLines } from './terminal';
import { dateText } from './values';

function countLines(
  kind: string,
  { added, changed, unchanged }: Counts,
): string[] {
  if (added + changed + unchanged === 0) return [];
  return [
    `${kind}: ${figure(added)} added, ${figure(changed)} changed, ${figure(unchanged)} unchanged.`,
  ];
}

export function unstatedPasswordLines(paper: AuthoredSimulation): string[] {
  if (!paper.free || statedPassword(paper) !== undefined) return [];
  return [
    `${paper.id} is free, so candidates look for its password in its instructions. Make sure that they state it, as in: La password è «…».`,
  ];
}

function paperLines(paper: AuthoredSimulation): string[] {
  const facts = [
    counted(paper.questionIds.length, 'question'),
    counted(paper.durationMin, 'minute'),
    paper.free ? 'free for everyone' : 'for enrolled students',
    `listed from ${dateText(paper.publishedAt)}`,
  ];
  return [
    `  ${paper.id}, "${paper.title}": ${facts.join(', ')}.`,
    ...unstatedPasswordLines(paper),
  ];
}

function regradeLines({
  keys,
  rescored,
  moved,
}: PublishReport['regrade']): string[] {
  if (keys === 0) return [];
  return [
    `${counted(keys, 'key')} changed: ${counted(moved, 'score')} moved, of ${counted(rescored, 'sitting')} scored again.`,
  ];
}

function outcomeOf(report: PublishReport, isDryRun: boolean): string {
  if (isDryRun)
    return 'This was a dry run: the file has no problems, and nothing was changed.';
  return changesAnything(report)
    ? 'Published.'
    : 'All of it was published already.';
}

export function reportText(report: PublishReport, isDryRun: boolean): string {
  return asLines([
    ...report.notes,
    ...countLines('Subjects', report.subjects),
    ...countLines('Questions', report.questions),
    ...countLines('Simulations', report.simulations),
    ...report.papers.flatMap(paperLines),
    ...regradeLines(report.regrade),
    outcomeOf(report, isDryRun),
  ]);
}
