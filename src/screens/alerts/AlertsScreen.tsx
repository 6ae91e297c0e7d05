import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Alert } from '@/api/generated';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { NextPageFooter } from '@/components/NextPageFooter';
import { OfflineBanner } from '@/components/OfflineBanner';
import { RefreshIndicator } from '@/components/RefreshIndicator';
import { ResourceView } from '@/components/ResourceView';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SkeletonRows } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import type { StackScreenProps } from '@/navigation/routes';
import { useAlerts } from '@/services/alerts';
import { spacing } from '@/theme';

import { AlertCard } from './AlertCard';
import { NotificationsOffNotice } from './NotificationsOffNotice';
import { UnreadSummary } from './UnreadSummary';

export function AlertsScreen({ navigation }: StackScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation('alerts');
  const insets = useSafeAreaInsets();
  const inbox = useAlerts();
  const refreshControl = <RefreshIndicator refreshing={inbox.isRefreshing} onRefresh={inbox.refetch} />;

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <OfflineBanner resource={inbox} />
      <ResourceView resource={inbox} skeleton={<SkeletonRows rowCount={6} />}>
        {(alerts) =>
          alerts.length === 0 ? (
            <ScrollBody refreshControl={refreshControl}>
              <NotificationsOffNotice />
              <EmptyState icon="notifications-outline" title={t('empty.title')} message={t('empty.message')}>
                <Button label={t('empty.action')} onPress={() => navigation.navigate('Settings')} />
              </EmptyState>
            </ScrollBody>
          ) : (
            <FlashList
              testID="inbox"
              data={alerts}
              keyExtractor={({ id }) => id}
              renderItem={renderAlert}
              // A new alert must appear in view, and not above the row that was first.
              maintainVisibleContentPosition={{ disabled: true }}
              ListHeaderComponent={
                <View style={styles.header}>
                  <NotificationsOffNotice />
                  <UnreadSummary />
                </View>
              }
              ListFooterComponent={<NextPageFooter resource={inbox} />}
              onEndReached={inbox.fetchNextPage}
              onEndReachedThreshold={1}
              refreshControl={refreshControl}
              contentContainerStyle={{
                paddingHorizontal: spacing.lg,
                paddingBottom: insets.bottom + spacing.lg,
              }}
            />
          )
        }
      </ResourceView>
    </Screen>
  );
}

function renderAlert({ item }: { item: Alert }): ReactElement {
  return <AlertCard alert={item} />;
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.xs, gap: spacing.xs },
});
