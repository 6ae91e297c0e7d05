import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { zCategory } from '@/api/generated/zod.gen';
import { Chip, ChipRow } from '@/components/Chip';
import { useFeedFilters } from '@/services/feed';
import { spacing } from '@/theme';

import { FilterSheet } from './FilterSheet';
import { countActiveFilters, toggleCategory } from './filterForm';

export function FilterBar(): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const { filters, setFilters } = useFeedFilters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The chips beside the button already show the categories.
  const hiddenFilterCount = countActiveFilters({ ...filters, categories: [] });
  const sort = t(`filters.sort.${filters.sort}`);
  const summary = hiddenFilterCount > 0 ? t('filters.summary', { sort, count: hiddenFilterCount }) : sort;

  return (
    <View style={styles.bar}>
      <ChipRow>
        <Chip
          label={summary}
          accessibilityLabel={t('filters.openLabel', { summary })}
          icon="options-outline"
          isSelected={hiddenFilterCount > 0}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          role="checkbox"
          label={t('allCategories')}
          isSelected={filters.categories.length === 0}
          onPress={() => setFilters({ categories: [] })}
        />
        {zCategory.options.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            label={t(`common:categories.${category}`)}
            isSelected={filters.categories.includes(category)}
            onPress={() => setFilters({ categories: toggleCategory(filters.categories, category) })}
          />
        ))}
      </ChipRow>
      {isSheetOpen && (
        <FilterSheet filters={filters} onApply={setFilters} onClose={() => setIsSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: 6 },
});
