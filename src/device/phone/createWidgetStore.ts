import { z } from 'zod';
import { MOODS } from '../../models/mood';
import type { Billing } from '../Billing';
import type { WidgetStore } from '../WidgetStore';
import { parseJson } from './parseJson';
import type { Spec as NativeWidgets } from './specs/NativeWidgets';

const checkInSchema = z.object({
  id: z.uuid(),
  mood: z.literal(MOODS),
  at: z.int(),
  utcOffset: z.int(),
});

export function createWidgetStore(nativeWidgets: NativeWidgets, billing: Billing): WidgetStore {
  return {
    writeSnapshot: (snapshot) =>
      nativeWidgets.writeSnapshot(JSON.stringify(snapshot), billing.isAvailable),
    async listCheckIns() {
      const documents = await nativeWidgets.listCheckIns();
      // One corrupt file must not block the import of the others.
      return documents.flatMap((json) => parseJson(json, checkInSchema) ?? []);
    },
    removeCheckIns: (ids) => nativeWidgets.removeCheckIns(ids),
    removeAllData: () => nativeWidgets.removeAllData(),
  };
}
