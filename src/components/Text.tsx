import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { getToneColor, type Tone } from '../theme/tones';
import {
  COMPACT_FONT_SCALE,
  MAX_FONT_SCALE,
  fonts,
  typography,
  type TextVariant,
} from '../theme/typography';
import { useTheme } from '../theme/useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone = 'default',
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={
        variantStyle.fontFamily === fonts.display ? COMPACT_FONT_SCALE : MAX_FONT_SCALE
      }
      {...textProps}
      style={[variantStyle, { color: getToneColor(colors, tone), textAlign: align }, style]}
    />
  );
}
