export function getSceneElement<Element extends { id: string }>(
  elements: readonly Element[],
  id: string,
): Element {
  const element = elements.find(candidate => candidate.id === id);
  if (element === undefined) {
    throw new Error(`No element has the id "${id}"`);
  }
  return element;
}
