import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ReceiptLine } from '@/api/generated';
import { AppText, COMPACT_FONT_SCALE } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { getLineName } from '@/components/receiptNames';
import { spacing } from '@/theme';
import { countDaysBetween, formatShortDate, type CalendarDate } from '@/utils/dates';
import { formatMoney } from '@/utils/money';

import { getLastSeenDate, type LineGroup } from './receiptLines';

interface LineCardProps {
  line: ReceiptLine;
  group: LineGroup;
  /** The warehouse's time zone and current date. */
  timeZone: string | undefined;
  today: CalendarDate;
  onPress?: () => void;
}

export function LineCard({ line, group, timeZone, today, onPress }: LineCardProps): ReactElement {
  const { t } = useTranslation(['receipts', 'common']);
  const isCompared = group !== 'unsent' && !line.isSoldByWeight;
  const paidPrice = formatMoney(line.paidPrice);
  const lastSeenDate = getLastSeenDate(line, timeZone);

  function describeLastSeen(date: CalendarDate): string {
    const dayCount = countDaysBetween(date, today);
    if (dayCount <= 0) return t('line.seenToday');
    return dayCount === 1 ? t('line.seenYesterday') : t('line.seenOn', { date: formatShortDate(date) });
  }

  const facts = [
    t('common:itemNumber', { itemNumber: line.itemNumber }),
    line.quantity > 1 && t('line.quantity', { count: line.quantity }),
    lastSeenDate !== null && describeLastSeen(lastSeenDate),
  ];

  return (
    <Card isHighlighted={group === 'dropped'} onPress={onPress} style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong" style={styles.name}>
          {getLineName(line)}
        </AppText>
        <LineOutcome line={line} group={group} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {facts.filter(Boolean).join(' · ')}
      </AppText>
      <View style={styles.prices}>
        <LabeledPrice
          label={t('line.paid')}
          price={line.quantity > 1 ? t('line.unitPrice', { price: paidPrice }) : paidPrice}
        />
        {line.claimedPrice !== null && (
          <LabeledPrice label={t('line.claimedAt')} price={formatMoney(line.claimedPrice)} />
        )}
        {isCompared && group !== 'claimed' && lastSeenDate !== null && (
          <LabeledPrice label={t('line.lowestSeen')} price={formatMoney(line.lowestSeenPrice)} />
        )}
        {isCompared && group !== 'claimed' && lastSeenDate === null && (
          <AppText variant="caption" color="textSecondary">
            {t(group === 'expired' ? 'line.noPriceInWindow' : 'line.noPrice')}
          </AppText>
        )}
      </View>
      {group === 'dropped' && line.claimedAmount !== null && (
        <AppText variant="captionStrong" color="accent" style={styles.reopened}>
          {t('line.reopened', { amount: formatMoney(line.claimedAmount) })}
        </AppText>
      )}
    </Card>
  );
}

function LineOutcome({ line, group }: Pick<LineCardProps, 'line' | 'group'>): ReactElement | null {
  const { t } = useTranslation('receipts');
  switch (group) {
    case 'dropped':
      return (
        <AppText variant="price" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {t('refund', { amount: formatMoney(line.refundAmount ?? 0) })}
        </AppText>
      );
    case 'claimed':
      return (
        <Badge
          label={t('claimedAmount', { amount: formatMoney(line.claimedAmount ?? 0) })}
          icon="checkmark-circle"
          tone="accent"
        />
      );
    case 'unsent':
      return null;
    default:
      return <Badge label={t(`line.badges.${group}`)} />;
  }
}

function LabeledPrice({ label, price }: { label: string; price: string }): ReactElement {
  return (
    <AppText variant="caption" color="textSecondary">
      {label} <AppText variant="captionStrong">{price}</AppText>
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, gap: spacing.xxs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  name: { flexGrow: 1, flexBasis: 104 },
  prices: {
    marginTop: spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.lg,
    rowGap: spacing.xxs,
  },
  reopened: { marginTop: spacing.xs },
});
