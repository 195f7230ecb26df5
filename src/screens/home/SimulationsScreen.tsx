export function SimulationsScreen(): null {
  return null;
}
