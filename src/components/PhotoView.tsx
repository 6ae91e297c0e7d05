import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOffline } from '@/services/resource';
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
  // A failed photo is requested again when the connection state changes.
  const attemptKey = `${uri} ${useIsOffline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  if (failedAttemptKey !== null && failedAttemptKey !== attemptKey) setFailedAttemptKey(null);
  const isMissing = uri === null || attemptKey === failedAttemptKey;
  return (
    <View style={[styles.frame, style]}>
      {isMissing && !blurHash ? (
        <Icon name="pricetag-outline" size={28} color="textSecondary" />
      ) : (
        <Image
          // An image that has started to load a source no longer returns to its placeholder.
          key={String(isMissing)}
          source={isMissing ? undefined : { uri, headers }}
          recyclingKey={uri}
          placeholder={blurHash ? { blurhash: blurHash } : undefined}
          placeholderContentFit="cover"
          cachePolicy="memory-disk"
          transition={150}
          accessible={accessibilityLabel !== undefined}
          accessibilityLabel={accessibilityLabel ?? ''}
          onError={() => setFailedAttemptKey(attemptKey)}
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
