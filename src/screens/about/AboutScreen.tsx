import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionTitle } from '@/components/SectionTitle';
import { StackHeader } from '@/components/StackHeader';
import { useToast } from '@/components/Toast';
import { spacing } from '@/theme';

const FACTS = [
  { name: 'account', icon: 'person-outline' },
  { name: 'receipts', icon: 'lock-closed-outline' },
  { name: 'prices', icon: 'people-outline' },
] as const;

const CREDITS = [
  { name: 'warehouses', icon: 'storefront-outline', url: 'https://www.alltheplaces.xyz/' },
  { name: 'zipCodes', icon: 'location-outline', url: 'https://www.geonames.org/' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const showToast = useToast();
  const version = Constants.expoConfig?.version;

  function openLink(url: string): void {
    Linking.openURL(url).catch(() => showToast({ message: t('about.linkFailed') }));
  }

  return (
    <Screen>
      <StackHeader title={t('about.title')} />
      <ScrollBody>
        <View style={styles.identity}>
          <IconTile name="pricetag" tone="solid" size={72} />
          <AppText variant="display" style={styles.name}>
            {t('common:appName')}
          </AppText>
          {version !== undefined && (
            <AppText variant="captionStrong" color="textSecondary">
              {t('about.version', { version })}
            </AppText>
          )}
          <AppText color="textSecondary" style={styles.summary}>
            {t('about.summary')}
          </AppText>
        </View>

        <SectionTitle title={t('about.factsTitle')} />
        <RowGroup>
          {FACTS.map(({ name, icon }) => (
            <ListRow
              key={name}
              title={t(`about.facts.${name}.title`)}
              subtitle={t(`about.facts.${name}.message`)}
              leading={<IconTile name={icon} size={36} />}
            />
          ))}
        </RowGroup>

        <SectionTitle title={t('about.creditsTitle')} />
        <RowGroup>
          {CREDITS.map(({ name, icon, url }) => (
            <ListRow
              key={name}
              role="link"
              title={t(`about.credits.${name}.title`)}
              subtitle={t(`about.credits.${name}.message`)}
              leading={<IconTile name={icon} size={36} />}
              trailing={<Icon name="open-outline" size={18} color="textSecondary" />}
              onPress={() => openLink(url)}
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { paddingTop: spacing.md, alignItems: 'center', gap: spacing.xxs },
  name: { marginTop: spacing.sm },
  summary: { maxWidth: 320, marginTop: spacing.sm, textAlign: 'center' },
});
