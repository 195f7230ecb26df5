export function SummaryScreen(): null {
  return null;
}
