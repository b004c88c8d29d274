import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, View } from 'react-native';
import { MoodFace } from '../../components/artwork/MoodFace';
import { IconTile } from '../../components/IconTile';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import type { SearchResult } from '../../models/searchResult';
import type { Snippet } from '../../models/snippet';
import { applyOpacity } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { fonts } from '../../theme/typography';

function SnippetParts({ snippet }: { snippet: Snippet }): ReactNode {
  const styles = useStyles();
  return snippet.map(({ text, isMatch }, index) =>
    isMatch ? (
      <NativeText key={index} testID="search-match" style={styles.match}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

function ResultIcon({ result: { kind, mood, date } }: { result: SearchResult }): ReactNode {
  if (kind === 'checkIn') {
    return <MoodFace mood={mood} />;
  }
  if (kind === 'journalEntry') {
    return <IconTile icon={NotebookPen} />;
  }
  return date === null ? (
    <IconTile icon={Circle} tone="muted" />
  ) : (
    <IconTile icon={Check} tone="success" />
  );
}

interface SearchResultRowProps {
  result: SearchResult;
  onPress: (result: SearchResult) => void;
}

export const SearchResultRow = memo(function SearchResultRow({
  result,
  onPress,
}: SearchResultRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const formatter = useFormatter();
  const today = useToday();
  const { kind, date, title, detail } = result;

  return (
    <Pressable feedback="highlight" onPress={() => onPress(result)} style={styles.row}>
      <ResultIcon result={result} />
      <View style={styles.texts}>
        {title.length > 0 && (
          <Text variant="bodyMedium" numberOfLines={3}>
            <SnippetParts snippet={title} />
          </Text>
        )}
        {detail.length > 0 && (
          <Text variant="secondary" numberOfLines={3}>
            <SnippetParts snippet={detail} />
          </Text>
        )}
        <Text variant="secondary" tone="muted">
          {date === null
            ? t('captions.openTask')
            : t(`captions.${kind}`, { date: formatter.formatRelativeDay(date, today) })}
        </Text>
      </View>
    </Pressable>
  );
});

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2, minHeight: sizes.iconTile, justifyContent: 'center' },
  match: { fontFamily: fonts.semibold, backgroundColor: applyOpacity(colors.accent, 0.28) },
}));
