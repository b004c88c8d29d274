import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  FadeOut,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles } from '../../theme/createStyles';
import { motion, spacing } from '../../theme/tokens';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { IconButton } from '../IconButton';
import { KeyboardSpacer } from '../KeyboardSpacer';
import { Text } from '../Text';
import { useAnnounce } from '../useAnnounce';
import { useOverlayState } from './overlayStore';

interface SheetPanelProps {
  id: string;
  title: string;
  isFullHeight: boolean;
  /** Hides the sheet at once, and keeps its children mounted so that their input survives. */
  isConcealed: boolean;
  onClose: () => void;
  children: ReactNode;
}

const DISMISS_VELOCITY = 1000;

export function SheetPanel({
  id,
  title,
  isFullHeight,
  isConcealed,
  onClose,
  children,
}: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const topInset = useSafeAreaInsets().top;
  const frameHeight = useSafeAreaFrame().height;
  const isTopmost = useOverlayState((state) => state.sheetIds.at(-1) === id);
  const progress = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  useAnnounce(isConcealed ? undefined : title);

  useEffect(() => {
    progress.set(
      withTiming(1, { duration: motion.sheetEnterDuration, easing: Easing.out(Easing.poly(4)) }),
    );
  }, [progress]);

  function requestClose(): void {
    onClose();
  }

  const pan = usePanGesture({
    testID: 'sheet-drag',
    activeOffsetY: 8,
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ canceled, translationY, velocityY }) => {
      'worklet';
      if (
        !canceled &&
        (translationY > motion.sheetDismissDistance || velocityY > DISMISS_VELOCITY)
      ) {
        scheduleOnRN(requestClose);
      }
      // The panel always returns, because onClose may keep the sheet open to ask a question.
      dragOffset.set(withTiming(0, { duration: motion.sheetEnterDuration }));
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * frameHeight + dragOffset.get() }],
  }));

  return (
    <>
      {!isConcealed && (
        <Animated.View
          aria-hidden
          exiting={FadeOut.duration(motion.sheetExitDuration)}
          style={StyleSheet.absoluteFill}
        >
          <Animated.View style={[styles.scrim, scrimStyle]}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              onPress={requestClose}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </Animated.View>
      )}
      <Animated.View
        aria-hidden={!isTopmost}
        exiting={SlideOutDown.duration(motion.sheetExitDuration)}
        style={[
          StyleSheet.absoluteFill,
          styles.frame,
          { paddingTop: topInset + spacing.md },
          isConcealed && styles.concealed,
        ]}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={[styles.panel, isFullHeight && styles.fullHeight, panelStyle]}
        >
          <GestureDetector gesture={pan}>
            <View>
              <View style={styles.handle} />
              <View style={styles.header}>
                <Text
                  variant="heading"
                  role="heading"
                  numberOfLines={3}
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  style={styles.title}
                >
                  {title}
                </Text>
                <IconButton
                  icon={X}
                  variant="plain"
                  accessibilityLabel={t('close')}
                  onPress={requestClose}
                />
              </View>
            </View>
          </GestureDetector>
          {children}
          <KeyboardSpacer />
        </Animated.View>
      </Animated.View>
    </>
  );
}

const useStyles = createStyles(({ colors, gutter, radii, sizes }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: {
    pointerEvents: 'box-none',
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth + 2 * gutter,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  concealed: { opacity: 0, pointerEvents: 'none' },
  fullHeight: { flexGrow: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: gutter,
    paddingRight: gutter - spacing.md,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1, paddingVertical: 9 },
}));
