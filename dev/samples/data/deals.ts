import { getProduct, SAMPLE_PRODUCTS, type SampleProduct } from './products';
import type { SampleWarehouseKey } from './warehouses';

export interface SampleDeal {
  warehouse: SampleWarehouseKey;
  /** Its `prices` end at this deal's price. */
  product: SampleProduct;
  hasAsterisk: boolean;
  minutesAgo: number;
}

/** Item numbers, newest deal first. */
// prettier-ignore
const ITEM_NUMBERS: Record<SampleWarehouseKey, string> = {
  seattle: `1738492 1627705 1801177 1487310 1156730 1520884 1690231 1759840 1699310 1564752 1653290 1098344
            1678941 1781340 1462097 1683127 1533906 1243081 1729634 1428056 1710562 1796082 1546370 1605198`,
  mercerIsland: '',
  bellevue: '1755018 1748113 1653290 1772653 1317265 1612874 1640376 1710562 1763285',
  renton: '1409662 1451809 1520884 1274906 1714569 1653290 1498725',
  edmonds: '1574428 1189473 1801177 1385511 1667459',
  bothell: '1763285 1748113 1564752 1098344',
  auburn: '1546370 1690231 1409662 1683127 1605198',
  lakewood: '1520884 1428056 1451809',
  portland: '1772653 1748113 1098344 1738492 1462097 1729634',
  beaverton: '1781340 1640376 1156730 1520884',
  gresham: '1678941 1274906 1385511',
  oregonCity: '1759840 1627705',
};

export const SAMPLE_DEALS: SampleDeal[] = Object.entries(ITEM_NUMBERS).flatMap(
  ([warehouse, itemNumbers], warehouseIndex) =>
    (itemNumbers.match(/\d+/g) ?? []).map((itemNumber, index) => {
      const product = getProduct(itemNumber);
      // Every other warehouse is one markdown behind, so that an item's price differs between them.
      const isBehind = warehouseIndex % 2 === 1 && product.prices.length > 2;
      return {
        warehouse: warehouse as SampleWarehouseKey,
        product: isBehind ? { ...product, prices: product.prices.slice(0, -1) } : product,
        hasAsterisk: SAMPLE_PRODUCTS.indexOf(product) % 3 === 0,
        minutesAgo: 4 + 17 * index ** 2 + 23 * warehouseIndex,
      };
    }),
);
