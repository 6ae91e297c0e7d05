import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radii } from '@/theme';

import { Icon } from './Icon';

interface PhotoViewProps {
  /** An absolute URL or a local file URI. Null shows the placeholder icon. */
  uri: string | null;
  headers?: Record<string, string>;
  blurHash?: string | null;
  /** Omit it when the text beside the photo already describes it. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  /** Overlays, such as a badge. */
  children?: ReactNode;
}

export function PhotoView({
  uri,
  headers,
  blurHash,
  accessibilityLabel,
  style,
  children,
}: PhotoViewProps): ReactElement {
  const styles = useStyles();
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const isMissing = uri === null || uri === failedUri;
  return (
    <View style={[styles.frame, style]}>
      {isMissing ? (
        <Icon name="pricetag-outline" size={28} color="textSecondary" />
      ) : (
        <Image
          source={{ uri, headers }}
          recyclingKey={uri}
          placeholder={blurHash ? { blurhash: blurHash } : undefined}
          placeholderContentFit="cover"
          cachePolicy="memory-disk"
          transition={150}
          accessible={accessibilityLabel !== undefined}
          accessibilityLabel={accessibilityLabel ?? ''}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.image,
    backgroundColor: colors.inset,
  },
}));
