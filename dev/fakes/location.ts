import type { LocationAdapter } from '@/platform/types';

import { createFakePermission } from './permissions';
import { readSettings } from './settings';

const permission = createFakePermission('location');

export const fakeLocation: LocationAdapter = {
  ...permission,
  async getPosition() {
    return (await permission.getPermission()) === 'granted' ? readSettings().position : null;
  },
};
