import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../../components/Banner';
import { useAction } from '../../../hooks/useAction';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsJournalLocked } from '../../../hooks/useIsJournalLocked';
import { useServices } from '../../../hooks/useServices';
import { MAX_ENTRY_BODY_LENGTH } from '../../../models/journalEntry';
import type { EntryEditor } from '../../../services/journal/createEntryEditor';
import { spacing } from '../../../theme/tokens';

interface EntryBannerProps {
  editor: EntryEditor;
  onShowVersions: () => void;
}

/** Shows only the most urgent message, so that the text keeps its room above the keyboard. */
export function EntryBanner({ editor, onShowVersions }: EntryBannerProps): ReactNode {
  const { t } = useTranslation(['journal', 'common']);
  const formatter = useFormatter();
  const { journal } = useServices();
  const runAction = useAction();
  const hasSaveFailed = useStore(editor.store, (state) => state.hasSaveFailed);
  const isBodyTooLong = useStore(editor.store, (state) => state.isBodyTooLong);
  const externalChange = useStore(editor.store, (state) => state.externalChange);
  const { data: noticeCause } = useDatabaseQuery({
    key: ['journalNotice', editor.entryId, useIsJournalLocked()],
    tables: ['journal_versions'],
    read: () => journal.getNotice(editor.entryId),
  });
  const dismissNotice = (): void => runAction(() => journal.dismissNotice(editor.entryId));

  if (hasSaveFailed) {
    return (
      <Banner
        tone="danger"
        message={t('editor.saveFailed')}
        detail={t('editor.saveFailedDetail')}
        action={{ label: t('common:retry'), onPress: () => void editor.save() }}
        style={styles.banner}
      />
    );
  }
  if (isBodyTooLong) {
    return (
      <Banner
        tone="danger"
        message={t('editor.bodyTooLong')}
        detail={t('editor.bodyTooLongDetail', {
          limit: formatter.formatNumber(MAX_ENTRY_BODY_LENGTH),
        })}
        style={styles.banner}
      />
    );
  }
  if (externalChange === 'deleted') {
    return (
      <Banner
        tone="warning"
        message={t('editor.deletedElsewhere')}
        action={{
          label: t('editor.keepEntry'),
          onPress: () => runAction(() => editor.restoreEntry()),
        }}
        style={styles.banner}
      />
    );
  }
  if (noticeCause) {
    return (
      <Banner
        tone="warning"
        icon={History}
        message={t(
          noticeCause === 'syncConflict' ? 'versions.conflictNotice' : 'versions.staleNotice',
        )}
        detail={t('versions.noticeDetail')}
        action={{
          label: t('versions.view'),
          onPress: () => {
            dismissNotice();
            onShowVersions();
          },
        }}
        onDismiss={dismissNotice}
        style={styles.banner}
      />
    );
  }
  return (
    externalChange === 'edited' && (
      <Banner
        message={t('editor.outdated')}
        action={{ label: t('editor.showLatest'), onPress: () => runAction(() => editor.reload()) }}
        style={styles.banner}
      />
    )
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.xs } });
