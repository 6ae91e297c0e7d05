import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Receipt } from '@/api/generated';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { OfflineBanner } from '@/components/OfflineBanner';
import { ReceiptSkeleton } from '@/components/ReceiptResourceView';
import { RefreshIndicator } from '@/components/RefreshIndicator';
import { ResourceView } from '@/components/ResourceView';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionTitle } from '@/components/SectionTitle';
import { useClaimWindow } from '@/components/useClaimWindow';
import { useDeviceSettings } from '@/services/device';
import type { Synced } from '@/services/outbox';
import { getRefundTotals, useReceipts } from '@/services/receipts';
import { useStableData } from '@/services/resource';
import { spacing } from '@/theme';

import { ReceiptRow } from './ReceiptRow';
import { RefundTotalsCard } from './RefundTotalsCard';
import { groupReceipts, isSectionHeader, type SectionHeader } from './receiptSections';

export function ReceiptsSegment(): ReactElement {
  const { t } = useTranslation('receipts');
  const navigation = useNavigation();
  const resource = useReceipts();
  const { claimWindowDays } = useDeviceSettings();
  const getClaimWindow = useClaimWindow();
  const rows = useStableData(groupReceipts(resource.data ?? [], (receipt) => getClaimWindow(receipt).isOpen));
  const openScanner = (): void =>
    navigation.navigate('Tabs', { screen: 'Scan', params: { mode: 'receipt' } });

  function renderReceipts(receipts: Receipt[]): ReactElement {
    if (receipts.length === 0) {
      return (
        <ScrollBody>
          <EmptyState
            icon="receipt-outline"
            title={t('list.emptyTitle')}
            message={t('list.emptyMessage', { count: claimWindowDays })}
          >
            <Button label={t('list.scan')} icon="scan-outline" onPress={openScanner} />
          </EmptyState>
        </ScrollBody>
      );
    }
    const totals = getRefundTotals(receipts.flatMap(({ lines }) => lines));
    return (
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={(row) => (isSectionHeader(row) ? 'header' : 'receipt')}
        renderItem={renderRow}
        ListHeaderComponent={<RefundTotalsCard totals={totals} onScan={openScanner} />}
        // A receipt that moves to the first section must appear, not be scrolled past.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={<RefreshIndicator refreshing={resource.isRefreshing} onRefresh={resource.refetch} />}
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <>
      <OfflineBanner resource={resource} />
      <ResourceView resource={resource} skeleton={<ReceiptSkeleton />} offlineMessage={t('offline')}>
        {renderReceipts}
      </ResourceView>
    </>
  );
}

function renderRow({ item }: { item: SectionHeader | Synced<Receipt> }): ReactElement {
  return isSectionHeader(item) ? <SectionRow id={item.id} /> : <ReceiptRow receipt={item} />;
}

function SectionRow({ id }: SectionHeader): ReactElement {
  const { t } = useTranslation('receipts');
  return (
    <View style={styles.sectionRow}>
      <SectionTitle title={t(`list.sections.${id}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.xxl },
  sectionRow: { paddingVertical: spacing.sm },
});
