import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

export function DealDetailScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="DealDetail" />
    </Screen>
  );
}
