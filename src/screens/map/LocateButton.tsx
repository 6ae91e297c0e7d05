import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { useLocateDevice } from '@/components/useLocateDevice';
import { usePosition } from '@/services/permissions';
import type { Coordinates } from '@/utils/distance';

export function LocateButton({ onLocated }: { onLocated?(position: Coordinates): void }): ReactElement {
  const { t } = useTranslation('map', { keyPrefix: 'locate' });
  const { position } = usePosition();
  const { locateDevice, permissionSheet } = useLocateDevice(t('explanation'), onLocated);
  return (
    <>
      <IconButton
        icon={position ? 'navigate' : 'navigate-outline'}
        label={t('label')}
        onPress={locateDevice}
      />
      {permissionSheet}
    </>
  );
}
