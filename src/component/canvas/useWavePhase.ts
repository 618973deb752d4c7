import { useEffect, useMemo, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReduceMotion } from '../hooks/useReduceMotion';

/** The native driver runs this many cycles without JavaScript. */
const CYCLES_PER_RUN = 60;

/** In [0, 1): the fraction of a wavelength by which the crests have advanced. */
export type WavePhase = Animated.AnimatedModulo<number>;

/** Returns a native-driven phase, which is still while `isPaused` and under Reduce Motion. */
export function useWavePhase(periodMs: number, isPaused: boolean): WavePhase {
  const reducesMotion = useReduceMotion();
  const [cycleCount] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isPaused || reducesMotion) {
      return;
    }
    const animation = Animated.timing(cycleCount, {
      toValue: CYCLES_PER_RUN,
      duration: CYCLES_PER_RUN * periodMs,
      easing: Easing.linear,
      useNativeDriver: true,
      isInteraction: false,
    });
    function startRun(): void {
      cycleCount.setValue(0);
      animation.start(({ finished }) => finished && startRun());
    }
    startRun();
    return () => animation.stop();
  }, [cycleCount, periodMs, isPaused, reducesMotion]);

  return useMemo(() => Animated.modulo<number>(cycleCount, 1), [cycleCount]);
}
