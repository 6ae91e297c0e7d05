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
  return (
    <>
      <View style={styles.source}>
        {evidence.photoUrl === null ? (
          <IconTile name="receipt-outline" size={48} />
        ) : (
          <ReceiptPhotoButton
            url={evidence.photoUrl}
            description={t('tagPhoto', { name: lineName })}
            style={styles.photo}
          />
        )}
        <View accessible style={styles.text}>
          <AppText variant="titleSmall">
            {t(evidence.source === 'deal' ? 'tagSource' : 'receiptSource')}
          </AppText>
          <AppText variant="bodyLarge" color="textSecondary">
            {t('seenOn', { date: formatLongDate(evidence.observedOn) })}
          </AppText>
        </View>
      </View>
      {evidence.dealStatus === 'sold_out' && (
        <Notice icon="alert-circle-outline" tone="warning" message={t('soldOut')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  source: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  text: { flexGrow: 1, flexBasis: 120 },
  photo: { width: 108, height: 88 },
});
