type Category = 'grocery' | 'home' | 'electronics' | 'apparel' | 'seasonal' | 'other';

export interface SampleProduct {
  itemNumber: string;
  description: string;
  category: Category;
  /** A Fluent Emoji name. */
  icon: string;
  /** Oldest first. The last one is the clearance price; a product with one price has no was price. */
  prices: string[];
}

type ProductRow = [itemNumber: string, description: string, icon: string, prices: string];

// prettier-ignore
const ROWS_BY_CATEGORY: Record<Category, ProductRow[]> = {
  electronics: [
    ['1738492', 'Wireless headphones, noise cancelling', 'headphone', '149.99 129.97 109.97 89.97'],
    ['1690231', '65 in 4K TV', 'television', '799.99 649.97 499.97'],
    ['1755018', '14 in laptop, 16 GB', 'laptop', '899.99 699.97'],
    ['1612874', 'Mirrorless camera bundle', 'camera', '1299.99 1099.97'],
    ['1781340', 'GPS fitness watch', 'watch', '199.99 159.97 119.97'],
    ['1533906', 'Wireless game controller', 'video-game', '59.99 39.97'],
    ['1498725', 'All-in-one inkjet printer', 'printer', '179.99 100.00'],
    ['1667459', 'Emergency weather radio', 'radio', '24.97'],
  ],
  home: [
    ['1520884', 'Cordless stick vacuum', 'broom', '229.99 199.97'],
    ['1748113', 'Robot vacuum with dock', 'robot', '399.99 329.97 249.97'],
    ['1409662', 'Wet and dry shop vacuum', 'wastebasket', '89.99 59.97'],
    ['1627705', 'Nonstick fry pans, 3 pack', 'cooking', '39.99 29.97 24.97'],
    ['1653290', 'Oak dining chair', 'chair', '79.99 49.97'],
    ['1710562', 'Fabric accent chair', 'couch-and-lamp', '399.99 299.97 200.00'],
    ['1699310', 'Chunky knit throw', 'yarn', '19.99 16.97'],
    ['1574428', 'Queen platform bed', 'bed', '549.99 399.97'],
    ['1462097', 'Faux fig tree in planter', 'potted-plant', '69.99 44.97'],
    ['1385511', 'LED smart bulbs, 4 pack', 'light-bulb', '27.99 14.97'],
    ['1640376', 'Woven storage baskets', 'basket', '32.99 19.97'],
  ],
  apparel: [
    ['1801177', "Men's down jacket", 'coat', '44.99 34.97 20.00'],
    ['1772653', "Women's trail runners", 'running-shoe', '36.99 24.97'],
    ['1759840', 'Waterproof hiking boots', 'hiking-boot', '54.99 39.97 29.97'],
    ['1683127', 'Stretch denim jeans', 'jeans', '19.99 9.97'],
    ['1714569', 'Merino crew socks, 4 pair', 'socks', '15.99 11.97'],
    ['1796082', 'Touchscreen winter gloves', 'gloves', '8.00'],
  ],
  grocery: [
    ['1156730', 'Belgian chocolate assortment', 'chocolate-bar', '18.99 12.97 9.97'],
    ['1243081', 'Butter cookie tin, 3 lb', 'cookie', '13.49 6.97'],
    ['1098344', 'Whole bean coffee, 2.5 lb', 'hot-beverage', '21.99 15.97'],
    ['1317265', 'Aged gouda wedge', 'cheese-wedge', '11.99 8.97'],
    ['1274906', 'Kettle corn gift box', 'popcorn', '16.99 5.00'],
    ['1189473', 'Stuffed green olives, 2 jars', 'olive', '7.97'],
  ],
  seasonal: [
    ['1487310', 'Pre-lit tree, 7.5 ft', 'christmas-tree', '199.97'],
    ['1564752', 'Light-up snowman, 5 ft', 'snowman-without-snow', '89.99 59.97 39.97'],
    ['1605198', 'Gift wrap set, 6 rolls', 'wrapped-gift', '14.99 4.97'],
    ['1729634', 'Wooden snow sled', 'sled', '64.99 49.97'],
    ['1451809', 'Six-person cabin tent', 'tent', '169.99 129.97 99.97'],
  ],
  other: [
    ['1678941', 'Hardside carry-on, 22 in', 'luggage', '99.99 69.97'],
    ['1546370', 'Mechanic tool set, 120 piece', 'toolbox', '119.99 79.97'],
    ['1428056', 'Giant plush bear', 'teddy-bear', '34.99 15.00'],
    ['1763285', 'Folding electric bike', 'bicycle', '699.99 599.97 449.97'],
  ],
};

export const SAMPLE_PRODUCTS: SampleProduct[] = Object.entries(ROWS_BY_CATEGORY).flatMap(([category, rows]) =>
  rows.map(([itemNumber, description, icon, prices]) => ({
    itemNumber,
    description,
    category: category as Category,
    icon,
    prices: prices.split(' '),
  })),
);

export function getProduct(itemNumber: string): SampleProduct {
  const product = SAMPLE_PRODUCTS.find((candidate) => candidate.itemNumber === itemNumber);
  if (!product) throw new Error(`No sample product has itemNumber ${itemNumber}`);
  return product;
}
