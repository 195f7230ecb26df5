export function ResetCodeScreen(): null {
  return null;
}
