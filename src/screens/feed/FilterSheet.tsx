import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { Controller, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { zCategory, zDealSort } from '@/api/generated/zod.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { CurrencySign } from '@/components/CurrencySign';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { DEFAULT_FEED_FILTERS, type FeedFilters } from '@/services/feed';
import { spacing } from '@/theme';

import { filterFormSchema, toFormValues, toggleCategory } from './filterForm';

const MIN_DISCOUNT_OPTIONS = [0, 10, 25, 40, 60];

interface FilterSheetProps {
  filters: FeedFilters;
  onApply(filters: FeedFilters): void;
  onClose(): void;
}

export function FilterSheet({ filters, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation(['feed', 'common']);
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(filterFormSchema),
    defaultValues: toFormValues(filters),
  });
  const sort = useController({ control, name: 'sort' }).field;
  const categories = useController({ control, name: 'categories' }).field;
  const minDiscount = useController({ control, name: 'minDiscountPct' }).field;

  const applyFilters = handleSubmit((values) => {
    onApply(values);
    onClose();
  });

  return (
    <Sheet title={t('filters.open')} onClose={onClose}>
      <View style={styles.row}>
        {(['minPrice', 'maxPrice'] as const).map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            render={({ field, fieldState }) => (
              <TextField
                label={t(`filters.${name}`)}
                placeholder={t('filters.any')}
                inputMode="decimal"
                leading={field.value !== '' && <CurrencySign />}
                value={field.value}
                onChangeText={field.onChange}
                error={fieldState.error?.message}
                containerStyle={styles.fill}
              />
            )}
          />
        ))}
      </View>
      <FilterGroup label={t('filters.sortBy')}>
        {zDealSort.options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`filters.sort.${option}`)}
            isSelected={sort.value === option}
            onPress={() => sort.onChange(option)}
          />
        ))}
      </FilterGroup>
      <FilterGroup label={t('filters.category')}>
        {zCategory.options.map((category) => (
          <Chip
            key={category}
            role="checkbox"
            label={t(`common:categories.${category}`)}
            isSelected={categories.value.includes(category)}
            onPress={() => categories.onChange(toggleCategory(categories.value, category))}
          />
        ))}
      </FilterGroup>
      <FilterGroup label={t('filters.discount')}>
        <View style={styles.fill}>
          <SegmentedControl
            label={t('filters.discount')}
            options={MIN_DISCOUNT_OPTIONS.map((percent) => ({
              value: percent,
              label: percent === 0 ? t('filters.any') : t('filters.minDiscount', { percent }),
            }))}
            value={minDiscount.value ?? 0}
            onChange={(percent) => minDiscount.onChange(percent === 0 ? null : percent)}
          />
        </View>
      </FilterGroup>
      <View style={styles.row}>
        <Button
          label={t('filters.reset')}
          variant="secondary"
          onPress={() => reset(toFormValues(DEFAULT_FEED_FILTERS))}
          style={styles.fill}
        />
        <Button label={t('filters.apply')} onPress={applyFilters} style={styles.apply} />
      </View>
    </Sheet>
  );
}

function FilterGroup({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.group}>
      <AppText role="heading" variant="captionStrong" color="textSecondary">
        {label}
      </AppText>
      <View style={styles.options}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
  apply: { flex: 2 },
});
