import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LarkMark } from '../../components/artwork/LarkMark';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { createStyles } from '../../theme/createStyles';
import { OnboardingPanel, PANEL_NAMES } from './OnboardingPanel';
import { StepIndicator } from './StepIndicator';

export function OnboardingScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['onboarding', 'common']);
  const { preferences } = useServices();
  const navigation = useAppNavigation();
  const runAction = useAction();
  const isMotionReduced = useReducedMotion();
  const bottomInset = useSafeAreaInsets().bottom;
  const pagerRef = useRef<ScrollView>(null);
  const [panelWidth, setPanelWidth] = useState(0);
  const [activeIndex, setActiveIndex] = useState(0);
  const isLastPanel = activeIndex === PANEL_NAMES.length - 1;

  function showPanel(index: number): void {
    pagerRef.current?.scrollTo({ x: index * panelWidth, animated: !isMotionReduced });
  }

  function finishOnboarding(): void {
    runAction(() => preferences.update({ hasFinishedOnboarding: true }));
  }

  function openImport(): void {
    navigation.navigate('Import');
    finishOnboarding();
  }

  return (
    <Screen>
      <View style={styles.header}>
        <LarkMark size={32} />
        <Text variant="headline" style={styles.appName}>
          {t('common:appName')}
        </Text>
        {!isLastPanel && (
          <Button label={t('skip')} variant="ghost" size="compact" onPress={finishOnboarding} />
        )}
      </View>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onLayout={({ nativeEvent }) => setPanelWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) =>
          setActiveIndex(Math.round(nativeEvent.contentOffset.x / panelWidth))
        }
      >
        {panelWidth > 0 &&
          PANEL_NAMES.map((name, index) => (
            <OnboardingPanel
              key={name}
              name={name}
              width={panelWidth}
              isActive={index === activeIndex}
            />
          ))}
      </ScrollView>
      <StepIndicator activeIndex={activeIndex} stepCount={PANEL_NAMES.length} />
      <View style={[styles.footer, { marginBottom: bottomInset }]}>
        <Button
          label={isLastPanel ? t('start') : t('common:continue')}
          onPress={isLastPanel ? finishOnboarding : () => showPanel(activeIndex + 1)}
        />
        {activeIndex === 0 && (
          <Button
            label={t('signIn')}
            variant="ghost"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
        {activeIndex === 1 && (
          <Button label={t('common:back')} variant="ghost" onPress={() => showPanel(0)} />
        )}
        {isLastPanel && <Button label={t('import')} variant="ghost" onPress={openImport} />}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ gutter, sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    marginVertical: spacing.sm,
    paddingLeft: gutter,
    paddingRight: gutter - spacing.md,
  },
  appName: { flex: 1 },
  footer: { gap: spacing.xs, paddingHorizontal: gutter, paddingBottom: spacing.sm },
}));
