export function MaterialsScreen(): null {
  return null;
}
