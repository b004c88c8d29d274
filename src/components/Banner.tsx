import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { getToneTint } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import type { Action } from './Action';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { messageTones, type MessageTone } from './messageTones';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { useAnnounce } from './useAnnounce';

interface BannerProps {
  message: string;
  detail?: string;
  tone?: MessageTone;
  icon?: LucideIcon;
  action?: Action;
  onDismiss?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  message,
  detail,
  tone = 'info',
  icon,
  action,
  onDismiss,
  style,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const appearance = messageTones[tone];
  useAnnounce(message);

  return (
    <View style={[styles.banner, { backgroundColor: getToneTint(colors, appearance.tone) }, style]}>
      <Icon icon={icon ?? appearance.icon} size={18} tone={appearance.tone} />
      <View style={styles.content}>
        <View accessible role={tone === 'danger' ? 'alert' : 'status'} style={styles.texts}>
          <Text variant="secondaryMedium">{message}</Text>
          {detail ? (
            <Text variant="secondary" tone="muted">
              {detail}
            </Text>
          ) : null}
        </View>
        {action && (
          <Pressable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="secondaryStrong" tone={tone === 'info' ? 'primary' : appearance.tone}>
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
      {onDismiss && (
        <View style={styles.dismiss}>
          <IconButton
            icon={X}
            variant="plain"
            accessibilityLabel={t('dismiss')}
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ radii, sizes, spacing }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 14,
    borderRadius: radii.field,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  texts: { flexGrow: 1, flexBasis: '55%', paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  dismiss: { marginHorizontal: -10 },
}));
