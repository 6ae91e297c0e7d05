import { SAMPLE_DEVICE_ID } from '../devices';

import { SAMPLE_WAREHOUSES } from './warehouses';

const SEATTLE = SAMPLE_WAREHOUSES.seattle.number;
const BELLEVUE = SAMPLE_WAREHOUSES.bellevue.number;

/** The sample device's records. Deals are referred to by their item number at the home warehouse. */
// prettier-ignore
export const SAMPLE_DEVICE = {
  id: SAMPLE_DEVICE_ID,
  homeWarehouseNumber: SEATTLE,
  subscribedWarehouseNumbers: [SEATTLE, BELLEVUE],
  postedItemNumber: '1098344',
  soldOutItemNumber: '1605198',
  claimedItemNumber: '1759840',
  shoppingItems: [
    { title: 'Paper towels', checked: true },
    { title: 'Butter cookie tin, 3 lb', itemNumber: '1243081', checked: true },
    { title: 'Gift wrap set, 6 rolls', itemNumber: '1605198' },
    { title: 'Oat milk' },
    { title: "Men's down jacket", itemNumber: '1801177' },
    { title: 'Nonstick fry pans, 3 pack', itemNumber: '1627705' },
  ],
  watches: [
    { warehouseNumber: SEATTLE, fields: { itemNumber: '1690231', description: '65 in 4K TV', kind: 'markdown', lastPrice: '649.97' } },
    { warehouseNumber: SEATTLE, fields: { itemNumber: '1678941', description: 'Hardside carry-on, 22 in', kind: 'future_clearance', lastPrice: '99.99' } },
    { warehouseNumber: BELLEVUE, fields: { itemNumber: '1612874', description: 'Mirrorless camera bundle', kind: 'markdown', lastPrice: '1099.97' } },
    { warehouseNumber: SEATTLE, fields: { itemNumber: '1835120', description: 'Espresso machine', kind: 'future_clearance', lastPrice: '449.99' } },
  ],
  receipts: [
    {
      warehouseNumber: SEATTLE,
      daysAgo: 41,
      lines: [
        { itemNumber: '908415', description: 'Trash bags', paidPrice: '18.49' },
        { itemNumber: '742260', description: 'Maple syrup', paidPrice: '12.99' },
      ],
    },
    {
      warehouseNumber: SEATTLE,
      daysAgo: 24,
      lines: [
        { itemNumber: '1520884', description: 'Cordless stick vacuum', paidPrice: '229.99' },
        { itemNumber: '1699310', description: 'Chunky knit throw', paidPrice: '19.99', quantity: 2 },
        { itemNumber: '71003', description: 'Olive oil, 2 L', paidPrice: '18.99' },
        { itemNumber: '512599', description: 'Paper towels', paidPrice: '23.49' },
        { itemNumber: '55218', description: 'Salmon fillet', paidPrice: '28.16', isSoldByWeight: true },
      ],
    },
    {
      warehouseNumber: SEATTLE,
      daysAgo: 9,
      lines: [
        { itemNumber: '1759840', description: 'Waterproof hiking boots', paidPrice: '39.97' },
        { itemNumber: '1045512', description: 'Cold brew', paidPrice: '15.99' },
        { itemNumber: '873306', description: 'Almond butter', paidPrice: '7.89', quantity: 2 },
      ],
    },
    {
      warehouseNumber: BELLEVUE,
      daysAgo: 3,
      lines: [
        { itemNumber: '1804466', description: 'Air purifier', paidPrice: '129.99' },
        { itemNumber: '1502883', description: 'Laundry pods', paidPrice: '19.99' },
        { itemNumber: '391177', description: 'Frozen berries', paidPrice: '10.99' },
      ],
    },
  ],
};

/** Another shopper's purchase: the was price of the camera's default tag, and a price that has not dropped. */
export const REGULAR_PRICE_RECEIPT = {
  warehouseNumber: SEATTLE,
  daysAgo: 15,
  lines: [
    { itemNumber: '123456', description: 'Cast iron skillet, 12 in', paidPrice: '24.99' },
    { itemNumber: '71003', description: 'Olive oil, 2 L', paidPrice: '18.99' },
  ],
};
