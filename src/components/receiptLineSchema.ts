import type { TFunction } from 'i18next';
import { z } from 'zod';

import { zReceiptLineCreate } from '@/api/generated/zod.gen';
import { hasShelfPriceEnding } from '@/recognition/text/amounts';
import { parseMoneyInput } from '@/utils/money';

import { createPriceSchema, createTextSchema } from './fieldSchemas';

export interface ReceiptLineFields {
  itemNumber: string;
  description: string;
  paidPrice: string;
  quantity: number;
  isSoldByWeight: boolean;
}

export interface ReceiptLineInput extends Record<
  'itemNumber' | 'description' | 'paidPrice' | 'quantity',
  string
> {
  /** Null derives it from paidPrice. */
  isSoldByWeight: boolean | null;
}

export function isLikelySoldByWeight(priceText: string): boolean {
  const price = parseMoneyInput(priceText);
  return price !== null && !hasShelfPriceEnding(price);
}

export function createReceiptLineSchema(
  t: TFunction<'receiptReview'>,
): z.ZodType<ReceiptLineFields, ReceiptLineInput> {
  const { itemNumber, description, quantity } = zReceiptLineCreate.shape;
  return z
    .object({
      itemNumber: createTextSchema(itemNumber, t('line.errors.itemNumber')),
      description: createTextSchema(description, t('line.errors.description')),
      paidPrice: createPriceSchema(t('line.errors.paidPrice')),
      quantity: z
        .string()
        .transform(Number)
        .refine((count) => quantity.safeParse(count).success, t('line.errors.quantity')),
      isSoldByWeight: z.boolean().nullable(),
    })
    .transform((line) => ({
      ...line,
      isSoldByWeight: line.isSoldByWeight ?? isLikelySoldByWeight(line.paidPrice),
    }));
}
