import { useNavigation } from '@react-navigation/native';
import { selectionAsync } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ShoppingItem } from '@/api/generated';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { PhotoView } from '@/components/PhotoView';
import { RejectedActions } from '@/components/RejectedActions';
import { getDeleteActionProps, SwipeToDelete } from '@/components/SwipeToDelete';
import { Touchable } from '@/components/Touchable';
import { useSaveAction } from '@/components/useSaveAction';
import { useDealActions } from '@/services/deals';
import { useMediaUrl } from '@/services/media';
import type { Synced } from '@/services/outbox';
import { useShoppingActions } from '@/services/shopping';
import { spacing } from '@/theme';

import { EditItemSheet } from './EditItemSheet';
import { ShoppingRowContent } from './ShoppingRowContent';
import { useItemDeletion } from './useItemDeletion';

/** Subscribes to no list or outbox state, so that a change to one item re-renders only that item's row. */
export function ShoppingRow({ item }: { item: Synced<ShoppingItem> }): ReactElement {
  const { t } = useTranslation(['shopping', 'common']);
  const navigation = useNavigation();
  const getMediaUrl = useMediaUrl();
  const { updateShoppingItem } = useShoppingActions();
  const { confirmDeal } = useDealActions();
  const runSave = useSaveAction();
  const deleteItems = useItemDeletion();
  // Holds an id, not a flag, because the list recycles this component for other items.
  const [editedId, setEditedId] = useState<string | null>(null);
  const { id, title, checked, dealId, deal, entryId } = item;
  const openEditor = (): void => setEditedId(id);

  function toggleChecked(): void {
    void selectionAsync();
    const write = updateShoppingItem(id, { checked: !checked });
    if (checked || dealId === null || deal?.status !== 'active') {
      void runSave(write);
      return;
    }
    const onPress = (): void => void runSave(confirmDeal(dealId), { message: t('row.confirmed') });
    void runSave(write, { message: t('row.confirmPrompt'), action: { label: t('row.confirm'), onPress } });
  }

  function deleteItem(): void {
    void deleteItems([item], t('row.deleted', { title }));
  }

  return (
    <View style={styles.row}>
      <SwipeToDelete recordId={id} onDelete={deleteItem}>
        <Card style={styles.card}>
          <View style={styles.controls}>
            <Touchable
              role="checkbox"
              aria-checked={checked}
              onPress={toggleChecked}
              style={styles.checkbox}
              {...getDeleteActionProps(t('common:delete'), deleteItem)}
            >
              <ShoppingRowContent item={item} />
            </Touchable>
            {deal && dealId !== null ? (
              <Touchable
                aria-label={t('row.openDeal', { title })}
                onPress={() => navigation.navigate('DealDetail', { dealId })}
              >
                <PhotoView
                  uri={getMediaUrl(deal.thumbnailUrl)}
                  blurHash={deal.blurHash}
                  style={styles.photo}
                />
              </Touchable>
            ) : (
              <IconButton
                icon="ellipsis-horizontal"
                variant="plain"
                label={t('edit.open', { title })}
                onPress={openEditor}
              />
            )}
          </View>
          {item.syncStatus === 'rejected' && entryId !== null && (
            <View style={styles.rejectedActions}>
              <RejectedActions entryId={entryId} onEdit={dealId === null ? openEditor : undefined} />
            </View>
          )}
        </Card>
      </SwipeToDelete>
      {editedId === id && (
        <EditItemSheet item={item} onDelete={deleteItem} onClose={() => setEditedId(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  card: { padding: 0 },
  controls: { paddingRight: spacing.sm, flexDirection: 'row', alignItems: 'center' },
  checkbox: {
    flex: 1,
    minHeight: 58,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingVertical: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  photo: { width: 56, height: 56, marginVertical: spacing.sm },
  rejectedActions: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
