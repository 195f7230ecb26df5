export function PracticeBuilderScreen(): null {
  return null;
}
