import type { Photo, PhotoKind, RecognizedPage } from '@/platform/types';
import { addDays, getCalendarDate } from '@/utils/dates';

import { LONG_RECEIPT_ITEMS, SHORT_RECEIPT_ITEMS, SMUDGED_RECEIPT_ITEMS } from './data/scannedReceipts';
import { SAMPLE_TIME_ZONE, SAMPLE_WAREHOUSES } from './data/warehouses';
import {
  createReceiptScene,
  getReceiptRows,
  type ReceiptRow,
  type SampleReceiptItem,
} from './scenes/receiptScene';
import { getScenePage, type Scene } from './scenes/scene';
import { createTagScene, type SampleTag } from './scenes/tagScene';

export interface SamplePhoto {
  name: string;
  label: string;
  kind: PhotoKind;
  getScene(): Scene;
  /** The file that renderCameraPhotos writes, as the preview serves it. */
  getPhoto(): Promise<Photo>;
  getPage(): RecognizedPage;
}

/** The directory of the rendered photos, relative to the preview's public files. */
export const PHOTO_DIRECTORY_NAME = 'samples';

function createPhoto(name: string, label: string, kind: PhotoKind, getScene: () => Scene): SamplePhoto {
  return {
    name,
    label,
    kind,
    getScene,
    getPhoto: async () => {
      const { width, height } = getScene();
      return { uri: `${location.origin}/${PHOTO_DIRECTORY_NAME}/${name}.jpg`, width, height };
    },
    getPage: () => getScenePage(getScene()),
  };
}

function createTagPhoto(name: string, label: string, tag: SampleTag): SamplePhoto {
  return createPhoto(name, label, 'tag', () => createTagScene(tag));
}

function createReceiptPhoto(name: string, label: string, getRows: () => ReceiptRow[]): SamplePhoto {
  return createPhoto(name, label, 'receipt', () => createReceiptScene(getRows()));
}

function getRowsDaysAgo(items: SampleReceiptItem[], dayCount: number): ReceiptRow[] {
  const purchaseDate = addDays(getCalendarDate(Date.now(), SAMPLE_TIME_ZONE), -dayCount);
  return getReceiptRows({ warehouse: SAMPLE_WAREHOUSES.seattle, purchaseDate, items });
}

const BACKPACK = {
  itemNumber: '1766204',
  description: 'Trail daypack, 24 L',
  icon: 'backpack',
  hasAsterisk: true,
};

/** What the preview's camera offers. The first photo of each kind is the default. */
export const SAMPLE_PHOTOS: SamplePhoto[] = [
  createTagPhoto('clearance-tag', 'Skillet, $14.97', {
    itemNumber: '123456',
    description: 'Cast iron skillet, 12 in',
    price: '14.97',
    icon: 'cooking',
  }),
  createTagPhoto('aisle-tag-1', 'Teapot, $19.97', {
    itemNumber: '1648830',
    description: 'Stoneware teapot with infuser',
    price: '19.97',
    icon: 'teapot',
  }),
  createTagPhoto('aisle-tag-2', 'Knife set, $40.00', {
    itemNumber: '1592217',
    description: 'Forged knife set, 6 piece',
    price: '40.00',
    icon: 'kitchen-knife',
  }),
  createTagPhoto('aisle-tag-3', 'Dinnerware, $29.97', {
    itemNumber: '1703958',
    description: 'Porcelain dinnerware, 16 piece',
    price: '29.97',
    icon: 'fork-and-knife-with-plate',
  }),
  createTagPhoto('regular-tag', 'Regular price, $14.99', {
    itemNumber: '1481102',
    description: 'Wildflower honey, 48 oz',
    price: '14.99',
    icon: 'honey-pot',
  }),
  createTagPhoto('asterisk-tag', 'Asterisk, $29.99', { ...BACKPACK, price: '29.99' }),
  createTagPhoto('asterisk-clearance-tag', 'Asterisk, now $24.97', { ...BACKPACK, price: '24.97' }),
  createTagPhoto('unreadable-tag', 'Unreadable item number', {
    itemNumber: '1654021',
    description: 'Paella pan, 15 in',
    price: '22.97',
    icon: 'shallow-pan-of-food',
    isItemNumberSmudged: true,
  }),
  createReceiptPhoto('receipt', 'Receipt from 5 days ago', () => getRowsDaysAgo(SHORT_RECEIPT_ITEMS, 5)),
  createReceiptPhoto('long-receipt-top', 'Long receipt, top', () =>
    getRowsDaysAgo(LONG_RECEIPT_ITEMS, 2).slice(0, 23),
  ),
  createReceiptPhoto('long-receipt-bottom', 'Long receipt, bottom', () =>
    getRowsDaysAgo(LONG_RECEIPT_ITEMS, 2).slice(19),
  ),
  createReceiptPhoto('smudged-receipt', 'Receipt with unread lines', () =>
    getRowsDaysAgo(SMUDGED_RECEIPT_ITEMS, 3),
  ),
];
