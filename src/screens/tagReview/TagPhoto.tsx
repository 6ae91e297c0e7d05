import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { PhotoView } from '@/components/PhotoView';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/theme';

/** Of the window's height. It leaves room for the asterisk switch without scrolling on most phones. */
const HEIGHT_RATIO = 0.19;

export function TagPhoto({ uri, canRetake }: { uri: string; canRetake: boolean }): ReactElement {
  const { t } = useTranslation('tagReview');
  const navigation = useNavigation();
  const height = Math.round(useWindowDimensions().height * HEIGHT_RATIO);
  return (
    <View>
      <Touchable
        aria-label={t('photo')}
        onPress={() => navigation.navigate('PhotoViewer', { uri, description: t('photo') })}
      >
        <PhotoView uri={uri} style={{ height, borderRadius: radii.card }} />
      </Touchable>
      {canRetake && (
        <Button
          label={t('retake')}
          icon="camera-outline"
          variant="secondary"
          isCompact
          onPress={() => navigation.goBack()}
          style={styles.retake}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ retake: { position: 'absolute', top: spacing.sm, right: spacing.sm } });
