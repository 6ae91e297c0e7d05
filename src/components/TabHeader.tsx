import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnreadAlertCount } from '@/services/alerts';
import { sizes, spacing } from '@/theme';

import { AppText, COMPACT_FONT_SCALE } from './AppText';
import { HeaderBar } from './HeaderBar';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface TabHeaderProps {
  title: string;
  caption?: string;
  /** Makes the title a button with a chevron. */
  titleAction?: { label: string; onPress(): void };
}

export function TabHeader({ title, caption, titleAction }: TabHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadAlertCount();

  const titleContent = (
    <>
      {caption !== undefined && (
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {caption}
        </AppText>
      )}
      <View style={styles.titleRow}>
        <AppText
          role={titleAction ? undefined : 'heading'}
          variant="title"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {titleAction && <Icon name="chevron-down" size={16} />}
      </View>
    </>
  );

  return (
    <HeaderBar>
      <IconTile name="pricetag" tone="solid" />
      {titleAction ? (
        <Touchable aria-label={titleAction.label} onPress={titleAction.onPress} style={styles.titleArea}>
          {titleContent}
        </Touchable>
      ) : (
        <View style={styles.titleArea}>{titleContent}</View>
      )}
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? t('alertsUnread', { count: unreadCount }) : t('alerts')}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Alerts')}
      />
      <IconButton
        icon="settings-outline"
        label={t('settings')}
        onPress={() => navigation.navigate('Settings')}
      />
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  titleArea: { flex: 1, minHeight: sizes.touchTarget, marginLeft: spacing.xxs, justifyContent: 'center' },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
});
