import type { QueryResultRow } from 'pg';

import type { Warehouse } from '@/api/generated';

import {
  SAMPLE_TIME_ZONE,
  SAMPLE_WAREHOUSES,
  type SampleWarehouseKey,
} from '../../dev/samples/data/warehouses';
import { runSql } from '../../dev/scripts/stack/database';
import { runServerCommand } from '../../dev/scripts/stack/programs';

import { ApiClient } from './apiClient';
import type { TestServer } from './stack/testServer';

type WarehouseFields = Partial<Pick<Warehouse, 'name' | 'street' | 'city' | 'region' | 'lat' | 'lng'>>;

const GRID_COLUMN_COUNT = 16;
const GRID_ROW_COUNT = 8;

/** A point east of the sample region, over 100 miles from those of the 127 indexes before and after. */
function getGridPosition(index: number): { lat: number; lng: number } {
  const row = Math.floor(index / GRID_COLUMN_COUNT) % GRID_ROW_COUNT;
  return { lat: 33 + row * 2, lng: -114 + (index % GRID_COLUMN_COUNT) * 2.5 };
}

/** The operator's access to the test server: its database and commands. */
export class ServerClient {
  constructor(private readonly server: TestServer) {}

  get apiUrl(): string {
    return this.server.apiUrl;
  }

  get mediaDirectory(): string {
    return this.server.environment.MEDIA_DIRECTORY;
  }

  /** A client for a new device, or for `deviceId`. */
  createApiClient(deviceId?: string): ApiClient {
    return new ApiClient(this.apiUrl, deviceId);
  }

  runSql<Row extends QueryResultRow>(sql: string, parameters?: unknown[]): Promise<Row[]> {
    return runSql(this.server.environment.DATABASE_URL, sql, parameters);
  }

  /** Runs the daily receipt job to completion. */
  async trackReceipts(): Promise<void> {
    await runServerCommand(['flask', '--app', 'tagdrop', 'receipts', 'track'], this.server.environment);
  }

  getSampleWarehouse(key: SampleWarehouseKey): Promise<Warehouse> {
    return this.createApiClient().getWarehouse(SAMPLE_WAREHOUSES[key].number);
  }

  /** By default the warehouse is beyond the search radius of all others. */
  async createWarehouse(fields: WarehouseFields = {}): Promise<Warehouse> {
    const [row] = await this.runSql<{ index: number }>("SELECT nextval('e2e_warehouse_index')::int AS index");
    const index = row?.index ?? 0;
    const number = 3000 + index;
    const {
      lat,
      lng,
      city = 'Lakeview',
      name = city,
      street = '100 Market St',
      region = 'WA',
    } = { ...getGridPosition(index), ...fields };
    await this.runSql(
      `INSERT INTO warehouses (number, name, street, city, region, lat, lng, time_zone)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
      [number, name, street, city, region, lat, lng, SAMPLE_TIME_ZONE],
    );
    return this.createApiClient().getWarehouse(number);
  }
}
