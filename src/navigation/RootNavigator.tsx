import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { UiHost } from '../components/UiHost';
import { useServices } from '../hooks/useServices';
import { useTheme } from '../theme/useTheme';
import { getDeepLinkAction } from './getDeepLinkAction';
import { RootStack } from './RootStack';
import type { RootRoutes } from './routes';

function useNavigationTheme(): Theme {
  const { colors } = useTheme();
  return useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }),
    [colors],
  );
}

export function RootNavigator(): ReactNode {
  const { deepLinks } = useServices();
  const navigation = useNavigationContainerRef<RootRoutes>();
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) {
      return deepLinks.setHandler((link) => navigation.dispatch(getDeepLinkAction(link)));
    }
  }, [deepLinks, navigation, isReady]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={useNavigationTheme()}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <UiHost>
        <RootStack />
      </UiHost>
    </NavigationContainer>
  );
}
