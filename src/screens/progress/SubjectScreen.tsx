export function SubjectScreen(): null {
  return null;
}
