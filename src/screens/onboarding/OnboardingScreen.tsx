import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';

export function OnboardingScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader title="Onboarding" />
    </Screen>
  );
}
