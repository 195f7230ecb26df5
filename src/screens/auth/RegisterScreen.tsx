export function RegisterScreen(): null {
  return null;
}
