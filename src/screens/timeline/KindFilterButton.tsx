import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Layers from 'lucide-react-native/icons/layers';
import ListFilter from 'lucide-react-native/icons/list-filter';
import Smile from 'lucide-react-native/icons/smile';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { OptionSheet } from '../../components/OptionSheet';
import type { TimelineKind } from '../../models/timeline';

interface KindFilterButtonProps {
  kind: TimelineKind | null;
  onSelectKind: (kind: TimelineKind | null) => void;
}

export function KindFilterButton({ kind, onSelectKind }: KindFilterButtonProps): ReactNode {
  const { t } = useTranslation('timeline');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={ListFilter}
        variant={kind === null ? 'outlined' : 'tint'}
        accessibilityLabel={t('filter.button')}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet<TimelineKind | null>
        isOpen={isSheetOpen}
        title={t('filter.title')}
        options={[
          { value: null, label: t('filter.all'), icon: Layers },
          { value: 'checkIn', label: t('filter.checkIn'), icon: Smile },
          { value: 'task', label: t('filter.task'), icon: Check },
          { value: 'entry', label: t('filter.entry'), icon: BookOpen },
        ]}
        selectedValue={kind}
        onSelect={onSelectKind}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
