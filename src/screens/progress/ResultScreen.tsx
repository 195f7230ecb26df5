export function ResultScreen(): null {
  return null;
}
