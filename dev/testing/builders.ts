import { randomUUID } from 'node:crypto';

import type { Alert, Deal, Receipt, ReceiptLine, ShoppingItem, Warehouse, WatchItem } from '@/api/generated';
import type { DealBody } from '@/outbox/operations';
import { addDays, getCalendarDate } from '@/utils/dates';

/** The warehouse that every builder uses unless it is given another. */
export const WAREHOUSE_ID = '00000000-0000-4000-8000-000000000001';
export const WAREHOUSE_TIME_ZONE = 'America/Los_Angeles';
const BLUR_HASH = 'L6PZfSi_.AyE_3t7t7R**0o#DgR4';

let sequenceNumber = 0;

/** The feed shows one card per item, so each record gets an item number of its own. */
function createItemNumber(): string {
  sequenceNumber += 1;
  return String(1_000_000 + sequenceNumber);
}

export function getTimestampMinutesAgo(minuteCount: number): string {
  return new Date(Date.now() - minuteCount * 60_000).toISOString();
}

/** Counted from today at the default warehouse. */
export function getDateDaysAgo(dayCount: number): string {
  return addDays(getCalendarDate(Date.now(), WAREHOUSE_TIME_ZONE), -dayCount);
}

/** Without `overrides`, the default warehouse. With any, another warehouse with an id of its own. */
export function buildWarehouse(overrides?: Partial<Warehouse>): Warehouse {
  return {
    id: overrides ? randomUUID() : WAREHOUSE_ID,
    number: 1,
    name: 'Seattle',
    street: '4401 4th Ave S',
    city: 'Seattle',
    region: 'WA',
    lat: 47.565,
    lng: -122.33,
    timeZone: WAREHOUSE_TIME_ZONE,
    activeDealCount: 0,
    distanceMiles: null,
    ...overrides,
  };
}

const FIVE_MINUTES_AGO = getTimestampMinutesAgo(5);

export function buildDeal(overrides: Partial<Deal> = {}): Deal {
  const photoUrl = `/media/${randomUUID()}`;
  return {
    id: randomUUID(),
    warehouseId: WAREHOUSE_ID,
    itemNumber: createItemNumber(),
    description: 'Cordless Vacuum',
    price: '14.97',
    wasPrice: null,
    discountPct: null,
    category: 'home',
    hasAsterisk: false,
    photoUrl,
    thumbnailUrl: `${photoUrl}/thumbnail`,
    blurHash: BLUR_HASH,
    // Equal for all deals, so that the feed keeps them in the order of `records.deals`.
    postedAt: FIVE_MINUTES_AGO,
    lastConfirmedAt: FIVE_MINUTES_AGO,
    status: 'active',
    isOwnedByDevice: false,
    ...overrides,
  };
}

/** The input of `publishDeal`. */
export function buildDealBody(overrides: Partial<DealBody> = {}): DealBody {
  const itemNumber = createItemNumber();
  return { warehouseId: WAREHOUSE_ID, itemNumber, description: 'Patio Heater', price: '99.97', ...overrides };
}

/** Pass `deal` for an item that was added from a deal. */
export function buildShoppingItem(overrides: Partial<ShoppingItem> = {}, deal?: Deal): ShoppingItem {
  return {
    id: randomUUID(),
    title: deal?.description ?? 'Paper towels',
    checked: false,
    addedAt: FIVE_MINUTES_AGO,
    dealId: deal?.id ?? null,
    deal: deal ?? null,
    ...overrides,
  };
}

export function buildWatch(overrides: Partial<WatchItem> = {}): WatchItem {
  return {
    id: randomUUID(),
    warehouseId: WAREHOUSE_ID,
    itemNumber: createItemNumber(),
    description: 'Stand Mixer',
    kind: 'markdown',
    lastPrice: '29.99',
    lastSeenAt: FIVE_MINUTES_AGO,
    dealId: null,
    status: 'watching',
    createdAt: FIVE_MINUTES_AGO,
    ...overrides,
  };
}

export function buildReceiptLine(overrides: Partial<ReceiptLine> = {}): ReceiptLine {
  return {
    id: randomUUID(),
    itemNumber: createItemNumber(),
    description: 'Olive Oil',
    paidPrice: '20.00',
    quantity: 1,
    isSoldByWeight: false,
    lowestSeenPrice: overrides.paidPrice ?? '20.00',
    lastSeenAt: null,
    claimableUntil: getDateDaysAgo(-25),
    status: 'tracking',
    refundAmount: null,
    claimedPrice: null,
    claimedAmount: null,
    evidence: null,
    ...overrides,
  };
}

/** Paid 20.00 and seen on a tag at 16.97, for a refund of 3.03. */
export function buildDroppedLine(overrides: Partial<ReceiptLine> = {}): ReceiptLine {
  const { id: dealId, photoUrl, thumbnailUrl } = buildDeal();
  const observedOn = getDateDaysAgo(1);
  return buildReceiptLine({
    lowestSeenPrice: '16.97',
    lastSeenAt: FIVE_MINUTES_AGO,
    status: 'dropped',
    refundAmount: '3.03',
    evidence: { source: 'deal', observedOn, dealId, photoUrl, thumbnailUrl, dealStatus: 'active' },
    ...overrides,
  });
}

/** Purchased 5 days ago. */
export function buildReceipt(overrides: Partial<Receipt> = {}): Receipt {
  return {
    id: randomUUID(),
    warehouseId: WAREHOUSE_ID,
    purchaseDate: getDateDaysAgo(5),
    claimableUntil: getDateDaysAgo(-25),
    imageUrl: null,
    additionalImageUrls: [],
    hasSubtotalMismatch: false,
    createdAt: FIVE_MINUTES_AGO,
    lines: [buildReceiptLine()],
    ...overrides,
  };
}

export function buildAlert(overrides: Partial<Alert> = {}): Alert {
  return {
    id: randomUUID(),
    type: 'new_deal',
    refId: randomUUID(),
    refType: 'deal',
    title: 'New deal at Seattle',
    body: 'Cordless Vacuum for $14.97',
    createdAt: FIVE_MINUTES_AGO,
    read: false,
    ...overrides,
  };
}
