import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useFormatter } from '../../hooks/useFormatter';
import type { CollectionName, RecordCounts } from '../../models/backup/RecordSet';
import { COLLECTION_ICONS } from './transferIcons';

export function CountRows({ counts }: { counts: RecordCounts }): ReactNode {
  const { t } = useTranslation('dataTransfer');
  const { formatNumber } = useFormatter();
  const names = (Object.keys(COLLECTION_ICONS) as CollectionName[]).filter(
    (name) => counts[name] > 0,
  );
  return (
    <RowGroup>
      {names.map((name) => (
        <ListRow
          key={name}
          icon={COLLECTION_ICONS[name]}
          title={t(`collections.${name}`)}
          value={formatNumber(counts[name])}
          valueTone="default"
        />
      ))}
    </RowGroup>
  );
}
