import { addDays, getCalendarDate } from '@/utils/dates';

import { SAMPLE_DEALS, type SampleDeal } from './data/deals';
import { REGULAR_PRICE_RECEIPT, SAMPLE_DEVICE } from './data/deviceRecords';
import { SAMPLE_TIME_ZONE, SAMPLE_WAREHOUSES } from './data/warehouses';
import { CONTRIBUTOR_DEVICE_IDS } from './devices';
import { getPhotoPath } from './rendering/photoFiles';
import { createReceiptScene, getReceiptRows } from './scenes/receiptScene';
import { createTagScene } from './scenes/tagScene';

/** The ages of a deal's earlier prices, latest first. */
const HISTORY_DAYS_AGO = [12, 33, 58];
const PRINTED_DESCRIPTION_LENGTH = 14;

async function createDealEntry({ warehouse, product, hasAsterisk, minutesAgo }: SampleDeal): Promise<object> {
  const { itemNumber, description, category, icon, prices } = product;
  const price = prices.at(-1) ?? '';
  return {
    warehouseNumber: SAMPLE_WAREHOUSES[warehouse].number,
    minutesAgo,
    photoPath: await getPhotoPath(createTagScene({ itemNumber, description, price, icon, hasAsterisk })),
    fields: { itemNumber, description, category, price, hasAsterisk },
  };
}

async function createReceiptEntry(receipt: (typeof SAMPLE_DEVICE.receipts)[number]): Promise<object> {
  const warehouse = Object.values(SAMPLE_WAREHOUSES).find(({ number }) => number === receipt.warehouseNumber);
  if (!warehouse) throw new Error(`No sample warehouse has number ${receipt.warehouseNumber}.`);
  const purchaseDate = addDays(getCalendarDate(Date.now(), SAMPLE_TIME_ZONE), -receipt.daysAgo);
  const items = receipt.lines.map((line) => ({
    ...line,
    description: line.description.toUpperCase().slice(0, PRINTED_DESCRIPTION_LENGTH),
    price: line.paidPrice,
  }));
  const scene = createReceiptScene(getReceiptRows({ warehouse, purchaseDate, items }));
  return { ...receipt, photoPath: await getPhotoPath(scene) };
}

/** Other shoppers' receipts, from which the server derives the deals' price histories and was prices. */
function createHistoryReceipts(): object[] {
  return Object.entries(SAMPLE_WAREHOUSES).flatMap(([key, { number }]) =>
    HISTORY_DAYS_AGO.flatMap((daysAgo, index) => {
      const lines = SAMPLE_DEALS.filter((deal) => deal.warehouse === key).flatMap(({ product }) => {
        const paidPrice = product.prices.at(-2 - index);
        return paidPrice
          ? { itemNumber: product.itemNumber, description: product.description, paidPrice }
          : [];
      });
      return lines.length > 0 ? { warehouseNumber: number, daysAgo, lines } : [];
    }),
  );
}

/** The input of server/dev/load_samples.py. Renders the photos of deals and receipts. */
export async function createSampleManifest(): Promise<object> {
  const deals = [];
  // Sequential, so that deals with the same photo render it once.
  for (const deal of SAMPLE_DEALS) deals.push(await createDealEntry(deal));
  return {
    timeZone: SAMPLE_TIME_ZONE,
    warehouses: Object.values(SAMPLE_WAREHOUSES),
    contributorIds: CONTRIBUTOR_DEVICE_IDS,
    historyReceipts: [...createHistoryReceipts(), REGULAR_PRICE_RECEIPT],
    deals,
    device: { ...SAMPLE_DEVICE, receipts: await Promise.all(SAMPLE_DEVICE.receipts.map(createReceiptEntry)) },
  };
}
