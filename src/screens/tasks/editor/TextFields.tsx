import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '../../../components/Checkbox';
import { InlineMessage } from '../../../components/InlineMessage';
import { Input } from '../../../components/Input';
import { RowGroup } from '../../../components/RowGroup';
import { Text } from '../../../components/Text';
import { useToday } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import { MAX_TASK_NOTES_LENGTH, MAX_TASK_TITLE_LENGTH, type Task } from '../../../models/task';
import { createStyles } from '../../../theme/createStyles';
import { ChecklistField } from './ChecklistField';
import type { EditorForm } from './useTaskForm';

interface TextFieldsProps {
  form: EditorForm;
  isNewTask: boolean;
  storedTask: Task | null;
  onToggle: () => void;
  onToggleStep: (index: number) => void;
}

export function TextFields({
  form,
  isNewTask,
  storedTask,
  onToggle,
  onToggleStep,
}: TextFieldsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['tasks', 'common']);
  const formatter = useFormatter();
  const today = useToday();
  const { control } = form;
  const completedDate = storedTask?.completedDate ?? null;

  return (
    <RowGroup>
      <View style={styles.titleRow}>
        {!isNewTask && (
          <View style={styles.checkbox}>
            <Checkbox
              isChecked={storedTask?.status === 'done'}
              isDisabled={storedTask === null}
              accessibilityLabel={t('row.completed')}
              onChange={onToggle}
            />
          </View>
        )}
        <View style={styles.titleColumn}>
          <Controller
            control={control}
            name="title"
            render={({ field, fieldState: { error } }) => (
              <>
                <Input
                  ref={field.ref}
                  variant="heading"
                  multiline
                  scrollEnabled={false}
                  submitBehavior="blurAndSubmit"
                  enterKeyHint="done"
                  autoFocus={isNewTask}
                  accessibilityLabel={t('editor.titleLabel')}
                  placeholder={t('editor.titlePlaceholder')}
                  value={field.value}
                  onChangeText={(text) => field.onChange(text.replace(/[\r\n]+/g, ' '))}
                  style={styles.title}
                />
                {error && (
                  <InlineMessage
                    tone="danger"
                    message={
                      error.type === 'too_big'
                        ? t('common:tooLong', { limit: MAX_TASK_TITLE_LENGTH })
                        : t('editor.titleRequired')
                    }
                    style={styles.titleDetail}
                  />
                )}
              </>
            )}
          />
          {completedDate !== null && (
            <Text variant="secondary" tone="success" style={styles.titleDetail}>
              {t('editor.completedOn', { date: formatter.formatDayHeading(completedDate, today) })}
            </Text>
          )}
        </View>
      </View>
      <Controller
        control={control}
        name="notes"
        render={({ field, fieldState: { error } }) => (
          <>
            <Input
              ref={field.ref}
              multiline
              scrollEnabled={false}
              accessibilityLabel={t('editor.notesLabel')}
              placeholder={t('editor.notesLabel')}
              value={field.value}
              onChangeText={field.onChange}
              style={styles.notes}
            />
            {error && (
              <InlineMessage
                tone="danger"
                message={t('common:tooLong', {
                  limit: formatter.formatNumber(MAX_TASK_NOTES_LENGTH),
                })}
                style={styles.notesError}
              />
            )}
          </>
        )}
      />
      <ChecklistField form={form} onToggleStep={onToggleStep} />
    </RowGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: spacing.lg },
  checkbox: { marginTop: 7, marginLeft: -10, marginRight: 2 },
  titleColumn: { flex: 1 },
  title: { paddingTop: spacing.lg, paddingBottom: spacing.lg },
  titleDetail: { marginTop: -spacing.sm, marginBottom: spacing.md },
  notes: { minHeight: 50, paddingHorizontal: spacing.lg, paddingTop: 14, paddingBottom: 14 },
  notesError: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
}));
