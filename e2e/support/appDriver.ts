import type { Page } from '@playwright/test';

import type { Warehouse } from '@/api/generated';

import type { PreviewSettings } from '../../dev/fakes/settings';
import { SAMPLE_DEVICE_ID } from '../../dev/samples/devices';

import type { ApiClient } from './apiClient';
import { startApiProxy, type ApiProxy } from './apiProxy';
import { ConsoleMonitor } from './consoleMonitor';
import { installSystemFont, LARGE_DISPLAY, setDisplay } from './display';
import { Network } from './network';
import type { ServerClient } from './serverClient';

export interface OpenOptions extends PreviewSettings {
  /** Set as the device's home warehouse before the app starts. The device is then located there. */
  home?: Warehouse;
  /** The path of a deep link. */
  path?: string;
}

const SETTINGS_KEY = 'tagdrop.dev';
const ALL_GRANTED = { camera: 'granted', location: 'granted', notifications: 'granted' } as const;
const SAMPLE_UNREAD_ALERT_COUNT = 3;

/** One simulated phone: a browser page with its own storage, device id and connection. */
export class AppDriver {
  /** Calls the server as this device. */
  api: ApiClient;
  readonly network: Network;
  readonly monitor: ConsoleMonitor;

  private constructor(
    readonly page: Page,
    private readonly server: ServerClient,
    private readonly proxy: ApiProxy,
  ) {
    this.api = server.createApiClient();
    this.monitor = new ConsoleMonitor(page);
    this.network = new Network(page, proxy, this.monitor);
  }

  static async create(page: Page, server: ServerClient): Promise<AppDriver> {
    const driver = new AppDriver(page, server, await startApiProxy(server.apiUrl));
    await setDisplay(page, LARGE_DISPLAY);
    await installSystemFont(page);
    await driver.network.install();
    return driver;
  }

  /** Starts the app. Without `home` it is a new install; with it, permissions default to granted. */
  async open({ home, path = '/', permissions, ...settings }: OpenOptions = {}): Promise<void> {
    if (home) await this.api.updateDevice({ homeWarehouseId: home.id });
    const initialSettings: PreviewSettings = {
      apiUrl: this.proxy.url,
      deviceId: this.api.deviceId,
      permissions: { ...(home && ALL_GRANTED), ...permissions },
      position: home && { lat: home.lat, lng: home.lng },
      showControls: false,
      showPhotoChooser: false,
      ...settings,
    };
    await this.page.addInitScript(
      ({ key, value }) => {
        // Keeps the changes of updateSettings across a restart.
        if (!localStorage.getItem(key)) localStorage.setItem(key, value);
      },
      { key: SETTINGS_KEY, value: JSON.stringify(initialSettings) },
    );
    await this.page.goto(path);
  }

  /** All tests of a run share the sample device, so they must not change its lists or settings. */
  async openAsSampleDevice({ permissions, ...options }: Omit<OpenOptions, 'home'> = {}): Promise<void> {
    this.api = this.server.createApiClient(SAMPLE_DEVICE_ID);
    // Opening the inbox marks its alerts as read.
    await this.server.runSql(
      `UPDATE alerts SET read = false
       WHERE id IN (SELECT id FROM alerts WHERE device_id = $1 ORDER BY created_at DESC LIMIT $2)`,
      [SAMPLE_DEVICE_ID, SAMPLE_UNREAD_ALERT_COUNT],
    );
    await this.open({ ...options, permissions: { ...ALL_GRANTED, ...permissions } });
  }

  /** A cold start that keeps the device's storage and network state. */
  async restart(path = '/'): Promise<void> {
    await this.page.goto(path);
  }

  /** Replaces the given settings of the fakes while the app runs. */
  async updateSettings(changes: PreviewSettings): Promise<void> {
    await this.page.evaluate(
      ({ key, value }) => {
        localStorage.setItem(
          key,
          JSON.stringify({ ...JSON.parse(localStorage.getItem(key) ?? '{}'), ...value }),
        );
      },
      { key: SETTINGS_KEY, value: changes },
    );
  }

  /** Closes the connection to the API, and returns the console problems until then. */
  close(): string[] {
    const problems = [...this.monitor.problems];
    this.proxy.close();
    return problems;
  }
}
