import type { ReactElement } from 'react';

import { SkeletonRows } from '@/components/Skeleton';

export function ReceiptsSegment(): ReactElement {
  return <SkeletonRows />;
}
