import type { SampleReceiptItem } from '../scenes/receiptScene';

/** Includes instant savings, a quantity, and chicken thighs, which are sold by weight. */
export const SHORT_RECEIPT_ITEMS: SampleReceiptItem[] = [
  { itemNumber: '1200345', description: 'ORG OAT BARS', price: '12.49', savings: '3.00' },
  { itemNumber: '700456', description: 'BATH TOWEL', price: '19.99', isTaxable: true },
  { itemNumber: '800123', description: 'CAGE FREE EGGS', price: '4.99', quantity: 2 },
  { itemNumber: '31842', description: 'CHICKEN THIGHS', price: '21.43' },
  { itemNumber: '1533906', description: 'GAME CONTROLLER', price: '59.99', isTaxable: true },
  { itemNumber: '512599', description: 'PAPER TOWELS', price: '23.49', isTaxable: true },
];

export const SMUDGED_RECEIPT_ITEMS: SampleReceiptItem[] = [
  { itemNumber: '71003', description: 'OLIVE OIL 2L', price: '18.99' },
  { itemNumber: '1433210', description: 'DISH SOAP', price: '11.49', isTaxable: true, isSmudged: true },
  { itemNumber: '964120', description: 'GREEK YOGURT', price: '6.79' },
  { itemNumber: '1288450', description: 'TRAIL MIX', price: '13.99', isSmudged: true },
  { itemNumber: '1610077', description: 'AA BATTERIES', price: '17.99', isTaxable: true },
];

export const LONG_RECEIPT_ITEMS: SampleReceiptItem[] = [
  { itemNumber: '7', description: 'SKIM MILK', price: '2.79' },
  { itemNumber: '6100', description: '3 LB SLAW', price: '2.99' },
  { itemNumber: '30655', description: 'BANANAS', price: '1.99' },
  { itemNumber: '47310', description: 'BABY SPINACH', price: '4.49' },
  { itemNumber: '964120', description: 'GREEK YOGURT', price: '6.79' },
  { itemNumber: '118420', description: 'SOURDOUGH', price: '5.99', quantity: 2 },
  { itemNumber: '1288450', description: 'TRAIL MIX', price: '13.99', savings: '4.00' },
  { itemNumber: '55218', description: 'SALMON FILLET', price: '31.62' },
  { itemNumber: '220874', description: 'BROWN RICE', price: '14.49' },
  { itemNumber: '640031', description: 'BLACK BEANS', price: '8.99' },
  { itemNumber: '1045512', description: 'COLD BREW', price: '15.99' },
  { itemNumber: '873306', description: 'ALMOND BUTTER', price: '7.89' },
  { itemNumber: '391177', description: 'FROZEN BERRIES', price: '10.99' },
  { itemNumber: '1160948', description: 'SPARKLING WTR', price: '9.79' },
  { itemNumber: '742260', description: 'MAPLE SYRUP', price: '12.99' },
  { itemNumber: '1433210', description: 'DISH SOAP', price: '11.49', isTaxable: true },
  { itemNumber: '1502883', description: 'LAUNDRY PODS', price: '24.99', savings: '5.00', isTaxable: true },
  { itemNumber: '908415', description: 'TRASH BAGS', price: '18.49', isTaxable: true },
  { itemNumber: '1610077', description: 'AA BATTERIES', price: '17.99', isTaxable: true },
  { itemNumber: '1377602', description: 'TOOTHPASTE', price: '14.99', isTaxable: true },
  { itemNumber: '1722019', description: 'WOOL SOCKS', price: '16.99', isTaxable: true },
  { itemNumber: '1690554', description: 'STORAGE BINS', price: '21.99', isTaxable: true },
  { itemNumber: '1558731', description: 'RAIN JACKET', price: '34.99', isTaxable: true },
  { itemNumber: '1804466', description: 'AIR PURIFIER', price: '129.99', isTaxable: true },
];
