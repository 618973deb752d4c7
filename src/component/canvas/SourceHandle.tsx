import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import useLatestCallback from 'use-latest-callback';
import type { Point } from '../../types/geometry';
import { HANDLE_RADIUS } from '../../utils/geometry/labelLayout';
import { HANDLE_TARGET_SIDE } from '../../utils/sprites/createSpriteScene';
import { CANVAS_COLORS } from '../theme/colors';

const TARGET_SIZE = { width: HANDLE_TARGET_SIDE, height: HANDLE_TARGET_SIDE };
const CIRCLE_CENTER = { cx: TARGET_SIZE.width / 2, cy: TARGET_SIZE.height / 2 };

export interface DragHandlers {
  /** `point` is where the finger has taken the handle's center, in canvas coordinates. */
  onDragMove(point: Point): void;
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
  const color = CANVAS_COLORS.incidence;
  const haloRadius = isPressed ? TARGET_SIZE.width / 2 : HANDLE_RADIUS;
  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.target}>
        <Svg {...TARGET_SIZE}>
          <Circle {...CIRCLE_CENTER} r={haloRadius} fill={color} fillOpacity={0.16} />
          <Circle
            {...CIRCLE_CENTER}
            r={12.5}
            fill={CANVAS_COLORS.background}
            stroke={color}
            strokeWidth={2}
          />
          <Circle {...CIRCLE_CENTER} r={5} fill="#FFF1C7" />
        </Svg>
      </View>
    </GestureDetector>
  );
});

interface SourceHandleProps extends DragHandlers {
  center: Point;
  testID: string;
}

export function SourceHandle({
  center,
  testID,
  onDragMove,
  onDragEnd,
}: SourceHandleProps): ReactElement {
  const dragOrigin = useRef(center);
  const handlePanBegin = useLatestCallback(() => {
    dragOrigin.current = center;
  });
  const handlePanUpdate = useLatestCallback(({ x, y }: Point) =>
    onDragMove({ x: dragOrigin.current.x + x, y: dragOrigin.current.y + y }),
  );
  const handlePanEnd = useLatestCallback(onDragEnd);
  return (
    <PanTarget
      testID={testID}
      onPanBegin={handlePanBegin}
      onPanUpdate={handlePanUpdate}
      onPanEnd={handlePanEnd}
    />
  );
}

const styles = StyleSheet.create({
  target: { pointerEvents: 'box-only' },
});
