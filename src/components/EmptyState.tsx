import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';

const SHORT_SCREEN_HEIGHT = 640;

interface EmptyStateProps {
  icon: IconName;
  tone?: 'accent' | 'warning';
  title: string;
  message?: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Centers itself in its parent, which must scroll: a ScrollBody or a list. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactElement {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <View style={[styles.container, isShortScreen && styles.shortContainer]}>
      <View style={isShortScreen && styles.shortIllustration}>
        <Illustration icon={icon} tone={tone} />
      </View>
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" style={styles.text}>
          {message}
        </AppText>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  shortContainer: { paddingVertical: 0 },
  shortIllustration: { marginVertical: -spacing.xl, transform: [{ scale: 0.62 }] },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: { marginTop: spacing.sm, minWidth: 220, gap: spacing.sm },
});
