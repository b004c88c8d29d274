import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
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
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

const useStyles = createStyles(({ gutter, sizes, spacing }) => ({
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
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  trailing: { justifyContent: 'flex-end' },
  title: { maxWidth: '52%' },
}));
