import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { WatchItem } from '@/api/generated';
import { zWatchItemCreate } from '@/api/generated/zod.gen';
import { createPriceSchema, createTextSchema } from '@/components/fieldSchemas';
import { findWatch, type WatchBody } from '@/services/watches';

export interface WatchInput extends Omit<WatchBody, 'lastPrice'> {
  /** Blank leaves the starting price to the server's price history. */
  lastPrice: string;
}

/** Removes what surrounds or groups the digits of a typed or pasted item number: "#123 456". */
export function parseItemNumberInput(text: string): string {
  return text.replace(/^\s*#|\s/g, '');
}

/** An item that one of `activeWatches` already covers is invalid. */
export function createWatchSchema(
  t: TFunction<'watch'>,
  activeWatches: WatchItem[],
): z.ZodType<WatchBody, WatchInput> {
  const { warehouseId, itemNumber, description, kind } = zWatchItemCreate.shape;
  return z
    .object({
      warehouseId,
      kind,
      itemNumber: z
        .string()
        .transform(parseItemNumberInput)
        .pipe(createTextSchema(itemNumber, t('form.errors.itemNumber'))),
      description: createTextSchema(description, t('form.errors.description')),
      lastPrice: z
        .string()
        .transform((text) => text.trim() || null)
        .pipe(createPriceSchema(t('form.errors.lastPrice')).nullable()),
    })
    .refine((body) => findWatch(activeWatches, body) === undefined, {
      path: ['itemNumber'],
      message: t('form.errors.duplicate'),
    });
}
