import type { ComponentProps, ReactElement } from 'react';
import type { Scene } from '../../types/scene';
import { useDraftValues, type Draft } from '../hooks/useDraft';
import { SceneView } from './SceneView';

interface DraftSceneViewProps<Values> extends Omit<ComponentProps<typeof SceneView>, 'scene'> {
  draft: Draft<Values>;
  buildScene(values: Values): Scene;
}

/** Draws the scene of `draft` inside a `Canvas`, on every move. */
export function DraftSceneView<Values>({
  draft,
  buildScene,
  ...viewProps
}: DraftSceneViewProps<Values>): ReactElement {
  return <SceneView {...viewProps} scene={buildScene(useDraftValues(draft))} />;
}
