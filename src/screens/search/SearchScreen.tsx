import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import type { SearchResult } from '@/api/generated';
import { OfflineBanner } from '@/components/OfflineBanner';
import { RefreshIndicator } from '@/components/RefreshIndicator';
import { ResourceView } from '@/components/ResourceView';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SkeletonRows } from '@/components/Skeleton';
import { TabHeader } from '@/components/TabHeader';
import type { TabScreenProps } from '@/navigation/routes';
import { SEARCH_RADII, useDealSearch, useRecentSearches, useSearchRadius } from '@/services/search';
import { spacing } from '@/theme';

import { NoResults } from './NoResults';
import { RecentSearches } from './RecentSearches';
import { ResultCard } from './ResultCard';
import { SearchOrigin } from './SearchOrigin';

const SEARCH_DEBOUNCE_MS = 300;

export function SearchScreen({ navigation }: TabScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation(['search', 'common']);
  const [text, setText] = useState('');
  const [query, debouncedUpdate] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  const { radius, setRadius } = useSearchRadius();
  const { addRecentSearch } = useRecentSearches();
  const search = useDealSearch(query, radius);
  const isBlank = text.trim() === '';
  const origin = <SearchOrigin radius={radius} isFromDevicePosition={search.isFromDevicePosition} />;
  const skeleton = <SkeletonRows rowCount={4} />;

  function submitSearch(): void {
    debouncedUpdate.flush();
    addRecentSearch(text);
  }

  function repeatSearch(recentSearch: string): void {
    Keyboard.dismiss();
    setText(recentSearch);
    addRecentSearch(recentSearch);
  }

  function openDeal(dealId: string): void {
    Keyboard.dismiss();
    addRecentSearch(query);
    navigation.navigate('DealDetail', { dealId });
  }

  function formatCaption(): string {
    if (isBlank || !search.data?.length) return t('idleCaption');
    const dealCount = search.data.reduce((sum, { deals }) => sum + deals.length, 0);
    const deals = t('common:dealCount', { count: dealCount });
    return t('resultCaption', { deals, count: search.data.length });
  }

  function renderResults(results: SearchResult[]): ReactElement {
    // `query` stays blank for SEARCH_DEBOUNCE_MS after the first keystroke.
    if (query === '') return <ScrollBody>{skeleton}</ScrollBody>;
    if (results.length === 0) {
      return (
        <ScrollBody contentContainerStyle={styles.underControls}>
          {origin}
          <NoResults query={query} />
        </ScrollBody>
      );
    }
    return (
      <FlashList
        // A new search starts at the top.
        key={`${radius} ${query}`}
        data={results}
        keyExtractor={({ warehouse }) => warehouse.id}
        renderItem={({ item }) => <ResultCard result={item} onOpenDeal={openDeal} />}
        ListHeaderComponent={origin}
        refreshControl={<RefreshIndicator refreshing={search.isRefreshing} onRefresh={search.refetch} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('title')} caption={formatCaption()} />
      {!isBlank && <OfflineBanner resource={search} />}
      <View style={styles.controls}>
        <SearchField
          label={t('fieldLabel')}
          placeholder={t('placeholder')}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitSearch}
        />
        <SegmentedControl
          label={t('radiusLabel')}
          options={SEARCH_RADII.map((miles) => ({ value: miles, label: t('common:miles', { miles }) }))}
          value={radius}
          onChange={setRadius}
        />
      </View>
      {isBlank ? (
        <ScrollBody contentContainerStyle={styles.underControls}>
          {origin}
          <RecentSearches onSelect={repeatSearch} />
        </ScrollBody>
      ) : (
        <ResourceView resource={search} skeleton={skeleton} offlineMessage={t('offline')}>
          {renderResults}
        </ResourceView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
    gap: spacing.md,
  },
  underControls: { paddingTop: 0, gap: 0 },
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xxl },
});
