import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { sizes } from '../theme/tokens';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface StackHeaderProps {
  title?: string;
  /** Shows a back chevron. */
  onBack?: () => void;
  /** Shows a cross. */
  onClose?: () => void;
  /** `IconButton`s or a compact `Button`. */
  trailing?: ReactNode;
}

export function StackHeader({ title, onBack, onClose, trailing }: StackHeaderProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  // Equal sides centre the title. The measured width makes it yield to wide trailing controls.
  const [trailingWidth, setTrailingWidth] = useState(0);
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {onBack && (
          <IconButton icon={ChevronLeft} accessibilityLabel={t('back')} onPress={onBack} />
        )}
        {onClose && <IconButton icon={X} accessibilityLabel={t('close')} onPress={onClose} />}
      </View>
      {title ? (
        <Text
          variant="headline"
          role="heading"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View
        style={[
          styles.side,
          styles.trailing,
          trailingWidth > sizes.touchTarget && { minWidth: trailingWidth },
        ]}
      >
        <View
          style={styles.controls}
          onLayout={({ nativeEvent }) => setTrailingWidth(nativeEvent.layout.width)}
        >
          {trailing}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ gutter, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: gutter - 2,
    paddingVertical: spacing.sm,
  },
  side: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  trailing: { justifyContent: 'flex-end' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
}));
