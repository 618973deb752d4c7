export function LaunchFactSheet(): null {
  return null;
}
