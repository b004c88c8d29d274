import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { MainTabs } from './MainTabs';

export function MainScreen(): ReactElement {
  const { preferences } = useServices();
  const hasFinishedOnboarding = useStore(preferences, (state) => state.hasFinishedOnboarding);
  return hasFinishedOnboarding ? <MainTabs /> : <OnboardingScreen />;
}
