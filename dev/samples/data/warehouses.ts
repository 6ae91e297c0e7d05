export interface SampleWarehouse {
  number: number;
  street: string;
  city: string;
  region: string;
  lat: number;
  lng: number;
}

export const SAMPLE_TIME_ZONE = 'America/Los_Angeles';

/** Invented warehouses in real cities. Mercer Island has no deals. */
export const SAMPLE_WAREHOUSES = {
  seattle: {
    number: 2101,
    street: '1800 Foundry Way S',
    city: 'Seattle',
    region: 'WA',
    lat: 47.5812,
    lng: -122.3247,
  },
  mercerIsland: {
    number: 2102,
    street: '2750 Landing Ave SE',
    city: 'Mercer Island',
    region: 'WA',
    lat: 47.5858,
    lng: -122.2362,
  },
  bellevue: {
    number: 2103,
    street: '12400 Orchard Park Dr',
    city: 'Bellevue',
    region: 'WA',
    lat: 47.6224,
    lng: -122.1751,
  },
  renton: {
    number: 2104,
    street: '640 Airfield Loop',
    city: 'Renton',
    region: 'WA',
    lat: 47.4791,
    lng: -122.2134,
  },
  edmonds: {
    number: 2105,
    street: '22100 Ferry Ridge Rd',
    city: 'Edmonds',
    region: 'WA',
    lat: 47.7985,
    lng: -122.3561,
  },
  bothell: {
    number: 2106,
    street: '19300 Creekside Pkwy',
    city: 'Bothell',
    region: 'WA',
    lat: 47.7702,
    lng: -122.1923,
  },
  auburn: {
    number: 2107,
    street: '1450 Valley Depot Rd',
    city: 'Auburn',
    region: 'WA',
    lat: 47.3121,
    lng: -122.2378,
  },
  lakewood: {
    number: 2108,
    street: '5900 Prairie Mill Blvd',
    city: 'Lakewood',
    region: 'WA',
    lat: 47.1663,
    lng: -122.5139,
  },
  portland: {
    number: 2201,
    street: '3300 NW Dockside Ave',
    city: 'Portland',
    region: 'OR',
    lat: 45.5431,
    lng: -122.7112,
  },
  beaverton: {
    number: 2202,
    street: '9850 SW Millrace Dr',
    city: 'Beaverton',
    region: 'OR',
    lat: 45.4772,
    lng: -122.7906,
  },
  gresham: {
    number: 2203,
    street: '2100 NE Berry Field Rd',
    city: 'Gresham',
    region: 'OR',
    lat: 45.5094,
    lng: -122.4287,
  },
  oregonCity: {
    number: 2204,
    street: '1720 Falls View Way',
    city: 'Oregon City',
    region: 'OR',
    lat: 45.3496,
    lng: -122.5921,
  },
} satisfies Record<string, SampleWarehouse>;

export type SampleWarehouseKey = keyof typeof SAMPLE_WAREHOUSES;
