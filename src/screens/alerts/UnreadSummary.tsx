import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { useSaveAction } from '@/components/useSaveAction';
import { useAlertActions, useUnreadAlertCount } from '@/services/alerts';
import { sizes, spacing } from '@/theme';

/** Has the same height without its button, so that reading the last alert does not move the list. */
export function UnreadSummary(): ReactElement {
  const { t } = useTranslation('alerts');
  const unreadCount = useUnreadAlertCount();
  const { markAllAlertsRead } = useAlertActions();
  const runSave = useSaveAction();
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="titleSmall" aria-live="polite">
        {t('unreadCount', { count: unreadCount })}
      </AppText>
      {unreadCount > 0 && (
        <Button
          label={t('markAllRead')}
          icon="checkmark-done"
          variant="text"
          isCompact
          onPress={() => runSave(markAllAlertsRead())}
          style={styles.button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  button: { flexShrink: 1, paddingHorizontal: spacing.xs },
});
