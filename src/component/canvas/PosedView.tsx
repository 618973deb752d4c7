import { useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import type { Pose, Sprite } from '../../types/sprite';
import type { PoseEmitter } from '../../utils/sprites/poseEmitter';
import { isSamePose } from '../../utils/sprites/spriteComparison';

export interface PosedViewProps {
  /** Its pose is the initial one. Later poses come from `poseEmitter`. */
  sprite: Sprite;
  poseEmitter: PoseEmitter;
  testID?: string;
  children?: ReactNode;
}

function useSharedPose({ id, pose }: Sprite, poseEmitter: PoseEmitter): SharedValue<Pose> {
  const sharedPose = useSharedValue(pose);
  // Reading the shared value would block on the UI thread.
  const latestPose = useRef(pose);
  useLayoutEffect(
    () =>
      poseEmitter.subscribe(id, nextPose => {
        if (!isSamePose(nextPose, latestPose.current)) {
          latestPose.current = nextPose;
          sharedPose.set(nextPose);
        }
      }),
    [poseEmitter, id, sharedPose],
  );
  return sharedPose;
}

/**
 * Positions `children` on a canvas with a transform. A move needs no render and no layout pass, and
 * Android reuses the bitmap of an unchanged `Svg` child, which it would otherwise redraw in full.
 */
export function PosedView({
  sprite,
  poseEmitter,
  testID = sprite.id,
  children,
}: PosedViewProps): ReactElement {
  const sharedPose = useSharedPose(sprite, poseEmitter);
  // This worklet runs on the UI thread, where no function of the app exists. It must call none.
  const poseStyle = useAnimatedStyle(() => {
    const { x, y, rotationDeg, scaleX, opacity } = sharedPose.get();
    const rotate = `${rotationDeg.toFixed(3)}deg`;
    return { opacity, transform: [{ translateX: x }, { translateY: y }, { rotate }, { scaleX }] };
  });

  const { width, height } = sprite.size;
  const frameStyle = { left: -width / 2, top: -height / 2, width, height };
  return (
    <Animated.View
      testID={testID}
      style={[sprite.image?.kind === 'clip' ? styles.clip : styles.frame, frameStyle, poseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  clip: { position: 'absolute', overflow: 'hidden' },
});
