import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import type { Warehouse } from '@/api/generated';
import { usePermission, usePosition } from '@/services/permissions';
import { sortByDistance, useHomeWarehouse, useWarehouses, useWarehouseSearch } from '@/services/warehouses';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadFailure } from './LoadFailure';
import { NoWarehouses } from './NoWarehouses';
import { RowGroup } from './RowGroup';
import { SearchField } from './SearchField';
import { SectionTitle } from './SectionTitle';
import { SkeletonRows } from './Skeleton';
import { WarehouseRow } from './WarehouseRow';

const SEARCH_DEBOUNCE_MS = 250;
const MAX_ROW_COUNT = 12;

interface WarehouseFinderProps {
  selectedId?: string | null;
  onSelect(warehouse: Warehouse): void;
}

/** A search field over the nearest warehouses. Its parent must scroll. */
export function WarehouseFinder({ selectedId, onSelect }: WarehouseFinderProps): ReactElement {
  const { t } = useTranslation('warehouses');
  const [text, setText] = useState('');
  const [query] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  const matches = useWarehouseSearch(query);
  const warehouses = useWarehouses();
  const homeWarehouse = useHomeWarehouse();
  const { position, isLocating } = usePosition();
  const origin = position ?? homeWarehouse;

  function renderRows(rows: Warehouse[]): ReactNode {
    return (
      <RowGroup>
        {rows.slice(0, MAX_ROW_COUNT).map((warehouse) => (
          <WarehouseRow
            key={warehouse.id}
            warehouse={warehouse}
            isSelected={warehouse.id === selectedId}
            onPress={() => onSelect(warehouse)}
          />
        ))}
      </RowGroup>
    );
  }

  function renderResults(): ReactNode {
    const resource = query === '' ? warehouses : matches;
    if (resource.status === 'loading') return <SkeletonRows />;
    if (resource.status !== 'ready') return <LoadFailure resource={resource} offlineMessage={t('offline')} />;
    if (warehouses.data?.length === 0) return <NoWarehouses resource={warehouses} />;
    if (query !== '') {
      if (resource.data.length > 0) return renderRows(resource.data);
      return (
        <EmptyState icon="search" title={t('noMatch.title', { query })} message={t('noMatch.message')} />
      );
    }
    if (!origin) return isLocating ? <SkeletonRows /> : <LocationUnavailable />;
    return (
      <>
        <SectionTitle title={position ? t('nearYou') : t('nearHome', { name: homeWarehouse?.name })} />
        {renderRows(sortByDistance(resource.data, origin))}
      </>
    );
  }

  return (
    <>
      <SearchField
        label={t('searchLabel')}
        placeholder={t('searchLabel')}
        value={text}
        onChangeText={setText}
      />
      {renderResults()}
    </>
  );
}

function LocationUnavailable(): ReactElement {
  const { t } = useTranslation(['warehouses', 'common']);
  const { status, requestPermission, openSettings } = usePermission('location');
  const { refetchPosition } = usePosition();

  if (status === 'granted') {
    return (
      <EmptyState
        icon="location-outline"
        title={t('location.unavailableTitle')}
        message={t('location.unavailable')}
      >
        <Button label={t('common:retry')} variant="secondary" onPress={refetchPosition} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="location-outline" title={t('location.offTitle')} message={t('location.off')}>
      {status === 'undetermined' ? (
        <Button label={t('location.allow')} variant="secondary" onPress={requestPermission} />
      ) : (
        <Button label={t('common:openSettings')} variant="secondary" onPress={openSettings} />
      )}
    </EmptyState>
  );
}
