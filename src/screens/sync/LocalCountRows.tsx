import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsJournalLocked } from '../../hooks/useIsJournalLocked';
import { useServices } from '../../hooks/useServices';
import { SYNC_TYPES } from '../../models/record';
import { SYNC_TYPE_ICONS } from './syncTypeIcons';

/** Lists how many records of each type this phone holds. */
export function LocalCountRows({ label }: { label: string }): ReactNode {
  const { t } = useTranslation('sync');
  const { formatNumber } = useFormatter();
  const { sync } = useServices();
  const query = useDatabaseQuery({
    key: ['localCounts', useIsJournalLocked()],
    tables: ['tasks', 'check_ins', 'plans', 'journal_entries'],
    read: sync.countLocalRecords,
  });

  return (
    <View>
      <SectionLabel label={label} />
      <QueryState query={query}>
        {(counts) => (
          <RowGroup>
            {SYNC_TYPES.map((type) => {
              const count = counts[type];
              return (
                <ListRow
                  key={type}
                  icon={SYNC_TYPE_ICONS[type]}
                  title={t(`localCounts.${type}`)}
                  value={count === null ? t('localCounts.locked') : formatNumber(count)}
                />
              );
            })}
          </RowGroup>
        )}
      </QueryState>
    </View>
  );
}
