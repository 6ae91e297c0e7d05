import type { CameraAdapter, CameraViewProps, Photo } from '@/platform/types';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';

import { createFakePermission } from './permissions';
import { type SamplePhoto, usePhotoSelection, useSelectedSample } from './photoSelection';
import { readSettings } from './settings';

function FakeCameraView({ ref, kind, isTorchOn, onReady, onError }: CameraViewProps): ReactElement {
  const sample = useSelectedSample(kind);
  const [photo, setPhoto] = useState<Photo | null>(null);
  const reportStatus = useEffectEvent(() => (readSettings().hasCameraError ? onError() : onReady()));

  useImperativeHandle(ref, () => ({ capturePhoto: () => sample.getPhoto() }));

  useEffect(() => {
    usePhotoSelection.setState({ cameraKind: kind });
    reportStatus();
    return () => usePhotoSelection.setState({ cameraKind: null });
  }, [kind]);

  useEffect(() => {
    void sample.getPhoto().then(setPhoto);
  }, [sample]);

  return (
    <div
      style={{
        position: 'absolute',
        inset: 0,
        background: photo ? `#33353a url("${photo.uri}") center / contain no-repeat` : '#33353a',
        filter: isTorchOn ? 'brightness(1.2)' : undefined,
      }}
    />
  );
}

export const fakeCamera: CameraAdapter = {
  ...createFakePermission('camera'),
  View: FakeCameraView,
  async pickPhotos(kind, maxCount) {
    const samples = await new Promise<SamplePhoto[]>((resolve) =>
      usePhotoSelection.setState({ libraryRequest: { kind, maxCount, resolve } }),
    );
    usePhotoSelection.setState({ libraryRequest: null });
    return Promise.all(samples.map((sample) => sample.getPhoto()));
  },
};
