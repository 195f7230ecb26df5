import { isEntitled } from '../entitlement';
import type { AuthoredSimulation, Simulation } from '../records/content';
import { Refusal } from '../refusal';

function isPublished(simulation: AuthoredSimulation, now: number): boolean {
  return Date.parse(simulation.publishedAt) <= now;
}

export function simulationView(
  simulation: AuthoredSimulation,
  enrolled: boolean,
): Simulation {
  const locked = !isEntitled(simulation, enrolled);
  return {
    id: simulation.id,
    title: simulation.title,
    questionIds: locked ? [] : simulation.questionIds,
    questionCount: simulation.questionIds.length,
    durationMin: simulation.durationMin,
    instructions: simulation.instructions,
    free: simulation.free,
    publishedAt: simulation.publishedAt,
    locked,
  };
}

/** The published simulations, locked ones too, newest first. */
export function listedSimulations(
  simulations: Iterable<AuthoredSimulation>,
  enrolled: boolean,
  now: number,
): Simulation[] {
  return [...simulations]
    .filter(simulation => isPublished(simulation, now))
    .sort(
      (a, b) =>
        Date.parse(b.publishedAt) - Date.parse(a.publishedAt) ||
        (a.id < b.id ? -1 : 1),
    )
    .map(simulation => simulationView(simulation, enrolled));
}

export function notEntitled(): Refusal {
  return new Refusal('not_entitled', 'Enrolled students only');
}

export function paperLocked(): Refusal {
  return new Refusal('paper_locked', 'The paper needs its password first');
}

/** The simulation, if this user may try its password and fetch its paper. */
export function requireOpenSimulation(
  simulation: AuthoredSimulation | undefined,
  enrolled: boolean,
  now: number,
): AuthoredSimulation {
  if (!simulation || !isPublished(simulation, now)) {
    throw new Refusal('not_found', 'There is no such simulation');
  }
  if (!isEntitled(simulation, enrolled)) throw notEntitled();
  return simulation;
}
