import { useState, type ReactElement } from 'react';

import { usePermission } from '@/services/permissions';

import { WarehouseStep } from './WarehouseStep';
import { WelcomeStep } from './WelcomeStep';

export function OnboardingScreen(): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const { requestPermission } = usePermission('location');

  // The next step works with either answer.
  function continueWithLocation(): void {
    void requestPermission().finally(() => setIsChoosing(true));
  }

  return isChoosing ? (
    <WarehouseStep />
  ) : (
    <WelcomeStep onUseLocation={continueWithLocation} onSearch={() => setIsChoosing(true)} />
  );
}
