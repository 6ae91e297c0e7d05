import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconButton } from '@/components/IconButton';
import { useToast } from '@/components/Toast';
import { useSaveAction } from '@/components/useSaveAction';
import { type DealDetails, useDealActions } from '@/services/deals';

export function ReportButton({ deal }: { deal: DealDetails }): ReactElement {
  const { t } = useTranslation('deal', { keyPrefix: 'report' });
  const { reportDeal } = useDealActions();
  const runSave = useSaveAction();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  if (deal.hasReported) {
    return (
      <IconButton icon="flag" label={t('reported')} onPress={() => showToast({ message: t('thanks') })} />
    );
  }
  return (
    <>
      <IconButton icon="flag-outline" label={t('open')} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('title')}
          message={t('message')}
          confirmLabel={t('confirm')}
          isDestructive
          onConfirm={() => runSave(reportDeal(deal.id), { message: t('thanks') })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
