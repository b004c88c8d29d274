import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import type { Tone } from '../theme/tones';
import { DISABLED_OPACITY } from '../theme/tokens';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

export interface ListRowProps extends Pick<
  PressableProps,
  'role' | 'aria-checked' | 'aria-label' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  titleLineCount?: number;
  subtitle?: string;
  subtitleTone?: Tone;
  value?: string;
  valueTone?: Tone;
  icon?: LucideIcon;
  iconTone?: Tone;
  /** Shown where the icon tile would be. */
  leading?: ReactNode;
  /** Decoration that replaces the chevron of a pressable row. `null` shows nothing. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, outside the row's own press target. */
  accessory?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleLineCount,
  subtitle,
  subtitleTone = 'muted',
  value,
  valueTone = 'muted',
  icon,
  iconTone,
  leading,
  trailing,
  accessory,
  isDestructive = false,
  isDisabled = false,
  onPress,
  ...accessibilityProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const hasAccessory = Boolean(accessory);
  const hasChevron =
    onPress !== undefined && trailing === undefined && !hasAccessory && !isDestructive;
  const titleTone = isDestructive ? 'danger' : 'default';
  const mainStyle = [styles.main, hasAccessory && styles.mainBeforeAccessory];

  // A disabled row dims only its controls, because its subtitle explains why it is disabled.
  const content = (
    <>
      {icon && (
        <IconTile
          icon={icon}
          tone={isDisabled ? 'muted' : (iconTone ?? (isDestructive ? 'danger' : 'primary'))}
        />
      )}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <Text
            variant="bodyMedium"
            tone={isDisabled ? 'muted' : titleTone}
            numberOfLines={titleLineCount}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" tone={subtitleTone}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text tone={valueTone} style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {trailing ? <View style={isDisabled && styles.disabled}>{trailing}</View> : null}
      {hasChevron && !isDisabled && <Icon icon={ChevronRight} size={18} tone="muted" />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          feedback="highlight"
          onPress={() => onPress()}
          disabled={isDisabled}
          style={mainStyle}
          {...accessibilityProps}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={mainStyle} {...accessibilityProps}>
          {content}
        </View>
      )}
      {hasAccessory && <View style={styles.accessory}>{accessory}</View>}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
  },
  mainBeforeAccessory: { paddingRight: spacing.xs },
  // The value wraps below the title when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
  accessory: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.sm },
  disabled: { opacity: DISABLED_OPACITY },
}));
