import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InlineMessage } from '../../../components/InlineMessage';
import { Icon } from '../../../components/Icon';
import { Pressable } from '../../../components/Pressable';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import { createId } from '../../../models/record';
import { MAX_CHECKLIST_ITEM_COUNT } from '../../../models/task';
import { createStyles } from '../../../theme/createStyles';
import { ChecklistRow } from './ChecklistRow';
import type { EditorForm } from './useTaskForm';

interface ChecklistFieldProps {
  form: EditorForm;
  onToggleStep: (index: number) => void;
}

export function ChecklistField({ form, onToggleStep }: ChecklistFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const { control } = form;
  const { fields, insert, remove } = useFieldArray({ control, name: 'checklist' });
  const doneCount = useWatch({
    control,
    name: 'checklist',
    compute: (items) => items.filter((item) => item.isDone).length,
  });
  const freeSlotCount = MAX_CHECKLIST_ITEM_COUNT - fields.length;

  /** Returns false, and inserts nothing, when the steps would exceed the limit. */
  function insertSteps(index: number, titles: string[]): boolean {
    if (titles.length > freeSlotCount) {
      return false;
    }
    insert(
      index,
      titles.map((title) => ({ id: createId(), title, isDone: false })),
      { focusName: `checklist.${index + titles.length - 1}.title` },
    );
    return true;
  }

  return (
    <>
      {fields.length > 0 && (
        <SectionLabel
          label={t('checklist.title', { doneCount, count: fields.length })}
          style={styles.label}
        />
      )}
      {fields.map((field, index) => (
        <ChecklistRow
          key={field.id}
          form={form}
          index={index}
          onInsertBelow={(titles) => insertSteps(index + 1, titles)}
          onToggle={() => onToggleStep(index)}
          onRemove={() => remove(index)}
        />
      ))}
      {freeSlotCount > 0 ? (
        <Pressable
          feedback="highlight"
          onPress={() => insertSteps(fields.length, [''])}
          style={styles.lastRow}
        >
          <Icon icon={Plus} size={24} strokeWidth={1.6} tone="primary" />
          <Text variant="bodyMedium" tone="primary">
            {t('checklist.add')}
          </Text>
        </Pressable>
      ) : (
        <InlineMessage
          message={t('checklist.full', { limit: MAX_CHECKLIST_ITEM_COUNT })}
          style={styles.limit}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  lastRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
  },
  label: { marginTop: -spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.lg },
  limit: { padding: spacing.lg },
}));
