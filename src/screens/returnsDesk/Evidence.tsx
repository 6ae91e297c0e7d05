import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PriceEvidence } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { ReceiptPhotoButton } from '@/components/ReceiptPhotoButton';
import { spacing } from '@/theme';
import { formatLongDate } from '@/utils/dates';

interface EvidenceProps {
  evidence: PriceEvidence;
  lineName: string;
}

export function Evidence({ evidence, lineName }: EvidenceProps): ReactElement {
  const { t } = useTranslation('receipts', { keyPrefix: 'desk' });
  const isTag = evidence.source === 'deal';
  return (
    <>
      <View accessible style={styles.source}>
        <IconTile name={isTag ? 'pricetag-outline' : 'receipt-outline'} />
        <View style={styles.text}>
          <AppText variant="titleSmall">{t(isTag ? 'tagSource' : 'receiptSource')}</AppText>
          <AppText variant="bodyLarge" color="textSecondary">
            {t('seenOn', { date: formatLongDate(evidence.observedOn) })}
          </AppText>
        </View>
      </View>
      {evidence.dealStatus === 'sold_out' && (
        <Notice icon="alert-circle-outline" tone="warning" message={t('soldOut')} />
      )}
      {evidence.photoUrl !== null && (
        <ReceiptPhotoButton
          url={evidence.photoUrl}
          description={t('tagPhoto', { name: lineName })}
          style={styles.photo}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  photo: { width: '100%', aspectRatio: 4 / 3 },
});
