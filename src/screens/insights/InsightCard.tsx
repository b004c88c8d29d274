import Sprout from 'lucide-react-native/icons/sprout';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';

interface InsightCardProps {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  children: ReactNode;
}

export function InsightCard({ title, subtitle, trailing, children }: InsightCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text variant="headline" role="heading">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" tone="muted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}

/** Stands in for a chart that has too little data. `message` says what would fill it. */
export function NotEnoughData({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('insights');
  return (
    <View accessible style={styles.notice}>
      <IconTile icon={Sprout} tone="success" />
      <View style={styles.texts}>
        <Text variant="secondaryStrong">{t('notEnough')}</Text>
        <Text variant="secondary" tone="muted">
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
}));
