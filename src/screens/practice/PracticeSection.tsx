export function PracticeSection(): null {
  return null;
}
