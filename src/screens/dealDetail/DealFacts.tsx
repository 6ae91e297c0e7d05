import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Deal, Warehouse } from '@/api/generated';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { useAgeFormat } from '@/components/useAgeFormat';
import { formatWarehouseAddress } from '@/components/warehouseAddress';

interface DealFactsProps {
  deal: Deal;
  warehouse: Warehouse | undefined;
}

/** Where and when the deal was posted, and what its tag means. */
export function DealFacts({ deal, warehouse }: DealFactsProps): ReactElement {
  const { t } = useTranslation(['deal', 'warehouses']);
  const navigation = useNavigation();
  const formatAge = useAgeFormat();
  return (
    <RowGroup>
      {warehouse && (
        <ListRow
          title={warehouse.name}
          subtitle={formatWarehouseAddress(warehouse)}
          leading={<IconTile name="storefront-outline" />}
        />
      )}
      <ListRow
        title={t(deal.isOwnedByDevice ? 'postedByYou' : 'posted', { age: formatAge(deal.postedAt) })}
        leading={<IconTile name="time-outline" />}
      />
      {deal.hasAsterisk && (
        <ListRow
          title={t('asterisk.title')}
          subtitle={t('asterisk.message')}
          leading={<IconTile name="medical" tone="warning" />}
          onPress={() => navigation.navigate('TagGuide')}
        />
      )}
    </RowGroup>
  );
}
