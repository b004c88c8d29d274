import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import type { StoreApi } from 'zustand';
import { Chip } from '../../../components/Chip';
import { ChipGroup } from '../../../components/ChipGroup';
import { IconButton } from '../../../components/IconButton';
import { Input } from '../../../components/Input';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../theme/createStyles';
import { NotificationsOffMessage } from '../../reminders/NotificationsOffMessage';
import { EffortControl } from '../EffortControl';
import { CategorySuggestions } from './CategorySuggestions';
import { OutcomeMessage } from './OutcomeMessage';
import { PartChip } from './PartChip';
import { PLAN_CHOICES, useQuickAdd, type QuickAddDraft } from './useQuickAdd';

const PLAN_ICONS = { today: Sun, tomorrow: Sunrise };

export function QuickAddForm({ draftStore }: { draftStore: StoreApi<QuickAddDraft> }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const inputRef = useRef<TextInput>(null);
  const { draft, parsed, outcome, setText, addTask } = useQuickAdd(draftStore);
  const hasReminder =
    parsed.schedule.remindAt !== null || (outcome?.status === 'added' && outcome.hasReminder);
  const isHintShown = outcome === null && parsed.parts.length === 0 && !draft.text.includes('#');

  function submitDraft(): void {
    addTask();
    inputRef.current?.focus();
  }

  // Some keyboards insert a line break instead of submitting, and pasted text can hold several.
  function handleChangeText(text: string): void {
    if (text.includes('\n') && text.replace('\n', '') === draft.text) {
      submitDraft();
    } else {
      setText(text.replace(/[\r\n]+/g, ' '));
    }
  }

  return (
    <View>
      <View style={styles.field}>
        <Input
          ref={inputRef}
          autoFocus
          multiline
          variant="reading"
          submitBehavior="submit"
          enterKeyHint="done"
          accessibilityLabel={t('quickAdd.inputLabel')}
          accessibilityHint={t('quickAdd.hint')}
          placeholder={t('quickAdd.placeholder')}
          value={draft.text}
          onChangeText={handleChangeText}
          onSubmitEditing={submitDraft}
          style={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          accessibilityLabel={t('quickAdd.add')}
          isDisabled={draft.text.trim() === ''}
          onPress={submitDraft}
        />
      </View>
      <View style={styles.feedback}>
        {isHintShown && (
          <Text variant="secondary" tone="muted" style={styles.hint}>
            {t('quickAdd.hint')}
          </Text>
        )}
        <ChipGroup>
          <CategorySuggestions text={draft.text} onChangeText={setText} />
          {parsed.parts.map((part) => (
            <PartChip
              key={part.kind}
              kind={part.kind}
              parsed={parsed}
              onPress={() =>
                draftStore.setState({ literalPhrases: [...draft.literalPhrases, ...part.phrases] })
              }
            />
          ))}
        </ChipGroup>
        {outcome !== null && <OutcomeMessage outcome={outcome} onRetry={submitDraft} />}
        {hasReminder && <NotificationsOffMessage style={styles.hint} />}
      </View>
      <EffortControl value={draft.effort} onChange={(effort) => draftStore.setState({ effort })} />
      <View style={styles.plans}>
        <ChipGroup>
          {PLAN_CHOICES.map((plan) => (
            <Chip
              key={plan}
              kind="checkbox"
              icon={PLAN_ICONS[plan]}
              label={t(`quickAdd.plans.${plan}`)}
              isSelected={draft.plan === plan}
              onPress={() => draftStore.setState({ plan: draft.plan === plan ? null : plan })}
            />
          ))}
        </ChipGroup>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: 6,
    paddingLeft: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: 160,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
  },
  // As tall as one line of chips, so that the field does not move when the first one appears.
  feedback: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: spacing.xs },
  hint: { paddingHorizontal: spacing.xs },
  plans: { marginTop: spacing.sm },
}));
