import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/Button';
import { useNotificationPrompt } from '@/components/NotificationPrompt';
import { useExclusiveTask } from '@/components/useExclusiveTask';
import { useSaveAction } from '@/components/useSaveAction';
import { useDealActions } from '@/services/deals';
import { useHomeWarehouseId } from '@/services/device';
import { useOutboxActions } from '@/services/outbox';
import { useIsOffline } from '@/services/resource';
import { useWarehouse } from '@/services/warehouses';
import { findWatch, useWatchActions, useWatches } from '@/services/watches';
import { isClearancePrice } from '@/utils/money';

import type { TagSource } from './tagSource';
import type { TagForm } from './useTagForm';

export type TagDestination = 'feed' | 'camera' | 'watchList';

interface TagActionsProps {
  form: TagForm;
  source: TagSource;
  onSaved(destination: TagDestination): void;
}

export function TagActions(props: TagActionsProps): ReactElement {
  const { price } = props.form;
  return price === null || isClearancePrice(price) ? (
    <PublishActions {...props} />
  ) : (
    <WatchActions {...props} />
  );
}

function PublishActions({ form, source, onSaved }: TagActionsProps): ReactElement {
  const { t } = useTranslation('tagReview');
  const { publishDeal } = useDealActions();
  const { isRunning, runTask } = useExclusiveTask();
  const runSave = useSaveAction();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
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
    if (!(await runSave(write, { message: getSuccessMessage() }))) return;
    void notificationAsync(NotificationFeedbackType.Success);
    onSaved(destination);
  }

  return (
    <>
      <Button
        label={name === undefined ? t('publish') : t('publishTo', { name })}
        disabled={!form.body}
        isBusy={isRunning}
        onPress={() => runTask(() => publishTag('feed'))}
      />
      {source.entryId === undefined && form.body && !isKeyboardVisible && (
        <Button
          label={t('publishAndScan')}
          icon="scan"
          variant="text"
          isCompact
          onPress={() => runTask(() => publishTag('camera'))}
        />
      )}
    </>
  );
}

function WatchActions({ form, source, onSaved }: TagActionsProps): ReactElement {
  const { t } = useTranslation('tagReview');
  const { addWatch } = useWatchActions();
  const { discardEntry } = useOutboxActions();
  const { isRunning, runTask } = useExclusiveTask();
  const runSave = useSaveAction();
  const offerNotifications = useNotificationPrompt();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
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
    <>
      <Button
        label={t(isWatching ? 'watching' : 'watch')}
        icon="eye-outline"
        disabled={!form.body || isWatching}
        isBusy={isRunning}
        onPress={() => runTask(watchItem)}
      />
      {!isKeyboardVisible && <Button label={t('publish')} isCompact disabled />}
    </>
  );
}
