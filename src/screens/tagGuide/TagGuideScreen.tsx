import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

export function TagGuideScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="TagGuide" />
    </Screen>
  );
}
