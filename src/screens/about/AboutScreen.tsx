import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

export function AboutScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="About" />
    </Screen>
  );
}
