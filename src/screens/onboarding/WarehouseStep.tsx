import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Warehouse } from '@/api/generated';
import { AppText, COMPACT_FONT_SCALE } from '@/components/AppText';
import { HeaderBar } from '@/components/HeaderBar';
import { IconTile } from '@/components/IconTile';
import { useNotificationPrompt } from '@/components/NotificationPrompt';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SwitchRow } from '@/components/SwitchRow';
import { WarehouseFinder } from '@/components/WarehouseFinder';
import { useAndroidBack } from '@/components/useAndroidBack';
import { useSaveAction } from '@/components/useSaveAction';
import { useDeviceActions } from '@/services/device';
import { spacing } from '@/theme';

export function WarehouseStep({ onBack }: { onBack(): void }): ReactElement {
  const { t } = useTranslation(['onboarding', 'warehouses']);
  const { setHomeWarehouse, setSubscribed } = useDeviceActions();
  const runSave = useSaveAction();
  const offerNotifications = useNotificationPrompt();
  const [shouldSubscribe, setShouldSubscribe] = useState(false);
  useAndroidBack(onBack);

  async function chooseWarehouse({ id }: Warehouse): Promise<void> {
    if (!(await runSave(setHomeWarehouse(id))) || !shouldSubscribe) return;
    if (await runSave(setSubscribed(id, true))) offerNotifications();
  }

  return (
    <Screen>
      <HeaderBar>
        <IconTile name="pricetag" tone="solid" />
        <View style={styles.titles}>
          <AppText role="heading" variant="title" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('chooseTitle')}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {t('chooseCaption')}
          </AppText>
        </View>
      </HeaderBar>
      <ScrollBody>
        <RowGroup>
          <SwitchRow
            title={t('warehouses:subscribe')}
            value={shouldSubscribe}
            onChange={setShouldSubscribe}
          />
        </RowGroup>
        <WarehouseFinder onSelect={chooseWarehouse} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1, marginLeft: spacing.xxs, paddingVertical: spacing.xxs },
});
