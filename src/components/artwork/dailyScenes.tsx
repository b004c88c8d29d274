import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Theme } from '../../theme/createTheme';
import { Lark } from './Lark';
import { FaceShape } from './MoodFace';
import { Paper, Sparkle, TextLines, Tick } from './sceneParts';

/** Scenes of the daily loop, on a canvas of 160 by 120 units. */
export const dailyScenes = {
  plan: ({ colors }) => (
    <>
      <Path d="M48 92a32 32 0 0 1 64 0z" fill={colors.sun} />
      <Path d="M38 80l-8-3M47 64l-6-6M113 64l6-6M122 80l8-3" stroke={colors.sun} strokeWidth={3} />
      <Path d="M18 92h124M52 101h34M95 101h12" stroke={colors.textMuted} />
      <Lark x={80} y={60} scale={0.85} />
      <Sparkle x={122} y={30} />
    </>
  ),
  tasks: ({ colors }) => (
    <>
      <G transform="rotate(-4 80 72)">
        <Paper x={42} y={38} width={76} height={72} />
        <Tick x={58} y={56} />
        <Tick x={58} y={74} />
        <Circle cx={58} cy={92} r={5.2} stroke={colors.outline} strokeWidth={1.6} />
        <TextLines path="M72 56h32M72 74h22M72 92h28" />
        <Lark x={98} y={37} scale={0.66} facing="left" />
      </G>
      <Sparkle x={28} y={44} />
      <Sparkle x={134} y={84} size={4} />
    </>
  ),
  checkIn: () => (
    <>
      <G transform="translate(20 62) rotate(-10 17 17) scale(0.85)">
        <FaceShape mood={3} />
      </G>
      <G transform="translate(106 62) rotate(10 17 17) scale(0.85)">
        <FaceShape mood={5} />
      </G>
      <G transform="translate(57 50) scale(1.15)">
        <FaceShape mood={4} />
      </G>
      <Lark x={80} y={50} scale={0.7} />
      <Sparkle x={36} y={38} />
      <Sparkle x={126} y={42} size={4} />
    </>
  ),
  journal: ({ colors }) => (
    <>
      <Rect x={26} y={52} width={108} height={54} rx={7} fill={colors.accent} />
      <Path
        d="M80 50c-14-8-32-8-48-5v53c16-3 34-2 48 4c14-6 32-7 48-4V45c-16-3-34-3-48 5v52"
        fill={colors.scenePaper}
        stroke={colors.sceneOutline}
      />
      <TextLines path="M43 59q13-1 26 3M43 71q13-1 26 3M43 83q8-1 15 1" />
      <Path d="M104 84c-16-10-8-22 0-14c8-8 16 4 0 14z" fill={colors.sun} stroke={colors.sun} />
      <Lark x={108} y={42} scale={0.66} facing="left" />
      <Sparkle x={48} y={26} />
    </>
  ),
  timeline: ({ colors }) => (
    <>
      <Path d="M42 46v50" stroke={colors.outline} strokeDasharray="0.1 5" />
      <Paper x={58} y={36} width={66} height={20} radius={8} />
      <Paper x={58} y={62} width={54} height={20} radius={8} />
      <Paper x={58} y={88} width={62} height={20} radius={8} />
      <TextLines path="M68 46h38M68 72h24M68 98h32" />
      <G transform="translate(33 37) scale(0.45)">
        <FaceShape mood={5} />
      </G>
      <Tick x={42} y={72} />
      <Circle cx={42} cy={98} r={6} fill={colors.sun} />
      <Lark x={104} y={35} scale={0.62} facing="left" />
    </>
  ),
  insights: ({ colors, moodColors }) => (
    <>
      <Rect x={40} y={80} width={17} height={20} rx={6} fill={moodColors[2]} />
      <Rect x={61} y={66} width={17} height={34} rx={6} fill={moodColors[3]} />
      <Rect x={82} y={72} width={17} height={28} rx={6} fill={moodColors[4]} />
      <Rect x={103} y={48} width={17} height={52} rx={6} fill={moodColors[5]} />
      <Path d="M28 105h104" stroke={colors.textMuted} />
      <Path d="M46 64q10-20 24-14t20-8" stroke={colors.outline} strokeDasharray="0.1 5" />
      <Lark x={111.5} y={48} scale={0.66} />
      <Sparkle x={40} y={34} />
    </>
  ),
} satisfies Record<string, (theme: Theme) => ReactNode>;
