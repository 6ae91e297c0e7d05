import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { createThemedStyles, radii, spacing } from '@/theme';

interface PinCardProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Floats over the bottom of the map, which stays usable, unlike behind a Sheet. */
export function PinCard({ title, onClose, children }: PinCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Animated.View entering={FadeInDown.duration(180)} aria-live="polite" style={styles.card}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
        {children}
      </ScrollView>
      <IconButton icon="close" variant="plain" label={t('close')} onPress={onClose} style={styles.close} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    // Clears the raised tab button and the map provider's attribution.
    bottom: spacing.xxl,
    maxHeight: '70%',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  content: { padding: spacing.lg, gap: spacing.xxs },
  title: { marginRight: spacing.xxl },
  close: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
