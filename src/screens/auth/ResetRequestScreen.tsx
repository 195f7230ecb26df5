export function ResetRequestScreen(): null {
  return null;
}
