import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createRef } from 'react';

import { camera } from './camera';

const mockTakePicture = jest.fn();

jest.mock('expo-camera', () => {
  const { Component, createElement } = jest.requireActual('react');
  return {
    Camera: { getCameraPermissionsAsync: jest.fn() },
    CameraView: class CameraView extends Component {
      takePictureAsync = mockTakePicture;
      render() {
        return createElement('View', { testID: 'camera', ...this.props });
      }
    },
  };
});
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('./encodePhoto', () => ({ encodePhoto: async (uri, kind) => ({ uri: `${kind}:${uri}` }) }));

async function renderCamera(props = {}) {
  const ref = createRef();
  await render(
    <camera.View ref={ref} kind="tag" isTorchOn={false} onReady={jest.fn()} onError={jest.fn()} {...props} />,
  );
  return ref.current;
}

it.each([
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'granted', canAskAgain: true }, 'granted'],
  [{ status: 'denied', canAskAgain: true }, 'denied'],
  [{ status: 'denied', canAskAgain: false }, 'blocked'],
])('maps the permission response %j to %s', async (response, expectedStatus) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response);

  expect(await camera.getPermission()).toBe(expectedStatus);
});

it('encodes a capture for its kind', async () => {
  mockTakePicture.mockResolvedValue({ uri: 'capture' });
  const handle = await renderCamera({ kind: 'receipt' });

  expect(await handle.capturePhoto()).toEqual({ uri: 'receipt:capture' });
});

it('rejects when a capture fails', async () => {
  mockTakePicture.mockRejectedValue(new Error('Capture failed'));
  const handle = await renderCamera();

  await expect(handle.capturePhoto()).rejects.toThrow('Capture failed');
});

it('resolves to null when unmounting interrupts a capture', async () => {
  let rejectCapture;
  mockTakePicture.mockReturnValue(new Promise((resolve, reject) => (rejectCapture = reject)));
  const photoPromise = (await renderCamera()).capturePhoto();

  await screen.unmount();
  rejectCapture(new Error('Camera unmounted during taking photo process'));

  expect(await photoPromise).toBeNull();
});

it('enables the torch', async () => {
  await renderCamera({ isTorchOn: true });

  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);
});

it('reports a camera that cannot start', async () => {
  const onError = jest.fn();
  await renderCamera({ onError });

  await fireEvent(screen.getByTestId('camera'), 'mountError', { message: 'Camera in use' });

  expect(onError).toHaveBeenCalled();
});

it('picks no photos when the library is cancelled', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await camera.pickPhotos('tag', 1)).toEqual([]);
});

it('picks the first maxCount photos when the picker ignores its limit', async () => {
  const assets = [{ uri: 'first' }, { uri: 'second' }, { uri: 'third' }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  expect(await camera.pickPhotos('receipt', 2)).toEqual([
    { uri: 'receipt:first' },
    { uri: 'receipt:second' },
  ]);
});

it.each([
  ['2026:12:17 14:05:09', new Date(2026, 11, 17, 14, 5, 9).toISOString()],
  ['0000:00:00 00:00:00', undefined],
  [undefined, undefined],
])('dates a library photo whose DateTimeOriginal is %s', async (DateTimeOriginal, expectedTakenAt) => {
  const assets = [{ uri: 'tag', exif: { DateTimeOriginal } }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

  const [photo] = await camera.pickPhotos('tag', 1);

  expect(photo.takenAt).toBe(expectedTakenAt);
});
