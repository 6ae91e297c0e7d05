import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatMoney } from '@/utils/money';

import { AppText } from './AppText';

interface PriceLineProps {
  price: string;
  wasPrice: string | null;
  isLarge?: boolean;
}

export function PriceLine({ price, wasPrice, isLarge = false }: PriceLineProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.line}>
      <AppText variant={isLarge ? 'priceLarge' : 'price'} color="accent">
        {formatMoney(price)}
      </AppText>
      {wasPrice !== null && (
        <AppText
          variant={isLarge ? 'bodyLarge' : 'caption'}
          color="textSecondary"
          accessibilityLabel={t('wasPriceLabel', { price: formatMoney(wasPrice) })}
          style={styles.wasPrice}
        >
          {formatMoney(wasPrice)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
  wasPrice: { textDecorationLine: 'line-through' },
});
