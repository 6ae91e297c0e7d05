import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { StackHeader } from '@/components/StackHeader';
import { useSaveAction } from '@/components/useSaveAction';
import type { StackScreenProps } from '@/navigation/routes';
import { useOutboxActions, useOutboxEntries } from '@/services/outbox';

import { EntryCard } from './EntryCard';

export function OutboxScreen({ navigation }: StackScreenProps<'Outbox'>): ReactElement {
  const { t } = useTranslation('outbox');
  const entries = useOutboxEntries();
  const { sendPendingEntries } = useOutboxActions();
  const runSave = useSaveAction();
  const [isSending, setIsSending] = useState(false);
  const rejectedEntries = entries.filter((entry) => entry.rejection !== null);
  const pendingEntries = entries.filter((entry) => entry.rejection === null);

  async function sendEntries(): Promise<void> {
    setIsSending(true);
    await runSave(sendPendingEntries());
    setIsSending(false);
  }

  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScrollBody
        footer={
          pendingEntries.length > 0 && (
            <Button
              label={t('sendNow')}
              icon="cloud-upload-outline"
              isBusy={isSending}
              onPress={sendEntries}
            />
          )
        }
      >
        {entries.length === 0 && (
          <EmptyState icon="cloud-done-outline" title={t('empty.title')} message={t('empty.message')}>
            <Button label={t('empty.action')} onPress={() => navigation.goBack()} />
          </EmptyState>
        )}
        {rejectedEntries.map((entry) => (
          <EntryCard key={entry.id} entry={entry} />
        ))}
        {pendingEntries.length > 0 && <AppText color="textSecondary">{t('intro')}</AppText>}
        {pendingEntries.map((entry) => (
          <EntryCard key={entry.id} entry={entry} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
