import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function ScanScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Scan" />
    </Screen>
  );
}
