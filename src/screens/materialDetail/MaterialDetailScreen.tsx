export function MaterialDetailScreen(): null {
  return null;
}
