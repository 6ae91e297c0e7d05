import { Camera, CameraView } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { type ReactElement, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraAdapter, CameraViewProps, Photo } from '../types';

import { encodePhoto } from './encodePhoto';
import { toPermissionStatus } from './permissions';

function NativeCameraView({ ref, kind, isTorchOn, onReady, onError }: CameraViewProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const picture = await cameraRef.current
        ?.takePictureAsync({ shutterSound: false })
        .catch((error: unknown) => {
          // Unmounting the camera rejects a capture in progress.
          if (cameraRef.current) throw error;
        });
      return picture ? encodePhoto(picture.uri, kind) : null;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      // A phone held flat over a receipt has no reliable orientation.
      responsiveOrientationWhenOrientationLocked={kind === 'tag'}
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

/** EXIF stores local time as "YYYY:MM:DD HH:MM:SS". Android reports no offset, so the device's zone applies. */
function parseExifTime(value: unknown): string | undefined {
  const time = new Date(String(value).replace(/^(\d{4}):(\d{2}):(\d{2}) /, '$1-$2-$3T'));
  return Number.isNaN(time.getTime()) ? undefined : time.toISOString();
}

export const camera: CameraAdapter = {
  View: NativeCameraView,
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  async pickPhotos(kind, maxCount) {
    // The system's picker needs no photo library permission.
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      exif: true,
    });
    const photos: Photo[] = [];
    // Android's fallback picker ignores selectionLimit. Sequential, because each decode holds a full bitmap.
    for (const { uri, exif } of assets?.slice(0, maxCount) ?? []) {
      photos.push({ ...(await encodePhoto(uri, kind)), takenAt: parseExifTime(exif?.DateTimeOriginal) });
    }
    return photos;
  },
};
