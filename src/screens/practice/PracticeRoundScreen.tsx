export function PracticeRoundScreen(): null {
  return null;
}
