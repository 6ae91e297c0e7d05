import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Receipt } from '@/api/generated';
import type { Synced } from '@/services/outbox';
import type { Resource } from '@/services/resource';
import { spacing } from '@/theme';

import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { OfflineBanner } from './OfflineBanner';
import { ResourceView } from './ResourceView';
import { ScrollBody } from './ScrollBody';
import { Skeleton, SkeletonBlock } from './Skeleton';

const SKELETON_LINE_COUNT = 3;

interface ReceiptResourceViewProps {
  resource: Resource<Synced<Receipt> | null>;
  children(receipt: Synced<Receipt>): ReactNode;
}

/** The body of a screen about one receipt: `children`, or its loading, failed or deleted state. */
export function ReceiptResourceView({ resource, children }: ReceiptResourceViewProps): ReactElement {
  const { t } = useTranslation('receipts');
  return (
    <>
      <OfflineBanner resource={resource} />
      <ResourceView resource={resource} skeleton={<ReceiptSkeleton />} offlineMessage={t('offline')}>
        {(receipt) => (receipt ? children(receipt) : <DeletedReceipt />)}
      </ResourceView>
    </>
  );
}

/** An amount card above a few line cards. */
export function ReceiptSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Card style={styles.card}>
        <SkeletonBlock width="35%" height={12} />
        <SkeletonBlock width="45%" height={34} />
        <SkeletonBlock height={8} />
        <SkeletonBlock width="60%" height={12} />
      </Card>
      {Array.from({ length: SKELETON_LINE_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock width="55%" />
          <SkeletonBlock width="75%" height={12} />
        </Card>
      ))}
    </Skeleton>
  );
}

function DeletedReceipt(): ReactElement {
  const { t } = useTranslation('receipts', { keyPrefix: 'gone' });
  const navigation = useNavigation();
  const openList = (): void =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Lists', params: { segment: 'receipts' } }));
  return (
    <ScrollBody>
      <EmptyState icon="receipt-outline" title={t('title')} message={t('message')}>
        <Button label={t('action')} onPress={openList} />
      </EmptyState>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.md } });
