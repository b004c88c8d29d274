import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Lark } from './Lark';

export function LarkMark({ size = 96 }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="12 12 76 76">
        <Path
          d="M21 81A32 32 0 0 1 79 81"
          fill="none"
          stroke={colors.sun}
          strokeWidth={6}
          strokeLinecap="round"
        />
        <Lark x={50.5} y={60} scale={1} />
      </Svg>
    </View>
  );
}
