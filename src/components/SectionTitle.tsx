import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';

export function SectionTitle({ title, trailing }: { title: string; trailing?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="titleSmall" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
