export function NeedsAttentionScreen(): null {
  return null;
}
