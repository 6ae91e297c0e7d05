/** An amount in whole cents. The API sends money as a two-decimal string; arithmetic uses cents only. */
export type Cents = number;

export const MAX_PRICE_CENTS: Cents = 999_999;

/** Converts an API amount such as "14.97". */
export function toCents(amount: string): Cents {
  return Math.round(Number(amount) * 100);
}

/** Converts to an API amount such as "14.97". */
export function toAmount(cents: Cents): string {
  return (cents / 100).toFixed(2);
}

/** Formats cents or an API amount for display, such as "$1,299.97". */
export function formatMoney(value: Cents | string): string {
  const cents = typeof value === 'string' ? toCents(value) : value;
  const digits = toAmount(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ',');
  return `${cents < 0 ? '−' : ''}$${digits}`;
}

const MONEY_INPUT_FORMATS = [
  /^(\d+)$/,
  /^(\d*)[.,](\d{1,2})$/,
  /^(\d+)[.,]$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)\.(\d{1,2})$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)$/,
];

/** Parses a typed price ("$14.97", "14,97", "1,299.97"). Returns null for anything else; never rounds. */
export function parseMoneyInput(text: string): Cents | null {
  const value = text.trim().replace(/^\$\s*/, '');
  for (const format of MONEY_INPUT_FORMATS) {
    const match = format.exec(value);
    if (match) {
      const [, dollars = '', cents = ''] = match;
      return Number(dollars.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0'));
    }
  }
  return null;
}

export function isClearancePrice(cents: Cents): boolean {
  return cents % 100 === 97 || cents % 100 === 0;
}

/** Rounds half up. Null unless wasPrice is greater than price. */
export function getDiscountPct(price: Cents, wasPrice: Cents | null): number | null {
  if (wasPrice === null || wasPrice <= price) return null;
  return Math.round(((wasPrice - price) * 100) / wasPrice);
}
