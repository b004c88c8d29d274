import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

interface Point {
  x: number;
  y: number;
}

export function Paper({
  radius = 9,
  ...frame
}: Point & { width: number; height: number; radius?: number }): ReactNode {
  const { colors } = useTheme();
  return <Rect {...frame} rx={radius} fill={colors.scenePaper} stroke={colors.sceneOutline} />;
}

/** Stands for lines of text. `path` holds horizontal segments. */
export function TextLines({ path }: { path: string }): ReactNode {
  const { colors } = useTheme();
  return <Path d={path} stroke={colors.sceneOutline} strokeOpacity={0.18} strokeWidth={4} />;
}

export function Tick({ x, y }: Point): ReactNode {
  const { colors } = useTheme();
  return (
    <G>
      <Circle cx={x} cy={y} r={6} fill={colors.accent} />
      <Path d={`M${x - 2.6} ${y}l1.9 2 3.4-3.8`} stroke={colors.scenePaper} strokeWidth={1.7} />
    </G>
  );
}

export function Sparkle({ x, y, size = 5 }: Point & { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <Path
      d={`M${x} ${y - size}Q${x} ${y} ${x + size} ${y}Q${x} ${y} ${x} ${y + size}Q${x} ${y} ${x - size} ${y}Q${x} ${y} ${x} ${y - size}z`}
      fill={colors.sun}
      stroke={colors.sun}
      strokeWidth={1}
    />
  );
}

/** Occupies 88 by 52 units from the origin, before `transform`. */
export function Cloud({ transform }: { transform: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Path
      transform={transform}
      d="M18 52a17 17 0 0 1-1-34a25 25 0 0 1 47-2a18.3 18.3 0 1 1 6 36z"
      fill={colors.scenePaper}
      stroke={colors.sceneOutline}
    />
  );
}
