import type { Scene, ScenePart } from '../../types/scene';

export function listSceneFields(part: ScenePart): (keyof Scene)[] {
  return Object.keys(part) as (keyof Scene)[];
}

/** Joins `parts`. Later elements are drawn over earlier ones, and earlier labels have priority. */
export function composeScene(parts: readonly ScenePart[]): Scene {
  const scene: Scene = {
    bodies: [],
    waves: [],
    protractors: [],
    guides: [],
    arcs: [],
    bands: [],
    rays: [],
    shapes: [],
    markers: [],
    lamps: [],
    insets: [],
    labels: [],
    handles: [],
    outlines: [],
    lightPath: [],
  };
  for (const part of parts) {
    for (const field of listSceneFields(part)) {
      const elements: object[] = scene[field];
      elements.push(...(part[field] ?? []));
    }
  }
  return scene;
}
