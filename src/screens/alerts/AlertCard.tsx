import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Alert } from '@/api/generated';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { useAgeFormat } from '@/components/useAgeFormat';
import { useSaveAction } from '@/components/useSaveAction';
import { useAlertActions } from '@/services/alerts';
import { createThemedStyles, radii, spacing } from '@/theme';

const TYPE_ICONS: Record<Alert['type'], IconName> = {
  new_deal: 'pricetag',
  markdown: 'trending-down',
  clearance: 'flash',
  price_drop: 'cash',
  claim_reminder: 'alarm',
};

export function AlertCard({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation('alerts');
  const styles = useStyles();
  const navigation = useNavigation();
  const formatAge = useAgeFormat();
  const formatShortAge = useAgeFormat('shortAge');
  const { markAlertRead } = useAlertActions();
  const runSave = useSaveAction();
  const { id, type, refId, refType, title, body, createdAt, read } = alert;

  function openRecord(): void {
    if (!read) void runSave(markAlertRead(id));
    switch (refType) {
      case 'deal':
        return navigation.navigate('DealDetail', { dealId: refId });
      case 'receipt':
        return navigation.navigate('ReceiptDetail', { receiptId: refId });
      case 'watch':
        return navigation.navigate('Tabs', { screen: 'Lists', params: { segment: 'watch' } }, { pop: true });
    }
  }

  return (
    <View style={styles.row}>
      <Card
        isHighlighted={!read}
        aria-label={t(read ? 'label' : 'unreadLabel', { title, body, age: formatAge(createdAt) })}
        onPress={openRecord}
        style={styles.card}
      >
        <IconTile name={TYPE_ICONS[type]} tone={read ? 'neutral' : 'solid'} />
        <View style={styles.text}>
          <View style={styles.titleRow}>
            <AppText variant="bodyStrong" style={styles.title}>
              {title}
            </AppText>
            <View style={styles.status}>
              <AppText variant="caption" color={read ? 'textSecondary' : 'accent'}>
                {formatShortAge(createdAt)}
              </AppText>
              {!read && <View style={styles.unreadMark} />}
            </View>
          </View>
          <AppText color={read ? 'textSecondary' : 'text'}>{body}</AppText>
        </View>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingBottom: spacing.sm },
  card: { padding: 14, flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.xxs },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1 },
  status: { marginTop: spacing.xxs, flexDirection: 'row', alignItems: 'center', gap: 6 },
  unreadMark: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.accent },
}));
