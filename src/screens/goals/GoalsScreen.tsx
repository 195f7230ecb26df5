export function GoalsScreen(): null {
  return null;
}
