import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../theme/typography';
import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Screen } from './Screen';
import { Text } from './Text';

interface TabScreenProps {
  title: string;
  /** A small line above the title. */
  eyebrow?: string;
  /** Makes the eyebrow and the title one button, and adds a chevron to the eyebrow. */
  eyebrowAction?: { accessibilityLabel: string; onPress: () => void };
  /** `IconButton`s. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A tab's large header above a body that fills the rest and has no gutter. */
export function TabScreen({
  title,
  eyebrow,
  eyebrowAction,
  actions,
  children,
}: TabScreenProps): ReactNode {
  const styles = useStyles();
  const titles = (
    <>
      {eyebrow ? (
        <View style={styles.eyebrow}>
          <Text
            variant="secondary"
            tone="muted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.eyebrowText}
          >
            {eyebrow}
          </Text>
          {eyebrowAction && <Icon icon={ChevronDown} size={14} tone="muted" />}
        </View>
      ) : null}
      <Text variant="title" role="heading">
        {title}
      </Text>
    </>
  );

  return (
    <Screen>
      <View style={styles.header}>
        {eyebrowAction ? (
          <Pressable
            aria-label={eyebrowAction.accessibilityLabel}
            onPress={() => eyebrowAction.onPress()}
            style={styles.titles}
          >
            {titles}
          </Pressable>
        ) : (
          <View style={styles.titles}>{titles}</View>
        )}
        <View style={styles.actions}>{actions}</View>
      </View>
      <View style={styles.body}>{children}</View>
    </Screen>
  );
}

const useStyles = createStyles(({ gutter, sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingLeft: gutter,
    paddingRight: gutter - 2,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  titles: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
  },
  eyebrow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  eyebrowText: { flexShrink: 1 },
  actions: { flexDirection: 'row', gap: spacing.xs },
  body: { flex: 1 },
}));
