export function PrismPresentationScreen(): null {
  return null;
}
