import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Smile from 'lucide-react-native/icons/smile';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { createStyles } from '../../../theme/createStyles';
import { QuickAddForm } from './QuickAddForm';
import { createDraftStore } from './useQuickAdd';

interface QuickAddSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function QuickAddSheet({ isOpen, onClose }: QuickAddSheetProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const navigation = useAppNavigation();
  // The draft outlives the sheet's content, so closing the sheet loses no typed text.
  const [draftStore] = useState(createDraftStore);

  function closeSheet(): void {
    if (draftStore.getState().text.trim() === '') {
      draftStore.setState(draftStore.getInitialState());
    }
    onClose();
  }

  function openEditor(routeName: 'CheckInEditor' | 'JournalEditor'): void {
    closeSheet();
    navigation.navigate(routeName);
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('quickAdd.title')}
      onClose={closeSheet}
      footer={
        <View style={styles.shortcuts}>
          <Button
            variant="tint"
            size="compact"
            icon={Smile}
            label={t('quickAdd.checkIn')}
            style={styles.shortcut}
            onPress={() => openEditor('CheckInEditor')}
          />
          <Button
            variant="tint"
            size="compact"
            icon={NotebookPen}
            label={t('quickAdd.write')}
            style={styles.shortcut}
            onPress={() => openEditor('JournalEditor')}
          />
        </View>
      }
    >
      <QuickAddForm draftStore={draftStore} />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  shortcuts: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginTop: -spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  shortcut: { flex: 1 },
}));
