import type { ReactElement } from 'react';

import type { Warehouse } from '@/api/generated';

import { Sheet } from './Sheet';
import { WarehouseFinder } from './WarehouseFinder';

interface WarehousePickerSheetProps {
  title: string;
  selectedId?: string | null;
  /** Called after onClose. */
  onSelect(warehouse: Warehouse): void;
  onClose(): void;
}

export function WarehousePickerSheet({
  title,
  selectedId,
  onSelect,
  onClose,
}: WarehousePickerSheetProps): ReactElement {
  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <WarehouseFinder
        selectedId={selectedId}
        onSelect={(warehouse) => {
          onClose();
          onSelect(warehouse);
        }}
      />
    </Sheet>
  );
}
