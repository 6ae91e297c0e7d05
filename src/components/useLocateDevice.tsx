import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission, usePosition } from '@/services/permissions';
import type { Coordinates } from '@/utils/distance';

import { ConfirmSheet } from './ConfirmSheet';
import { useToast } from './Toast';

interface DeviceLocator {
  /** Without the permission, it opens `permissionSheet` first. */
  locateDevice(): void;
  /** Shows the system prompt, or opens Settings after a refusal. The caller renders it. */
  permissionSheet: ReactElement | null;
}

/** `explanation` says why the screen wants the position, and how it works without one. */
export function useLocateDevice(
  explanation: string,
  onLocated?: (position: Coordinates) => void,
): DeviceLocator {
  const { t } = useTranslation(['map', 'common']);
  const { status, requestPermission, openSettings } = usePermission('location');
  const { refetchPosition } = usePosition();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isRefused = status === 'denied' || status === 'blocked';

  async function readPosition(): Promise<void> {
    const position = await refetchPosition();
    if (position) onLocated?.(position);
    else showToast({ message: t('locate.unavailable') });
  }

  async function requestPosition(): Promise<void> {
    if ((await requestPermission()) === 'granted') await readPosition();
  }

  return {
    locateDevice: status === 'granted' ? readPosition : () => setIsSheetOpen(true),
    permissionSheet: isSheetOpen ? (
      <ConfirmSheet
        title={t(isRefused ? 'locate.refusedTitle' : 'locate.title')}
        message={explanation}
        confirmLabel={t(isRefused ? 'common:openSettings' : 'locate.allow')}
        cancelLabel={t('locate.decline')}
        onConfirm={isRefused ? openSettings : requestPosition}
        onClose={() => setIsSheetOpen(false)}
      />
    ) : null,
  };
}
