import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampOffset,
  getDoubleTapScale,
  getFittedSize,
  getMaxOffset,
  getZoomedOffset,
  MAX_SCALE,
  MIN_SCALE,
  type Size,
} from './zoomGeometry';

const DISMISS_ACTIVATION_DISTANCE = 20;
const DISMISS_DISTANCE = 120;
const MAX_TAP_DISTANCE = 16;

interface Zoom {
  /** Attach it to the frame, which is not transformed. */
  gesture: ComposedGesture;
  imageStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom(): void;
}

/** Pinch, pan and double tap for an image fitted in `frame`. Dragging an unzoomed image down calls `onDismiss`. */
export function useZoom(image: Size, frame: Size, onDismiss: () => void): Zoom {
  const scale = useSharedValue(MIN_SCALE);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const [isZoomed, setIsZoomed] = useState(false);
  const fittedSize = getFittedSize(image, frame);
  const doubleTapScale = getDoubleTapScale(fittedSize, frame);

  const getOffsetsAtScale = (nextScale: number, focalX: number, focalY: number): { x: number; y: number } => {
    'worklet';
    const scaleRatio = nextScale / scale.get();
    const x = getZoomedOffset(offsetX.get(), focalX - frame.width / 2, scaleRatio);
    const y = getZoomedOffset(offsetY.get(), focalY - frame.height / 2, scaleRatio);
    return {
      x: clampOffset(x, fittedSize.width * nextScale, frame.width),
      y: clampOffset(y, fittedSize.height * nextScale, frame.height),
    };
  };

  const toggleZoomAt = (focalX: number, focalY: number): void => {
    'worklet';
    const nextScale = isZoomed ? MIN_SCALE : doubleTapScale;
    const { x, y } = getOffsetsAtScale(nextScale, focalX, focalY);
    scale.set(withTiming(nextScale));
    offsetX.set(withTiming(x));
    offsetY.set(withTiming(y));
    scheduleOnRN(setIsZoomed, !isZoomed);
  };

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange(({ scaleChange, focalX, focalY }) => {
      'worklet';
      const nextScale = clamp(scale.get() * scaleChange, MIN_SCALE, MAX_SCALE);
      const { x, y } = getOffsetsAtScale(nextScale, focalX, focalY);
      scale.set(nextScale);
      offsetX.set(x);
      offsetY.set(y);
    })
    .onEnd(() => {
      'worklet';
      scheduleOnRN(setIsZoomed, scale.get() > MIN_SCALE);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + changeX, fittedSize.width * scale.get(), frame.width));
      offsetY.set(clampOffset(offsetY.get() + changeY, fittedSize.height * scale.get(), frame.height));
    })
    .onEnd(({ velocityX, velocityY }) => {
      'worklet';
      const maxX = getMaxOffset(fittedSize.width * scale.get(), frame.width);
      const maxY = getMaxOffset(fittedSize.height * scale.get(), frame.height);
      offsetX.set(withDecay({ velocity: velocityX, clamp: [-maxX, maxX] }));
      offsetY.set(withDecay({ velocity: velocityY, clamp: [-maxY, maxY] }));
    });

  const dismiss = Gesture.Pan()
    .withTestId('photo-dismiss')
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY(DISMISS_ACTIVATION_DISTANCE)
    .onChange(({ translationY }) => {
      'worklet';
      offsetY.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY }, isCompleted) => {
      'worklet';
      if (isCompleted && translationY > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else offsetY.set(withTiming(0));
    });

  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      'worklet';
      toggleZoomAt(x, y);
    });

  const imageStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
  }));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan, dismiss)),
    imageStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAt(frame.width / 2, frame.height / 2),
  };
}
