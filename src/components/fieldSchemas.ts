import { z } from 'zod';

import { MAX_PRICE_CENTS, parseMoneyInput, toAmount } from '@/utils/money';

/** Converts a typed price to an API amount. */
export function createPriceSchema(message: string): z.ZodType<string, string> {
  return z
    .string()
    .transform(parseMoneyInput)
    .pipe(z.int(message).max(MAX_PRICE_CENTS, message))
    .transform(toAmount);
}

/** The message replaces those of the generated `apiSchema`, which are not written for shoppers. */
export function createTextSchema(apiSchema: z.ZodType, message: string): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .refine((text) => apiSchema.safeParse(text).success, message);
}
