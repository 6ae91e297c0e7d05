import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';

const WIDTH = 180;
const HEIGHT = 132;
const TAG_OUTLINE =
  'M62 34h66a12 12 0 0 1 12 12v40a12 12 0 0 1-12 12H62a12 12 0 0 1-9-4L35 73a11 11 0 0 1 0-14l18-21a12 12 0 0 1 9-4z';
const SPARKLE = 'M0-8C1-3 3-1 8 0 3 1 1 3 0 8-1 3-3 1-8 0-3-1-1-3 0-8z';

interface IllustrationProps {
  icon: IconName;
  tone?: 'accent' | 'warning';
}

/** Two price tags, the front one carrying `icon`. */
export function Illustration({ icon, tone = 'accent' }: IllustrationProps): ReactElement {
  const { colors } = useTheme();
  const color = colors[tone];
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Circle
          cx={90}
          cy={66}
          r={64}
          fill={tone === 'accent' ? colors.accentSurface : colors.warningSurface}
        />
        <Path d={TAG_OUTLINE} transform="rotate(14 56 66) translate(2 2)" fill={color} opacity={0.3} />
        <G transform="rotate(-8 90 66)">
          <Path d={TAG_OUTLINE} fill={colors.card} stroke={color} strokeWidth={2.5} />
          <Circle cx={51} cy={66} r={4.5} fill="none" stroke={color} strokeWidth={2.5} />
          <Path
            d="M50 65C38 44 12 44 12 60s16 18 12 34"
            fill="none"
            stroke={color}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </G>
        <Path d={SPARKLE} transform="translate(158 22)" fill={color} />
        <Path d={SPARKLE} transform="translate(36 18) scale(0.6)" fill={color} opacity={0.6} />
        <Rect x={160} y={88} width={6} height={6} rx={3} fill={color} opacity={0.5} />
      </Svg>
      <View style={styles.icon}>
        <Icon name={icon} size={36} color={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  icon: { position: 'absolute', left: 80, top: 45, transform: [{ rotate: '-8deg' }] },
});
