import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Text } from '../Text';

const WIDTH = 128;
const HEIGHT = 76;
const RADIUS = 52;
const CENTER_X = WIDTH / 2;
const CENTER_Y = 64;
const ARC_LENGTH = Math.PI * RADIUS;
const ARC_PATH = `M${CENTER_X - RADIUS} ${CENTER_Y}a${RADIUS} ${RADIUS} 0 0 1 ${2 * RADIUS} 0`;
const TRAVEL_DURATION_MS = 500;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const AnimatedPath = Animated.createAnimatedComponent(Path);

interface SunArcProps {
  completedCount: number;
  totalCount: number;
  accessibilityLabel: string;
  width?: number;
}

/** A sun that travels an arc as the plan is completed. Drawn for a tinted card. */
export function SunArc({
  completedCount,
  totalCount,
  accessibilityLabel,
  width = WIDTH,
}: SunArcProps): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const fraction = totalCount === 0 ? 0 : Math.min(1, completedCount / totalCount);
  const progress = useSharedValue(fraction);

  useEffect(() => {
    progress.set(withTiming(fraction, { duration: TRAVEL_DURATION_MS }));
  }, [fraction, progress]);

  const trailProps = useAnimatedProps(() => ({
    strokeDashoffset: ARC_LENGTH * (1 - progress.get()),
  }));
  const sunProps = useAnimatedProps(() => ({
    cx: CENTER_X - RADIUS * Math.cos(Math.PI * progress.get()),
    cy: CENTER_Y - RADIUS * Math.sin(Math.PI * progress.get()),
  }));

  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={{ width }}>
      <Svg width={width} height={(width * HEIGHT) / WIDTH} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={colors.sun} />
            <Stop offset="1" stopColor={colors.accent} />
          </LinearGradient>
        </Defs>
        <Path
          d={ARC_PATH}
          fill="none"
          stroke={colors.card}
          strokeWidth={11}
          strokeLinecap="round"
        />
        <AnimatedPath
          d={ARC_PATH}
          fill="none"
          stroke={`url(#${gradientId})`}
          strokeWidth={11}
          strokeLinecap="round"
          strokeDasharray={[ARC_LENGTH, 2 * ARC_LENGTH]}
          animatedProps={trailProps}
        />
        <AnimatedCircle
          r={9}
          fill={colors.accent}
          stroke={colors.card}
          strokeWidth={3}
          animatedProps={sunProps}
        />
      </Svg>
      {totalCount > 0 && (
        <Text
          variant={totalCount > 9 ? 'headline' : 'numeral'}
          align="center"
          maxFontSizeMultiplier={1}
          style={styles.count}
        >{`${completedCount}/${totalCount}`}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ count: { position: 'absolute', left: 0, right: 0, bottom: 4 } });
