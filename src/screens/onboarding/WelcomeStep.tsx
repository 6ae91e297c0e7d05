import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { spacing } from '@/theme';

import { TagArtwork } from './TagArtwork';

const MIN_ARTWORK_SCREEN_HEIGHT = 760;

const BENEFITS = [
  { name: 'feed', icon: 'pricetags-outline' },
  { name: 'watch', icon: 'eye-outline' },
  { name: 'refund', icon: 'cash-outline' },
] as const;

interface WelcomeStepProps {
  onUseLocation(): void;
  onSearch(): void;
}

export function WelcomeStep({ onUseLocation, onSearch }: WelcomeStepProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isTall = height / fontScale >= MIN_ARTWORK_SCREEN_HEIGHT;
  return (
    <Screen>
      <View style={[styles.brand, { paddingTop: insets.top + spacing.md }]}>
        <IconTile name="pricetag" tone="solid" />
        <AppText variant="titleLarge">{t('common:appName')}</AppText>
      </View>
      <ScrollBody
        contentContainerStyle={styles.content}
        footer={
          <>
            <AppText variant="caption" color="textSecondary" style={styles.reason}>
              {t('locationReason')}
            </AppText>
            <Button label={t('useLocation')} icon="navigate" onPress={onUseLocation} />
            <Button label={t('search')} variant="text" isCompact onPress={onSearch} />
          </>
        }
      >
        {isTall && <TagArtwork />}
        <AppText role="heading" variant={isTall ? 'display' : 'titleLarge'}>
          {t('headline')}
        </AppText>
        <View>
          {BENEFITS.map(({ name, icon }) => (
            <ListRow
              key={name}
              title={t(`benefits.${name}.title`)}
              subtitle={t(`benefits.${name}.message`)}
              leading={<IconTile name={icon} />}
            />
          ))}
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { paddingHorizontal: spacing.lg, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: { justifyContent: 'center', gap: spacing.sm },
  reason: { textAlign: 'center' },
});
