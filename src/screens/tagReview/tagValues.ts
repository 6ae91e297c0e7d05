import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { Category } from '@/api/generated';
import { zDealCreate } from '@/api/generated/zod.gen';
import { createPriceSchema, createTextSchema } from '@/components/fieldSchemas';
import { toReadableCase, type TagDraft } from '@/recognition';
import { MIN_POSTED_ITEM_NUMBER_LENGTH, type DealBody } from '@/services/deals';
import { parseMoneyInput } from '@/utils/money';

export const TEXT_FIELD_NAMES = ['price', 'wasPrice', 'itemNumber', 'description'] as const;
export type TextFieldName = (typeof TEXT_FIELD_NAMES)[number];

export interface TagValues extends Record<TextFieldName, string> {
  warehouseId: string;
  category: Category | null;
  hasAsterisk: boolean;
}

/** What the photo or the rejected post supplies. The form fills an absent field from defaults and history. */
export type KnownTagValues = { [Name in keyof TagValues]?: TagValues[Name] | null };

export function getDraftValues({
  itemNumber,
  description,
  price,
  wasPrice,
  hasAsterisk,
}: TagDraft): KnownTagValues {
  return {
    itemNumber: itemNumber?.padStart(MIN_POSTED_ITEM_NUMBER_LENGTH, '0'),
    description: description && toReadableCase(description),
    price,
    wasPrice,
    hasAsterisk,
  };
}

function createTagSchema(t: TFunction<'tagReview'>, price: number | null) {
  const wasPriceSchema = createPriceSchema(t('errors.wasPrice')).refine(
    (amount) => price === null || (parseMoneyInput(amount) ?? 0) > price,
    t('errors.wasPrice'),
  );
  return z.object({
    itemNumber: createTextSchema(zDealCreate.shape.itemNumber, t('errors.itemNumber')),
    description: createTextSchema(zDealCreate.shape.description, t('errors.description')),
    price: createPriceSchema(t('errors.price')),
    wasPrice: z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(wasPriceSchema.nullable()),
  });
}

export interface TagValidation {
  /** Null while there are errors. Its price need not be a clearance price. */
  body: DealBody | null;
  errors: Partial<Record<TextFieldName, string[]>>;
}

export function validateTag(values: TagValues, t: TFunction<'tagReview'>): TagValidation {
  const result = createTagSchema(t, parseMoneyInput(values.price)).safeParse(values);
  if (!result.success) return { body: null, errors: z.flattenError(result.error).fieldErrors };
  const { warehouseId, category, hasAsterisk } = values;
  return { body: { ...result.data, warehouseId, category: category ?? undefined, hasAsterisk }, errors: {} };
}
