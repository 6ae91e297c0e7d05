import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

export function ReceiptReviewScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="ReceiptReview" />
    </Screen>
  );
}
