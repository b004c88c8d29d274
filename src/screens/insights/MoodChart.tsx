import { curveMonotoneX, line } from 'd3-shape';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { FaceShape } from '../../components/artwork/MoodFace';
import type { TrendPoint } from '../../models/insights/moodTrend';
import type { InsightRange } from '../../models/insights/period';
import { MOODS, roundToMood } from '../../models/mood';
import { typography } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';

const HEIGHT = 124;
const AXIS_HEIGHT = 16;
const INSET = 8;
const FACE_SIZE = 16;
const FACE_SCALE = FACE_SIZE / 40;
const PLOT_LEFT = FACE_SIZE + INSET;
const DOT_RADII: Record<InsightRange, number> = { week: 6, month: 3.5, year: 2.5 };

interface MoodChartProps {
  points: TrendPoint[];
  range: InsightRange;
  /** Spread evenly below the chart, from its first position to its last. */
  axisLabels: string[];
  accessibilityLabel: string;
}

function getY(mood: number): number {
  return INSET + ((5 - mood) / 4) * (HEIGHT - 2 * INSET);
}

export function MoodChart({
  points,
  range,
  axisLabels,
  accessibilityLabel,
}: MoodChartProps): ReactNode {
  const { colors, moodColors } = useTheme();
  const [width, setWidth] = useState(0);
  const height = HEIGHT + (axisLabels.length > 0 ? AXIS_HEIGHT : 0);

  function getX({ position }: Pick<TrendPoint, 'position'>): number {
    return PLOT_LEFT + INSET + position * (width - PLOT_LEFT - 2 * INSET);
  }
  const trendPath = line<TrendPoint>(getX, (point) => getY(point.smoothedMood)).curve(
    curveMonotoneX,
  )(points);

  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ height }}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {MOODS.map((mood) => (
            <G key={mood}>
              <G transform={`translate(0 ${getY(mood) - FACE_SIZE / 2}) scale(${FACE_SCALE})`}>
                <FaceShape mood={mood} />
              </G>
              <Line
                x1={PLOT_LEFT}
                x2={width}
                y1={getY(mood)}
                y2={getY(mood)}
                stroke={colors.border}
              />
            </G>
          ))}
          {axisLabels.map((label, index) => (
            <SvgText
              key={index}
              x={getX({ position: index / (axisLabels.length - 1) })}
              y={height - 2}
              textAnchor="middle"
              fontFamily={typography.caption.fontFamily}
              fontSize={typography.caption.fontSize}
              fill={colors.textMuted}
            >
              {label}
            </SvgText>
          ))}
          <Path
            d={trendPath ?? ''}
            fill="none"
            stroke={colors.text}
            strokeWidth={2}
            strokeLinecap="round"
          />
          {points.map((point) => (
            <Circle
              key={point.position}
              cx={getX(point)}
              cy={getY(point.averageMood)}
              r={DOT_RADII[range]}
              fill={moodColors[roundToMood(point.averageMood)]}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
