// Simulations of what a phone does: time, layout, rotation, font scale and the back button.
import { act } from '@testing-library/react-native';
import type { Component } from 'react';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Dimensions,
  Modal,
  Platform,
  View,
  type LayoutChangeEvent,
  type ModalProps,
  type ScaledSize,
  type ViewProps,
} from 'react-native';

export const PHONE_WINDOW: ScaledSize = { width: 390, height: 844, scale: 2, fontScale: 1 };
export const CANVAS_SIZE = { width: 366, height: 320 };

const TIMER_STEP_MS = 250;
/** Enough for one sheet to close and the next to open, and shorter than a toast. */
const TIMER_STEP_COUNT = 4;

/** Gives a canvas or chart its size when it mounts, as the native layout pass would. */
function layOutDrawing(this: Component<ViewProps>): void {
  if (this.props.role === 'img') {
    const event = { nativeEvent: { layout: { x: 0, y: 0, ...CANVAS_SIZE } } };
    this.props.onLayout?.(event as LayoutChangeEvent);
  }
}

View.prototype.componentDidMount = layOutDrawing;

// The spy lists the modals that have rendered. Searching the tree for them is far slower.
const modalRenderSpy = jest.spyOn(Modal.prototype, 'render');

/** Sends the event with which iOS reports that a hidden modal has been dismissed. */
function dismissHiddenModals(): void {
  const modals = new Set<Component<ModalProps>>(modalRenderSpy.mock.contexts);
  modalRenderSpy.mockClear();
  for (const { props } of modals) {
    if (!props.visible) {
      props.onDismiss?.();
    }
  }
}

/** Runs timers only. No native event is sent. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances one second, so that storage, transitions and announcements complete. */
export async function flushUpdates(): Promise<void> {
  for (let stepIndex = 0; stepIndex < TIMER_STEP_COUNT; stepIndex++) {
    await advanceTime(TIMER_STEP_MS);
    if (Platform.OS === 'ios') {
      act(dismissHiddenModals);
    }
  }
}

export function setWindow(metrics: Partial<ScaledSize>): void {
  const size = { ...PHONE_WINDOW, ...metrics };
  act(() => Dimensions.set({ window: size, screen: size }));
}

/** Has no effect on iOS. */
export async function pressAndroidBack(): Promise<void> {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await flushUpdates();
}

/** Returns everything that the app has announced to screen readers during this test. */
export function getAnnouncements(): string[] {
  return jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.map(([text]) => text);
}
