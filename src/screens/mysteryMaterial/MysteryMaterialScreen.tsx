export function MysteryMaterialScreen(): null {
  return null;
}
