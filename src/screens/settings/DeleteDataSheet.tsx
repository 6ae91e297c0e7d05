import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { spacing } from '@/theme';

const REMOVED_DATA = ['lists', 'receipts', 'alerts', 'unsent'] as const;

export type DeletionFailure = 'connection' | 'server' | 'storage';

interface DeleteDataSheetProps {
  isDeleting: boolean;
  failure: DeletionFailure | null;
  onConfirm(): void;
  onClose(): void;
}

export function DeleteDataSheet({
  isDeleting,
  failure,
  onConfirm,
  onClose,
}: DeleteDataSheetProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Sheet title={t('deletion.title')} onClose={onClose}>
      {failure ? (
        <Notice
          icon="alert-circle"
          tone="warning"
          title={t('deletion.failureTitle')}
          message={t(`deletion.failures.${failure}`)}
        />
      ) : (
        <Consequences />
      )}
      <Button
        label={t(isDeleting ? 'deletion.busy' : 'deletion.confirm')}
        variant="danger"
        isBusy={isDeleting}
        onPress={onConfirm}
      />
      <Button label={t('common:cancel')} variant="secondary" disabled={isDeleting} onPress={onClose} />
    </Sheet>
  );
}

function Consequences(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="bodyStrong">
        {t('removedTitle')}
      </AppText>
      {REMOVED_DATA.map((name) => (
        <View key={name} style={styles.line}>
          <Icon name="close-circle" color="danger" />
          <AppText style={styles.text}>{t(`removed.${name}`)}</AppText>
        </View>
      ))}
      <Divider />
      <AppText role="heading" variant="bodyStrong">
        {t('keptTitle')}
      </AppText>
      <View style={styles.line}>
        <Icon name="checkmark-circle" color="accent" />
        <AppText style={styles.text}>{t('kept')}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  line: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
