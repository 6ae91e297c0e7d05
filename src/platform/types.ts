import type { ComponentType, ReactElement, Ref } from 'react';

import type { Coordinates } from '@/utils/distance';

/** `blocked` means that the system no longer shows its prompt, so only system settings can grant it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface PermissionAdapter {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export type Unsubscribe = () => void;

/** An upright JPEG in a temporary location. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
  /** When a library photo was taken, as an ISO 8601 instant, if its metadata says so. */
  takenAt?: string;
}

export type PhotoKind = 'tag' | 'receipt';

export interface CameraHandle {
  /** Resolves to null when the capture is cancelled. */
  capturePhoto(): Promise<Photo | null>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  /** Determines the size to which the photo is scaled. */
  kind: PhotoKind;
  isTorchOn: boolean;
  onReady(): void;
  onError(): void;
}

export interface CameraAdapter extends PermissionAdapter {
  /** Fills its parent. Unmounting it releases the camera. */
  View: ComponentType<CameraViewProps>;
  /** Opens the photo library. Resolves to an empty array when cancelled. */
  pickPhotos(kind: PhotoKind, maxCount: number): Promise<Photo[]>;
}

export type Point = [x: number, y: number];

export interface RecognizedLine {
  text: string;
  /** Clockwise from the text's top left. */
  corners: [Point, Point, Point, Point];
}

export interface RecognizedPage {
  width: number;
  height: number;
  lines: RecognizedLine[];
}

export interface TextRecognizer {
  recognizeText(photo: Photo): Promise<RecognizedPage>;
}

export interface LocationAdapter extends PermissionAdapter {
  /** Resolves to null without permission, with location services off, or after a timeout. Never prompts. */
  getPosition(): Promise<Coordinates | null>;
}

export interface NetworkAdapter {
  isOnline(): Promise<boolean>;
  onChange(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type RequestHeaders = Record<string, string>;

/** Durable files, addressed by name: the directory's path can change between app versions. */
export interface FileStorage {
  getUri(fileName: string): string;
  hasFile(fileName: string): Promise<boolean>;
  listFileNames(): Promise<string[]>;
  copyFile(sourceUri: string, fileName: string): Promise<void>;
  /** Rejects on a non-2xx status and leaves no partial file. */
  downloadFile(url: string, fileName: string, headers: RequestHeaders): Promise<void>;
  readText(fileName: string): Promise<string | null>;
  writeText(fileName: string, text: string): Promise<void>;
  /** Does nothing for a missing file. */
  deleteFile(fileName: string): Promise<void>;
  /** Deletes every stored file, temporary photos and the image cache. */
  clearFiles(): Promise<void>;
}

export interface UploadRequest {
  url: string;
  fileUri: string;
  headers: RequestHeaders;
  /** The longest time without progress. */
  timeoutMs: number;
}

export interface Uploader {
  /**
   * Posts the multipart field `file`. Resolves for every HTTP status, with lower-case header names, and
   * rejects on a network failure.
   */
  uploadFile(request: UploadRequest): Promise<{ status: number; headers: RequestHeaders; body: string }>;
}

export interface SecureStorage {
  /** Resolves to null only when the key is absent. A read error rejects. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's database that the app uses. */
export interface SqlDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The tagdrop:// link that a tap opens. */
  url: string;
}

export interface NotificationAdapter extends PermissionAdapter {
  showNotification(notification: LocalNotification): Promise<void>;
  dismissNotifications(): Promise<void>;
  /** The link of the notification whose tap launched the app. */
  getInitialUrl(): Promise<string | null>;
  onOpen(listener: (url: string) => void): Unsubscribe;
}

export interface PushGateway {
  /** Starts delivery for deviceId, replacing any earlier registration. Null when there is no token. */
  register(deviceId: string): Promise<string | null>;
  /** The payload is an Alert as the server sent it; the receiver validates it. */
  onReceive(listener: (payload: unknown) => void): Unsubscribe;
}

/** The connection that carries feed events, and on the phone also the PushGateway's alerts. */
export interface LiveConnection {
  connect(deviceId: string): void;
  disconnect(): void;
  /** Remembered across reconnects. */
  viewWarehouse(warehouseId: string): void;
  onConnect(listener: () => void): Unsubscribe;
  onAlert(listener: (payload: unknown) => void): Unsubscribe;
  onFeedChange(listener: (event: { warehouseId: string; dealId: string }) => void): Unsubscribe;
}

/** Schedules the task that index.ts defines. */
export interface BackgroundTaskAdapter {
  registerTask(): Promise<void>;
  unregisterTask(): Promise<void>;
}

export interface SharingAdapter {
  shareText(message: string): Promise<void>;
  sharePhoto(photoUrl: string, dialogTitle: string): Promise<void>;
}

export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapMarker extends Coordinates {
  /** Must change whenever `content` does: the native map draws the content once. */
  key: string;
  accessibilityLabel: string;
  content: ReactElement;
  onPress(): void;
}

export interface MapHandle {
  moveToRegion(region: MapRegion): void;
}

export interface MapViewProps {
  ref: Ref<MapHandle>;
  initialRegion: MapRegion;
  markers: MapMarker[];
  userPosition: Coordinates | null;
  onRegionChange(region: MapRegion): void;
  onPress(): void;
}

/** Everything that differs between a phone, the browser preview and a test. The entry point supplies it. */
export interface PlatformAdapters {
  /** Without a trailing slash. */
  apiUrl: string;
  backgroundTask: BackgroundTaskAdapter;
  camera: CameraAdapter;
  files: FileStorage;
  liveConnection: LiveConnection;
  location: LocationAdapter;
  /** Fills its parent. Null when the build has no map, such as on Android without a Google Maps key. */
  MapView: ComponentType<MapViewProps> | null;
  network: NetworkAdapter;
  notifications: NotificationAdapter;
  pushGateway: PushGateway;
  secureStorage: SecureStorage;
  sharing: SharingAdapter;
  textRecognizer: TextRecognizer;
  uploader: Uploader;
  openDatabase(): Promise<SqlDatabase>;
  openSystemSettings(): Promise<void>;
}
