import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { radii, spacing } from '@/theme';

export function FeedSkeleton(): ReactElement {
  return (
    <Skeleton>
      {[0, 1, 2].map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          <CardSkeleton />
          <CardSkeleton />
        </View>
      ))}
    </Skeleton>
  );
}

function CardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <SkeletonBlock height={124} radius={radii.image} />
      <SkeletonBlock width="90%" />
      <SkeletonBlock width="50%" height={22} />
      <SkeletonBlock width="70%" height={12} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  card: { flex: 1, padding: spacing.sm, paddingBottom: spacing.lg, gap: spacing.md },
});
