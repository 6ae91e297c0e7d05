import { useQuery } from '@tanstack/react-query';

import type { PermissionStatus } from '@/platform/types';
import type { Coordinates } from '@/utils/distance';

import { useSession } from './session/SessionProvider';

export type PermissionName = 'camera' | 'location' | 'notifications';

export interface Permission {
  /** Undefined until it has been read. Sync reads it again whenever the app returns to the foreground. */
  status: PermissionStatus | undefined;
  /** Shows the system prompt, unless the status is `granted` or `blocked`. */
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export function usePermission(name: PermissionName): Permission {
  const { platform, queryClient } = useSession();
  const queryKey = ['permission', name];
  const query = useQuery({ queryKey, queryFn: () => platform[name].getPermission(), staleTime: 0 });
  return {
    status: query.data ?? (query.isError ? 'undetermined' : undefined),
    async requestPermission() {
      const status = await platform[name].requestPermission();
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, status);
      return status;
    },
    openSettings: () => platform.openSystemSettings(),
  };
}

export interface Position {
  /** Null without location permission, while locating, and when no position could be determined. */
  position: Coordinates | null;
  isLocating: boolean;
  refetchPosition(): Promise<Coordinates | null>;
}

/** Never prompts. It locates the device as soon as `usePermission('location')` is granted. */
export function usePosition(): Position {
  const { location } = useSession().platform;
  const { status } = usePermission('location');
  const isGranted = status === 'granted';
  const query = useQuery({
    queryKey: ['position'],
    queryFn: () => location.getPosition(),
    enabled: isGranted,
  });
  return {
    position: isGranted ? (query.data ?? null) : null,
    isLocating: status === undefined || (isGranted && query.isPending),
    refetchPosition: async () => (await query.refetch()).data ?? null,
  };
}
