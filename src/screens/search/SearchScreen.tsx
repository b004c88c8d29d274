import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { IconButton } from '../../components/IconButton';
import { KeyboardSpacer } from '../../components/KeyboardSpacer';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useIsJournalLocked } from '../../hooks/useIsJournalLocked';
import { SEARCH_KINDS, type SearchKind } from '../../models/searchResult';
import type { ScreenProps } from '../../navigation/routes';
import { createStyles } from '../../theme/createStyles';
import { SearchResults } from './SearchResults';

const FILTERS = [undefined, ...SEARCH_KINDS];

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['search', 'common']);
  const isJournalLocked = useIsJournalLocked();
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<SearchKind | undefined>(route.params?.kind);

  return (
    <Screen>
      <View style={styles.header}>
        <View style={styles.fieldRow}>
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel={t('common:back')}
            onPress={() => navigation.goBack()}
          />
          <View style={styles.flexible}>
            <SearchField
              autoFocus
              placeholder={t(`placeholders.${kind ?? 'all'}`)}
              value={query}
              onChangeText={setQuery}
            />
          </View>
        </View>
        <ChipGroup layout="scroll">
          {FILTERS.map((filter) => (
            <Chip
              key={filter ?? 'all'}
              kind="radio"
              label={t(`kinds.${filter ?? 'all'}`)}
              isSelected={filter === kind}
              onPress={() => setKind(filter)}
            />
          ))}
        </ChipGroup>
      </View>
      <View style={styles.flexible}>
        {/* The key drops the previous results, which stay on screen while the next ones load. */}
        <SearchResults
          key={String(isJournalLocked)}
          query={query.trim()}
          kind={kind}
          onSearchAll={() => setKind(undefined)}
        />
      </View>
      <KeyboardSpacer />
    </Screen>
  );
}

const useStyles = createStyles(({ gutter, spacing }) => ({
  header: { gap: spacing.xs, paddingHorizontal: gutter, paddingVertical: spacing.sm },
  fieldRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginLeft: -2 },
  flexible: { flex: 1 },
}));
