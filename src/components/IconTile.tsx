import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { getToneTint, type Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, { backgroundColor: getToneTint(colors, tone) }]}>
      <Icon icon={icon} size={18} tone={tone} />
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes }) => ({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
