import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { PhotoView } from '@/components/PhotoView';
import { RejectedActions } from '@/components/RejectedActions';
import { SyncBadge } from '@/components/SyncBadge';
import { useAgeFormat } from '@/components/useAgeFormat';
import { useOutboxEntry, type OutboxEntry } from '@/services/outbox';
import { spacing } from '@/theme';

import { DiscardEntryButton } from './DiscardEntryButton';
import { describeRejection, describeSubject, getOperationIcon } from './describeEntry';

const PHOTO_SIZE = 56;

export function EntryCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation('outbox');
  const navigation = useNavigation();
  const formatAge = useAgeFormat();
  const { id: entryId, operation, rejection } = entry;
  const photoUri = useOutboxEntry(entryId)?.photoUris[0];
  const action = t(`operations.${operation.type}`);
  const subject = describeSubject(operation);
  const age = formatAge(entry.createdAt);

  function getEditHandler(): (() => void) | undefined {
    if (operation.type === 'createDeal') return () => navigation.navigate('TagReview', { entryId });
    if (operation.type === 'createReceipt') return () => navigation.navigate('ReceiptReview', { entryId });
    return undefined;
  }

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {photoUri ? (
          <PhotoView uri={photoUri} style={styles.photo} />
        ) : (
          <IconTile name={getOperationIcon(operation)} size={PHOTO_SIZE} />
        )}
        <View style={styles.text}>
          <AppText variant="bodyStrong">{subject || action}</AppText>
          <AppText variant="caption" color="textSecondary">
            {subject ? t('saved', { action, age }) : age}
          </AppText>
          <SyncBadge syncStatus={rejection ? 'rejected' : 'pending'} />
        </View>
        {!rejection && entry.failureCount > 0 && <DiscardEntryButton entryId={entryId} />}
      </View>
      {rejection && <AppText color="danger">{describeRejection(rejection)}</AppText>}
      {rejection && <RejectedActions entryId={entryId} onEdit={getEditHandler()} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: spacing.md },
  summary: { flexDirection: 'row', gap: spacing.md },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
});
