export function QuestionDetailScreen(): null {
  return null;
}
