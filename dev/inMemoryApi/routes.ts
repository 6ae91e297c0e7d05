import type * as api from '@/api/generated';
import { createId } from '@/api/ids';
import { toDealDetails } from '@/services/overlays/deals';
import { applyLineChanges, createLine } from '@/services/overlays/receipts';
import { addDays } from '@/utils/dates';
import { getDistanceMiles } from '@/utils/distance';

const PAGE_SIZE = 20;
const BLUR_HASH = 'L6PZfSi_.AyE_3t7t7R**0o#DgR4';

/** The records of one device. Lists are returned in the stored order; tests read and change them directly. */
export interface Records {
  alerts: api.Alert[];
  deals: (api.Deal & Partial<api.DealDetail>)[];
  device: api.DeviceUser;
  items: api.Item[];
  photoUrls: string[];
  receipts: api.Receipt[];
  shoppingItems: api.ShoppingItem[];
  warehouses: api.Warehouse[];
  watches: api.WatchItem[];
}

export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly errors?: Record<string, string[]>,
  ) {
    super(`Problem ${status}: ${code}.`);
  }
}

export interface RouteRequest<Body = never> {
  /** The values of the route's `:parameters`, in order. */
  ids: string[];
  query: URLSearchParams;
  body: Body;
}

export function createEmptyRecords(): Records {
  return {
    alerts: [],
    deals: [],
    device: {
      homeWarehouseId: null,
      subscribedWarehouseIds: [],
      pushEnabled: true,
      createdAt: new Date().toISOString(),
      claimWindowDays: 30,
    },
    items: [],
    photoUrls: [],
    receipts: [],
    shoppingItems: [],
    warehouses: [],
    watches: [],
  };
}

function getRecord<Item extends { id: string }>(items: Item[], id: string | undefined, name: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new ProblemError(404, `${name}_not_found`);
  return item;
}

function deleteRecord<Item extends { id: string }>(
  items: Item[],
  id: string | undefined,
  name: string,
): void {
  items.splice(items.indexOf(getRecord(items, id, name)), 1);
}

function insertRecord<Item>(items: Item[], item: Item): Item {
  items.unshift(item);
  return item;
}

function getPage<Item>(items: Item[], query: URLSearchParams): { items: Item[]; nextCursor: string | null } {
  const end = Number(query.get('cursor')) + PAGE_SIZE;
  return { items: items.slice(end - PAGE_SIZE, end), nextCursor: end < items.length ? String(end) : null };
}

function includesText(text: string, query: URLSearchParams): boolean {
  return text.toLowerCase().includes((query.get('q') ?? '').toLowerCase());
}

