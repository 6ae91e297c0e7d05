import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import type { FieldErrors } from '@/api/errors';
import { useItem } from '@/services/deals';
import { useHomeWarehouseId } from '@/services/device';
import { usePosition } from '@/services/permissions';
import { useRecentWarehouse } from '@/services/recentWarehouse';
import { sortByDistance, useWarehouses } from '@/services/warehouses';
import { MAX_PRICE_CENTS, parseMoneyInput, type Cents } from '@/utils/money';

import {
  TEXT_FIELD_NAMES,
  validateTag,
  type KnownTagValues,
  type TagValidation,
  type TagValues,
} from './tagValues';

const NEARBY_RADIUS_MILES = 0.5;
const HISTORY_DEBOUNCE_MS = 300;

export interface TagForm extends TagValidation {
  values: TagValues;
  /** The fields that the shopper has changed. Nothing overwrites them. */
  edits: Partial<TagValues>;
  hasTypedText: boolean;
  /** Null while values.price is invalid. */
  price: Cents | null;
  nearbyWarehouseId: string | undefined;
  /** The category before any edit. */
  suggestedCategory: TagValues['category'];
  isWasPriceFromHistory: boolean;
  updateValues(changes: Partial<TagValues>): void;
  /** Undefined once the field has been edited. */
  getServerError(name: keyof TagValues): string | undefined;
}

function useNearbyWarehouseId(): string | undefined {
  const { position } = usePosition();
  const warehouses = useWarehouses().data ?? [];
  const nearest = position ? sortByDistance(warehouses, position)[0] : undefined;
  return nearest && nearest.distanceMiles <= NEARBY_RADIUS_MILES ? nearest.id : undefined;
}

/** Undefined while the lookup lags behind the arguments, so that one item's history never fills another's form. */
function useHistoryValues(
  warehouseId: string,
  itemNumber: string,
  price: Cents | null,
): KnownTagValues | undefined {
  const [debouncedNumber] = useDebounce(itemNumber, HISTORY_DEBOUNCE_MS);
  const [debouncedPrice] = useDebounce(price, HISTORY_DEBOUNCE_MS);
  const { data } = useItem(warehouseId, debouncedNumber, debouncedPrice);
  if (!data || debouncedNumber !== itemNumber) return undefined;
  const wasPrice = price !== null && debouncedPrice === price ? data.wasPrice : null;
  // `other` is also the default of a post with no category, so it suggests nothing.
  const category = data.category === 'other' ? null : data.category;
  return { description: data.description, category, wasPrice };
}

/** Each value is the shopper's edit, else `knownValues`, else the item's history or a default. */
export function useTagForm(knownValues: KnownTagValues, serverErrors: FieldErrors = {}): TagForm {
  const { t } = useTranslation('tagReview');
  const [edits, setEdits] = useState<Partial<TagValues>>({});
  const homeWarehouseId = useHomeWarehouseId();
  const nearbyWarehouseId = useNearbyWarehouseId();
  const { recentWarehouseId } = useRecentWarehouse();

  const explicitValues = { ...knownValues, ...edits };
  const warehouseId =
    explicitValues.warehouseId ?? nearbyWarehouseId ?? recentWarehouseId ?? homeWarehouseId ?? '';
  const typedPrice = parseMoneyInput(explicitValues.price ?? '');
  const price = typedPrice !== null && typedPrice <= MAX_PRICE_CENTS ? typedPrice : null;
  const history = useHistoryValues(warehouseId, explicitValues.itemNumber?.trim() ?? '', price);
  const suggestedCategory = knownValues.category ?? history?.category ?? null;
  const values: TagValues = {
    warehouseId,
    itemNumber: explicitValues.itemNumber ?? '',
    price: explicitValues.price ?? '',
    wasPrice: explicitValues.wasPrice ?? history?.wasPrice ?? '',
    description: explicitValues.description ?? history?.description ?? '',
    category: edits.category ?? suggestedCategory,
    hasAsterisk: explicitValues.hasAsterisk ?? false,
  };

  return {
    ...validateTag(values, t),
    values,
    edits,
    hasTypedText: TEXT_FIELD_NAMES.some((name) => name in edits && edits[name] !== (knownValues[name] ?? '')),
    price,
    nearbyWarehouseId,
    suggestedCategory,
    isWasPriceFromHistory: values.wasPrice !== '' && values.wasPrice !== explicitValues.wasPrice,
    updateValues: (changes) => setEdits((current) => ({ ...current, ...changes })),
    getServerError: (name) => (name in edits ? undefined : serverErrors[name]?.[0]),
  };
}
