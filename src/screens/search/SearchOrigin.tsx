import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useLocateDevice } from '@/components/useLocateDevice';
import { usePosition } from '@/services/permissions';
import { useHomeWarehouse } from '@/services/warehouses';
import { sizes, spacing } from '@/theme';

interface SearchOriginProps {
  radius: number;
  isFromDevicePosition: boolean;
}

/** Says where distances are measured from, and offers the device's position when that is not it. */
export function SearchOrigin({ radius, isFromDevicePosition }: SearchOriginProps): ReactElement {
  const { t } = useTranslation('search', { keyPrefix: 'origin' });
  const { isLocating } = usePosition();
  const { locateDevice, permissionSheet } = useLocateDevice(t('explanation'));
  const name = useHomeWarehouse()?.name ?? t('unnamedHome');
  return (
    <View style={styles.row}>
      <Icon name={isFromDevicePosition ? 'navigate' : 'home'} size={13} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {isFromDevicePosition ? t('device', { radius }) : t('home', { radius, name })}
      </AppText>
      {!isFromDevicePosition && !isLocating && (
        <Touchable onPress={locateDevice} style={styles.action}>
          <AppText variant="captionStrong" color="accent">
            {t('useLocation')}
          </AppText>
        </Touchable>
      )}
      {permissionSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  text: { flex: 1 },
  action: { minHeight: sizes.touchTarget, maxWidth: '50%', justifyContent: 'center' },
});
