import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import type { ProposedEntry } from '../../../services/planner/planProposal';
import { ListFootnote } from '../ListFootnote';
import { ProposalRow } from './ProposalRow';

interface OmittedEntriesProps {
  label: string;
  hint?: string;
  entries: ProposedEntry[];
  onAdd: (entries: ProposedEntry[]) => void;
}

export function OmittedEntries({ label, hint, entries, onAdd }: OmittedEntriesProps): ReactNode {
  const { t } = useTranslation('today');
  if (entries.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel label={label} />
      <RowGroup>
        {entries.map((entry) => (
          <ProposalRow
            key={entry.taskId}
            entry={{ ...entry, reason: null }}
            accessory={
              <IconButton
                icon={Plus}
                variant="tint"
                accessibilityLabel={t('review.addTask', { title: entry.task.title })}
                onPress={() => onAdd([entry])}
              />
            }
          />
        ))}
      </RowGroup>
      {hint !== undefined && <ListFootnote text={hint} />}
    </>
  );
}
