import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useExclusiveAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import type { DeletedItem } from '../../models/deletedItem';
import { useItemLabels } from './useItemLabels';

interface DeletedItemSheetProps {
  item: DeletedItem;
  onRestore: (item: DeletedItem) => void;
  onClose: () => void;
}

export function DeletedItemSheet({ item, onRestore, onClose }: DeletedItemSheetProps): ReactNode {
  const { t } = useTranslation('recentlyDeleted');
  const { recentlyDeleted } = useServices();
  const { runAction, isRunning } = useExclusiveAction();
  const { title, caption } = useItemLabels(item);
  const [isConfirmingErasure, setIsConfirmingErasure] = useState(false);

  async function eraseItem(): Promise<void> {
    await recentlyDeleted.eraseItem(item);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={!isConfirmingErasure}
        title={title}
        onClose={onClose}
        footer={
          <>
            <Button
              label={t('restore')}
              onPress={() => {
                onClose();
                onRestore(item);
              }}
            />
            <Button
              variant="dangerGhost"
              label={t('erase')}
              onPress={() => setIsConfirmingErasure(true)}
            />
          </>
        }
      >
        <Text variant="secondary" tone="muted">
          {caption}
        </Text>
        {item.excerpt !== '' && <Text numberOfLines={6}>{item.excerpt}</Text>}
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingErasure}
        title={t('eraseTitle')}
        message={t('eraseMessage', { title })}
        confirmLabel={t('erase')}
        isDestructive
        isLoading={isRunning}
        onConfirm={() => runAction(eraseItem)}
        onClose={onClose}
      />
    </>
  );
}
