import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, radii } from '@/theme';

import { ListRow, type ListRowProps } from './ListRow';

const THUMB_OFFSET = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'leading'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so it is one large target and one screen reader element. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 150 }) }],
  }));
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => {
        void selectionAsync();
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 50,
    height: 30,
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.controlBorder,
    backgroundColor: colors.inset,
  },
  trackOn: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: radii.full, backgroundColor: colors.controlBorder },
  thumbOn: { backgroundColor: colors.onAccent },
}));
