import {
  CommonActions,
  TabRouter,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type ParamListBase,
  type TabNavigationState,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TabName } from './BottomBar';

export interface TabBarState {
  activeTab: TabName;
  onSelectTab: (tab: TabName) => void;
}

export type TabNavigatorProps = DefaultNavigatorOptions<
  ParamListBase,
  string | undefined,
  TabNavigationState<ParamListBase>,
  object,
  Record<never, never>,
  unknown
> & { renderBar: (barState: TabBarState) => ReactNode };

/** Mounts a tab on its first visit, and keeps it mounted so that it keeps its scroll position. */
export function TabNavigator({ renderBar, ...options }: TabNavigatorProps): ReactNode {
  const { state, navigation, descriptors, NavigationContent } = useNavigationBuilder(
    TabRouter,
    options,
  );
  const activeTab = state.routeNames[state.index] as TabName;
  const [visitedTabs, setVisitedTabs] = useState<string[]>([]);
  if (!visitedTabs.includes(activeTab)) {
    setVisitedTabs([...visitedTabs, activeTab]);
  }

  return (
    <NavigationContent>
      <View style={styles.tabs}>
        {state.routes
          .filter((route) => visitedTabs.includes(route.name))
          .map((route) => (
            <View
              key={route.key}
              testID="tab-content"
              aria-hidden={route.name !== activeTab}
              collapsable={false}
              style={[StyleSheet.absoluteFill, route.name !== activeTab && styles.inactiveTab]}
            >
              {descriptors[route.key]?.render()}
            </View>
          ))}
      </View>
      {renderBar({
        activeTab,
        onSelectTab: (tab) =>
          navigation.dispatch({ ...CommonActions.navigate(tab), target: state.key }),
      })}
    </NavigationContent>
  );
}

const styles = StyleSheet.create({
  tabs: { flex: 1 },
  // With `display: 'none'` iOS destroys the native views, and a FlashList measures its rows as 0.
  inactiveTab: { opacity: 0, pointerEvents: 'none' },
});
