import type { ReactElement } from 'react';

import type { ReceiptLine, ReceiptLineUpdate } from '@/api/generated';
import { ReceiptLineSheet } from '@/components/ReceiptLineSheet';
import type { ReceiptLineFields } from '@/components/receiptLineSchema';
import { useSaveAction } from '@/components/useSaveAction';
import { useOutboxActions, type Rejection } from '@/services/outbox';
import { useReceiptActions } from '@/services/receipts';

import { getLineChanges } from './receiptLines';

interface EditLineSheetProps {
  receiptId: string;
  line: ReceiptLine;
  /** A rejected edit, which fills the form and is replaced on save. */
  rejectedEdit?: { entryId: string; changes: ReceiptLineUpdate; rejection: Rejection };
  onClose(): void;
}

export function EditLineSheet({ receiptId, line, rejectedEdit, onClose }: EditLineSheetProps): ReactElement {
  const { updateLine } = useReceiptActions();
  const { discardEntry } = useOutboxActions();
  const runSave = useSaveAction();
  const fieldErrors = Object.entries(rejectedEdit?.rejection.fieldErrors ?? {});

  async function storeChanges(fields: ReceiptLineFields): Promise<void> {
    const changes = getLineChanges(line, fields);
    if (Object.keys(changes).length > 0) await updateLine(receiptId, line.id, changes, rejectedEdit?.entryId);
    else if (rejectedEdit) await discardEntry(rejectedEdit.entryId);
  }

  return (
    <ReceiptLineSheet
      line={{ ...line, ...rejectedEdit?.changes }}
      serverErrors={Object.fromEntries(fieldErrors.map(([name, [message]]) => [name, message]))}
      onSave={async (fields) => {
        if (await runSave(storeChanges(fields))) onClose();
      }}
      onClose={onClose}
    />
  );
}
