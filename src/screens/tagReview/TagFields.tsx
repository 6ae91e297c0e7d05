import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { CurrencySign } from '@/components/CurrencySign';
import { Icon } from '@/components/Icon';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { createThemedStyles, spacing } from '@/theme';
import { isClearancePrice } from '@/utils/money';

import type { TextFieldName } from './tagValues';
import type { TagForm } from './useTagForm';

/** In points at a font scale of 1. Below it, the badge would hide digits of the price. */
const MIN_WIDTH_FOR_BADGE = 375;
const MAX_PRICE_LENGTH_FOR_BADGE = 6;

export function PriceFields({ form }: { form: TagForm }): ReactElement {
  const { t } = useTranslation('tagReview');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isClearance = form.price !== null && isClearancePrice(form.price);
  const isWide = width / fontScale >= MIN_WIDTH_FOR_BADGE;
  const hasRoomForBadge = isWide && form.values.price.length <= MAX_PRICE_LENGTH_FOR_BADGE;
  const clearanceMark = hasRoomForBadge ? (
    <Badge label={t('clearance')} tone="accent" style={styles.badge} />
  ) : (
    <Icon name="checkmark-circle" color="accent" />
  );

  return (
    <View style={styles.row}>
      <TagTextField
        form={form}
        name="price"
        inputMode="decimal"
        leading={<CurrencySign />}
        trailing={isClearance && clearanceMark}
        style={[styles.price, isClearance && styles.clearancePrice]}
        containerStyle={[styles.column, isWide && styles.wideColumn]}
      />
      <TagTextField
        form={form}
        name="wasPrice"
        label={t(form.isWasPriceFromHistory ? 'wasFromHistory' : 'labels.wasPrice')}
        inputMode="decimal"
        leading={form.values.wasPrice !== '' && <CurrencySign />}
        containerStyle={styles.column}
      />
    </View>
  );
}

interface TagTextFieldProps extends Partial<TextFieldProps> {
  form: TagForm;
  name: TextFieldName;
}

export function TagTextField({ form, name, ...props }: TagTextFieldProps): ReactElement {
  const { t } = useTranslation('tagReview');
  const [isFocused, setIsFocused] = useState(false);
  const value = form.values[name];
  const isUnread = name !== 'wasPrice' && value === '' && !(name in form.edits);
  const validationError = isUnread ? undefined : form.errors[name]?.[0];
  return (
    <TextField
      label={t(`labels.${name}`)}
      placeholder={t(`placeholders.${name}`)}
      value={value}
      onChangeText={(text) => form.updateValues({ [name]: text })}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      // An incomplete value is not an error until the shopper leaves the field.
      hint={validationError}
      error={form.getServerError(name) ?? (isFocused ? undefined : validationError)}
      warning={isUnread ? t(`unread.${name}`) : undefined}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  wideColumn: { flex: 1.3 },
  price: { fontWeight: '700' },
  clearancePrice: { color: colors.accent },
  badge: { marginLeft: -spacing.xs, marginRight: -spacing.xs },
}));
