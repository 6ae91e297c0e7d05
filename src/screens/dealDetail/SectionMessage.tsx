import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import type { Resource } from '@/services/resource';
import { spacing } from '@/theme';

interface SectionMessageProps {
  message: string;
  /** Adds a Retry button that refetches it. */
  failedResource?: Resource<unknown>;
}

/** Replaces the content of a section that is empty or failed to load. */
export function SectionMessage({ message, failedResource }: SectionMessageProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      {failedResource && (
        <Button
          label={t('retry')}
          variant="secondary"
          isCompact
          isBusy={failedResource.isRefreshing}
          onPress={failedResource.refetch}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1 },
});
