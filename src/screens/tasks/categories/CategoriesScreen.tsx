import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { ColorDot } from '../../../components/ColorDot';
import { EmptyState } from '../../../components/EmptyState';
import { InlineMessage } from '../../../components/InlineMessage';
import { ListRow } from '../../../components/ListRow';
import { QueryState } from '../../../components/QueryState';
import { RowGroup } from '../../../components/RowGroup';
import { ScrollScreen } from '../../../components/ScrollScreen';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useServices } from '../../../hooks/useServices';
import type { CategoryGroup } from '../../../models/category';
import type { ScreenProps } from '../../../navigation/routes';
import { createStyles } from '../../../theme/createStyles';
import { CategorySheet } from './CategorySheet';

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const { categories } = useServices();
  const [editedCategory, setEditedCategory] = useState<CategoryGroup | 'new' | null>(null);
  const query = useDatabaseQuery({
    key: ['categorySummaries'],
    tables: ['categories', 'tasks'],
    read: () => categories.listSummaries(),
  });

  return (
    <ScrollScreen
      title={t('categories.title')}
      onBack={() => navigation.goBack()}
      footer={
        <Button icon={Plus} label={t('categories.new')} onPress={() => setEditedCategory('new')} />
      }
    >
      <QueryState query={query}>
        {(summaries) =>
          summaries.length === 0 ? (
            <EmptyState
              illustration="tasks"
              title={t('categories.empty.title')}
              message={t('categories.empty.message')}
            />
          ) : (
            <>
              <RowGroup>
                {summaries.map((summary) => (
                  <ListRow
                    key={summary.id}
                    title={summary.name}
                    subtitle={t('categories.openTaskCount', { count: summary.openTaskCount })}
                    leading={<ColorDot color={summary.color} size={16} />}
                    onPress={() => setEditedCategory(summary)}
                  />
                ))}
              </RowGroup>
              <InlineMessage message={t('categories.hint')} style={styles.hint} />
            </>
          )
        }
      </QueryState>
      {editedCategory !== null && (
        <CategorySheet
          category={editedCategory === 'new' ? undefined : editedCategory}
          onClose={() => setEditedCategory(null)}
        />
      )}
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  hint: { marginTop: spacing.md, paddingHorizontal: spacing.xs },
}));
