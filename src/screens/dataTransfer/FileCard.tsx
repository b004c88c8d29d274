import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAnnounce } from '../../components/useAnnounce';
import { useFormatter } from '../../hooks/useFormatter';
import type { ImportPreview } from '../../services/imports/createImportService';
import { createStyles } from '../../theme/createStyles';

export function FileCard({ preview }: { preview: ImportPreview }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('dataTransfer');
  const { formatShortDate } = useFormatter();
  const { source, fileName, dateRange } = preview;
  const sourceName = t(`sources.${source}.name`);
  const start = dateRange && formatShortDate(dateRange.startDate);
  const end = dateRange && formatShortDate(dateRange.endDate);
  useAnnounce(sourceName);

  return (
    <Card variant="tint" style={styles.card}>
      <Text variant="title" role="heading">
        {sourceName}
      </Text>
      {start !== null && end !== null && (
        <Text variant="bodyMedium">
          {start === end ? start : t('preview.dateRange', { start, end })}
        </Text>
      )}
      <Text variant="secondary" tone="muted" numberOfLines={2}>
        {fileName}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.xs, padding: spacing.xl },
}));
