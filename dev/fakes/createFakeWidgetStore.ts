import type { WidgetCheckIn, WidgetStore } from '../../src/device/WidgetStore';
import type { WidgetSnapshot } from '../../src/models/widgetSnapshot';
import type { FakeContext } from './FakeContext';
import { createStoredState } from './fakeState';
import { createResponder, type ResponseModeControls } from './responseMode';

export interface FakeWidgetStore extends WidgetStore, ResponseModeControls {
  getSnapshot(): WidgetSnapshot | null;
  getWriteCount(): number;
  getCheckIns(): WidgetCheckIn[];
  /** Acts as a mood button of the widget. */
  addCheckIn(checkIn: WidgetCheckIn): void;
}

interface WidgetState {
  snapshot: WidgetSnapshot | null;
  writeCount: number;
  checkIns: WidgetCheckIn[];
}

export function createFakeWidgetStore(context: FakeContext): FakeWidgetStore {
  const { controls, respond } = createResponder(context, 'widgetStore');
  const state = createStoredState<WidgetState>(context, 'widgetStore', {
    snapshot: null,
    writeCount: 0,
    checkIns: [],
  });
  return {
    ...controls,
    writeSnapshot: (snapshot) =>
      respond(() => state.update({ snapshot, writeCount: state.get().writeCount + 1 })),
    listCheckIns: () => respond(() => [...state.get().checkIns]),
    removeCheckIns: (ids) =>
      respond(() =>
        state.update({ checkIns: state.get().checkIns.filter(({ id }) => !ids.includes(id)) }),
      ),
    removeAllData: () => respond(() => state.update({ snapshot: null, checkIns: [] })),
    getSnapshot: () => state.get().snapshot,
    getWriteCount: () => state.get().writeCount,
    getCheckIns: () => state.get().checkIns,
    addCheckIn: (checkIn) => state.update({ checkIns: [...state.get().checkIns, checkIn] }),
  };
}
