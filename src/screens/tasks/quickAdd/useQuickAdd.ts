import { useMemo, useState } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useExclusiveAction } from '../../../hooks/useAction';
import { useCategories } from '../../../hooks/useCategories';
import { useCurrentMinute } from '../../../hooks/useClock';
import { useServices } from '../../../hooks/useServices';
import { parseQuickAdd, type QuickAddResult } from '../../../models/quickAdd/parseQuickAdd';
import { isDayFirstLocale } from '../../../models/quickAdd/PhraseContext';
import { taskTitleSchema, type Effort } from '../../../models/task';
import { addDays, toLocalDate, type Instant } from '../../../models/time';

export const PLAN_CHOICES = ['today', 'tomorrow'] as const;
export type PlanChoice = (typeof PLAN_CHOICES)[number];

export interface QuickAddDraft {
  text: string;
  literalPhrases: string[];
  effort: Effort;
  plan: PlanChoice | null;
}

export type QuickAddOutcome =
  | { status: 'added'; title: string; plan: PlanChoice | null; hasReminder: boolean }
  | { status: 'titleMissing' | 'titleTooLong' | 'failed' };

interface QuickAddState {
  draft: QuickAddDraft;
  parsed: QuickAddResult;
  /** The result of the latest attempt, until the text changes. */
  outcome: QuickAddOutcome | null;
  setText: (text: string) => void;
  addTask: () => void;
}

export function createDraftStore(): StoreApi<QuickAddDraft> {
  return createStore<QuickAddDraft>(() => ({
    text: '',
    literalPhrases: [],
    effort: 'small',
    plan: null,
  }));
}

export function useQuickAdd(draftStore: StoreApi<QuickAddDraft>): QuickAddState {
  const { tasks, device } = useServices();
  const { clock, locale, haptics } = device;
  const { runAction } = useExclusiveAction();
  const categories = useCategories();
  const currentMinute = useCurrentMinute();
  const draft = useStore(draftStore);
  const [outcome, setOutcome] = useState<QuickAddOutcome | null>(null);
  const isDayFirst = useMemo(() => isDayFirstLocale(locale.languageTag), [locale.languageTag]);

  function parseDraft({ text, literalPhrases }: QuickAddDraft, now: Instant): QuickAddResult {
    return parseQuickAdd(text, {
      now,
      zone: clock,
      isDayFirst,
      literalPhrases,
      categoryNames: categories.map(({ name }) => name),
    });
  }

  function setText(text: string): void {
    draftStore.setState({
      text,
      literalPhrases: draft.literalPhrases.filter((phrase) => text.includes(phrase)),
    });
    setOutcome(null);
  }

  async function saveDraft(): Promise<void> {
    // The store, unlike this render, already holds the last keystroke and the last save's reset.
    const submitted = draftStore.getState();
    const { text, effort, plan } = submitted;
    if (text.trim() === '') {
      return;
    }
    const now = clock.getTime();
    const { title, schedule, priority, categoryName } = parseDraft(submitted, now);
    if (!taskTitleSchema.safeParse(title).success) {
      setOutcome({ status: title === '' ? 'titleMissing' : 'titleTooLong' });
      return;
    }
    const planDate = plan && addDays(toLocalDate(now, clock), PLAN_CHOICES.indexOf(plan));
    try {
      await tasks.captureTask({
        fields: { title, priority, effort, ...schedule },
        categoryName,
        planDate,
      });
    } catch {
      setOutcome({ status: 'failed' });
      return;
    }
    // Characters that were typed during the save begin the next task.
    draftStore.setState((current) => ({
      text: current.text.replace(text, ''),
      literalPhrases: [],
      effort: 'small',
    }));
    haptics.playEffect('success');
    setOutcome({ status: 'added', title, plan, hasReminder: schedule.remindAt !== null });
  }

  return {
    draft,
    parsed: parseDraft(draft, currentMinute),
    outcome,
    setText,
    addTask: () => runAction(saveDraft),
  };
}
