import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type LayoutChangeEvent, type LayoutRectangle } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReduceMotion } from '../../component/hooks/useReduceMotion';
import { ScrollPage } from '../../component/layout/ScrollPage';
import { SPACING } from '../../component/theme/tokens';
import { clampValue } from '../../utils/math/rounding';

const SetTargetContext = createContext<((frame: LayoutRectangle) => void) | null>(null);

/** A `ScrollPage` that scrolls to each `ScrollTarget` that mounts among its direct children. */
export function AutoScrollPage({ children }: { children: ReactNode }): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const pageHeightRef = useRef(0);
  const [targetFrame, setTargetFrame] = useState<LayoutRectangle | null>(null);
  const reducesMotion = useReduceMotion();

  useEffect(() => {
    if (targetFrame !== null) {
      const { y, height } = targetFrame;
      // A target that is taller than the page shows its top.
      const offset = clampValue(y + height + SPACING.md - pageHeightRef.current, 0, y);
      scrollRef.current?.scrollTo({ y: offset, animated: !reducesMotion });
    }
  }, [targetFrame, reducesMotion]);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    pageHeightRef.current = nativeEvent.layout.height;
  }

  return (
    <ScrollPage ref={scrollRef} onLayout={handleLayout}>
      <SetTargetContext value={setTargetFrame}>{children}</SetTargetContext>
    </ScrollPage>
  );
}

/** Only its first layout scrolls the page: a later one is caused by a newer target above it. */
export function ScrollTarget({ children }: { children: ReactNode }): ReactElement {
  const setTargetFrame = useContext(SetTargetContext);
  const isLaidOutRef = useRef(false);

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (!isLaidOutRef.current) {
      isLaidOutRef.current = true;
      setTargetFrame?.(nativeEvent.layout);
    }
  }

  return <View onLayout={handleLayout}>{children}</View>;
}
