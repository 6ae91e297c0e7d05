import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabHeader } from '@/components/TabHeader';
import type { ListSegment, TabScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

import { ReceiptsSegment } from './receipts/ReceiptsSegment';
import { ShoppingSegment } from './shopping/ShoppingSegment';
import { WatchSegment } from './watch/WatchSegment';

const SEGMENTS: ListSegment[] = ['shopping', 'watch', 'receipts'];

export function ListsScreen({ navigation, route }: TabScreenProps<'Lists'>): ReactElement {
  const { t } = useTranslation('lists');
  // A link can carry any text as the segment.
  const segment = SEGMENTS.find((name) => name === route.params?.segment) ?? 'shopping';
  return (
    <Screen>
      <TabHeader title={t('title')} />
      <View style={styles.segments}>
        <SegmentedControl
          label={t('segmentsLabel')}
          options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      </View>
      {segment === 'shopping' && <ShoppingSegment />}
      {segment === 'watch' && <WatchSegment />}
      {segment === 'receipts' && <ReceiptsSegment />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
