import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

export function ReceiptDetailScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="ReceiptDetail" />
    </Screen>
  );
}
