import type {
  RemindersAccess,
  SystemReminderFields,
  SystemReminders,
} from '../../src/device/SystemReminders';
import type { FakeContext } from './FakeContext';
import { createStoredState } from './fakeState';
import { createResponder, type ResponseModeControls } from './responseMode';

export interface FakeReminder extends SystemReminderFields {
  linkId: string;
}

export interface FakeSystemReminders extends SystemReminders, ResponseModeControls {
  getCurrentAccess(): RemindersAccess;
  setAccess(access: RemindersAccess): void;
  getPromptAnswer(): 'granted' | 'denied';
  /** The user's answer when `requestAccess` finds `notDetermined`. */
  setPromptAnswer(answer: 'granted' | 'denied'): void;
  listReminders(): FakeReminder[];
  /** Acts as the user in the reminders app, so it needs no access. */
  editExternally(linkId: string, changes: Partial<SystemReminderFields>): void;
  deleteExternally(linkId: string): void;
}

interface RemindersState {
  access: RemindersAccess;
  promptAnswer: 'granted' | 'denied';
  reminders: FakeReminder[];
  createdCount: number;
}

export function createFakeSystemReminders(context: FakeContext): FakeSystemReminders {
  const { controls, respond } = createResponder(context, 'systemReminders');
  const state = createStoredState<RemindersState>(context, 'systemReminders', {
    access: 'notDetermined',
    promptAnswer: 'granted',
    reminders: [],
    createdCount: 0,
  });

  function respondWithAccess<Result>(operation: () => Result): Promise<Result> {
    return respond(() => {
      const { access } = state.get();
      if (access !== 'granted') throw new Error(`Reminders access is "${access}"`);
      return operation();
    });
  }

  function findReminder(linkId: string): FakeReminder | undefined {
    return state.get().reminders.find((reminder) => reminder.linkId === linkId);
  }

  function editReminder(linkId: string, changes: Partial<SystemReminderFields>): void {
    if (!findReminder(linkId)) throw new Error(`No reminder has linkId "${linkId}"`);
    state.update({
      reminders: state
        .get()
        .reminders.map((reminder) =>
          reminder.linkId === linkId ? { ...reminder, ...changes } : reminder,
        ),
    });
  }

  function deleteReminder(linkId: string): void {
    const reminders = state.get().reminders.filter((reminder) => reminder.linkId !== linkId);
    state.update({ reminders });
  }

  return {
    ...controls,
    getAccess: async () => state.get().access,
    requestAccess: () =>
      respond(() => {
        const { access, promptAnswer } = state.get();
        if (access === 'notDetermined') state.update({ access: promptAnswer });
        return state.get().access;
      }),
    create: (fields) =>
      respondWithAccess(() => {
        const createdCount = state.get().createdCount + 1;
        const linkId = `reminder-${createdCount}`;
        state.update({
          createdCount,
          reminders: [...state.get().reminders, { ...fields, linkId }],
        });
        return linkId;
      }),
    update: (linkId, fields) => respondWithAccess(() => editReminder(linkId, fields)),
    remove: (linkId) => respondWithAccess(() => deleteReminder(linkId)),
    async getStatus(linkId) {
      if (state.get().access !== 'granted' || controls.getMode() === 'failing') return 'unknown';
      const reminder = await respond(() => findReminder(linkId));
      if (!reminder) return 'deleted';
      return reminder.isCompleted ? 'completed' : 'open';
    },
    getCurrentAccess: () => state.get().access,
    setAccess: (access) => state.update({ access }),
    getPromptAnswer: () => state.get().promptAnswer,
    setPromptAnswer: (promptAnswer) => state.update({ promptAnswer }),
    listReminders: () => state.get().reminders,
    editExternally: editReminder,
    deleteExternally: deleteReminder,
  };
}
