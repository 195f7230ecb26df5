export function AttemptReviewScreen(): null {
  return null;
}
