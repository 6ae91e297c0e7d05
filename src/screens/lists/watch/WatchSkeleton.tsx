import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonBlock } from '@/components/Skeleton';
import { spacing } from '@/theme';

const CARD_COUNT = 3;

export function WatchSkeleton(): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock width="65%" height={16} />
          <SkeletonBlock width="40%" height={12} />
          <SkeletonBlock width="30%" height={22} />
          <SkeletonBlock width="50%" height={22} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
