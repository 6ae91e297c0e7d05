import { useState, type ReactElement } from 'react';

import { usePermission } from '@/services/permissions';

import { WarehouseStep } from './WarehouseStep';
import { WelcomeStep } from './WelcomeStep';

export function OnboardingScreen(): ReactElement {
  const [isChoosingWarehouse, setIsChoosingWarehouse] = useState(false);
  const { requestPermission } = usePermission('location');

  // The next step works with either answer.
  function continueWithLocation(): void {
    void requestPermission().finally(() => setIsChoosingWarehouse(true));
  }

  return isChoosingWarehouse ? (
    <WarehouseStep onBack={() => setIsChoosingWarehouse(false)} />
  ) : (
    <WelcomeStep onUseLocation={continueWithLocation} onSearch={() => setIsChoosingWarehouse(true)} />
  );
}
