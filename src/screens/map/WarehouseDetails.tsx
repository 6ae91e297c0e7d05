import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Warehouse } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { useHomeWarehouseChange } from '@/components/useHomeWarehouseChange';
import { useSubscription } from '@/components/useSubscription';
import { formatWarehouseAddress } from '@/components/warehouseAddress';
import { usePosition } from '@/services/permissions';
import { useHomeWarehouse } from '@/services/warehouses';
import { spacing } from '@/theme';
import { formatMiles, getDistanceMiles } from '@/utils/distance';

interface WarehouseDetailsProps {
  warehouse: Warehouse;
  /** Called once `warehouse` is the home warehouse, whose deals the feed shows. */
  onOpenFeed(): void;
}

/** The content of a pin's card and of a list row's sheet, under the warehouse's name. */
export function WarehouseDetails({ warehouse, onOpenFeed }: WarehouseDetailsProps): ReactElement {
  const { t } = useTranslation(['map', 'common', 'warehouses']);
  const { id, activeDealCount } = warehouse;
  const { position } = usePosition();
  const homeWarehouse = useHomeWarehouse();
  const changeHomeWarehouse = useHomeWarehouseChange();
  const { isSubscribed, setSubscribed } = useSubscription(id);
  const isHome = homeWarehouse?.id === id;
  const origin = position ?? (isHome ? undefined : homeWarehouse);

  async function setAsHome(): Promise<void> {
    if (await changeHomeWarehouse(warehouse)) onOpenFeed();
  }

  return (
    <View style={styles.details}>
      <AppText variant="caption" color="textSecondary">
        {formatWarehouseAddress(warehouse)}
      </AppText>
      <View style={styles.row}>
        <Badge
          label={t('common:dealCount', { count: activeDealCount })}
          icon="pricetag"
          tone={activeDealCount > 0 ? 'accent' : 'neutral'}
        />
        {origin && (
          <Badge
            label={t(position ? 'distance.device' : 'distance.home', {
              miles: formatMiles(getDistanceMiles(origin, warehouse)),
            })}
            icon="location"
          />
        )}
        {isHome && <Badge label={t('home')} icon="home" />}
      </View>
      <View style={[styles.row, styles.actions]}>
        <Button
          label={t(isSubscribed ? 'subscribed' : 'subscribe')}
          icon={isSubscribed ? 'notifications' : 'notifications-outline'}
          variant="secondary"
          isCompact
          onPress={() => setSubscribed(!isSubscribed)}
          style={styles.button}
        />
        <Button
          label={t(isHome ? 'viewDeals' : 'setHome')}
          icon={isHome ? 'pricetags-outline' : 'home-outline'}
          isCompact
          onPress={isHome ? onOpenFeed : setAsHome}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  actions: { marginTop: spacing.xs },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
