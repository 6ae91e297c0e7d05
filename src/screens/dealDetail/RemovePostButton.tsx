import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { useSaveAction } from '@/components/useSaveAction';
import { useDealActions } from '@/services/deals';

export function RemovePostButton({ dealId }: { dealId: string }): ReactElement {
  const { t } = useTranslation('deal', { keyPrefix: 'remove' });
  const navigation = useNavigation();
  const { deleteDeal } = useDealActions();
  const runSave = useSaveAction();
  const [isConfirming, setIsConfirming] = useState(false);

  async function removePost(): Promise<void> {
    if (await runSave(deleteDeal(dealId), { message: t('done') })) navigation.goBack();
  }

  return (
    <>
      <Button label={t('open')} icon="trash-outline" variant="danger" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={t('title')}
          message={t('message')}
          confirmLabel={t('confirm')}
          isDestructive
          onConfirm={removePost}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
