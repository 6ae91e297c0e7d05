import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PhotoView } from '@/components/PhotoView';
import { useSaveAction } from '@/components/useSaveAction';
import { spacing } from '@/theme';

import { DiscardReceiptSheet } from '../receiptReview/DiscardReceiptSheet';

import type { Scanner } from './useScanner';

/** Offers to resume or discard the stored receipt draft. */
export function DraftCard({ scanner }: { scanner: Scanner }): ReactElement {
  const { t } = useTranslation('scan');
  const { photos, lineCount, clearDraft } = scanner.receipt;
  const runSave = useSaveAction();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <PhotoView uri={photos[0]?.uri ?? null} style={styles.photo} />
        <View style={styles.text}>
          <AppText role="heading" variant="titleSmall">
            {t('draft.title')}
          </AppText>
          <AppText color="textSecondary">{t('draft.message', { count: lineCount })}</AppText>
        </View>
      </View>
      <Button label={t('draft.resume')} onPress={scanner.openReceiptReview} />
      <Button
        label={t('draft.discard')}
        variant="secondary"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DiscardReceiptSheet onDiscard={() => runSave(clearDraft())} onClose={() => setIsConfirming(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { marginBottom: spacing.sm, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: 56, height: 56 },
  text: { flex: 1, gap: spacing.xxs },
});
