import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/Button';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Icon } from '@/components/Icon';
import { PhotoView } from '@/components/PhotoView';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import type { Scanner } from './useScanner';

/** The photos of a long receipt so far, each removable, and the way to finish early. */
export function CapturedPhotos({ scanner }: { scanner: Scanner }): ReactElement {
  const { t } = useTranslation('scan');
  const styles = useStyles();
  const { photos, lineCount } = scanner.receipt;
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  return (
    <View style={styles.row}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.photos}>
        {photos.map(({ uri }, index) => (
          <Touchable
            key={uri}
            aria-label={t('removePhoto', { number: index + 1 })}
            onPress={() => setSelectedIndex(index)}
          >
            <PhotoView uri={uri} style={styles.photo}>
              <View style={styles.removeMark}>
                <Icon name="close" size={14} color="onMedia" />
              </View>
            </PhotoView>
          </Touchable>
        ))}
      </ScrollView>
      <Button
        label={t('review', { count: lineCount })}
        isCompact
        disabled={scanner.isReading}
        onPress={scanner.openReceiptReview}
        style={styles.review}
      />
      {selectedIndex !== null && (
        <ConfirmSheet
          title={t('photoRemoval.title')}
          message={t('photoRemoval.message', { count: photos.length })}
          confirmLabel={t('photoRemoval.confirm')}
          isDestructive
          onConfirm={() => scanner.removePhoto(selectedIndex)}
          onClose={() => setSelectedIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  photos: { gap: spacing.sm },
  photo: {
    width: sizes.touchTarget + 2,
    height: sizes.touchTarget + 2,
    borderRadius: radii.badge,
    borderWidth: 2,
    borderColor: colors.onMedia,
  },
  removeMark: {
    position: 'absolute',
    top: 1,
    right: 1,
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.media,
  },
  review: { maxWidth: '60%' },
}));
