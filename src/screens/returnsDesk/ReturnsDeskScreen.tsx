import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

export function ReturnsDeskScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="ReturnsDesk" />
    </Screen>
  );
}
