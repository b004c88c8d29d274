import { sortBy } from 'lodash-es';
import { useEffect, useMemo, useState } from 'react';
import { isEntryDone, type PlanEntry } from '../../../models/plan';
import { motion } from '../../../theme/tokens';

/** Lists completed entries last. A row moves only after its checkbox has finished animating. */
export function useDisplayOrder(entries: readonly PlanEntry[]): PlanEntry[] {
  const doneKey = entries
    .filter(isEntryDone)
    .map((entry) => entry.taskId)
    .join();
  const [delayedDoneKey, setDelayedDoneKey] = useState(doneKey);

  useEffect(() => {
    const timer = setTimeout(() => setDelayedDoneKey(doneKey), motion.completionDelay);
    return () => clearTimeout(timer);
  }, [doneKey]);

  return useMemo(
    () => sortBy(entries, (entry) => delayedDoneKey.includes(entry.taskId)),
    [entries, delayedDoneKey],
  );
}
