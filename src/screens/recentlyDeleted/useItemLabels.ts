import { useTranslation } from 'react-i18next';
import { useClockValue } from '../../hooks/useClock';
import { useMoodNames } from '../../hooks/useMoodNames';
import { countRemainingDays, type DeletedItem } from '../../models/deletedItem';

export function useItemLabels(item: DeletedItem): { title: string; caption: string } {
  const { t } = useTranslation(['recentlyDeleted', 'journal']);
  const moodNames = useMoodNames();
  const count = useClockValue((now) => countRemainingDays(item, now));
  return {
    title: item.mood === null ? item.title || t('journal:untitled') : moodNames[item.mood],
    caption: t('caption', { kind: t(`kinds.${item.kind}`), count }),
  };
}
