import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { RowGroup } from '@/components/RowGroup';
import { SectionTitle } from '@/components/SectionTitle';
import { Touchable } from '@/components/Touchable';
import { useRecentSearches } from '@/services/search';
import { sizes, spacing } from '@/theme';

/** What the screen shows while the search field is blank. */
export function RecentSearches({ onSelect }: { onSelect(search: string): void }): ReactElement {
  const { t } = useTranslation('search');
  const { recentSearches, removeRecentSearch, clearRecentSearches } = useRecentSearches();
  if (recentSearches.length === 0) {
    return <EmptyState icon="search" title={t('intro.title')} message={t('intro.message')} />;
  }
  return (
    <View style={styles.section}>
      <SectionTitle
        title={t('recent.title')}
        trailing={
          <Button
            label={t('recent.clear')}
            variant="text"
            isCompact
            onPress={clearRecentSearches}
            style={styles.clear}
          />
        }
      />
      <RowGroup>
        {recentSearches.map((search) => (
          <View key={search} style={styles.row}>
            <Touchable onPress={() => onSelect(search)} style={styles.search}>
              <Icon name="time-outline" color="textSecondary" />
              <AppText variant="bodyLarge" numberOfLines={1} style={styles.text}>
                {search}
              </AppText>
            </Touchable>
            <IconButton
              icon="close"
              variant="plain"
              label={t('recent.remove', { search })}
              onPress={() => removeRecentSearch(search)}
            />
          </View>
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  clear: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  row: { marginRight: -spacing.md, flexDirection: 'row', alignItems: 'center' },
  search: { flex: 1, minHeight: sizes.input, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
