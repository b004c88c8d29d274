import type { SearchKind } from '../../models/searchResult';
import { Stack } from '../../navigation/Stack';
import { SearchScreen } from './SearchScreen';

export type SearchRoutes = {
  /** `kind` selects the initial filter. */
  Search: { kind?: SearchKind } | undefined;
};

export const searchScreens = <Stack.Screen name="Search" component={SearchScreen} />;
