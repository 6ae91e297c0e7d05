import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TONE_COLORS } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  icon: IconName;
  tone?: 'neutral' | 'accent' | 'warning' | 'danger';
  title?: string;
  message: string;
  /** Compact buttons, shown under the message. */
  children?: ReactNode;
}

export function Notice({ icon, tone = 'neutral', title, message, children }: NoticeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  useAnnouncement(tone === 'warning' || tone === 'danger' ? message : undefined);
  return (
    <View
      aria-live="polite"
      style={[
        styles.notice,
        {
          backgroundColor: colors[background],
          borderColor: colors[tone === 'neutral' ? 'border' : background],
        },
      ]}
    >
      <Icon name={icon} color={foreground} />
      <View style={styles.content}>
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText color={title === undefined ? 'text' : 'textSecondary'}>{message}</AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: 13, borderWidth: 1, borderRadius: radii.control },
  content: { flex: 1, gap: spacing.xxs },
  actions: { marginTop: spacing.sm, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
