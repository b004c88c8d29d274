import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Priority } from '../../models/task';
import { applyOpacity } from '../../theme/colors';
import { useTheme } from '../../theme/useTheme';

/** Decorative. The fill grows with the priority, so that colour is not the only difference. */
export function PriorityFlag({ priority }: { priority: Priority }): ReactNode {
  const { colors } = useTheme();
  if (priority === 'none') {
    return null;
  }
  const appearance = {
    low: { color: colors.textMuted, fill: 'none' },
    medium: { color: colors.warning, fill: applyOpacity(colors.warning, 0.25) },
    high: { color: colors.primary, fill: colors.primary },
  }[priority];
  return (
    <View aria-hidden>
      <Flag size={15} strokeWidth={2} {...appearance} />
    </View>
  );
}
