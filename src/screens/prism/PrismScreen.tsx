export function PrismScreen(): null {
  return null;
}
