import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '@/components/AppText';
import { Sheet } from '@/components/Sheet';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radii, spacing } from '@/theme';
import { addDays, formatLongDate, type CalendarDate } from '@/utils/dates';

const DAYS_PER_WEEK = 7;
const weekdayFormat = new Intl.DateTimeFormat('en-US', { weekday: 'short', timeZone: 'UTC' });
const monthFormat = new Intl.DateTimeFormat('en-US', { month: 'short', timeZone: 'UTC' });

/** The weeks, from Sunday, that cover `firstDate` and the `dayCount` days after it. */
function listWeeks(firstDate: CalendarDate, dayCount: number): CalendarDate[][] {
  const offset = new Date(firstDate).getUTCDay();
  return Array.from({ length: Math.ceil((offset + dayCount + 1) / DAYS_PER_WEEK) }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      addDays(firstDate, weekIndex * DAYS_PER_WEEK + dayIndex - offset),
    ),
  );
}

interface PurchaseDateSheetProps {
  selectedDate: CalendarDate | null;
  today: CalendarDate;
  claimWindowDays: number;
  /** Called after onClose. */
  onSelect(date: CalendarDate): void;
  onClose(): void;
}

/** Shows the whole claim window at once, so that any date worth tracking is one tap away. */
export function PurchaseDateSheet({
  selectedDate,
  today,
  claimWindowDays,
  onSelect,
  onClose,
}: PurchaseDateSheetProps): ReactElement {
  const { t } = useTranslation('receiptReview');
  const styles = useStyles();
  const firstDate = addDays(today, -claimWindowDays);
  const weeks = listWeeks(firstDate, claimWindowDays);

  function renderDay(date: CalendarDate): ReactElement {
    if (date < firstDate || date > today) return <View key={date} style={styles.day} />;
    const isSelected = date === selectedDate;
    const dayOfMonth = new Date(date).getUTCDate();
    return (
      <Touchable
        key={date}
        role="radio"
        aria-label={formatLongDate(date)}
        aria-checked={isSelected}
        onPress={() => {
          void selectionAsync();
          onClose();
          onSelect(date);
        }}
        style={[styles.day, date === today && styles.today, isSelected && styles.selected]}
      >
        {(dayOfMonth === 1 || date === firstDate) && (
          <AppText variant="micro" color={isSelected ? 'onAccent' : 'accent'} allowFontScaling={false}>
            {monthFormat.format(new Date(date))}
          </AppText>
        )}
        <AppText
          variant="titleSmall"
          color={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {dayOfMonth}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Sheet title={t('date.pickerTitle')} onClose={onClose}>
      <AppText color="textSecondary">{t('date.pickerHint', { count: claimWindowDays })}</AppText>
      <View role="radiogroup" aria-label={t('date.pickerTitle')} style={styles.calendar}>
        <View aria-hidden style={styles.week}>
          {weeks[0]?.map((date) => (
            <AppText
              key={date}
              variant="caption"
              color="textSecondary"
              allowFontScaling={false}
              style={styles.weekday}
            >
              {weekdayFormat.format(new Date(date))}
            </AppText>
          ))}
        </View>
        {weeks.map((week) => (
          <View key={week[0]} style={styles.week}>
            {week.map(renderDay)}
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // Seven 44-point targets need more than the padded width of a 320-point screen.
  calendar: { marginHorizontal: -10, gap: spacing.xxs },
  week: { flexDirection: 'row' },
  weekday: { flex: 1, paddingBottom: spacing.xs, textAlign: 'center' },
  day: { flex: 1, minHeight: 46, alignItems: 'center', justifyContent: 'center', borderRadius: radii.chip },
  today: { backgroundColor: colors.accentSurface, borderWidth: 1, borderColor: colors.accent },
  selected: { backgroundColor: colors.accent },
}));
