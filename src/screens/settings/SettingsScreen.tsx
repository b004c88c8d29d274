import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionLabel } from '../../components/SectionLabel';
import type { ScreenProps } from '../../navigation/routes';
import { AboutSection } from './sections/AboutSection';
import { AppearanceSection } from './sections/AppearanceSection';
import { DeleteAllDataRow } from './sections/DeleteAllDataRow';
import { HealthRow } from './sections/HealthRow';
import { ImportExportRows } from './sections/ImportExportRows';
import { LockSection } from './sections/LockSection';
import { NotificationsRow } from './sections/NotificationsRow';
import { PlusSection } from './sections/PlusSection';
import { SyncSection } from './sections/SyncSection';
import { SystemRemindersRow } from './sections/SystemRemindersRow';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <ScrollScreen title={t('title')} onBack={navigation.goBack}>
      <LockSection />
      <SyncSection />
      <SectionLabel label={t('sections.connections')} />
      <RowGroup>
        <HealthRow />
        <SystemRemindersRow />
        <NotificationsRow />
        <ListRow
          icon={LayoutGrid}
          title={t('widgets')}
          onPress={() => navigation.navigate('WidgetSettings')}
        />
      </RowGroup>
      <AppearanceSection />
      <PlusSection />
      <SectionLabel label={t('sections.data')} />
      <RowGroup>
        <ImportExportRows />
        <ListRow
          icon={ArchiveRestore}
          title={t('recentlyDeleted')}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
        <DeleteAllDataRow />
      </RowGroup>
      <AboutSection />
    </ScrollScreen>
  );
}
