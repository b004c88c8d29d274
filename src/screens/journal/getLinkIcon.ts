import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Unlink from 'lucide-react-native/icons/unlink';
import type { EntryLink } from '../../models/journalEntry';

/** An available check-in has no icon, because it shows its mood's face. */
export function getLinkIcon(link: EntryLink): LucideIcon | undefined {
  if (link.target === null) {
    return Unlink;
  }
  if (link.kind === 'checkIn') {
    return undefined;
  }
  return link.target.status === 'done' ? Check : Circle;
}
