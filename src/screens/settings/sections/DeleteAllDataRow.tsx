import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function DeleteAllDataRow(): ReactNode {
  const { t } = useTranslation('sync');
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={Trash2}
      title={t('erase.title')}
      isDestructive
      onPress={() => navigation.navigate('DeleteAllData')}
    />
  );
}
