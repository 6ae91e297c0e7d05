import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ShoppingItem } from '@/api/generated';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { useSaveAction } from '@/components/useSaveAction';
import { type Synced, useOutboxActions, useOutboxEntry } from '@/services/outbox';
import { useShoppingActions } from '@/services/shopping';

import { MAX_TITLE_LENGTH, titleFormSchema } from './titleForm';

interface EditItemSheetProps {
  item: Synced<ShoppingItem>;
  /** Called after onClose. */
  onDelete(): void;
  onClose(): void;
}

/** Renames or deletes an item without a deal. Saving a rejected item replaces its outbox entry. */
export function EditItemSheet({ item, onDelete, onClose }: EditItemSheetProps): ReactElement {
  const { t } = useTranslation(['shopping', 'common']);
  const { addShoppingItem, updateShoppingItem } = useShoppingActions();
  const { discardEntry } = useOutboxActions();
  const runSave = useSaveAction();
  const entry = useOutboxEntry(item.entryId);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(titleFormSchema),
    defaultValues: { title: item.title },
  });
  const { field, fieldState } = useController({ control, name: 'title' });

  async function storeTitle(title: string): Promise<void> {
    if (entry?.rejection && entry.operation.type === 'createShoppingItem')
      return addShoppingItem(title, entry.id);
    if (entry?.rejection) await discardEntry(entry.id);
    await updateShoppingItem(item.id, { title });
  }

  const saveItem = handleSubmit(async ({ title }) => {
    if (await runSave(storeTitle(title))) onClose();
  });

  function getError(): string | undefined {
    if (fieldState.invalid) return t('edit.blank');
    if (!entry?.rejection || fieldState.isDirty) return undefined;
    return entry.rejection.code === 'record_limit_reached' ? entry.rejection.detail : t('edit.rejected');
  }

  return (
    <Sheet title={t('edit.title')} onClose={onClose}>
      <TextField
        label={t('edit.label')}
        value={field.value}
        onChangeText={field.onChange}
        error={getError()}
        maxLength={MAX_TITLE_LENGTH}
        onSubmitEditing={() => saveItem()}
      />
      <Button label={t('common:save')} onPress={() => saveItem()} />
      <Button
        label={t('common:delete')}
        variant="danger"
        onPress={() => {
          onClose();
          onDelete();
        }}
      />
    </Sheet>
  );
}
