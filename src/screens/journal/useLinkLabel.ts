import { useTranslation } from 'react-i18next';
import { useMoodNames } from '../../hooks/useMoodNames';
import type { EntryLink } from '../../models/journalEntry';

export function useLinkLabel(link: EntryLink): string {
  const { t } = useTranslation('journal');
  const moodNames = useMoodNames();
  if (link.target === null) {
    return t(`links.unavailable.${link.kind}`);
  }
  return link.kind === 'task' ? link.target.title : moodNames[link.target.mood];
}
