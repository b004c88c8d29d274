import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Pressable } from '../../../components/Pressable';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../theme/createStyles';
import type { Tone } from '../../../theme/tones';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';

interface ActionTileProps {
  icon: LucideIcon;
  label: string;
  detail?: string;
  tone?: Tone;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** An icon above its label, for a row of equally wide actions. */
export function ActionTile({
  icon,
  label,
  detail,
  tone = 'primary',
  isDisabled,
  style,
  onPress,
}: ActionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable disabled={isDisabled} onPress={() => onPress()} style={[styles.tile, style]}>
      <Icon icon={icon} tone={tone} />
      <Text
        variant="secondaryMedium"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {detail === undefined ? null : (
        <Text
          variant="secondary"
          tone="muted"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {detail}
        </Text>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tile: { flexGrow: 1, alignItems: 'center', paddingVertical: 10, paddingHorizontal: spacing.xs },
  label: { marginTop: spacing.xs },
}));
