import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ChipRow } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { PhotoView } from '@/components/PhotoView';
import { Touchable } from '@/components/Touchable';
import { createThemedStyles, radii, spacing } from '@/theme';

interface PhotoStripProps {
  photoUris: string[];
  onAddPhoto?: () => void;
}

export function PhotoStrip({ photoUris, onAddPhoto }: PhotoStripProps): ReactElement {
  const { t } = useTranslation('receiptReview');
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <ChipRow>
      {photoUris.map((uri, index) => {
        const description = t('photo', { number: index + 1 });
        return (
          <Touchable
            key={uri}
            aria-label={description}
            onPress={() => navigation.navigate('PhotoViewer', { uri, description })}
          >
            <PhotoView uri={uri} style={styles.photo} />
          </Touchable>
        );
      })}
      {onAddPhoto && (
        <Touchable onPress={onAddPhoto} style={styles.addPhoto}>
          <Icon name="camera-outline" color="accent" />
          <AppText variant="bodyStrong" color="accent">
            {t('addPhoto')}
          </AppText>
        </Touchable>
      )}
    </ChipRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { width: 64, height: 64, borderWidth: 1, borderColor: colors.border },
  addPhoto: {
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.image,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
  },
}));
