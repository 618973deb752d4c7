export function LearnScreen(): null {
  return null;
}
