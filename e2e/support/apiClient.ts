import { randomInt, randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Alert, Deal, DeviceUser, Receipt, ShoppingItem, Warehouse, WatchItem } from '@/api/generated';
import { addDays, getCalendarDate, type CalendarDate } from '@/utils/dates';

import { SAMPLE_TIME_ZONE } from '../../dev/samples/data/warehouses';
import { getPhotoPath } from '../../dev/samples/rendering/photoFiles';
import { createTagScene, type SampleTag } from '../../dev/samples/scenes/tagScene';

type WarehouseReference = Pick<Warehouse, 'id'>;

interface DealFields extends Partial<
  Pick<Deal, 'itemNumber' | 'description' | 'price' | 'wasPrice' | 'category' | 'hasAsterisk'>
> {
  capturedAt?: string;
  /** A Fluent Emoji name. With it, the photo is rendered with this deal's own tag, which takes a second. */
  icon?: string;
}

interface ReceiptFields {
  daysAgo?: number;
  lines: {
    itemNumber: string;
    description?: string;
    paidPrice: string;
    quantity?: number;
    isSoldByWeight?: boolean;
  }[];
  hasSubtotalMismatch?: boolean;
  imageUrl?: string;
}

type WatchFields = Pick<WatchItem, 'itemNumber'> &
  Partial<Pick<WatchItem, 'description' | 'kind' | 'lastPrice'>>;

const DEFAULT_TAG: SampleTag = {
  itemNumber: '900100',
  description: 'Storage basket',
  price: '14.97',
  icon: 'basket',
};

/** The date in the time zone of the browser and of all test warehouses. */
export function getDateDaysAgo(dayCount: number): CalendarDate {
  return addDays(getCalendarDate(Date.now(), SAMPLE_TIME_ZONE), -dayCount);
}

/** An item number with no price history: the server infers was prices across warehouses. */
export function createItemNumber(): string {
  return String(randomInt(2_000_000, 10_000_000));
}

/** Calls the server as one device, bypassing the app. */
export class ApiClient {
  constructor(
    private readonly apiUrl: string,
    readonly deviceId: string = randomUUID(),
  ) {}

  /** Rejects on a non-2xx status. */
  async sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: {
        'X-Device-Id': this.deviceId,
        ...(method !== 'GET' && { 'Idempotency-Key': randomUUID() }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  /** The first page of a list route. */
  async listItems<Item>(path: string): Promise<Item[]> {
    return (await this.sendRequest<{ items: Item[] }>('GET', path)).items;
  }

  listDeals(warehouse: WarehouseReference): Promise<Deal[]> {
    return this.listItems(`/deals?warehouseId=${warehouse.id}`);
  }

  listAlerts(): Promise<Alert[]> {
    return this.listItems('/alerts');
  }

  async getWarehouse(number: number): Promise<Warehouse> {
    const warehouse = (await this.listItems<Warehouse>('/warehouses')).find((item) => item.number === number);
    if (!warehouse) throw new Error(`No warehouse has number ${number}`);
    return warehouse;
  }

  updateDevice(
    fields: Partial<Pick<DeviceUser, 'homeWarehouseId' | 'subscribedWarehouseIds' | 'pushEnabled'>>,
  ): Promise<DeviceUser> {
    return this.sendRequest('PUT', '/me', fields);
  }

  /** Returns the photo's URL. */
  async uploadPhoto(tag: SampleTag = DEFAULT_TAG): Promise<string> {
    const form = new FormData();
    const photo = await readFile(await getPhotoPath(createTagScene(tag)));
    form.append('file', new Blob([photo], { type: 'image/jpeg' }), 'photo.jpg');
    return (await this.sendRequest<{ url: string }>('POST', '/media', form)).url;
  }

  async postDeal(warehouse: WarehouseReference, { icon, ...fields }: DealFields = {}): Promise<Deal> {
    const deal = {
      itemNumber: createItemNumber(),
      description: DEFAULT_TAG.description,
      price: DEFAULT_TAG.price,
      ...fields,
    };
    const photoUrl = await this.uploadPhoto(icon ? { ...deal, icon } : DEFAULT_TAG);
    return this.sendRequest('POST', '/deals', { ...deal, warehouseId: warehouse.id, photoUrl });
  }

  saveReceipt(
    warehouse: WarehouseReference,
    { daysAgo = 5, lines, ...fields }: ReceiptFields,
  ): Promise<Receipt> {
    return this.sendRequest('POST', '/receipts', {
      ...fields,
      warehouseId: warehouse.id,
      purchaseDate: getDateDaysAgo(daysAgo),
      lines: lines.map((line) => ({ description: DEFAULT_TAG.description, ...line })),
    });
  }

  watchItem(warehouse: WarehouseReference, fields: WatchFields): Promise<WatchItem> {
    const defaults = { description: DEFAULT_TAG.description, kind: 'markdown' };
    return this.sendRequest('POST', '/watch', { ...defaults, ...fields, warehouseId: warehouse.id });
  }

  addShoppingItem(title: string, fields: { dealId?: string; checked?: boolean } = {}): Promise<ShoppingItem> {
    return this.sendRequest('POST', '/shopping', { title, ...fields });
  }
}
