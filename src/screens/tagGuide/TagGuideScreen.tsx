import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { ScrollBody } from '@/components/ScrollBody';
import { SectionTitle } from '@/components/SectionTitle';
import { StackHeader } from '@/components/StackHeader';
import { TONE_COLORS, type Tone } from '@/components/tones';
import type { StackScreenProps } from '@/navigation/routes';
import { radii, useTheme } from '@/theme';

import { TagDiagram } from './TagDiagram';

const TAG_CODES = [
  { name: 'clearance', ending: '.97', tone: 'solid' },
  { name: 'lastUnits', ending: '.00', tone: 'solid' },
  { name: 'asterisk', ending: null, tone: 'warning' },
  { name: 'regular', ending: '.99', tone: 'neutral' },
] as const;

export function TagGuideScreen({ navigation }: StackScreenProps<'TagGuide'>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'tagGuide' });
  const openScanner = (): void =>
    navigation.navigate('Tabs', { screen: 'Scan', params: { mode: 'tag' } }, { pop: true });
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <ScrollBody>
        <TagDiagram />
        <SectionTitle title={t('codesTitle')} />
        <RowGroup>
          {TAG_CODES.map(({ name, ending, tone }) => (
            <ListRow
              key={name}
              title={t(`codes.${name}.title`)}
              subtitle={t(`codes.${name}.message`)}
              leading={<CodeTile ending={ending} tone={tone} />}
            />
          ))}
        </RowGroup>
        <AppText variant="caption" color="textSecondary">
          {t('caveat')}
        </AppText>
        <Button label={t('scan')} icon="scan" onPress={openScanner} />
      </ScrollBody>
    </Screen>
  );
}

/** A null `ending` draws the asterisk. */
function CodeTile({ ending, tone }: { ending: string | null; tone: Tone }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'tagGuide' });
  const { colors } = useTheme();
  const { background, foreground } = TONE_COLORS[tone];
  return (
    <View
      accessible
      role="img"
      aria-label={ending === null ? t('asteriskLabel') : t('endingLabel', { ending })}
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      {ending === null ? (
        <Icon name="medical" color={foreground} />
      ) : (
        <AppText variant="price" color={foreground} allowFontScaling={false}>
          {ending}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 56, height: 48, borderRadius: radii.chip, alignItems: 'center', justifyContent: 'center' },
});
