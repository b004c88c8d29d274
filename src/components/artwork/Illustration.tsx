import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { dailyScenes } from './dailyScenes';
import { utilityScenes } from './utilityScenes';

const scenes = { ...dailyScenes, ...utilityScenes };

export type IllustrationName = keyof typeof scenes;

interface IllustrationProps {
  name: IllustrationName;
  width?: number;
}

/** A decorative scene with a 4:3 aspect ratio. */
export function Illustration({ name, width = 184 }: IllustrationProps): ReactNode {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.75} viewBox="0 0 160 120">
        <Circle cx={80} cy={62} r={54} fill={theme.colors.primaryTint} />
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {scenes[name](theme)}
        </G>
      </Svg>
    </View>
  );
}
