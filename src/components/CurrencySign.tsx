import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';

/** The `leading` element of a price field. */
export function CurrencySign(): ReactElement {
  return (
    <AppText variant="bodyLarge" color="textSecondary" aria-hidden style={styles.sign}>
      $
    </AppText>
  );
}

const styles = StyleSheet.create({ sign: { marginRight: -6 } });
