import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ChoiceRow';
import { useOutboxEntries } from '@/services/outbox';

export function OutboxRow(): ReactElement {
  const { t } = useTranslation(['settings', 'outbox']);
  const navigation = useNavigation();
  const entries = useOutboxEntries();
  const rejectedCount = entries.filter((entry) => entry.rejection !== null).length;
  return (
    <ChoiceRow
      icon={entries.length > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'}
      title={t('outbox:title')}
      subtitle={t('data.pending', { count: entries.length })}
      problem={rejectedCount > 0 ? t('data.rejected', { count: rejectedCount }) : undefined}
      onPress={() => navigation.navigate('Outbox')}
    />
  );
}
