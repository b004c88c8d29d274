import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { range } from 'lodash-es';
import { createStyles } from '../../theme/createStyles';

interface StepIndicatorProps {
  activeIndex: number;
  stepCount: number;
}

export function StepIndicator({ activeIndex, stepCount }: StepIndicatorProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('onboarding');
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress', { step: activeIndex + 1, stepCount })}
      style={styles.row}
    >
      {range(stepCount).map((index) => (
        <View key={index} style={[styles.dot, index === activeIndex && styles.activeDot]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.track },
  activeDot: { width: 24, backgroundColor: colors.primary },
}));
