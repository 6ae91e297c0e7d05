import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { AppText, COMPACT_FONT_SCALE } from './AppText';
import { HeaderBar } from './HeaderBar';
import { IconButton } from './IconButton';

interface StackHeaderProps {
  title: string;
  /** Up to two icon buttons. */
  actions?: ReactNode;
}

export function StackHeader({ title, actions }: StackHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <View style={styles.side}>
        <IconButton icon="chevron-back" label={t('back')} onPress={() => navigation.goBack()} />
      </View>
      <AppText
        role="heading"
        variant="title"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.actions]}>{actions}</View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  side: { flexGrow: 1, flexBasis: 0, minWidth: sizes.touchTarget, flexDirection: 'row' },
  actions: { justifyContent: 'flex-end', gap: spacing.sm },
  title: { flexShrink: 1, textAlign: 'center' },
});
