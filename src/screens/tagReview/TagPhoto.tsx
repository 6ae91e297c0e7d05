import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { PhotoView } from '@/components/PhotoView';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/theme';

export function TagPhoto({ uri, canRetake }: { uri: string; canRetake: boolean }): ReactElement {
  const { t } = useTranslation('tagReview');
  const navigation = useNavigation();
  return (
    <View>
      <Touchable
        aria-label={t('photo')}
        onPress={() => navigation.navigate('PhotoViewer', { uri, description: t('photo') })}
      >
        <PhotoView uri={uri} style={styles.photo} />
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

const styles = StyleSheet.create({
  photo: { aspectRatio: 1.8, borderRadius: radii.card },
  retake: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
