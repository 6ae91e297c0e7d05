import type { Category, DealSort } from '@/api/generated';
import type { Cents } from '@/utils/money';

export interface FeedFilters {
  /** Empty means every category. */
  categories: Category[];
  minPrice: Cents | null;
  maxPrice: Cents | null;
  minDiscountPct: number | null;
  sort: DealSort;
}

export const DEFAULT_FEED_FILTERS: FeedFilters = {
  categories: [],
  minPrice: null,
  maxPrice: null,
  minDiscountPct: null,
  sort: 'newest',
};
