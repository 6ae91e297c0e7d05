import type { ReactElement } from 'react';

import { SkeletonRows } from '@/components/Skeleton';

export function ShoppingSegment(): ReactElement {
  return <SkeletonRows />;
}
