export function SavedSetupsScreen(): null {
  return null;
}
