import { useTranslation } from 'react-i18next';
import type { Mood } from '../models/mood';

export function useMoodNames(): Record<Mood, string> {
  return useTranslation().t('moods', { returnObjects: true });
}
