import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import '@/i18n';

import { PhotoViewerScreen } from './PhotoViewerScreen';
import { clampOffset, getDoubleTapScale, getFittedSize, getZoomedOffset } from './zoomGeometry';

const PARAMS = {
  uri: 'http://api.test/media/1',
  headers: { 'X-Device-Id': 'device' },
  description: 'Receipt',
};

async function renderViewer() {
  const navigation = { goBack: jest.fn(), setOptions: jest.fn() };
  await render(<PhotoViewerScreen navigation={navigation} route={{ params: PARAMS }} />);
  return navigation;
}

async function renderLoadedViewer() {
  const navigation = await renderViewer();
  const nativeEvent = { source: { width: 1200, height: 1600 } };
  await fireEvent(screen.getByLabelText('Receipt'), 'load', { nativeEvent });
  return navigation;
}

function fireGesture(testId, events) {
  return act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

describe('screen', () => {
  test('requests a private photo with its headers', async () => {
    await renderViewer();

    expect(screen.getByLabelText('Receipt').props.source).toMatchObject([{ headers: PARAMS.headers }]);
  });

  test('retry loads a failed photo again', async () => {
    await renderViewer();
    await fireEvent(screen.getByLabelText('Receipt'), 'error', { nativeEvent: { error: 'Timeout' } });

    await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(screen.getByLabelText('Receipt')).toBeOnTheScreen();
  });

  test('a pinch zooms in', async () => {
    await renderLoadedViewer();

    await fireGesture('photo-pinch', [
      { scale: 1 },
      { scale: 1.5 },
      { scale: 2 },
      { state: State.END, scale: 2 },
    ]);

    expect(await screen.findByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
  });

  test('a double tap zooms in', async () => {
    await renderLoadedViewer();

    await fireGesture('photo-double-tap', [{ x: 100, y: 300 }]);

    expect(await screen.findByRole('button', { name: 'Zoom out' })).toBeOnTheScreen();
  });

  test('the back gesture is disabled while zoomed', async () => {
    const navigation = await renderLoadedViewer();

    await userEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
    await screen.findByRole('button', { name: 'Zoom out' });

    expect(navigation.setOptions).toHaveBeenLastCalledWith({ gestureEnabled: false });
  });

  test('dragging the photo down closes the viewer', async () => {
    const navigation = await renderLoadedViewer();

    await fireGesture('photo-dismiss', [{ translationY: 30 }, { state: State.END, translationY: 200 }]);

    expect(navigation.goBack).toHaveBeenCalledTimes(1);
  });
});

describe('geometry', () => {
  test('a double tap makes a long receipt as wide as the frame', () => {
    const frame = { width: 400, height: 800 };
    const fittedSize = getFittedSize({ width: 500, height: 4000 }, frame);

    expect(fittedSize.width * getDoubleTapScale(fittedSize, frame)).toBe(400);
  });

  test('zooming keeps the pixel under the focal point in place', () => {
    const pixelOffset = 100;

    expect(getZoomedOffset(0, pixelOffset, 3) + pixelOffset * 3).toBe(pixelOffset);
  });

  test('an image smaller than the frame stays centered', () => {
    expect(clampOffset(50, 300, 800)).toBe(0);
  });
});
