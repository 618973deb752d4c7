import type { CanvasButton } from '../../component/canvas/Canvas';

export function createPauseButton(isPaused: boolean, onPress: () => void): CanvasButton {
  return {
    icon: isPaused ? 'play' : 'pause',
    label: isPaused ? 'Play wavefronts' : 'Pause wavefronts',
    onPress,
  };
}
