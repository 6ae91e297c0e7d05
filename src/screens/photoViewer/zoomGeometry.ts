export interface Size {
  width: number;
  height: number;
}

export const MIN_SCALE = 1;
export const MAX_SCALE = 8;
const MIN_DOUBLE_TAP_SCALE = 2.5;

/** The largest size with the aspect ratio of `image` that fits in `frame`. */
export function getFittedSize(image: Size, frame: Size): Size {
  const ratio = Math.min(frame.width / image.width, frame.height / image.height);
  return { width: image.width * ratio, height: image.height * ratio };
}

/** Fills at least the frame's width, so that a long receipt becomes readable in one step. */
export function getDoubleTapScale(fittedSize: Size, frame: Size): number {
  return Math.min(MAX_SCALE, Math.max(MIN_DOUBLE_TAP_SCALE, frame.width / fittedSize.width));
}

/** How far the image can move from the center, on one axis, before its edge enters the frame. */
export function getMaxOffset(imageLength: number, frameLength: number): number {
  'worklet';
  return Math.max(0, (imageLength - frameLength) / 2);
}

export function clampOffset(offset: number, imageLength: number, frameLength: number): number {
  'worklet';
  const maxOffset = getMaxOffset(imageLength, frameLength);
  return Math.min(maxOffset, Math.max(-maxOffset, offset));
}

/** The offset that keeps the pixel at `focalOffset` in place. Both are measured from the frame's center. */
export function getZoomedOffset(offset: number, focalOffset: number, scaleRatio: number): number {
  'worklet';
  return focalOffset - (focalOffset - offset) * scaleRatio;
}
