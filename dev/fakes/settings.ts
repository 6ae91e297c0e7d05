import { z } from 'zod';

const SETTINGS_KEY = 'tagdrop.dev';
const SEATTLE = { lat: 47.6062, lng: -122.3321 };

export const permissionStatusSchema = z.enum(['undetermined', 'granted', 'denied', 'blocked']);
const permissionNameSchema = z.enum(['camera', 'location', 'notifications']);
const permissionsSchema = z.partialRecord(permissionNameSchema, permissionStatusSchema).default({});

const settingsSchema = z.strictObject({
  apiUrl: z.string().default(process.env.EXPO_PUBLIC_API_URL || 'http://localhost:8000'),
  /** Stored as the device id when the browser has none yet. */
  deviceId: z.string().optional(),
  /** Fixed statuses: a request does not change them. */
  permissions: permissionsSchema,
  /** The result of requesting an undetermined permission; `granted` when absent. */
  promptResults: permissionsSchema,
  /** Null simulates location services that are off. */
  position: z.object({ lat: z.number(), lng: z.number() }).nullable().default(SEATTLE),
  safeAreaInsets: z.object({ top: z.number(), bottom: z.number() }).optional(),
  /** The name of the sample photo that the camera starts with. */
  samplePhoto: z.string().optional(),
  /** Simulates a launch by a tap on a notification with this link. */
  notificationUrl: z.string().nullable().default(null),
  hasCameraError: z.boolean().default(false),
  hasMap: z.boolean().default(true),
  /** The device switch and notification banners. */
  showControls: z.boolean().default(true),
  showPhotoChooser: z.boolean().default(true),
});

export type PermissionName = z.infer<typeof permissionNameSchema>;
export type PreviewSettings = z.input<typeof settingsSchema>;

/** Reads localStorage on every call, so that a test can change a setting while the app runs. */
export function readSettings(): z.output<typeof settingsSchema> {
  return settingsSchema.parse(JSON.parse(localStorage.getItem(SETTINGS_KEY) ?? '{}'));
}
