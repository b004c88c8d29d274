import History from 'lucide-react-native/icons/history';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { GroupedRow } from '../../components/GroupedRow';
import { Pressable } from '../../components/Pressable';
import { SwipeableRow } from '../../components/SwipeableRow';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import type { EntrySummary } from '../../models/journalEntry';
import { getWeekday } from '../../models/time';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { LinkChip } from './LinkChip';

const MAX_CHIP_COUNT = 3;

interface EntryCardProps {
  entry: EntrySummary;
  onPress: (entry: EntrySummary) => void;
  onDelete: (entry: EntrySummary) => void;
}

export const EntryCard = memo(function EntryCard({
  entry,
  onPress,
  onDelete,
}: EntryCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('journal');
  const formatter = useFormatter();
  const { id, excerpt, localDate, links, hasConflict } = entry;
  const title = entry.title === '' && excerpt === '' ? t('untitled') : entry.title;
  const hiddenLinkCount = links.length - MAX_CHIP_COUNT;
  const accessibilityLabel = [
    title,
    formatter.formatLongDate(localDate),
    hasConflict && t('hasConflict'),
    excerpt,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <View style={styles.card}>
      <GroupedRow position="only">
        <SwipeableRow recyclingKey={id} deleteAction={{ onTrigger: () => onDelete(entry) }}>
          {(swipeProps) => (
            <Pressable
              {...swipeProps}
              feedback="highlight"
              aria-label={accessibilityLabel}
              onPress={() => onPress(entry)}
              style={styles.content}
            >
              <View style={styles.date}>
                <Text
                  variant="caption"
                  tone="muted"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  style={styles.weekday}
                >
                  {formatter.formatWeekday(getWeekday(localDate), 'short')}
                </Text>
                <Text variant="numeral">{formatter.formatNumber(Number(localDate.slice(8)))}</Text>
              </View>
              <View style={styles.texts}>
                {title !== '' && (
                  <Text variant="headline" numberOfLines={2}>
                    {title}
                  </Text>
                )}
                {excerpt !== '' && (
                  <Text tone={title === '' ? 'default' : 'muted'} numberOfLines={3}>
                    {excerpt}
                  </Text>
                )}
                {(links.length > 0 || hasConflict) && (
                  <View style={styles.chips}>
                    {hasConflict && (
                      <Chip size="small" isSelected icon={History} label={t('hasConflict')} />
                    )}
                    {links.slice(0, MAX_CHIP_COUNT).map((link) => (
                      <LinkChip key={link.id} link={link} size="small" />
                    ))}
                    {hiddenLinkCount > 0 && (
                      <Chip size="small" label={t('moreLinks', { count: hiddenLinkCount })} />
                    )}
                  </View>
                )}
              </View>
            </Pressable>
          )}
        </SwipeableRow>
      </GroupedRow>
    </View>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  card: { paddingBottom: 10 },
  content: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, paddingLeft: 14 },
  date: { minWidth: 36, alignItems: 'center', paddingTop: 3 },
  weekday: { textTransform: 'uppercase' },
  texts: { flex: 1, gap: 3, justifyContent: 'center' },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, paddingTop: 6 },
}));
