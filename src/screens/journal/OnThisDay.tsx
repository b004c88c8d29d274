import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClock';
import { listAnniversaryDates, type EntrySummary } from '../../models/journalEntry';
import { createStyles } from '../../theme/createStyles';
import { useEntryList } from './useEntryList';

/** Shows the entries that were written on today's date in earlier years. */
export function OnThisDay({ onPress }: { onPress: (entry: EntrySummary) => void }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('journal');
  const today = useToday();
  const dates = useMemo(() => listAnniversaryDates(today), [today]);
  const entries = useEntryList({ dates }).query.data ?? [];
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <View style={styles.list}>
      {(isExpanded ? entries : entries.slice(0, 1)).map((entry) => (
        <Card key={entry.id} variant="tint" onPress={() => onPress(entry)} style={styles.card}>
          <Text variant="label" tone="primary" style={styles.label}>
            {t('onThisDay.yearsAgo', {
              count: Number(today.slice(0, 4)) - Number(entry.localDate.slice(0, 4)),
            })}
          </Text>
          {entry.title !== '' && (
            <Text variant="headline" numberOfLines={2}>
              {entry.title}
            </Text>
          )}
          {entry.excerpt !== '' && (
            <Text tone={entry.title === '' ? 'default' : 'muted'} numberOfLines={2}>
              {entry.excerpt}
            </Text>
          )}
        </Card>
      ))}
      {entries.length > 1 && (
        <Button
          variant="ghost"
          size="compact"
          label={
            isExpanded
              ? t('onThisDay.showFewer')
              : t('onThisDay.showMore', { count: entries.length - 1 })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  list: { gap: spacing.sm },
  card: { gap: 2 },
  label: { paddingBottom: spacing.xs },
}));
