import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { StackHeader } from './StackHeader';

/** Replaces a form whose outbox entry or draft no longer exists. */
export function MissingEntryView({ title }: { title: string }): ReactElement {
  const { t } = useTranslation(['scan', 'common']);
  const navigation = useNavigation();
  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollBody>
        <EmptyState icon="checkmark" title={t('rejection.goneTitle')} message={t('rejection.goneMessage')}>
          <Button label={t('common:done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
