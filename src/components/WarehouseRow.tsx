import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Warehouse } from '@/api/generated';
import { spacing } from '@/theme';
import { formatMiles } from '@/utils/distance';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { formatWarehouseAddress } from './warehouseAddress';

interface WarehouseRowProps {
  warehouse: Warehouse;
  isSelected?: boolean;
  onPress(): void;
}

export function WarehouseRow({ warehouse, isSelected = false, onPress }: WarehouseRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, activeDealCount, distanceMiles } = warehouse;
  return (
    <ListRow
      title={name}
      subtitle={formatWarehouseAddress(warehouse)}
      leading={
        <IconTile
          name={isSelected ? 'checkmark' : 'storefront-outline'}
          tone={isSelected ? 'solid' : 'accent'}
        />
      }
      trailing={
        <View style={styles.figures}>
          <AppText variant="captionStrong" color={activeDealCount > 0 ? 'accent' : 'textSecondary'}>
            {t('dealCount', { count: activeDealCount })}
          </AppText>
          {distanceMiles !== null && (
            <AppText variant="caption" color="textSecondary">
              {t('miles', { miles: formatMiles(distanceMiles) })}
            </AppText>
          )}
        </View>
      }
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ figures: { alignItems: 'flex-end', gap: spacing.xxs } });
