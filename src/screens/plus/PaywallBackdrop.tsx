import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

export function PaywallBackdrop(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width="100%" height={340} style={styles.backdrop}>
      <Defs>
        <LinearGradient id="paywallGradient" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primaryTint} />
          <Stop offset="1" stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#paywallGradient)" />
    </Svg>
  );
}

const styles = StyleSheet.create({ backdrop: { position: 'absolute', top: 0, left: 0 } });
