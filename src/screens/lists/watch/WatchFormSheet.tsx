import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { DiscardChangesSheet } from '@/components/DiscardChangesSheet';
import { useNotificationPrompt } from '@/components/NotificationPrompt';
import { RejectionNotice } from '@/components/RejectionNotice';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { WarehousePickerSheet } from '@/components/WarehousePickerSheet';
import { useExclusiveTask } from '@/components/useExclusiveTask';
import { useSaveAction } from '@/components/useSaveAction';
import { useWarehouse } from '@/services/warehouses';
import { useWatchActions } from '@/services/watches';

import { WatchFields } from './WatchFields';
import { useWatchForm, type RejectedWatch } from './useWatchForm';

interface WatchFormSheetProps {
  /** The outbox entry to correct. Without it the form adds a watch. */
  rejectedWatch?: RejectedWatch;
  onClose(): void;
}

export function WatchFormSheet({ rejectedWatch, onClose }: WatchFormSheetProps): ReactElement {
  const { t } = useTranslation('watch');
  const form = useWatchForm(rejectedWatch);
  const warehouse = useWarehouse(form.values.warehouseId);
  const { addWatch } = useWatchActions();
  const runSave = useSaveAction();
  const offerNotifications = useNotificationPrompt();
  const { isRunning, runTask } = useExclusiveTask();
  const [step, setStep] = useState<'form' | 'warehouse' | 'discard'>('form');
  const showForm = (): void => setStep('form');

  async function saveWatch(): Promise<void> {
    const body = form.validateValues();
    if (body && (await runSave(addWatch(body, rejectedWatch?.entryId), { message: t('added') }))) {
      onClose();
      offerNotifications();
    }
  }

  if (step === 'discard') return <DiscardChangesSheet onDiscard={onClose} onClose={showForm} />;
  if (step === 'warehouse') {
    return (
      <WarehousePickerSheet
        title={t('form.warehouse')}
        selectedId={form.values.warehouseId}
        onSelect={({ id }) => form.setValues({ warehouseId: id })}
        onClose={showForm}
      />
    );
  }

  return (
    <Sheet
      title={t('form.title')}
      onClose={form.hasTypedText && !isRunning ? () => setStep('discard') : onClose}
    >
      {rejectedWatch && (
        <RejectionNotice
          rejection={rejectedWatch.rejection}
          hasInlineErrors={Object.keys(rejectedWatch.rejection.fieldErrors).length > 0}
        />
      )}
      <WatchFields form={form} />
      <RowGroup>
        <ChoiceRow
          icon="storefront-outline"
          title={warehouse?.name ?? t('form.warehouse')}
          subtitle={t('form.warehouseHint')}
          problem={form.getError('warehouseId')}
          onPress={() => setStep('warehouse')}
        />
      </RowGroup>
      <Button label={t('form.submit')} icon="eye" isBusy={isRunning} onPress={() => runTask(saveWatch)} />
    </Sheet>
  );
}
