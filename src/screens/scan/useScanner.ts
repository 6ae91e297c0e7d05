import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/Toast';
import { useExclusiveTask } from '@/components/useExclusiveTask';
import { useSaveAction } from '@/components/useSaveAction';
import type { TabScreenProps } from '@/navigation/routes';
import { usePlatform } from '@/platform/PlatformContext';
import type { CameraHandle, Photo, PhotoKind } from '@/platform/types';
import { parseTag } from '@/recognition';

import { useReceiptPhotos, type ReceiptPhotos } from './useReceiptPhotos';

const MAX_RECEIPT_PHOTO_COUNT = 10;

export interface Scanner {
  mode: PhotoKind;
  receipt: ReceiptPhotos;
  /** `suspended` blocks new photos until the shopper resumes or discards the draft, so that two receipts never merge. */
  draftStatus: 'none' | 'suspended' | 'extending';
  isReading: boolean;
  /** Why the last photo cannot be used in this mode. */
  refusal: 'receiptAsTag' | 'refund' | null;
  setMode(mode: PhotoKind): void;
  capturePhoto(camera: CameraHandle): void;
  pickPhotos(): void;
  removePhoto(index: number): void;
  openReceiptReview(): void;
  clearRefusal(): void;
}

export function useScanner({ navigation, route }: TabScreenProps<'Scan'>): Scanner {
  const { t } = useTranslation('scan');
  const { camera, textRecognizer } = usePlatform();
  const showToast = useToast();
  const runSave = useSaveAction();
  const receipt = useReceiptPhotos();
  const { isRunning, runTask } = useExclusiveTask();
  const [refusal, setRefusal] = useState<Scanner['refusal']>(null);
  // A link can carry any text in these parameters.
  const mode = route.params?.mode === 'receipt' ? 'receipt' : 'tag';
  const isAddingPhoto = route.params?.isAddingPhoto === true;
  const maxPhotoCount = mode === 'tag' ? 1 : MAX_RECEIPT_PHOTO_COUNT - receipt.photos.length;

  function refusePhoto(reason: Scanner['refusal']): void {
    void notificationAsync(NotificationFeedbackType.Warning);
    setRefusal(reason);
  }

  function openReceiptReview(): void {
    navigation.setParams({ isAddingPhoto: false });
    navigation.navigate('ReceiptReview');
  }

  async function readTag(photo: Photo): Promise<void> {
    // An old photo dated today would raise refunds for a price that is no longer on the shelf.
    const capturedAt = photo.takenAt ?? new Date().toISOString();
    const page = await textRecognizer.recognizeText(photo).catch(() => null);
    const draft = parseTag(page ?? { width: photo.width, height: photo.height, lines: [] });
    if (draft.isReceipt) return refusePhoto('receiptAsTag');
    navigation.navigate('TagReview', { photo, draft, capturedAt });
  }

  async function readReceipt(photos: Photo[], canContinue: boolean): Promise<void> {
    const result = await receipt.addPhotos(photos);
    if (result === 'refund') return refusePhoto('refund');
    if (result === 'partial' && canContinue) return navigation.setParams({ isAddingPhoto: true });
    if (result === 'failed') showToast({ message: t('recognitionFailed') });
    openReceiptReview();
  }

  function scanPhotos(getPhotos: () => Promise<Photo[]>, isFromCamera: boolean): void {
    if (maxPhotoCount === 0)
      return showToast({ message: t('photoLimit', { count: MAX_RECEIPT_PHOTO_COUNT }) });
    runTask(() =>
      getPhotos()
        .then((photos) => {
          const [firstPhoto] = photos;
          if (firstPhoto) return mode === 'tag' ? readTag(firstPhoto) : readReceipt(photos, isFromCamera);
        })
        .catch(() => showToast({ message: t('photoFailed') })),
    );
  }

  function getDraftStatus(): Scanner['draftStatus'] {
    if (mode === 'tag' || receipt.photos.length === 0) return 'none';
    if (isAddingPhoto) return 'extending';
    return isRunning ? 'none' : 'suspended';
  }

  return {
    mode,
    receipt,
    draftStatus: getDraftStatus(),
    isReading: isRunning,
    refusal,
    setMode: (nextMode) => navigation.setParams({ mode: nextMode }),
    capturePhoto: (handle) =>
      scanPhotos(() => handle.capturePhoto().then((photo) => (photo ? [photo] : [])), true),
    pickPhotos: () => scanPhotos(() => camera.pickPhotos(mode, maxPhotoCount), false),
    removePhoto: (index) => runTask(async () => void (await runSave(receipt.removePhoto(index)))),
    openReceiptReview,
    clearRefusal: () => setRefusal(null),
  };
}
