import { useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { MissingEntryView } from '@/components/MissingEntryView';
import { useNotificationPrompt } from '@/components/NotificationPrompt';
import { RejectionNotice } from '@/components/RejectionNotice';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StackHeader } from '@/components/StackHeader';
import { useExclusiveTask } from '@/components/useExclusiveTask';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { useSaveAction } from '@/components/useSaveAction';
import type { StackScreenProps } from '@/navigation/routes';
import { useReceiptActions } from '@/services/receipts';

import { DiscardReceiptSheet } from './DiscardReceiptSheet';
import { LineList } from './LineList';
import { PhotoStrip } from './PhotoStrip';
import { PurchaseDetails } from './PurchaseDetails';
import { ReceiptWarnings, SubtotalNotice } from './ReceiptNotices';
import { useDraftSource, useEntrySource, type ReceiptSource } from './receiptSource';
import { isIncompleteLine } from './receiptValues';
import { useReceiptForm } from './useReceiptForm';

const INLINE_ERROR_PATTERN = /^(warehouseId|purchaseDate|lines\.)/;

export function ReceiptReviewScreen({ route }: StackScreenProps<'ReceiptReview'>): ReactElement {
  return route.params ? <EntryReview entryId={route.params.entryId} /> : <DraftReview />;
}

function DraftReview(): ReactElement {
  return <ReceiptReview source={useDraftSource()} />;
}

function EntryReview({ entryId }: { entryId: string }): ReactElement {
  const { t } = useTranslation('receiptReview');
  const source = useEntrySource(entryId);
  return source ? <ReceiptReview source={source} /> : <MissingEntryView title={t('title')} />;
}

function ReceiptReview({ source }: { source: ReceiptSource }): ReactElement {
  const { t } = useTranslation('receiptReview');
  const navigation = useNavigation<StackScreenProps<'ReceiptReview'>['navigation']>();
  const { rejected } = source;
  const form = useReceiptForm(source);
  const { saveReceipt } = useReceiptActions();
  const { isRunning, runTask } = useExclusiveTask();
  const runSave = useSaveAction();
  const offerNotifications = useNotificationPrompt();
  // The draft is stored after every edit, so only the edits of a rejected entry can be lost.
  const { discardSheet, allowLeaving } = useLeaveGuard(rejected?.hasChanges ?? false);
  const [openSheet, setOpenSheet] = useState<'discard' | 'skipLines' | null>(null);
  const incompleteCount = form.lines.filter(isIncompleteLine).length;

  async function submitReceipt(): Promise<void> {
    if (!form.input) return;
    const write = saveReceipt(form.input, source.photoUris, rejected?.entryId);
    if (!(await runSave(write))) return;
    const receiptId = await write;
    void notificationAsync(NotificationFeedbackType.Success);
    allowLeaving();
    navigation.popTo('Tabs', { screen: 'Lists', params: { segment: 'receipts' } });
    navigation.navigate('ReceiptDetail', { receiptId });
    offerNotifications();
    if (!rejected) await runSave(source.discard());
  }

  function discardReceipt(): void {
    allowLeaving();
    // The screen below a rejected entry's form can be that receipt's detail.
    if (rejected) navigation.popTo('Tabs');
    else navigation.goBack();
    void runSave(source.discard());
  }

  function openCamera(): void {
    navigation.popTo('Tabs', { screen: 'Scan', params: { mode: 'receipt', isAddingPhoto: true } });
  }

  return (
    <Screen>
      <StackHeader
        title={t('title')}
        actions={
          <IconButton
            icon="trash-outline"
            label={t('discard.action')}
            onPress={() => setOpenSheet('discard')}
          />
        }
      />
      <ScrollBody
        footer={
          <Button
            label={t('save')}
            disabled={!form.input}
            isBusy={isRunning}
            onPress={() => (incompleteCount > 0 ? setOpenSheet('skipLines') : runTask(submitReceipt))}
          />
        }
      >
        {rejected && (
          <RejectionNotice
            rejection={rejected.rejection}
            hasInlineErrors={Object.keys(rejected.rejection.fieldErrors).some((path) =>
              INLINE_ERROR_PATTERN.test(path),
            )}
          />
        )}
        {/* While saving, the receipt would match its own copy in the outbox. */}
        {!isRunning && <ReceiptWarnings form={form} />}
        <PhotoStrip photoUris={source.photoUris} onAddPhoto={rejected ? undefined : openCamera} />
        <PurchaseDetails source={source} form={form} />
        {!rejected && form.lines.length > 0 && (
          <SubtotalNotice subtotal={source.values.scan.subtotal} difference={form.subtotalDifference} />
        )}
        <LineList source={source} lines={form.lines} />
      </ScrollBody>
      {openSheet === 'discard' && (
        <DiscardReceiptSheet onDiscard={discardReceipt} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'skipLines' && (
        <ConfirmSheet
          title={t('skipLines.title', { count: incompleteCount })}
          message={t('skipLines.message')}
          confirmLabel={t('skipLines.confirm')}
          cancelLabel={t('skipLines.cancel')}
          onConfirm={() => runTask(submitReceipt)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
