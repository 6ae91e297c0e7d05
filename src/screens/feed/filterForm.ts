import { z } from 'zod';

import type { Category } from '@/api/generated';
import { zCategory, zDealSort } from '@/api/generated/zod.gen';
import { i18next } from '@/i18n';
import type { FeedFilters } from '@/services/feed';
import { MAX_PRICE_CENTS, parseMoneyInput, toAmount } from '@/utils/money';

const optionalPrice = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const cents = parseMoneyInput(text);
  if (cents === null || cents > MAX_PRICE_CENTS) context.addIssue(i18next.t('feed:filters.invalidPrice'));
  return cents;
});

export const filterFormSchema = z
  .object({
    sort: zDealSort,
    categories: z.array(zCategory),
    minPrice: optionalPrice,
    maxPrice: optionalPrice,
    minDiscountPct: z.number().nullable(),
  })
  .refine(({ minPrice, maxPrice }) => minPrice === null || maxPrice === null || minPrice <= maxPrice, {
    path: ['maxPrice'],
    error: () => i18next.t('feed:filters.invalidRange'),
  });

export function toFormValues(filters: FeedFilters): z.input<typeof filterFormSchema> {
  return {
    ...filters,
    minPrice: filters.minPrice === null ? '' : toAmount(filters.minPrice),
    maxPrice: filters.maxPrice === null ? '' : toAmount(filters.maxPrice),
  };
}

/** Keeps the API's order, so that equal selections share one cached feed. */
export function toggleCategory(categories: Category[], category: Category): Category[] {
  return zCategory.options.filter((option) => categories.includes(option) !== (option === category));
}

/** Category, price range and discount each count once. */
export function countActiveFilters({ categories, minPrice, maxPrice, minDiscountPct }: FeedFilters): number {
  return [categories.length > 0, minPrice !== null || maxPrice !== null, minDiscountPct !== null].filter(
    Boolean,
  ).length;
}
