import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useAgeFormat } from '@/components/useAgeFormat';
import type { DealDetails } from '@/services/deals';
import type { Synced } from '@/services/outbox';

import { getDealState } from './dealState';

/** Explains why a deal is not in the feed. Renders nothing for an active deal. */
export function DealStateNotice({ deal }: { deal: Synced<DealDetails> }): ReactElement | null {
  const { t } = useTranslation('deal');
  const navigation = useNavigation();
  const formatAge = useAgeFormat();
  const state = getDealState(deal);
  if (state === 'active') return null;

  const text = {
    title: t(`${state}.title`),
    message: t(`${state}.message`, { age: formatAge(deal.lastConfirmedAt) }),
  };
  switch (state) {
    case 'pending':
      return <Notice icon="cloud-upload-outline" tone="warning" {...text} />;
    case 'superseded':
      return <Notice icon="swap-vertical" tone="accent" {...text} />;
    case 'soldOut':
      return (
        <Notice icon="bag-remove-outline" tone="warning" {...text}>
          <Button
            label={t('soldOut.action')}
            variant="secondary"
            isCompact
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Scan', params: { mode: 'tag' } }, { pop: true })
            }
          />
        </Notice>
      );
    case 'rejected':
      return <Notice icon="alert-circle" tone="danger" {...text} />;
  }
}
