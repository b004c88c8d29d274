import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactNode } from 'react';
import { Controller, useForm, type FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { SheetBody, SheetFooter } from '../../../components/Sheet';
import { TextField } from '../../../components/TextField';
import { useExclusiveAction } from '../../../hooks/useAction';
import { useServices } from '../../../hooks/useServices';
import {
  categoryFieldsSchema,
  MAX_CATEGORY_NAME_LENGTH,
  type CategoryFields,
} from '../../../models/category';
import { DuplicateCategoryError } from '../../../services/categories/categoryWrites';
import { SaveFailedBanner } from '../SaveFailedBanner';
import { ColorPicker } from './ColorPicker';

interface CategoryFormProps {
  categoryId: string | undefined;
  initialValues: CategoryFields;
  onDirtyChange: (isDirty: boolean) => void;
  onSaved: (categoryId: string) => void;
  onDelete: () => void;
}

export function CategoryForm({
  categoryId,
  initialValues,
  onDirtyChange,
  onSaved,
  onDelete,
}: CategoryFormProps): ReactNode {
  const { t } = useTranslation(['tasks', 'common']);
  const { categories } = useServices();
  const { runAction } = useExclusiveAction();
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const {
    control,
    handleSubmit,
    setError,
    formState: { isDirty },
  } = useForm({ defaultValues: initialValues, resolver: zodResolver(categoryFieldsSchema) });
  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  async function saveCategory(fields: CategoryFields): Promise<void> {
    setHasSaveFailed(false);
    try {
      if (categoryId === undefined) {
        onSaved(await categories.createCategory(fields));
      } else {
        await categories.updateCategory(categoryId, fields);
        onSaved(categoryId);
      }
    } catch (error) {
      if (error instanceof DuplicateCategoryError) {
        setError('name', { type: 'duplicate' });
      } else {
        setHasSaveFailed(true);
      }
    }
  }

  function formatNameError({ type }: FieldError): string {
    if (type === 'too_big') {
      return t('common:tooLong', { limit: MAX_CATEGORY_NAME_LENGTH });
    }
    return t(type === 'duplicate' ? 'categories.duplicate' : 'categories.nameRequired');
  }

  const submitForm = (): void => runAction(handleSubmit(saveCategory));

  return (
    <>
      <SheetBody>
        <Controller
          control={control}
          name="name"
          render={({ field, fieldState: { error } }) => (
            <TextField
              ref={field.ref}
              label={t('categories.name')}
              value={field.value}
              error={error && formatNameError(error)}
              autoFocus={categoryId === undefined}
              enterKeyHint="done"
              onChangeText={field.onChange}
              onSubmitEditing={submitForm}
            />
          )}
        />
        <Controller
          control={control}
          name="color"
          render={({ field }) => <ColorPicker value={field.value} onChange={field.onChange} />}
        />
      </SheetBody>
      <SheetFooter>
        {hasSaveFailed && <SaveFailedBanner onRetry={submitForm} />}
        <Button label={t('common:save')} onPress={submitForm} />
        {categoryId !== undefined && (
          <Button variant="dangerGhost" label={t('categories.delete')} onPress={onDelete} />
        )}
      </SheetFooter>
    </>
  );
}
