import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

export function PhotoViewerScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="PhotoViewer" />
    </Screen>
  );
}
