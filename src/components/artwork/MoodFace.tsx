import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Mood } from '../../models/mood';
import { useTheme } from '../../theme/useTheme';

const OPEN_EYES = 'M14.5 15v2.6M25.5 15v2.6';

// The corner radius grows with the mood, from a rounded square to a circle.
const faceByMood: Record<Mood, { radius: number; strokes: string; fill?: string }> = {
  1: { radius: 10, strokes: 'M11.2 17l5-1.8M28.8 17l-5-1.8M13 29.2q7-7.8 14 0' },
  2: { radius: 12.5, strokes: `${OPEN_EYES}M14 27.6q6-4.6 12 0` },
  3: { radius: 15, strokes: `${OPEN_EYES}M14 26h12` },
  4: { radius: 17.5, strokes: `${OPEN_EYES}M13.2 24.3q6.8 6.4 13.6 0` },
  5: {
    radius: 20,
    strokes: 'M11 17.3q3.3-4.6 6.6 0M22.4 17.3q3.3-4.6 6.6 0',
    fill: 'M11.5 22h17c-1 5-4.3 8-8.5 8s-7.5-3-8.5-8z',
  },
};

interface MoodFaceProps {
  /** `null` draws a dashed outline for a day without a check-in. */
  mood: Mood | null;
  size?: number;
}

/** Decorative. The text or control beside it names the mood. */
export function MoodFace({ mood, size = 34 }: MoodFaceProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 40 40">
        {mood === null ? (
          <Rect
            x={1}
            y={1}
            width={38}
            height={38}
            rx={19}
            fill="none"
            stroke={colors.outline}
            strokeWidth={1.4}
            strokeDasharray="4 3.46"
          />
        ) : (
          <FaceShape mood={mood} />
        )}
      </Svg>
    </View>
  );
}

/** A face of 40 by 40 units, for use inside an `Svg`. */
export function FaceShape({ mood }: { mood: Mood }): ReactNode {
  const { colors, moodColors } = useTheme();
  const { radius, strokes, fill } = faceByMood[mood];
  return (
    <>
      <Rect width={40} height={40} rx={radius} fill={moodColors[mood]} />
      <Path d={strokes} fill="none" stroke={colors.ink} strokeWidth={2.3} strokeLinecap="round" />
      {fill !== undefined && <Path d={fill} fill={colors.ink} />}
    </>
  );
}
