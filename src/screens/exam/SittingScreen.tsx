export function SittingScreen(): null {
  return null;
}
