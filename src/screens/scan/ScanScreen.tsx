import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Sheet } from '@/components/Sheet';
import type { TabScreenProps } from '@/navigation/routes';
import { usePermission, usePosition } from '@/services/permissions';
import { createThemedStyles, darkTheme, ThemeContext } from '@/theme';

import { CameraUnavailable } from './CameraUnavailable';
import { Viewfinder } from './Viewfinder';
import { useIsCameraActive } from './useIsCameraActive';
import { useScanner } from './useScanner';

export function ScanScreen(props: TabScreenProps<'Scan'>): ReactElement {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const scanner = useScanner(props);
  const { status, requestPermission, openSettings } = usePermission('camera');
  const isCameraActive = useIsCameraActive();
  const [hasCameraError, setHasCameraError] = useState(false);

  // Locating starts while the shopper frames the tag, so that the form opens with the warehouse they are in.
  const refreshPosition = useEffectEvent(usePosition().refetchPosition);
  const canLocate = usePermission('location').status === 'granted';
  useEffect(() => {
    if (isCameraActive && canLocate) void refreshPosition();
  }, [isCameraActive, canLocate]);

  function renderContent(): ReactElement | null {
    if (status === undefined) return null;
    if (status !== 'granted') {
      return (
        <CameraUnavailable
          cause={status}
          scanner={scanner}
          onResolve={status === 'blocked' ? openSettings : requestPermission}
        />
      );
    }
    if (hasCameraError)
      return <CameraUnavailable cause="error" scanner={scanner} onResolve={() => setHasCameraError(false)} />;
    if (!isCameraActive) return null;
    // The light theme's colors are hard to see over a camera image.
    return (
      <ThemeContext value={darkTheme}>
        <Viewfinder scanner={scanner} onError={() => setHasCameraError(true)} />
      </ThemeContext>
    );
  }

  return (
    <View style={styles.screen}>
      {renderContent()}
      {scanner.refusal === 'receiptAsTag' && (
        <ConfirmSheet
          title={t('receiptAsTag.title')}
          message={t('receiptAsTag.message')}
          confirmLabel={t('receiptAsTag.confirm')}
          onConfirm={() => scanner.setMode('receipt')}
          onClose={scanner.clearRefusal}
        />
      )}
      {scanner.refusal === 'refund' && (
        <Sheet title={t('refund.title')} onClose={scanner.clearRefusal}>
          <AppText variant="bodyLarge" color="textSecondary">
            {t('refund.message')}
          </AppText>
          <Button label={t('refund.confirm')} onPress={scanner.clearRefusal} />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.media } }));
