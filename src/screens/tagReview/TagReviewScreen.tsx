import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

export function TagReviewScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="TagReview" />
    </Screen>
  );
}
