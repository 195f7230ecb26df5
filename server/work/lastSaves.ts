import { hash } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { LruMap } from 'toad-cache';
import {
  isFinished,
  type Attempt,
  type AttemptUpload,
} from '../../core/records/attempt';
import {
  MAX_PAPER_QUESTIONS,
  OPTION_LETTERS,
} from '../../core/records/content';
import { changesOf, latestStamp } from '../../core/sitting/answerLog';
import { blankAttempt } from '../../core/sitting/answerSheet';
import { isSameSitting, mergeAttempt } from '../../core/sitting/merge';
import { durationMsOf } from '../../core/sitting/timing';
import type { Papers } from '../db/attemptRows';
import { copyOf, type Copy } from './swapAttempt';

/** A national cohort, with some to spare. */
const MAX_PHONES_REMEMBERED = 25_000;
const CLEARED = OPTION_LETTERS.length;

interface LastSave extends Pick<
  Attempt,
  | 'id'
  | 'uid'
  | 'startedAt'
  | 'durationMin'
  | 'dataEpoch'
  | 'elapsedSec'
  | 'revision'
> {
  simulationId: string;
  latestStamp: number;
  changesHash: string;
  sheetChecksum: number;
}

function hashOfChanges(attempt: Attempt, untilMs: number): string {
  const changes = changesOf(attempt)
    .filter(({ at }) => at <= untilMs)
    .map(
      ({ at, position, answer }) =>
        (at * MAX_PAPER_QUESTIONS + position) * (CLEARED + 1) +
        (answer ?? CLEARED),
    );
  return hash('sha256', new Float64Array(changes).sort(), 'base64');
}

/** Whether the upload leaves none of its sheet to be filled in from the stored copy. */
function isWhole({ changedAt, struck, position }: AttemptUpload): boolean {
  return ![changedAt, struck, position].includes(undefined);
}

function blankOf(last: LastSave, papers: Papers): Attempt {
  const blank = blankAttempt({
    id: last.id,
    uid: last.uid,
    simulationId: last.simulationId,
    questionIds: papers.get(last.simulationId)?.questionIds ?? [],
    startedAt: last.startedAt,
    durationMin: last.durationMin,
    filter: null,
    feedback: 'end',
    dataEpoch: last.dataEpoch,
  });
  return { ...blank, elapsedSec: last.elapsedSec, revision: last.revision };
}

/**
 * What each sign-in last saved of a running simulation through this process.
 * Its next upload usually holds every answer of that one, which a hash is
 * enough to tell, and the stored sheet then has nothing to add to the merge.
 */
export class LastSaves {
  private readonly saves: LruMap<LastSave> = new LruMap(MAX_PHONES_REMEMBERED);

  /** The upload merged with the last save, at that one's revision. Nothing if it takes the stored sheet, or is no change. */
  merge(
    sessionId: string,
    upload: AttemptUpload,
    papers: Papers,
  ): Copy | undefined {
    const last = this.saves.get(sessionId);
    if (
      last?.id !== upload.id ||
      upload.state !== 'in_progress' ||
      !isWhole(upload)
    ) {
      return undefined;
    }
    const blank = blankOf(last, papers);
    if (!isSameSitting(blank, upload)) return undefined;
    const merged = copyOf(mergeAttempt(blank, upload));
    const holdsEveryChange =
      hashOfChanges(merged.attempt, last.latestStamp) === last.changesHash;
    return holdsEveryChange && crc32(merged.row.sheet) !== last.sheetChecksum
      ? merged
      : undefined;
  }

  keep(sessionId: string, { attempt, row }: Copy): void {
    const stamp = latestStamp(attempt);
    // No phone sends a filter with a simulation, or a stamp so large that hashing would round it.
    const isOdd = attempt.filter !== null || stamp > durationMsOf(attempt);
    if (attempt.simulationId === null || isFinished(attempt) || isOdd) {
      this.saves.delete(sessionId);
      return;
    }
    this.saves.set(sessionId, {
      id: attempt.id,
      uid: attempt.uid,
      simulationId: attempt.simulationId,
      startedAt: attempt.startedAt,
      durationMin: attempt.durationMin,
      dataEpoch: attempt.dataEpoch,
      elapsedSec: attempt.elapsedSec,
      revision: attempt.revision,
      latestStamp: stamp,
      changesHash: hashOfChanges(attempt, stamp),
      sheetChecksum: crc32(row.sheet),
    });
  }
}
