export function ExperimentPresentationScreen(): null {
  return null;
}
