import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReceiptDraftLine } from '@/recognition';
import { spacing } from '@/theme';

import { Button } from './Button';
import { CurrencySign } from './CurrencySign';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { SwitchRow } from './SwitchRow';
import { TextField, type TextFieldProps } from './TextField';
import {
  createReceiptLineSchema,
  isLikelySoldByWeight,
  type ReceiptLineFields,
  type ReceiptLineInput,
} from './receiptLineSchema';

type TextFieldName = Exclude<keyof ReceiptLineInput, 'isSoldByWeight'>;
type LineControl = Control<ReceiptLineInput, unknown, ReceiptLineFields>;

export type ReceiptLineErrors = Partial<Record<TextFieldName, string>>;

interface ReceiptLineSheetProps {
  /** Null adds a line. A null field is outlined as unread. */
  line: ReceiptDraftLine | null;
  /** Each shows until its field is edited. */
  serverErrors?: ReceiptLineErrors;
  /** The sheet stays open until the caller unmounts it, so that a failed save loses no input. */
  onSave(line: ReceiptLineFields): void | Promise<unknown>;
  onRemove?: () => void;
  onClose(): void;
}

export function ReceiptLineSheet({
  line,
  serverErrors = {},
  onSave,
  onRemove,
  onClose,
}: ReceiptLineSheetProps): ReactElement {
  const { t } = useTranslation('receiptReview');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitting },
  } = useForm({ resolver: zodResolver(createReceiptLineSchema(t)), defaultValues: toLineInput(line) });

  if (isConfirmingDiscard) {
    return <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsConfirmingDiscard(false)} />;
  }

  const getFieldProps = (name: TextFieldName): LineFieldProps => ({
    control,
    name,
    label: t(`line.${name}`),
    serverError: serverErrors[name],
    unreadWarning: line?.[name] === null ? t('line.unread') : undefined,
  });

  return (
    <Sheet
      title={t(line ? 'line.editTitle' : 'line.addTitle')}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      <LineField {...getFieldProps('itemNumber')} inputMode="numeric" />
      <LineField {...getFieldProps('description')} autoCapitalize="sentences" />
      <View style={styles.row}>
        <LineField
          {...getFieldProps('paidPrice')}
          inputMode="decimal"
          hint={t('line.paidPriceHint')}
          leading={<CurrencySign />}
          containerStyle={styles.wideColumn}
        />
        <LineField
          {...getFieldProps('quantity')}
          inputMode="numeric"
          selectTextOnFocus
          containerStyle={styles.column}
        />
      </View>
      <RowGroup>
        <WeightSwitch control={control} />
      </RowGroup>
      <View style={styles.row}>
        {onRemove && <Button label={t('line.remove')} variant="danger" onPress={onRemove} />}
        <Button
          label={t('line.save')}
          isBusy={isSubmitting}
          onPress={() => handleSubmit((fields) => onSave(fields))()}
          style={styles.column}
        />
      </View>
    </Sheet>
  );
}

function toLineInput(line: ReceiptDraftLine | null): ReceiptLineInput {
  return {
    itemNumber: line?.itemNumber ?? '',
    description: line?.description ?? '',
    paidPrice: line?.paidPrice ?? '',
    quantity: String(line?.quantity ?? 1),
    isSoldByWeight: line?.paidPrice ? line.isSoldByWeight : null,
  };
}

interface LineFieldProps extends TextFieldProps {
  control: LineControl;
  name: TextFieldName;
  serverError?: string;
  unreadWarning?: string;
}

function LineField({ control, name, serverError, unreadWarning, ...props }: LineFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? (fieldState.isDirty ? undefined : serverError)}
      warning={field.value === '' ? unreadWarning : undefined}
      {...props}
    />
  );
}

function WeightSwitch({ control }: { control: LineControl }): ReactElement {
  const { t } = useTranslation('receiptReview');
  const { field } = useController({ control, name: 'isSoldByWeight' });
  const priceText = useWatch({ control, name: 'paidPrice' });
  return (
    <SwitchRow
      title={t('line.soldByWeight')}
      subtitle={t('line.soldByWeightHint')}
      value={field.value ?? isLikelySoldByWeight(priceText)}
      onChange={field.onChange}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  wideColumn: { flex: 1.7 },
});
