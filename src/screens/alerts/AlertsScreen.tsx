import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

export function AlertsScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Alerts" />
    </Screen>
  );
}
