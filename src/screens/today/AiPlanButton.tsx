import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { useToast } from '../../components/useToast';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsPlusActive } from '../../hooks/useIsPlusActive';
import { useServices } from '../../hooks/useServices';
import type { CalendarDate } from '../../models/time';
import { createStyles } from '../../theme/createStyles';

interface AiPlanButtonProps {
  date: CalendarDate;
  style?: StyleProp<ViewStyle>;
}

/** It stays pressable when the model is unavailable: a press checks again, and says what to do. */
export function AiPlanButton({ date, style }: AiPlanButtonProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('aiPlan');
  const { aiPlan } = useServices();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const runAction = useAction();
  const isPlusActive = useIsPlusActive();
  const availability = useStore(aiPlan.store, (state) => state.availability);

  async function requestPlan(): Promise<void> {
    if (!isPlusActive) {
      navigation.navigate('Paywall');
      return;
    }
    const currentAvailability = await aiPlan.refreshAvailability();
    if (currentAvailability === 'available') {
      navigation.navigate('PlanReview', { source: 'ai', date });
    } else {
      showToast({ message: t(`advice.${currentAvailability}`) });
    }
  }

  if (availability === null || availability === 'available') {
    return (
      <Button
        label={t('generate')}
        icon={Sparkles}
        variant="tint"
        size="compact"
        style={style}
        onPress={() => runAction(requestPlan)}
      />
    );
  }
  return (
    <Pressable onPress={() => runAction(requestPlan)} style={[styles.unavailable, style]}>
      <View style={styles.label}>
        <Icon icon={Sparkles} size={16} tone="muted" />
        <Text variant="bodyStrong" tone="muted">
          {t('generate')}
        </Text>
      </View>
      <Text variant="caption" tone="muted" align="center">
        {t(`unavailable.${availability}`)}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  unavailable: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
