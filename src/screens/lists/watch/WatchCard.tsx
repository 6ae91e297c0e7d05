import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WatchItem } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { RejectedActions } from '@/components/RejectedActions';
import { SwipeToDelete } from '@/components/SwipeToDelete';
import { SyncBadge } from '@/components/SyncBadge';
import { Touchable } from '@/components/Touchable';
import { useOutboxEntry, type Synced } from '@/services/outbox';
import { sizes, spacing } from '@/theme';

import { WatchFormSheet } from './WatchFormSheet';
import { WatchSummary } from './WatchSummary';
import { useWatchCardActions } from './useWatchCardActions';

const STATUS_BADGES = {
  watching: { icon: 'eye', tone: 'accent' },
  triggered: { icon: 'flash', tone: 'solid' },
  expired: { icon: 'time-outline', tone: 'neutral' },
} as const;

export function WatchCard({ watch }: { watch: Synced<WatchItem> }): ReactElement {
  const { t } = useTranslation('watch');
  const navigation = useNavigation();
  const { removeWatch, renewWatch } = useWatchCardActions(watch);
  const { id, dealId, description, kind, status, syncStatus, entryId } = watch;

  return (
    <View style={styles.row}>
      <SwipeToDelete recordId={id} onDelete={removeWatch}>
        <Card isHighlighted={status === 'triggered'} style={styles.card}>
          {dealId === null ? (
            <WatchSummary watch={watch} />
          ) : (
            <Touchable
              accessibilityHint={t('card.viewDeal')}
              onPress={() => navigation.navigate('DealDetail', { dealId })}
            >
              <WatchSummary watch={watch} />
            </Touchable>
          )}
          <View style={styles.footer}>
            <View style={styles.status}>
              {syncStatus === 'synced' ? (
                <Badge label={t(`statuses.${status}`)} {...STATUS_BADGES[status]} />
              ) : (
                <SyncBadge syncStatus={syncStatus} />
              )}
              <AppText variant="caption" color="textSecondary">
                {t(`kinds.${kind}`)}
              </AppText>
            </View>
            {syncStatus !== 'rejected' && (
              <IconButton
                icon="trash-outline"
                variant="plain"
                label={t('card.remove', { description })}
                onPress={removeWatch}
                style={styles.removeButton}
              />
            )}
          </View>
          {status === 'expired' && (
            <View style={styles.actions}>
              <AppText variant="caption" color="textSecondary">
                {t('card.expired')}
              </AppText>
              <Button label={t('card.renew')} variant="secondary" isCompact onPress={renewWatch} />
            </View>
          )}
          {syncStatus === 'rejected' && entryId !== null && <RejectionActions key={id} entryId={entryId} />}
        </Card>
      </SwipeToDelete>
    </View>
  );
}

/** A rejected creation can be edited, and a rejected deletion retried. */
function RejectionActions({ entryId }: { entryId: string }): ReactElement {
  const entry = useOutboxEntry(entryId);
  const [isEditing, setIsEditing] = useState(false);
  const rejectedWatch =
    entry?.rejection && entry.operation.type === 'createWatchItem'
      ? { entryId, body: entry.operation.body, rejection: entry.rejection }
      : undefined;
  return (
    <View style={styles.actions}>
      <RejectedActions entryId={entryId} onEdit={rejectedWatch && (() => setIsEditing(true))} />
      {isEditing && <WatchFormSheet rejectedWatch={rejectedWatch} onClose={() => setIsEditing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.sm },
  card: { paddingTop: 14, paddingBottom: spacing.xs },
  footer: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  status: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  removeButton: { marginRight: -spacing.md },
  actions: { paddingBottom: spacing.md, gap: spacing.sm },
});
