import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { TabHeader } from '@/components/TabHeader';

import { DraftCard } from './DraftCard';
import { ModeSwitch } from './ModeSwitch';
import type { Scanner } from './useScanner';

interface CameraUnavailableProps {
  cause: 'undetermined' | 'denied' | 'blocked' | 'error';
  scanner: Scanner;
  /** Removes the cause: asks for permission, opens system settings or restarts the camera. */
  onResolve(): void;
}

export function CameraUnavailable({ cause, scanner, onResolve }: CameraUnavailableProps): ReactElement {
  const { t } = useTranslation('scan');
  const { mode, draftStatus, isReading } = scanner;
  return (
    <Screen>
      <TabHeader title={t('title')} />
      <ScrollBody>
        <ModeSwitch scanner={scanner} />
        {draftStatus !== 'none' && <DraftCard scanner={scanner} />}
        {draftStatus !== 'suspended' && (
          <EmptyState
            icon="camera-outline"
            tone={cause === 'undetermined' ? 'accent' : 'warning'}
            title={t(`camera.${cause}.title`)}
            message={t(`camera.${cause}.message`)}
          >
            <Button label={t(`camera.${cause}.action`)} onPress={onResolve} />
            <Button
              label={isReading ? t(`reading.${mode}`) : t('library')}
              icon="images-outline"
              variant="secondary"
              isBusy={isReading}
              onPress={scanner.pickPhotos}
            />
          </EmptyState>
        )}
      </ScrollBody>
    </Screen>
  );
}
