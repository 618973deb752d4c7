import { memo, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle } from 'react-native-svg';
import useLatestCallback from 'use-latest-callback';
import type { Point } from '../../types/geometry';
import { HANDLE_RADIUS } from '../../utils/scene/labelLayout';
import { CANVAS_COLORS } from '../theme/colors';
import { PosedView, type PosedViewProps } from './PosedView';

export interface DragHandlers {
  /** `point` is where the finger has taken the handle's center, in canvas coordinates. */
  onDragMove(point: Point): void;
  onDragEnd(): void;
}

interface PanTargetProps extends PosedViewProps {
  testID: string;
  onPanBegin(): void;
  onPanUpdate(translation: Point): void;
  onPanEnd(): void;
}

const PanTarget = memo(function PanTarget({
  sprite,
  poseEmitter,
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
  const circleCenter = { cx: sprite.size.width / 2, cy: sprite.size.height / 2 };
  const haloRadius = isPressed ? sprite.size.width / 2 : HANDLE_RADIUS;
  return (
    <PosedView sprite={sprite} poseEmitter={poseEmitter} testID={testID}>
      <GestureDetector gesture={panGesture}>
        <View collapsable={false} style={styles.target}>
          <Svg {...sprite.size}>
            <Circle {...circleCenter} r={haloRadius} fill={color} fillOpacity={0.16} />
            <Circle
              {...circleCenter}
              r={12.5}
              fill={CANVAS_COLORS.background}
              stroke={color}
              strokeWidth={2}
            />
            <Circle {...circleCenter} r={5} fill="#FFF1C7" />
          </Svg>
        </View>
      </GestureDetector>
    </PosedView>
  );
});

interface SourceHandleProps extends DragHandlers, PosedViewProps {
  testID: string;
}

export function SourceHandle({
  sprite,
  poseEmitter,
  testID,
  onDragMove,
  onDragEnd,
}: SourceHandleProps): ReactElement {
  // The handle changes only its pose, which `poseEmitter` delivers.
  const [initialSprite] = useState(sprite);
  const dragOrigin = useRef<Point>(sprite.pose);
  const handlePanBegin = useLatestCallback(() => {
    dragOrigin.current = sprite.pose;
  });
  const handlePanUpdate = useLatestCallback(({ x, y }: Point) =>
    onDragMove({ x: dragOrigin.current.x + x, y: dragOrigin.current.y + y }),
  );
  const handlePanEnd = useLatestCallback(onDragEnd);
  return (
    <PanTarget
      sprite={initialSprite}
      poseEmitter={poseEmitter}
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
