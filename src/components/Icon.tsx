import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getToneColor, type Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  tone?: Tone;
  strokeWidth?: number;
}

/** A decorative icon. The control or row around it carries the label. */
export function Icon({
  icon: Glyph,
  size = 20,
  tone = 'default',
  strokeWidth = 2,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={getToneColor(colors, tone)} strokeWidth={strokeWidth} />
    </View>
  );
}
