export function LessonScreen(): null {
  return null;
}
