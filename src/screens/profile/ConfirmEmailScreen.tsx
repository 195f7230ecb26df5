export function ConfirmEmailScreen(): null {
  return null;
}
