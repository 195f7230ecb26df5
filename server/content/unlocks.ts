import {
  gateAfterTry,
  gateWaitSec,
  OPEN_GATE,
  type PasswordGate,
} from '../../core/paperPassword';
import type { AuthoredSimulation } from '../../core/records/content';
import { inUsersTurn, type SignedIn } from '../accounts/caller';
import { isSameHash } from '../accounts/secrets';
import { tooManyTries } from '../accounts/tryLimits';
import type { Context } from '../context';
import { preparedStatement, type Queries } from '../db/database';

/** The right password releases the paper to this user for good. */
export function tryPaperPassword(
  { db, now }: Context,
  signedIn: SignedIn,
  simulation: AuthoredSimulation,
  passwordHash: string,
): Promise<boolean> {
  return inUsersTurn(db, signedIn, async (trx, { uid }) => {
    const key = { uid, simulation_id: simulation.id };
    const stored = await trx
      .deleteFrom('paper_gates')
      .where(eb => eb.and(key))
      .returningAll()
      .executeTakeFirst();
    const gate: PasswordGate = stored
      ? {
          failures: stored.failures,
          waitStartedAt: stored.wait_started_at?.getTime() ?? null,
        }
      : OPEN_GATE;
    const waitSec = gateWaitSec(gate, now());
    // The rollback puts the gate back.
    if (waitSec > 0) throw tooManyTries(waitSec);

    if (isSameHash(simulation.passwordHash, passwordHash)) {
      await trx
        .insertInto('paper_unlocks')
        .values({ ...key, unlocked_at: new Date(now()) })
        .onConflict(conflict => conflict.doNothing())
        .execute();
      return true;
    }
    const { failures, waitStartedAt } = gateAfterTry(gate, false, now());
    await trx
      .insertInto('paper_gates')
      .values({
        ...key,
        failures,
        wait_started_at:
          waitStartedAt === null ? null : new Date(waitStartedAt),
      })
      .execute();
    return false;
  });
}

const selectUnlocks = preparedStatement<[uid: string], { id: string }>(
  'unlocks',
  'select simulation_id as id from paper_unlocks where uid = $1',
);

export async function unlockedIds(db: Queries, uid: string): Promise<string[]> {
  return (await selectUnlocks(db, uid)).map(({ id }) => id);
}
