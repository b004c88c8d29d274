import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Sheet } from '../../../components/Sheet';
import { useExclusiveAction } from '../../../hooks/useAction';
import { useCategories } from '../../../hooks/useCategories';
import { useServices } from '../../../hooks/useServices';
import { getNextCategoryColor, type CategoryGroup } from '../../../models/category';
import { CategoryForm } from './CategoryForm';

interface CategorySheetProps {
  /** Without it the sheet creates a category. */
  category?: CategoryGroup;
  onSaved?: (categoryId: string) => void;
  onClose: () => void;
}

export function CategorySheet({ category, onSaved, onClose }: CategorySheetProps): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const services = useServices();
  const categories = useCategories();
  const { runAction, isRunning } = useExclusiveAction();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [question, setQuestion] = useState<'delete' | 'discard' | null>(null);

  async function deleteCategory(): Promise<void> {
    if (category !== undefined) {
      await services.categories.deleteCategory(category.id);
    }
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen
        layout="custom"
        title={t(category ? 'categories.edit' : 'categories.new')}
        onClose={() => (hasUnsavedChanges ? setQuestion('discard') : onClose())}
      >
        <CategoryForm
          categoryId={category?.id}
          initialValues={{
            name: category?.name ?? '',
            color: category?.color ?? getNextCategoryColor(categories),
          }}
          onDirtyChange={setHasUnsavedChanges}
          onDelete={() => setQuestion('delete')}
          onSaved={(categoryId) => {
            onClose();
            onSaved?.(categoryId);
          }}
        />
      </Sheet>
      <ConfirmSheet
        isOpen={question === 'delete'}
        title={t('categories.deleteTitle', { name: category?.name ?? '' })}
        message={t('categories.deleteMessage')}
        confirmLabel={t('common:delete')}
        isDestructive
        isLoading={isRunning}
        onConfirm={() => runAction(deleteCategory)}
        onClose={() => setQuestion(null)}
      />
      <ConfirmSheet
        isOpen={question === 'discard'}
        title={t('common:discardChanges.title')}
        message={t('common:discardChanges.message')}
        confirmLabel={t('common:discardChanges.confirm')}
        cancelLabel={t('common:discardChanges.cancel')}
        isDestructive
        onConfirm={onClose}
        onClose={() => setQuestion(null)}
      />
    </>
  );
}
