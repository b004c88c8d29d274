import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

interface LarkProps {
  /** The point between the feet. */
  x: number;
  y: number;
  scale: number;
  facing?: 'left' | 'right';
}

/** The bird of `assets/appIcon.svg`, for use inside an `Svg`. At scale 1 it is 57 by 45 units. */
export function Lark({ x, y, scale, facing = 'right' }: LarkProps): ReactNode {
  const { colors } = useTheme();
  return (
    <G
      transform={`translate(${x} ${y}) scale(${facing === 'right' ? scale : -scale} ${scale}) translate(-50.5 -60)`}
      stroke={colors.primary}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d="M48 54L47 60M54 53L54 60" strokeWidth={2} />
      <Path
        d="M76 27.5L69.5 31.5C70.5 45 63 55.5 50 55.5C42 55.5 36.5 52.5 32.5 48L19 42.5L26 41L21 35C33 39.5 45 39 51 29.5C52 27.5 52.5 26 53.5 24.5L48 19.5L55 20.5L53 15.5C56 18.5 59 19.5 62 20C65.5 20.6 68 23 69 26Z"
        fill={colors.primary}
        strokeWidth={1}
      />
      <Path
        d="M58 39C57.5 46 51 49.5 44.5 48C41.5 47.3 39 45.5 37 43.5C45 44 52 42.5 58 39Z"
        fill={colors.primaryTint}
        stroke="none"
      />
      <Circle cx={63} cy={27.5} r={1.8} fill={colors.onPrimary} stroke="none" />
    </G>
  );
}
