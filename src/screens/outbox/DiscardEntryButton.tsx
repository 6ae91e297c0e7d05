import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardEntrySheet } from '@/components/DiscardEntrySheet';
import { IconButton } from '@/components/IconButton';

/** For a pending entry, which the screen's "Send now" retries. */
export function DiscardEntryButton({ entryId }: { entryId: string }): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-outline"
        variant="plain"
        label={t('discard')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DiscardEntrySheet entryId={entryId} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
