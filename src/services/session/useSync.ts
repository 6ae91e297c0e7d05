import { useEffect } from 'react';

import { useSession } from './SessionProvider';

/** Keeps the session in sync with the server while the calling component is mounted. */
export function useSync(): void {
  const { sync } = useSession();
  useEffect(() => {
    sync.start();
    return () => void sync.stop();
  }, [sync]);
}
