import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { useNotificationPrompt } from '@/components/NotificationPrompt';
import { isPhotoRejection } from '@/components/RejectionNotice';
import { useExclusiveTask } from '@/components/useExclusiveTask';
import { useSaveAction } from '@/components/useSaveAction';
import { useDealActions } from '@/services/deals';
import { useHomeWarehouseId } from '@/services/device';
import { useOutboxActions } from '@/services/outbox';
import { useIsOffline } from '@/services/resource';
import { useWarehouse } from '@/services/warehouses';
import { findWatch, useWatchActions, useWatches } from '@/services/watches';
import { radii, spacing } from '@/theme';
import { isClearancePrice } from '@/utils/money';

import type { TagSource } from './tagSource';
import type { TagForm } from './useTagForm';

/** Breaks its label into two even lines. */
const SECONDARY_BUTTON_WIDTH = 108;

export type TagDestination = 'feed' | 'camera' | 'watchList';

interface TagActionsProps {
  form: TagForm;
  source: TagSource;
  onSaved(destination: TagDestination): void;
}

export function TagActions(props: TagActionsProps): ReactElement {
  const { price } = props.form;
  const { rejection, entryId } = props.source;
  if (price !== null && !isClearancePrice(price)) return <WatchActions {...props} />;
  if (rejection && entryId !== undefined && isPhotoRejection(rejection)) {
    return <RescanAction entryId={entryId} onDiscarded={() => props.onSaved('camera')} />;
  }
  return <PublishActions {...props} />;
}

function RescanAction({ entryId, onDiscarded }: { entryId: string; onDiscarded(): void }): ReactElement {
  const { t } = useTranslation('tagReview');
  const { discardEntry } = useOutboxActions();
  const runSave = useSaveAction();

  async function discardPost(): Promise<void> {
    if (await runSave(discardEntry(entryId))) onDiscarded();
  }

  return <Button label={t('discardAndScan')} icon="camera-outline" onPress={discardPost} />;
}

function PublishActions({ form, source, onSaved }: TagActionsProps): ReactElement {
  const { t } = useTranslation('tagReview');
  const { publishDeal } = useDealActions();
  const { isRunning, runTask } = useExclusiveTask();
  const runSave = useSaveAction();
  const { fontScale } = useWindowDimensions();
  const isOffline = useIsOffline();
  const isAtHome = useHomeWarehouseId() === form.values.warehouseId;
  const name = useWarehouse(form.values.warehouseId)?.name;

  function getSuccessMessage(): string {
    if (name !== undefined && isOffline) return t('queued', { name });
    return name === undefined || isAtHome ? t('published') : t('publishedElsewhere', { name });
  }

  async function publishTag(destination: TagDestination): Promise<void> {
    if (!form.body) return;
    const write = publishDeal(
      { ...form.body, capturedAt: source.capturedAt },
      source.photoUri,
      source.entryId,
    );
    // At the bottom, the toast would cover the shutter.
    const position = destination === 'camera' ? 'top' : 'bottom';
    if (!(await runSave(write, { message: getSuccessMessage(), position }))) return;
    void notificationAsync(NotificationFeedbackType.Success);
    onSaved(destination);
  }

  return (
    <View style={styles.row}>
      {source.entryId === undefined && form.body && (
        <Button
          label={t('publishAndScan')}
          variant="secondary"
          isCompact
          onPress={() => runTask(() => publishTag('camera'))}
          style={[styles.secondary, { width: SECONDARY_BUTTON_WIDTH * fontScale }]}
        />
      )}
      <Button
        label={name === undefined ? t('publish') : t('publishTo', { name })}
        disabled={!form.body}
        isBusy={isRunning}
        onPress={() => runTask(() => publishTag('feed'))}
        style={styles.primary}
      />
    </View>
  );
}

function WatchActions({ form, source, onSaved }: TagActionsProps): ReactElement {
  const { t } = useTranslation('tagReview');
  const { addWatch } = useWatchActions();
  const { discardEntry } = useOutboxActions();
  const { isRunning, runTask } = useExclusiveTask();
  const runSave = useSaveAction();
  const offerNotifications = useNotificationPrompt();
  const { warehouseId } = form.values;
  const target = {
    warehouseId,
    itemNumber: form.values.itemNumber.trim(),
    kind: 'future_clearance',
  } as const;
  const isWatching = findWatch(useWatches().data ?? [], target)?.status === 'watching';

  async function watchItem(): Promise<void> {
    if (!form.body) return;
    const write = addWatch({ ...target, description: form.body.description, lastPrice: form.body.price });
    if (!(await runSave(write, { message: t('watchAdded') }))) return;
    // The rejected post is obsolete once its price turns out not to be a clearance price.
    if (source.entryId !== undefined) await runSave(discardEntry(source.entryId));
    onSaved('watchList');
    offerNotifications();
  }

  return (
    <View style={styles.row}>
      <Button label={t('publish')} isCompact disabled style={styles.disabledPublish} />
      <Button
        label={t(isWatching ? 'watching' : 'watch')}
        icon="eye-outline"
        disabled={!form.body || isWatching}
        isBusy={isRunning}
        onPress={() => runTask(watchItem)}
        style={styles.primary}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  primary: { flex: 1, minWidth: 160, paddingHorizontal: spacing.sm },
  secondary: { maxWidth: '100%', paddingHorizontal: spacing.xs, borderRadius: radii.control },
  disabledPublish: { paddingHorizontal: spacing.lg, borderRadius: radii.control },
});
