import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useReceiptPhotoSource } from '@/services/media';
import { createThemedStyles, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { PhotoView } from './PhotoView';
import { Touchable } from './Touchable';

interface ReceiptPhotoButtonProps {
  /** Of a receipt photo or of claim evidence, as the API gives it. */
  url: string;
  description: string;
  style: StyleProp<ViewStyle>;
  /** Called before the viewer opens, so that an enclosing sheet can close. */
  onOpen?: () => void;
}

/** Shows the copy kept for offline use when there is one, and opens it in the photo viewer. */
export function ReceiptPhotoButton({
  url,
  description,
  style,
  onOpen,
}: ReceiptPhotoButtonProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const source = useReceiptPhotoSource()(url);
  return (
    <Touchable
      aria-label={description}
      onPress={() => {
        onOpen?.();
        navigation.navigate('PhotoViewer', { ...source, description });
      }}
    >
      <PhotoView {...source} style={[styles.photo, style]}>
        <View style={styles.expandIcon}>
          <Icon name="expand-outline" size={14} color="onMedia" />
        </View>
      </PhotoView>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { borderWidth: 1, borderColor: colors.border },
  expandIcon: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.scrim,
  },
}));
