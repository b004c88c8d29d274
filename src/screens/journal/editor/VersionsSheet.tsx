import { FlashList } from '@shopify/flash-list';
import History from 'lucide-react-native/icons/history';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { getRowPosition, GroupedRow } from '../../../components/GroupedRow';
import { IconTile } from '../../../components/IconTile';
import { QueryState } from '../../../components/QueryState';
import { Sheet } from '../../../components/Sheet';
import { TimedRow } from '../../../components/TimedRow';
import { useScreenStyles } from '../../../components/useScreenStyles';
import { useToday } from '../../../hooks/useClock';
import { useDevice } from '../../../hooks/useDevice';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsJournalLocked } from '../../../hooks/useIsJournalLocked';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useServices } from '../../../hooks/useServices';
import type { VersionSummary } from '../../../models/journalVersion';
import { toLocalWallTime } from '../../../models/time';
import type { EntryEditor } from '../../../services/journal/createEntryEditor';
import { VersionPreviewSheet } from './VersionPreviewSheet';

interface VersionsSheetProps {
  editor: EntryEditor;
  isOpen: boolean;
  onClose: () => void;
}

export function VersionsSheet({ editor, isOpen, onClose }: VersionsSheetProps): ReactNode {
  const { t } = useTranslation('journal');
  return (
    <Sheet isOpen={isOpen} title={t('versions.title')} layout="list" onClose={onClose}>
      <VersionList editor={editor} onRestored={onClose} />
    </Sheet>
  );
}

function VersionList({
  editor,
  onRestored,
}: {
  editor: EntryEditor;
  onRestored: () => void;
}): ReactNode {
  const screenStyles = useScreenStyles();
  const { t } = useTranslation('journal');
  const formatter = useFormatter();
  const today = useToday();
  const { clock } = useDevice();
  const { journal } = useServices();
  const [selectedVersion, setSelectedVersion] = useState<VersionSummary | null>(null);
  const { query, loadNextPage } = usePagedQuery<VersionSummary, number>({
    key: ['journalVersions', editor.entryId, useIsJournalLocked()],
    tables: ['journal_versions'],
    readPage: (cursor) => journal.listVersions(editor.entryId, cursor),
  });

  function formatEditTime({ editedAt }: VersionSummary): string {
    return formatter.formatDayAndTime(toLocalWallTime(editedAt, clock), today);
  }

  return (
    <>
      <QueryState query={query}>
        {(versions) => (
          <FlashList
            data={versions}
            keyExtractor={(version) => String(version.id)}
            contentContainerStyle={screenStyles.listContent}
            onEndReached={loadNextPage}
            ListEmptyComponent={
              <EmptyState
                size="compact"
                illustration="journal"
                title={t('versions.emptyTitle')}
                message={t('versions.emptyMessage')}
              />
            }
            renderItem={({ item, index }) => (
              <GroupedRow position={getRowPosition(index, versions.length)}>
                <TimedRow
                  leading={
                    <IconTile
                      icon={History}
                      tone={item.cause === 'syncConflict' ? 'warning' : 'muted'}
                    />
                  }
                  title={formatEditTime(item)}
                  subtitle={t(`versions.causes.${item.cause}`)}
                  excerpt={item.excerpt || item.title}
                  onPress={() => setSelectedVersion(item)}
                />
              </GroupedRow>
            )}
          />
        )}
      </QueryState>
      {selectedVersion && (
        <VersionPreviewSheet
          editor={editor}
          versionId={selectedVersion.id}
          title={formatEditTime(selectedVersion)}
          onRestored={onRestored}
          onClose={() => setSelectedVersion(null)}
        />
      )}
    </>
  );
}
