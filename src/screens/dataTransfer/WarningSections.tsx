import { groupBy } from 'lodash-es';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { useFormatter } from '../../hooks/useFormatter';
import {
  ADJUSTMENT_CODES,
  OMISSION_CODES,
  type WarningCode,
} from '../../models/imports/ImportWarning';
import type { ImportPreview } from '../../services/imports/createImportService';
import { formatPosition } from './formatPosition';
import { WarningSheet } from './WarningSheet';

const MAX_LISTED_POSITION_COUNT = 3;

/** One row for each kind of warning. A row opens the full list. */
export function WarningSections({ preview }: { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation('dataTransfer');
  const { formatNumber } = useFormatter();
  const [openCode, setOpenCode] = useState<WarningCode | null>(null);
  const warningsByCode = useMemo(() => groupBy(preview.warnings, 'code'), [preview]);

  function renderWarningRow(code: WarningCode): ReactNode[] {
    const warnings = warningsByCode[code];
    if (warnings === undefined) {
      return [];
    }
    const listedWarnings = warnings.slice(0, MAX_LISTED_POSITION_COUNT);
    const positions = listedWarnings
      .map((warning) => formatPosition(warning, t))
      .filter(Boolean)
      .join(', ');
    const count = warnings.length - listedWarnings.length;
    return [
      <ListRow
        key={code}
        title={t(`warnings.${code}.title`)}
        subtitle={
          positions !== '' && count > 0 ? t('position.more', { positions, count }) : positions
        }
        onPress={() => setOpenCode(code)}
      />,
    ];
  }

  const skippedCounts = [
    ['present', preview.presentCount],
    ['deleted', preview.deletedCount],
    ['media', preview.omittedMediaCount],
  ] as const;
  const skippedRows = skippedCounts
    .filter(([, count]) => count > 0)
    .map(([reason, count]) => (
      <ListRow
        key={reason}
        title={t(`preview.${reason}`)}
        subtitle={reason === 'media' ? t('preview.mediaDetail') : undefined}
        trailing={<Text tone="muted">{formatNumber(count)}</Text>}
      />
    ));

  return (
    <>
      <RowSection
        label={t('preview.omitted')}
        rows={[...skippedRows, ...OMISSION_CODES.flatMap(renderWarningRow)]}
      />
      <RowSection label={t('preview.adjusted')} rows={ADJUSTMENT_CODES.flatMap(renderWarningRow)} />
      {openCode !== null && (
        <WarningSheet
          code={openCode}
          warnings={warningsByCode[openCode] ?? []}
          onClose={() => setOpenCode(null)}
        />
      )}
    </>
  );
}

function RowSection({ label, rows }: { label: string; rows: ReactNode[] }): ReactNode {
  return (
    rows.length > 0 && (
      <>
        <SectionLabel label={label} />
        <RowGroup>{rows}</RowGroup>
      </>
    )
  );
}
