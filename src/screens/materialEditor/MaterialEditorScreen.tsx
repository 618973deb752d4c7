export function MaterialEditorScreen(): null {
  return null;
}
