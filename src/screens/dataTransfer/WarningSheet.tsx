import { FlashList } from '@shopify/flash-list';
import { truncate } from 'lodash-es';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getRowPosition, GroupedRow } from '../../components/GroupedRow';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useScreenStyles } from '../../components/useScreenStyles';
import { MAX_CATEGORY_NAME_LENGTH } from '../../models/category';
import { MAX_CHECK_IN_NOTE_LENGTH, MAX_TAG_COUNT, MAX_TAG_LENGTH } from '../../models/checkIn';
import type { ImportWarning, WarningCode } from '../../models/imports/ImportWarning';
import { MAX_TASK_NOTES_LENGTH, MAX_TASK_TITLE_LENGTH } from '../../models/task';
import { createStyles } from '../../theme/createStyles';
import { formatPosition } from './formatPosition';

const MAX_EXCERPT_LENGTH = 160;

const LIMITS = {
  maxCategoryLength: MAX_CATEGORY_NAME_LENGTH,
  maxNoteLength: MAX_CHECK_IN_NOTE_LENGTH,
  maxNotesLength: MAX_TASK_NOTES_LENGTH,
  maxTagCount: MAX_TAG_COUNT,
  maxTagLength: MAX_TAG_LENGTH,
  maxTitleLength: MAX_TASK_TITLE_LENGTH,
};

interface WarningSheetProps {
  code: WarningCode;
  warnings: ImportWarning[];
  onClose: () => void;
}

export function WarningSheet({ code, warnings, onClose }: WarningSheetProps): ReactNode {
  const styles = useStyles();
  const { listContent } = useScreenStyles();
  const { t } = useTranslation('dataTransfer');

  return (
    <Sheet isOpen layout="list" title={t(`warnings.${code}.title`)} onClose={onClose}>
      <FlashList
        data={warnings}
        contentContainerStyle={listContent}
        ListHeaderComponent={
          <Text tone="muted" style={styles.detail}>
            {t(`warnings.${code}.detail`, LIMITS)}
          </Text>
        }
        renderItem={({ item, index }) => {
          const position = formatPosition(item, t);
          const excerpt = truncate(item.value?.trim(), {
            length: MAX_EXCERPT_LENGTH,
            omission: '…',
          });
          return (
            <GroupedRow position={getRowPosition(index, warnings.length)}>
              <ListRow title={position || excerpt} subtitle={position && excerpt} />
            </GroupedRow>
          );
        }}
      />
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  detail: { paddingBottom: spacing.lg },
}));
