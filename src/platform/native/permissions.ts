import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '../types';

/** iOS prompts once. Android prompts again after a first denial, and reports that in `canAskAgain`. */
export function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === 'granted') return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
}
