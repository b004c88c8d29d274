import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/IconButton';
import { RowGroup } from '../../../components/RowGroup';
import { SectionLabel } from '../../../components/SectionLabel';
import { Text } from '../../../components/Text';
import type { ProposedEntry } from '../../../services/planner/planProposal';
import { createStyles } from '../../../theme/createStyles';
import { ProposalRow } from './ProposalRow';

interface OmittedEntriesProps {
  label: string;
  hint?: string;
  entries: ProposedEntry[];
  onAdd: (entries: ProposedEntry[]) => void;
}

export function OmittedEntries({ label, hint, entries, onAdd }: OmittedEntriesProps): ReactNode {
  const styles = useStyles();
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
      {hint ? (
        <Text variant="secondary" tone="muted" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hint: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
}));
