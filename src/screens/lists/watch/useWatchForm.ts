import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHomeWarehouseId } from '@/services/device';
import type { Rejection } from '@/services/outbox';
import { useWatches, type WatchBody } from '@/services/watches';

import { useItemHistory, type ItemHistory } from './useItemHistory';
import { createWatchSchema, parseItemNumberInput, type WatchInput } from './watchSchema';

export interface RejectedWatch {
  entryId: string;
  body: WatchBody;
  rejection: Rejection;
}

export interface WatchForm {
  values: WatchInput;
  historyStatus: ItemHistory['status'];
  hasTypedText: boolean;
  getError(name: keyof WatchInput): string | undefined;
  setValues(changes: Partial<WatchInput>): void;
  /** Returns null for invalid values, whose errors show from then on. */
  validateValues(): WatchBody | null;
}

/** Stores only the shopper's edits. Other fields follow the price history, which thus never overwrites one. */
export function useWatchForm(rejectedWatch?: RejectedWatch): WatchForm {
  const { t } = useTranslation('watch');
  const homeWarehouseId = useHomeWarehouseId();
  const [edits, setEdits] = useState<Partial<WatchInput>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const activeWatches = (useWatches().data ?? []).filter(
    ({ status, syncStatus }) => status !== 'expired' && syncStatus !== 'rejected',
  );

  const explicitValues = { ...rejectedWatch?.body, ...edits };
  const { warehouseId = homeWarehouseId ?? '', itemNumber = '', kind = 'markdown' } = explicitValues;
  const history = useItemHistory(warehouseId, parseItemNumberInput(itemNumber));
  const values = {
    warehouseId,
    itemNumber,
    kind,
    description: explicitValues.description ?? history.item?.description ?? '',
    lastPrice: explicitValues.lastPrice ?? history.item?.lastPrice ?? '',
  };
  const result = createWatchSchema(t, activeWatches).safeParse(values);

  return {
    values,
    historyStatus: history.status,
    hasTypedText: Boolean(edits.itemNumber || edits.description || edits.lastPrice),
    getError(name) {
      const issue = result.error?.issues.find(({ path }) => path[0] === name);
      if (isSubmitted && issue) return issue.message;
      const isRejected = rejectedWatch?.rejection.fieldErrors[name] !== undefined && !(name in edits);
      return isRejected ? t('form.errors.rejected') : undefined;
    },
    setValues: (changes) => setEdits((current) => ({ ...current, ...changes })),
    validateValues() {
      setIsSubmitted(true);
      return result.data ?? null;
    },
  };
}
