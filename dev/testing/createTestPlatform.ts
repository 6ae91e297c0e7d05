import type { Alert } from '@/api/generated';
import { createListeners } from '@/platform/listeners';
import type {
  PermissionStatus,
  Photo,
  PlatformAdapters,
  RecognizedPage,
  SqlDatabase,
} from '@/platform/types';
import type { PermissionName } from '@/services/permissions';
import { DEVICE_ID_KEY } from '@/stores/deviceId';
import type { Coordinates } from '@/utils/distance';
import axios from 'axios';
import { AppState, type AppStateStatus } from 'react-native';

import { createInMemoryApi } from '../inMemoryApi/createInMemoryApi';
import { createEmptyRecords, type Records } from '../inMemoryApi/routes';

import { buildWarehouse, WAREHOUSE_ID } from './builders';
import { createMemoryDatabase, createMemoryFiles, createMemorySecureStorage } from './memoryStorage';
import { createTestCameraView, createTestMapView } from './testViews';

export const TEST_DEVICE_ID = '00000000-0000-4000-8000-0000000000d1';
export const TEST_PHOTO: Photo = { uri: 'file:///cache/photo.jpg', width: 1200, height: 1600 };
export const TEST_POSITION: Coordinates = { lat: 47.61, lng: -122.33 };

export interface TestPlatformOptions {
  /** The API's records. By default there is one warehouse, `buildWarehouse()`, and it is the home. */
  records?: Partial<Omit<Records, 'device'>> & { device?: Partial<Records['device']> };
  /** No device id and no home warehouse, so the app starts at onboarding. */
  isFirstLaunch?: boolean;
  /** By default the camera is granted and the others are undetermined. */
  permissions?: Partial<Record<PermissionName, PermissionStatus>>;
}

/** In-memory adapters and API. Creating a second session on the same platform simulates a restart. */
export function createTestPlatform({ records, isFirstLaunch = false, ...options }: TestPlatformOptions = {}) {
  const homeWarehouseId = isFirstLaunch ? null : WAREHOUSE_ID;
  const device = { ...createEmptyRecords().device, homeWarehouseId, ...records?.device };
  const api = createInMemoryApi({ warehouses: [buildWarehouse()], ...records, device });
  // Each axios instance copies the defaults when its session is created.
  axios.defaults.adapter = api.axiosAdapter;

  const files = createMemoryFiles(() => api.isOffline);
  const events = {
    alert: createListeners<unknown>(),
    appState: createListeners<AppStateStatus>(),
    connect: createListeners(),
    feedChange: createListeners<{ warehouseId: string; dealId: string }>(),
    network: createListeners<boolean>(),
    notificationOpen: createListeners<string>(),
  };
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => ({ remove: events.appState.add(listener) }));

  const permissions: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    location: 'undetermined',
    notifications: 'undetermined',
    ...options.permissions,
  };
  const promptResults: typeof permissions = {
    camera: 'granted',
    location: 'granted',
    notifications: 'granted',
  };
  const createPermission = (name: PermissionName) => ({
    getPermission: async () => permissions[name],
    requestPermission: jest.fn(async () => {
      if (permissions[name] !== 'granted' && permissions[name] !== 'blocked')
        permissions[name] = promptResults[name];
      return permissions[name];
    }),
  });

  const createAction = () => jest.fn(async (..._arguments: unknown[]) => undefined);
  const capturePhoto = jest.fn(async (): Promise<Photo | null> => TEST_PHOTO);
  const moveMapToRegion = jest.fn();
  let database: Promise<SqlDatabase> | undefined;

  const adapters = {
    apiUrl: 'http://api.test',
    backgroundTask: { registerTask: createAction(), unregisterTask: createAction() },
    camera: {
      ...createPermission('camera'),
      View: createTestCameraView({ capturePhoto }),
      pickPhotos: jest.fn(async () => [TEST_PHOTO]),
    },
    files,
    liveConnection: {
      connect: jest.fn(),
      disconnect: jest.fn(),
      viewWarehouse: jest.fn(),
      onConnect: events.connect.add,
      onAlert: events.alert.add,
      onFeedChange: events.feedChange.add,
    },
    location: {
      ...createPermission('location'),
      getPosition: jest.fn(async () => (permissions.location === 'granted' ? TEST_POSITION : null)),
    },
    MapView: createTestMapView({ moveToRegion: moveMapToRegion }) as PlatformAdapters['MapView'],
    network: { isOnline: async () => !api.isOffline, onChange: events.network.add },
    notifications: {
      ...createPermission('notifications'),
      showNotification: createAction(),
      dismissNotifications: createAction(),
      getInitialUrl: jest.fn(async (): Promise<string | null> => null),
      onOpen: events.notificationOpen.add,
    },
    pushGateway: { register: jest.fn(async () => null), onReceive: events.alert.add },
    secureStorage: createMemorySecureStorage(isFirstLaunch ? {} : { [DEVICE_ID_KEY]: TEST_DEVICE_ID }),
    sharing: { shareText: createAction(), sharePhoto: createAction() },
    textRecognizer: {
      recognizeText: jest.fn(async ({ width, height }: Photo): Promise<RecognizedPage> => ({
        width,
        height,
        lines: [],
      })),
    },
    uploader: {
      async uploadFile({ url, fileUri, headers }) {
        const response = await api.sendRequest({
          method: 'POST',
          url,
          headers,
          body: files.readUri(fileUri),
        });
        return { status: response.status, headers: response.headers, body: JSON.stringify(response.data) };
      },
    },
    openDatabase: () => (database ??= createMemoryDatabase()),
    openSystemSettings: createAction(),
  } satisfies PlatformAdapters;

  return {
    ...adapters,
    api,
    capturePhoto,
    moveMapToRegion,
    /** The current statuses. Change one, then call `setAppState('active')`, as a visit to Settings does. */
    permissions,
    /** What the shopper answers to each permission prompt. */
    promptResults,
    /** Airplane mode, with the system's network event. Set `api.isOffline` for an outage without one. */
    setOffline(isOffline: boolean): void {
      api.isOffline = isOffline;
      events.network.emit(!isOffline);
    },
    /** Stores the alert in the API and delivers it through the push gateway. */
    pushAlert(alert: Alert): void {
      api.records.alerts.unshift(alert);
      events.alert.emit({ ...alert });
    },
    setAppState: events.appState.emit,
    emitFeedChange: events.feedChange.emit,
    emitSocketConnect: events.connect.emit,
    openNotification: events.notificationOpen.emit,
  };
}

export type TestPlatform = ReturnType<typeof createTestPlatform>;
