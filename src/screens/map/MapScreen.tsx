import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';

export function MapScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Map" />
    </Screen>
  );
}
