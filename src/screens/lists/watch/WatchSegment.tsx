import type { ReactElement } from 'react';

import { SkeletonRows } from '@/components/Skeleton';

export function WatchSegment(): ReactElement {
  return <SkeletonRows />;
}
