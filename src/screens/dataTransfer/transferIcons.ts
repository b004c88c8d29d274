import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Smile from 'lucide-react-native/icons/smile';
import Sun from 'lucide-react-native/icons/sun';
import Tag from 'lucide-react-native/icons/tag';
import type { CollectionName } from '../../models/backup/RecordSet';
import type { ImportSource } from '../../models/imports/ParsedImport';

/** In display order. */
export const COLLECTION_ICONS: Record<CollectionName, LucideIcon> = {
  checkIns: Smile,
  journalEntries: NotebookPen,
  tasks: ListChecks,
  categories: Tag,
  plans: Sun,
  planItems: ListOrdered,
};

/** In display order. */
export const SOURCE_ICONS: Record<ImportSource, LucideIcon> = {
  daylio: Smile,
  dayOne: NotebookPen,
  todoist: ListChecks,
  backup: ArchiveRestore,
};
