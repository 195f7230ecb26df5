import { indexChanges, readableBy } from '../../core/access/questions';
import {
  listedSimulations,
  paperLocked,
  requireOpenSimulation,
  simulationView,
} from '../../core/access/simulations';
import { gateAfterTry, gateWaitSec, OPEN_GATE } from '../../core/paperPassword';
import {
  passwordHashSchema,
  type AuthoredSimulation,
  type IndexEntry,
  type Paper,
  type Question,
  type Simulation,
  type Subject,
} from '../../core/records/content';
import type { Removal } from '../../core/records/fields';
import { Refusal } from '../../core/refusal';
import { checked } from './checked';
import { holdingsIn, standingIn } from './standing';
import type { State, UserContext } from './state';

function questionsById(state: State, ids: readonly string[]): Question[] {
  return [...new Set(ids)]
    .flatMap(id => state.questions.get(id) ?? [])
    .map(({ firstInBankAt, everInFreeBank, ...question }) => question);
}

function openSimulation(context: UserContext, id: string): AuthoredSimulation {
  const { enrolled } = standingIn(context);
  return requireOpenSimulation(
    context.state.simulations.get(id),
    enrolled,
    context.now,
  );
}

export function subjects({ state }: UserContext): Subject[] {
  return [...state.subjects.values()];
}

export function simulations(context: UserContext): Simulation[] {
  const { enrolled } = standingIn(context);
  return listedSimulations(
    context.state.simulations.values(),
    enrolled,
    context.now,
  );
}

export function questions(
  context: UserContext,
  ids: readonly string[],
): Question[] {
  return questionsById(context.state, ids).filter(
    readableBy(standingIn(context).enrolled, holdingsIn(context)),
  );
}

export function index(
  context: UserContext,
  since: number,
): (IndexEntry | Removal)[] {
  return indexChanges(
    context.state.questions.values(),
    standingIn(context),
    holdingsIn(context),
    since,
  );
}

export function checkPassword(
  context: UserContext,
  id: string,
  passwordHash: string,
): boolean {
  const { account, now } = context;
  const correct =
    checked(passwordHashSchema, passwordHash) ===
    openSimulation(context, id).passwordHash;
  const gate = account.gates.get(id) ?? OPEN_GATE;
  const waitSec = gateWaitSec(gate, now);
  if (waitSec > 0) {
    throw new Refusal('too_many_tries', 'Wait before the next try', waitSec);
  }
  account.gates.set(id, gateAfterTry(gate, correct, now));
  if (correct && !account.unlockedIds.includes(id)) {
    account.unlockedIds.push(id);
  }
  return correct;
}

export function paper(context: UserContext, id: string): Paper {
  const simulation = openSimulation(context, id);
  if (!context.account.unlockedIds.includes(id)) throw paperLocked();
  return {
    simulation: simulationView(simulation, standingIn(context).enrolled),
    questions: questionsById(context.state, simulation.questionIds),
  };
}
