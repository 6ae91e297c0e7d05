import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Deal } from '@/api/generated';
import { Button } from '@/components/Button';
import { useNotificationPrompt } from '@/components/NotificationPrompt';
import { useSaveAction } from '@/components/useSaveAction';
import { useShoppingActions, useShoppingItems } from '@/services/shopping';
import { findWatch, useWatchActions, useWatches } from '@/services/watches';
import { spacing } from '@/theme';

export function DealFooter({ deal }: { deal: Deal }): ReactElement {
  return (
    <View style={styles.row}>
      <WatchButton deal={deal} />
      <ShoppingListButton deal={deal} />
    </View>
  );
}

function WatchButton({ deal }: { deal: Deal }): ReactElement {
  const { t } = useTranslation('deal', { keyPrefix: 'watch' });
  const { addWatch, deleteWatch } = useWatchActions();
  const runSave = useSaveAction();
  const offerNotifications = useNotificationPrompt();
  const target = { warehouseId: deal.warehouseId, itemNumber: deal.itemNumber, kind: 'markdown' } as const;
  const watch = findWatch(useWatches().data ?? [], target);
  const rejectedEntryId = (watch?.syncStatus === 'rejected' && watch.entryId) || undefined;
  const isWatching = watch?.status === 'watching' && rejectedEntryId === undefined;

  async function toggleWatch(): Promise<void> {
    if (isWatching) {
      await runSave(deleteWatch(watch.id), { message: t('removed') });
      return;
    }
    const body = { ...target, description: deal.description, lastPrice: deal.price };
    if (await runSave(addWatch(body, rejectedEntryId), { message: t('added') })) offerNotifications();
  }

  return (
    <Button
      label={t(isWatching ? 'active' : 'add')}
      icon={isWatching ? 'eye' : 'eye-outline'}
      variant="secondary"
      onPress={toggleWatch}
      style={styles.watchButton}
    />
  );
}

function ShoppingListButton({ deal }: { deal: Deal }): ReactElement {
  const { t } = useTranslation('deal', { keyPrefix: 'list' });
  const navigation = useNavigation();
  const { addDealToShoppingList } = useShoppingActions();
  const runSave = useSaveAction();
  const isOnList = useShoppingItems().data?.some(({ dealId }) => dealId === deal.id);

  return isOnList ? (
    <Button
      label={t('open')}
      icon="checkmark-circle"
      variant="secondary"
      onPress={() =>
        navigation.navigate('Tabs', { screen: 'Lists', params: { segment: 'shopping' } }, { pop: true })
      }
      style={styles.listButton}
    />
  ) : (
    <Button
      label={t('add')}
      icon="cart-outline"
      onPress={() => runSave(addDealToShoppingList(deal), { message: t('added') })}
      style={styles.listButton}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  watchButton: { flexGrow: 1, paddingHorizontal: spacing.md },
  listButton: { flexGrow: 3, paddingHorizontal: spacing.md },
});
