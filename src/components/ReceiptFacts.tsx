import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Receipt } from '@/api/generated';
import { useWarehouse } from '@/services/warehouses';
import { spacing } from '@/theme';
import { formatLongDate } from '@/utils/dates';

import { AppText } from './AppText';
import { ReceiptPhotoButton } from './ReceiptPhotoButton';

interface ReceiptFactsProps {
  receipt: Receipt;
  onOpenPhoto?: () => void;
}

/** Where and when the purchase was made, and the receipt's photos. */
export function ReceiptFacts({ receipt, onOpenPhoto }: ReceiptFactsProps): ReactElement {
  const { t } = useTranslation('receipts');
  const warehouse = useWarehouse(receipt.warehouseId);
  const photoUrls = [receipt.imageUrl, ...receipt.additionalImageUrls].filter((url) => url !== null);
  return (
    <View style={styles.facts}>
      <View style={styles.text}>
        {warehouse && (
          <AppText variant="title">
            {t('warehouse', { name: warehouse.name, number: warehouse.number })}
          </AppText>
        )}
        <AppText variant="bodyLarge">{t('bought', { date: formatLongDate(receipt.purchaseDate) })}</AppText>
        <AppText color="textSecondary">{t(photoUrls.length > 0 ? 'photoHint' : 'noPhoto')}</AppText>
      </View>
      {photoUrls.map((url, index) => (
        <ReceiptPhotoButton
          key={url}
          url={url}
          description={t('photo', { number: index + 1 })}
          style={styles.photo}
          onOpen={onOpenPhoto}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  text: { flexGrow: 1, flexBasis: 170, gap: spacing.xxs },
  photo: { width: 68, height: 88 },
});
