import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import type { Theme } from '../../theme/createTheme';
import { Lark } from './Lark';
import { Cloud, Paper, Sparkle, TextLines } from './sceneParts';

/** Scenes for search, privacy, data and failure states, on a canvas of 160 by 120 units. */
export const utilityScenes = {
  search: ({ colors }) => (
    <>
      <Path d="M97 85l21 19" stroke={colors.accent} strokeWidth={10} />
      <Circle cx={74} cy={66} r={28} fill={colors.scenePaper} stroke={colors.sceneOutline} />
      <Circle cx={74} cy={66} r={21} fill={colors.accent} fillOpacity={0.22} />
      <Path d="M60 64a14 14 0 0 1 11-12" stroke={colors.scenePaper} strokeWidth={4} />
      <Lark x={75} y={37} scale={0.66} />
      <Sparkle x={124} y={48} />
      <Sparkle x={30} y={84} size={4} />
    </>
  ),
  trash: ({ colors }) => (
    <>
      <Path
        d="M54 54l5 46a7 7 0 0 0 7 6h28a7 7 0 0 0 7-6l5-46z"
        fill={colors.scenePaper}
        stroke={colors.sceneOutline}
      />
      <Rect
        x={48}
        y={45}
        width={64}
        height={11}
        rx={5.5}
        fill={colors.sun}
        stroke={colors.sceneOutline}
      />
      <TextLines path="M69 68l1 26M80 68v26M91 68l-1 26" />
      <Lark x={82} y={44} scale={0.7} />
      <Sparkle x={126} y={72} />
      <Sparkle x={34} y={56} size={4} />
    </>
  ),
  lock: ({ colors }) => (
    <>
      <Path d="M63 64v-9a17 17 0 0 1 34 0v9" stroke={colors.sun} strokeWidth={7} />
      <Paper x={50} y={62} width={60} height={45} radius={12} />
      <Circle cx={80} cy={80} r={6} fill={colors.accent} />
      <Path d="M80 82v10" stroke={colors.accent} strokeWidth={5} />
      <Lark x={80} y={35} scale={0.62} />
      <Sparkle x={126} y={58} />
      <Sparkle x={34} y={74} size={4} />
    </>
  ),
  sync: ({ colors }) => (
    <>
      <Cloud transform="translate(35 46)" />
      <Path
        d="M64 76a12 12 0 0 1 21-6m1-6v7h-7M88 79a12 12 0 0 1-21 6m-1 6v-7h7"
        stroke={colors.accent}
        strokeWidth={3}
      />
      <Lark x={76} y={46} scale={0.7} />
      <Sparkle x={124} y={42} />
      <Sparkle x={34} y={44} size={4} />
    </>
  ),
  key: ({ colors }) => (
    <>
      <Path
        d="M71 69h53a6 6 0 0 1 6 6v17h-10V81h-7v8h-10v-8H71a20 20 0 1 1 0-12z"
        fill={colors.sun}
        stroke={colors.sceneOutline}
      />
      <Circle cx={49} cy={75} r={7} fill={colors.scenePaper} stroke={colors.sceneOutline} />
      <Lark x={102} y={68} scale={0.8} facing="left" />
      <Sparkle x={52} y={34} />
      <Sparkle x={86} y={100} size={4} />
    </>
  ),
  import: ({ colors }) => (
    <>
      <G transform="rotate(-8 68 58)">
        <Paper x={48} y={30} width={40} height={54} radius={6} />
        <Path d="M68 41v18m-7-7l7 7 7-7" stroke={colors.accent} strokeWidth={3} />
      </G>
      <Path
        d="M38 70h24a4 4 0 0 1 4 3q2 7 8 7h12q6 0 8-7a4 4 0 0 1 4-3h24v26a9 9 0 0 1-9 9H47a9 9 0 0 1-9-9z"
        fill={colors.sun}
        stroke={colors.sceneOutline}
      />
      <Lark x={111} y={69} scale={0.66} facing="left" />
      <Sparkle x={108} y={22} />
    </>
  ),
  error: ({ colors, moodColors }) => (
    <>
      <Circle cx={106} cy={34} r={14} fill={colors.sun} />
      <Cloud transform="translate(42 14) scale(0.85)" />
      <Path
        d="M52 67l-2 6M64 66l-2 6M108 67l-2 6M46 82l-2 6M116 82l-2 6"
        stroke={moodColors[4]}
        strokeWidth={2.5}
      />
      <Path d="M48 106h64" stroke={colors.textMuted} />
      <Lark x={81} y={105} scale={0.76} />
    </>
  ),
} satisfies Record<string, (theme: Theme) => ReactNode>;
