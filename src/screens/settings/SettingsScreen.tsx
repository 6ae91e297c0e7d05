import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ChoiceRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionTitle } from '@/components/SectionTitle';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StackHeader } from '@/components/StackHeader';
import type { StackScreenProps } from '@/navigation/routes';
import { useThemePreference, type ThemePreference } from '@/services/preferences';

import { DeleteDataRow } from './DeleteDataRow';
import { HomeWarehouseCard } from './HomeWarehouseCard';
import { NotificationsCard } from './NotificationsCard';
import { OutboxRow } from './OutboxRow';
import { SubscriptionsCard } from './SubscriptionsCard';

const THEME_PREFERENCES: ThemePreference[] = ['system', 'light', 'dark'];

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation('settings');
  const { themePreference, setThemePreference } = useThemePreference();
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScrollBody>
        <SectionTitle title={t('home.title')} />
        <HomeWarehouseCard />

        <SectionTitle title={t('subscriptions.title')} />
        <SubscriptionsCard />

        <SectionTitle title={t('notifications.title')} />
        <NotificationsCard />

        <SectionTitle title={t('theme.title')} />
        <SegmentedControl
          label={t('theme.title')}
          options={THEME_PREFERENCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
          value={themePreference}
          onChange={setThemePreference}
        />

        <SectionTitle title={t('help.title')} />
        <RowGroup>
          <ChoiceRow
            icon="pricetag-outline"
            title={t('tagGuide.title')}
            subtitle={t('help.tagGuideHint')}
            onPress={() => navigation.navigate('TagGuide')}
          />
          <ChoiceRow
            icon="information-circle-outline"
            title={t('about.title')}
            subtitle={t('help.aboutHint')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>

        <SectionTitle title={t('data.title')} />
        <RowGroup>
          <OutboxRow />
          <DeleteDataRow />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
