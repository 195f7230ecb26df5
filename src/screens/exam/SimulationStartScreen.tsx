export function SimulationStartScreen(): null {
  return null;
}
