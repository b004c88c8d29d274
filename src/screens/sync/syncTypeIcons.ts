import type { LucideIcon } from 'lucide-react-native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Smile from 'lucide-react-native/icons/smile';
import Sun from 'lucide-react-native/icons/sun';
import type { SyncType } from '../../models/record';

export const SYNC_TYPE_ICONS: Record<SyncType, LucideIcon> = {
  tasks: ListChecks,
  checkins: Smile,
  plan: Sun,
  journal: NotebookPen,
};
