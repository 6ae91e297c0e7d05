import type { PermissionAdapter, PermissionStatus } from '@/platform/types';

import { type PermissionName, permissionStatusSchema, readSettings } from './settings';

export function createFakePermission(name: PermissionName): PermissionAdapter {
  const storageKey = `tagdrop.permission.${name}`;

  async function getPermission(): Promise<PermissionStatus> {
    const storedStatus = permissionStatusSchema.parse(localStorage.getItem(storageKey) ?? 'undetermined');
    const presetStatus = readSettings().permissions[name] ?? 'undetermined';
    return presetStatus === 'undetermined' ? storedStatus : presetStatus;
  }

  return {
    getPermission,
    async requestPermission() {
      localStorage.setItem(storageKey, readSettings().promptResults[name] ?? 'granted');
      return getPermission();
    },
  };
}
