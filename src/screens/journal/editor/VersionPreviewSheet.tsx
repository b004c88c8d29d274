import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EnrichedText } from 'react-native-enriched-html';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { QueryState } from '../../../components/QueryState';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/useToast';
import { useExclusiveAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useIsJournalLocked } from '../../../hooks/useIsJournalLocked';
import { useServices } from '../../../hooks/useServices';
import { toEditorHtml } from '../../../models/journalHtml';
import type { EntryEditor } from '../../../services/journal/createEntryEditor';
import { useRichTextStyles } from './useRichTextStyles';

interface VersionPreviewSheetProps {
  editor: EntryEditor;
  versionId: number;
  title: string;
  onRestored: () => void;
  onClose: () => void;
}

export function VersionPreviewSheet({
  editor,
  versionId,
  title,
  onRestored,
  onClose,
}: VersionPreviewSheetProps): ReactNode {
  const { t } = useTranslation(['journal', 'recentlyDeleted']);
  const { journal } = useServices();
  const { showToast } = useToast();
  const { runAction } = useExclusiveAction();
  const { textStyle, htmlStyle } = useRichTextStyles();
  const [isConfirmingErasure, setIsConfirmingErasure] = useState(false);
  const query = useDatabaseQuery({
    key: ['journalVersion', versionId, useIsJournalLocked()],
    tables: [],
    read: () => journal.getVersion(versionId),
  });

  async function restoreVersion(): Promise<void> {
    await editor.restoreVersion(versionId);
    onRestored();
    showToast({ message: t('versions.restored') });
  }

  async function eraseVersion(): Promise<void> {
    await journal.deleteVersion(versionId);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={!isConfirmingErasure}
        title={title}
        onClose={onClose}
        footer={
          <>
            <Button label={t('versions.restore')} onPress={() => runAction(restoreVersion)} />
            <Button
              variant="dangerGhost"
              label={t('versions.delete')}
              onPress={() => setIsConfirmingErasure(true)}
            />
          </>
        }
      >
        <QueryState query={query}>
          {(version) =>
            version && (
              <>
                {version.title !== '' && (
                  <Text variant="numeral" selectable>
                    {version.title}
                  </Text>
                )}
                <EnrichedText selectable style={textStyle} htmlStyle={htmlStyle}>
                  {toEditorHtml(version.body)}
                </EnrichedText>
              </>
            )
          }
        </QueryState>
        <Text variant="secondary" tone="muted">
          {t('versions.restoreHint')}
        </Text>
      </Sheet>
      <ConfirmSheet
        isOpen={isConfirmingErasure}
        title={t('versions.deleteTitle')}
        message={t('versions.deleteMessage')}
        confirmLabel={t('recentlyDeleted:erase')}
        isDestructive
        onConfirm={() => runAction(eraseVersion)}
        onClose={() => setIsConfirmingErasure(false)}
      />
    </>
  );
}
