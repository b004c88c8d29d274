import { uniqBy } from 'lodash-es';
import { useCallback, useState } from 'react';
import { reorderItems, type PlanEntry } from '../../../models/plan';
import type { PlanProposal, ProposedEntry } from '../../../services/planner/planProposal';

export interface ProposalDraft {
  entries: ProposedEntry[];
  /** The proposal's due tasks and the removed tasks can be added with one tap. */
  alsoDue: ProposedEntry[];
  removed: ProposedEntry[];
  isEdited: boolean;
  addEntries: (entries: ProposedEntry[]) => void;
  removeEntry: (entry: PlanEntry) => void;
  reorderEntries: (taskIds: string[]) => void;
}

/** Holds the user's edits to a proposal. The functions are stable. */
export function useProposalDraft(proposal: PlanProposal): ProposalDraft {
  const [entries, setEntries] = useState(proposal.entries);
  const isOmitted = ({ taskId }: PlanEntry): boolean =>
    !entries.some((entry) => entry.taskId === taskId);

  return {
    entries,
    alsoDue: proposal.alsoDue.filter(isOmitted),
    removed: proposal.entries.filter(isOmitted),
    isEdited: entries !== proposal.entries,
    addEntries: useCallback(
      (added) => setEntries((current) => uniqBy([...current, ...added], 'taskId')),
      [],
    ),
    removeEntry: useCallback(
      ({ taskId }) => setEntries((current) => current.filter((entry) => entry.taskId !== taskId)),
      [],
    ),
    reorderEntries: useCallback(
      (taskIds) => setEntries((current) => reorderItems(current, taskIds)),
      [],
    ),
  };
}
