import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '../../../components/Checkbox';
import { IconButton } from '../../../components/IconButton';
import { InlineMessage } from '../../../components/InlineMessage';
import { Input } from '../../../components/Input';
import { MAX_TASK_TITLE_LENGTH } from '../../../models/task';
import { createStyles } from '../../../theme/createStyles';
import type { EditorForm } from './useTaskForm';

interface ChecklistRowProps {
  form: EditorForm;
  index: number;
  /** Returns false when the checklist has no room for `titles`. */
  onInsertBelow: (titles: string[]) => boolean;
  onToggle: () => void;
  onRemove: () => void;
}

export function ChecklistRow({
  form: { control },
  index,
  onInsertBelow,
  onToggle,
  onRemove,
}: ChecklistRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['tasks', 'common']);
  const {
    field: { ref, value: title, onChange: setTitle },
    fieldState,
  } = useController({ control, name: `checklist.${index}.title` });
  const { field: doneField } = useController({ control, name: `checklist.${index}.isDone` });
  const stepName = t('checklist.step', { position: index + 1 });

  // Each line of a pasted list becomes a step.
  function handleChangeText(text: string): void {
    const [firstLine = '', ...otherLines] = text.split(/[\r\n]+/);
    setTitle(firstLine);
    if (otherLines.length > 0 && !onInsertBelow(otherLines)) {
      setTitle([firstLine, ...otherLines].join(' '));
    }
  }

  return (
    <View style={styles.row}>
      <Checkbox
        isChecked={doneField.value}
        accessibilityLabel={title || stepName}
        onChange={onToggle}
      />
      <View style={styles.texts}>
        <Input
          ref={ref}
          multiline
          scrollEnabled={false}
          submitBehavior="submit"
          enterKeyHint="next"
          accessibilityLabel={stepName}
          placeholder={stepName}
          value={title}
          onChangeText={handleChangeText}
          onSubmitEditing={() => (title.trim() === '' ? onRemove() : onInsertBelow(['']))}
          style={[styles.input, doneField.value && styles.doneInput]}
        />
        {fieldState.error && (
          <InlineMessage
            tone="danger"
            message={t('common:tooLong', { limit: MAX_TASK_TITLE_LENGTH })}
            style={styles.error}
          />
        )}
      </View>
      <IconButton
        icon={X}
        variant="plain"
        accessibilityLabel={t('common:removeItem', { name: title || stepName })}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 2,
    paddingLeft: 6,
    paddingRight: 2,
  },
  texts: { flex: 1 },
  input: { paddingTop: 11, paddingBottom: 11 },
  doneInput: { color: colors.textMuted, textDecorationLine: 'line-through' },
  error: { marginBottom: spacing.sm },
}));
