import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radii, spacing } from '@/theme';

import type { TabParamList } from './routes';

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Feed: { selected: 'pricetags', unselected: 'pricetags-outline' },
  Search: { selected: 'search', unselected: 'search-outline' },
  Scan: { selected: 'scan', unselected: 'scan' },
  Map: { selected: 'map', unselected: 'map-outline' },
  Lists: { selected: 'list', unselected: 'list-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs) }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={index === state.index}
          onPress={() => {
            const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (index === state.index || event.defaultPrevented) return;
            void selectionAsync();
            navigation.navigate(route.name, route.params);
          }}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: keyof TabParamList;
  isSelected: boolean;
  onPress(): void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // While the camera is open the button lies flat, so that it does not compete with the shutter.
  const isRaised = name === 'Scan' && !isSelected;
  const unselectedColor = isRaised ? 'onInverse' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={t(`tabs.${name}`)}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.circle, isSelected && styles.selectedCircle, isRaised && styles.raisedCircle]}>
        <Icon
          name={isSelected ? TAB_ICONS[name].selected : TAB_ICONS[name].unselected}
          size={isRaised ? 28 : 21}
          color={isSelected ? 'onAccent' : unselectedColor}
        />
      </View>
      <AppText
        variant="micro"
        color={isSelected ? 'accent' : 'textSecondary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {t(`tabs.${name}`)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.bar,
  },
  tab: { flex: 1, paddingTop: 6, alignItems: 'center', gap: spacing.xxs },
  // Android drops the radius of a view that gains its background later, unless the view clips.
  circle: {
    width: 36,
    height: 36,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  selectedCircle: { backgroundColor: colors.accent },
  raisedCircle: {
    width: 58,
    height: 58,
    marginTop: -22,
    backgroundColor: colors.inverse,
    boxShadow: `0 4px 10px ${colors.shadow}`,
  },
}));
