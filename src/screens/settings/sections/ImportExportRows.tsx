import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { createStyles } from '../../../theme/createStyles';

export function ImportExportRows(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('dataTransfer');
  const navigation = useAppNavigation();
  return (
    <>
      <ListRow
        icon={Upload}
        title={t('settings.export')}
        onPress={() => navigation.navigate('Export')}
      />
      <View style={styles.divider} />
      <ListRow
        icon={Download}
        title={t('settings.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
