import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

export function OutboxScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Outbox" />
    </Screen>
  );
}
