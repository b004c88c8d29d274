import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { useToastClearance } from '../components/overlay/useToastClearance';
import { Pressable } from '../components/Pressable';
import { Text } from '../components/Text';
import { useDevice } from '../hooks/useDevice';
import { applyOpacity } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/tokens';

const iconByTab = { today: Sun, tasks: ListChecks, timeline: CalendarDays, journal: NotebookPen };

export type TabName = keyof typeof iconByTab;

interface BottomBarProps {
  activeTab: TabName;
  onSelectTab: (tab: TabName) => void;
  onPressAdd: () => void;
}

// iOS has no trait for the tab role, so VoiceOver would read a tab as static text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const BUTTON_RISE = 8;
// The largest scale at which "Timeline" fits its tab at a width of 320.
const MAX_LABEL_SCALE = 1.2;

export function BottomBar({ activeTab, onSelectTab, onPressAdd }: BottomBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const bottomInset = useSafeAreaInsets().bottom;
  const setToastClearance = useToastClearance();

  function renderTab(tab: TabName): ReactNode {
    const isActive = tab === activeTab;
    const tone = isActive ? 'primary' : 'muted';
    return (
      <Pressable
        role={TAB_ROLE}
        aria-selected={isActive}
        aria-label={t(`tabs.${tab}`)}
        onPress={() => onSelectTab(tab)}
        style={[styles.tab, isActive && styles.activeTab]}
      >
        <Icon icon={iconByTab[tab]} size={21} tone={tone} />
        <Text
          variant="caption"
          tone={tone}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_LABEL_SCALE}
        >
          {t(`tabs.${tab}`)}
        </Text>
      </Pressable>
    );
  }

  // The container includes the raised part of the button, because Android clips touch targets and
  // accessibility bounds to the parent.
  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setToastClearance(nativeEvent.layout.height - bottomInset)}
    >
      <View style={[styles.bar, { paddingBottom: Math.max(spacing.sm, bottomInset - spacing.xs) }]}>
        <View role="tablist" style={styles.tabs}>
          {renderTab('today')}
          {renderTab('tasks')}
          <View style={styles.buttonGap} />
          {renderTab('timeline')}
          {renderTab('journal')}
        </View>
      </View>
      <Pressable
        aria-label={t('quickAdd')}
        onPress={() => {
          haptics.playEffect('impact');
          onPressAdd();
        }}
        style={styles.addButton}
      >
        <Icon icon={Plus} size={26} strokeWidth={2.25} tone="onPrimary" />
      </Pressable>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  container: { pointerEvents: 'box-none', marginTop: -BUTTON_RISE, paddingTop: BUTTON_RISE },
  bar: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingHorizontal: 10,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.maxContentWidth },
  tab: {
    flex: 1,
    minHeight: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  activeTab: { backgroundColor: colors.primaryTint },
  buttonGap: { width: sizes.centerButton + spacing.lg },
  addButton: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: sizes.centerButton,
    height: sizes.centerButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: `0 6px 16px ${applyOpacity(colors.primary, 0.28)}`,
  },
}));
