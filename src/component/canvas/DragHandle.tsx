import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import type { Point } from '../../types/geometry';
import type { SceneHandle } from '../../types/scene';
import { applyOpacity } from '../../utils/math/colors';
import { CANVAS_COLORS } from '../theme/colors';

const TARGET_SIZE = 52;

export interface DragHandlers {
  /** `point` is the dragged position of the handle's center, in canvas coordinates. */
  onDragMove(handleId: string, point: Point): void;
  onDragEnd(): void;
}

interface PanTargetProps {
  testID: string;
  onPanBegin(): void;
  onPanUpdate(translation: Point): void;
  onPanEnd(): void;
}

const PanTarget = memo(function PanTarget({
  testID,
  onPanBegin,
  onPanUpdate,
  onPanEnd,
}: PanTargetProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(testID)
        .runOnJS(true)
        // Activating on the first move keeps an enclosing scroll view from taking the touch.
        .minDistance(0)
        .onBegin(() => {
          setIsPressed(true);
          onPanBegin();
        })
        .onUpdate(event => onPanUpdate({ x: event.translationX, y: event.translationY }))
        .onFinalize(() => {
          setIsPressed(false);
          onPanEnd();
        }),
    [testID, onPanBegin, onPanUpdate, onPanEnd],
  );
  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={[styles.target, isPressed && styles.pressed]} />
    </GestureDetector>
  );
});

interface DragHandleProps extends DragHandlers {
  handle: SceneHandle;
  testID: string;
}

export function DragHandle({
  handle: { id, center, respondsToTap },
  testID,
  onDragMove,
  onDragEnd,
}: DragHandleProps): ReactElement {
  const dragOrigin = useRef(center);
  const handlePanBegin = useLatestCallback(() => {
    dragOrigin.current = center;
    if (respondsToTap) {
      onDragMove(id, center);
    }
  });
  const handlePanUpdate = useLatestCallback(({ x, y }: Point) =>
    onDragMove(id, { x: dragOrigin.current.x + x, y: dragOrigin.current.y + y }),
  );
  const handlePanEnd = useLatestCallback(onDragEnd);
  const transform = [{ translateX: center.x }, { translateY: center.y }];
  return (
    <View testID={testID} style={[styles.frame, { transform }]}>
      <PanTarget
        testID={testID}
        onPanBegin={handlePanBegin}
        onPanUpdate={handlePanUpdate}
        onPanEnd={handlePanEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: -TARGET_SIZE / 2, top: -TARGET_SIZE / 2 },
  target: { width: TARGET_SIZE, height: TARGET_SIZE, borderRadius: TARGET_SIZE / 2 },
  pressed: { backgroundColor: applyOpacity(CANVAS_COLORS.neutral, 0.16) },
});
