import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ChoiceRow';
import { RowGroup } from '@/components/RowGroup';
import { WarehousePickerSheet } from '@/components/WarehousePickerSheet';
import { formatLongDate, formatShortDate } from '@/utils/dates';

import { PurchaseDateSheet } from './PurchaseDateSheet';
import type { ReceiptSource } from './receiptSource';
import type { ReceiptForm } from './useReceiptForm';

export function PurchaseDetails({
  source,
  form,
}: {
  source: ReceiptSource;
  form: ReceiptForm;
}): ReactElement {
  const { t } = useTranslation('receiptReview');
  const [openSheet, setOpenSheet] = useState<'warehouse' | 'date' | null>(null);
  const { values, setValues } = source;
  const { warehouse, purchaseDate, claimableUntil, today } = form;
  const serverErrors = source.rejected?.rejection.fieldErrors ?? {};

  function getWarehouseProblem(): string | undefined {
    const number = values.scan.warehouseNumber;
    if (warehouse) return undefined;
    return (
      serverErrors.warehouseId?.[0] ??
      (number === null ? t('warehouse.unread') : t('warehouse.unknown', { number }))
    );
  }

  function getDateProblem(): string | undefined {
    if (purchaseDate === null) return t('date.unread');
    if (purchaseDate > today) return t('date.future');
    return values.chosenDate === null ? serverErrors.purchaseDate?.[0] : undefined;
  }

  return (
    <>
      <RowGroup>
        <ChoiceRow
          icon="storefront-outline"
          title={warehouse?.name ?? t('warehouse.missing')}
          subtitle={warehouse && t('warehouse.number', { number: warehouse.number })}
          problem={getWarehouseProblem()}
          onPress={() => setOpenSheet('warehouse')}
        />
        <ChoiceRow
          icon="calendar-outline"
          title={purchaseDate === null ? t('date.missing') : formatLongDate(purchaseDate)}
          subtitle={
            claimableUntil === null
              ? undefined
              : t(claimableUntil < today ? 'date.windowEnded' : 'date.windowEnds', {
                  date: formatShortDate(claimableUntil),
                })
          }
          problem={getDateProblem()}
          onPress={() => setOpenSheet('date')}
        />
      </RowGroup>
      {openSheet === 'warehouse' && (
        <WarehousePickerSheet
          title={t('warehouse.pickerTitle')}
          selectedId={warehouse?.id}
          onSelect={({ id }) => setValues({ ...values, chosenWarehouseId: id })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'date' && (
        <PurchaseDateSheet
          selectedDate={purchaseDate}
          today={today}
          claimWindowDays={form.claimWindowDays}
          onSelect={(chosenDate) => setValues({ ...values, chosenDate })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