/** The handlers store and return records. They validate nothing, and create no alerts or refunds. */
export function createRoutes(records: Records) {
  const getNow = (): string => new Date().toISOString();
  const getActiveDeals = (warehouseId: string | null): api.Deal[] =>
    records.deals.filter((deal) => deal.warehouseId === warehouseId && deal.status === 'active');

  function getDeal([id]: string[]): Records['deals'][number] {
    const visibleDeals = records.deals.filter((deal) => deal.status !== 'hidden');
    return getRecord(visibleDeals, id, 'deal');
  }

  function requirePhoto(url: string): void {
    if (!records.photoUrls.includes(url)) throw new ProblemError(422, 'photo_not_found');
  }

  return {
    'GET /health': (): api.GetHealthResponse => ({ status: 'ok', redis: 'ok' }),
    // Every warehouse is near every ZIP code.
    'GET /warehouses': ({ query }: RouteRequest): api.WarehousePage => ({
      items: records.warehouses.filter(
        ({ name, city, number }) =>
          /^\d{5}/.test(query.get('q') ?? '') || includesText(`${name} ${city} ${number}`, query),
      ),
      nextCursor: null,
    }),
    'POST /media': (): api.UploadedPhoto => ({
      url: insertRecord(records.photoUrls, `/media/${createId()}`),
      blurHash: BLUR_HASH,
    }),

    'GET /deals': ({ query }: RouteRequest): api.DealPage =>
      getPage(getActiveDeals(query.get('warehouseId')), query),
    'POST /deals': ({ body: { capturedAt, ...body } }: RouteRequest<api.DealCreate>): api.Deal => {
      requirePhoto(body.photoUrl);
      return insertRecord(records.deals, {
        id: createId(),
        wasPrice: null,
        discountPct: null,
        category: 'other',
        hasAsterisk: false,
        thumbnailUrl: `${body.photoUrl}/thumbnail`,
        blurHash: BLUR_HASH,
        postedAt: getNow(),
        lastConfirmedAt: capturedAt ?? getNow(),
        status: 'active',
        isOwnedByDevice: true,
        ...body,
      });
    },
    'GET /deals/:id': ({ ids }: RouteRequest): api.DealDetail => {
      const deal = toDealDetails(getDeal(ids));
      return { ...deal, priceHistory: deal.priceHistory ?? [] };
    },
    'DELETE /deals/:id': ({ ids }: RouteRequest): void => {
      getDeal(ids).status = 'hidden';
    },
    'POST /deals/:id/report': ({ ids }: RouteRequest): api.Deal =>
      Object.assign(getDeal(ids), { hasReported: true }),
    'POST /deals/:id/sold-out': ({ ids }: RouteRequest): api.Deal =>
      Object.assign(getDeal(ids), { hasMarkedSoldOut: true }),
    'POST /deals/:id/confirm': ({ ids }: RouteRequest): api.Deal =>
      Object.assign(getDeal(ids), { hasConfirmedToday: true, lastConfirmedAt: getNow() }),
    'GET /items/:itemNumber': ({ ids: [itemNumber = ''] }: RouteRequest): api.Item => ({
      itemNumber,
      description: null,
      category: null,
      lastPrice: null,
      wasPrice: null,
      ...records.items.find((item) => item.itemNumber === itemNumber),
    }),
    'GET /search': ({ query }: RouteRequest): api.SearchResultPage => {
      const origin = { lat: Number(query.get('lat')), lng: Number(query.get('lng')) };
      const results = records.warehouses.map((warehouse) => ({
        warehouse,
        distanceMiles: getDistanceMiles(origin, warehouse),
        deals: getActiveDeals(warehouse.id).filter((deal) =>
          includesText(`${deal.description} ${deal.itemNumber}`, query),
        ),
      }));
      return { items: results.filter(({ deals }) => deals.length > 0), nextCursor: null };
    },

    'GET /me': (): api.DeviceUser => records.device,
    'PUT /me': ({ body }: RouteRequest<api.DeviceUpdate>): api.DeviceUser =>
      Object.assign(records.device, body),
    'DELETE /me': (): void => {
      const { deals, items, warehouses } = records;
      Object.assign(records, createEmptyRecords(), { deals, items, warehouses });
    },

    'GET /shopping': (): api.ShoppingItemPage => ({ items: records.shoppingItems, nextCursor: null }),
    'POST /shopping': ({ body }: RouteRequest<api.ShoppingItemCreate>): api.ShoppingItem => {
      const deal = records.deals.find(({ id }) => id === body.dealId) ?? null;
      const item = { id: createId(), checked: false, addedAt: getNow(), dealId: null, ...body, deal };
      records.shoppingItems.push(item);
      return item;
    },
    'PATCH /shopping/:id': ({ ids, body }: RouteRequest<api.ShoppingItemUpdate>): api.ShoppingItem =>
      Object.assign(getRecord(records.shoppingItems, ids[0], 'shopping_item'), body),
    'DELETE /shopping/:id': ({ ids }: RouteRequest): void =>
      deleteRecord(records.shoppingItems, ids[0], 'shopping_item'),

    'GET /watch': (): api.WatchItemPage => ({ items: records.watches, nextCursor: null }),
    'POST /watch': ({ body }: RouteRequest<api.WatchItemCreate>): api.WatchItem =>
      insertRecord(records.watches, {
        id: createId(),
        lastPrice: null,
        lastSeenAt: null,
        dealId: null,
        status: 'watching',
        createdAt: getNow(),
        ...body,
      }),
    'DELETE /watch/:id': ({ ids }: RouteRequest): void => deleteRecord(records.watches, ids[0], 'watch'),

    'GET /receipts': (): api.ReceiptPage => ({ items: records.receipts, nextCursor: null }),
    'POST /receipts': ({ body }: RouteRequest<api.ReceiptCreate>): api.Receipt => {
      if (body.imageUrl) requirePhoto(body.imageUrl);
      const claimableUntil = addDays(body.purchaseDate, records.device.claimWindowDays);
      return insertRecord(records.receipts, {
        id: createId(),
        claimableUntil,
        imageUrl: null,
        additionalImageUrls: [],
        hasSubtotalMismatch: false,
        createdAt: getNow(),
        ...body,
        lines: body.lines.map((line) => createLine({ id: createId(), ...line }, claimableUntil)),
      });
    },
    'GET /receipts/:id': ({ ids }: RouteRequest): api.Receipt =>
      getRecord(records.receipts, ids[0], 'receipt'),
    'DELETE /receipts/:id': ({ ids }: RouteRequest): void =>
      deleteRecord(records.receipts, ids[0], 'receipt'),
    'PATCH /receipts/:id/lines/:lineId': ({
      ids,
      body,
    }: RouteRequest<api.ReceiptLineUpdate>): api.ReceiptLine => {
      const line = getRecord(getRecord(records.receipts, ids[0], 'receipt').lines, ids[1], 'receipt_line');
      return Object.assign(line, applyLineChanges(line, body));
    },

    'GET /alerts': ({ query }: RouteRequest): api.AlertPage => ({
      ...getPage(records.alerts, query),
      unreadCount: records.alerts.filter((alert) => !alert.read).length,
    }),
    'PATCH /alerts/:id': ({ ids, body }: RouteRequest<api.AlertUpdate>): api.Alert =>
      Object.assign(getRecord(records.alerts, ids[0], 'alert'), body),
    'POST /alerts/mark-read': ({ body }: RouteRequest<api.MarkAlertsRead>): void => {
      const until = Date.parse(body.until ?? getNow());
      for (const alert of records.alerts) alert.read ||= Date.parse(alert.createdAt) <= until;
    },
  };
}

export type Route = keyof ReturnType<typeof createRoutes>;
