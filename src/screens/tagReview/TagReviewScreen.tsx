import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingEntryView } from '@/components/MissingEntryView';
import { RejectionNotice } from '@/components/RejectionNotice';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StackHeader } from '@/components/StackHeader';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import type { StackScreenProps } from '@/navigation/routes';
import { useRecentWarehouse } from '@/services/recentWarehouse';

import { PriceNotices } from './PriceNotices';
import { TagActions, type TagDestination } from './TagActions';
import { PriceFields, TagTextField } from './TagFields';
import { TagOptions } from './TagOptions';
import { TagPhoto } from './TagPhoto';
import { useTagSource, type TagSource } from './tagSource';
import { TEXT_FIELD_NAMES } from './tagValues';
import { useTagForm } from './useTagForm';

const INLINE_ERROR_FIELDS: string[] = [...TEXT_FIELD_NAMES, 'warehouseId'];

export function TagReviewScreen({ route }: StackScreenProps<'TagReview'>): ReactElement {
  const { t } = useTranslation('tagReview');
  const source = useTagSource(route.params);
  return source ? <TagReview source={source} /> : <MissingEntryView title={t('title')} />;
}

function TagReview({ source }: { source: TagSource }): ReactElement {
  const { t } = useTranslation('tagReview');
  const navigation = useNavigation<StackScreenProps<'TagReview'>['navigation']>();
  const { rejection } = source;
  const form = useTagForm(source.values, rejection?.fieldErrors);
  const { setRecentWarehouse } = useRecentWarehouse();
  const { discardSheet, allowLeaving } = useLeaveGuard(form.hasTypedText);

  function openDestination(destination: TagDestination): void {
    setRecentWarehouse(form.values.warehouseId);
    allowLeaving();
    if (destination === 'camera') navigation.popTo('Tabs', { screen: 'Scan', params: { mode: 'tag' } });
    else if (destination === 'feed') navigation.popTo('Tabs', { screen: 'Feed' });
    else navigation.popTo('Tabs', { screen: 'Lists', params: { segment: 'watch' } });
  }

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScrollBody footer={<TagActions form={form} source={source} onSaved={openDestination} />}>
        {rejection && (
          <RejectionNotice
            rejection={rejection}
            hasInlineErrors={INLINE_ERROR_FIELDS.some((name) => name in rejection.fieldErrors)}
          />
        )}
        <TagPhoto uri={source.photoUri} canRetake={!rejection} />
        <PriceFields form={form} />
        <PriceNotices form={form} source={source} />
        <TagTextField form={form} name="itemNumber" inputMode="numeric" />
        <TagTextField form={form} name="description" autoCapitalize="sentences" />
        <TagOptions form={form} />
      </ScrollBody>
      {discardSheet}
    </Screen>
  );
}
