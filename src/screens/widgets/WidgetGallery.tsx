import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionLabel } from '../../components/SectionLabel';
import { Text } from '../../components/Text';
import { FocusWidgetPreview } from '../../components/widget/FocusWidgetPreview';
import { MoodWidgetPreview } from '../../components/widget/MoodWidgetPreview';
import { TodayWidgetPreview } from '../../components/widget/TodayWidgetPreview';
import { WIDGET_SIZE } from '../../components/widget/WidgetFrame';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDevice } from '../../hooks/useDevice';
import { useIsPlusActive } from '../../hooks/useIsPlusActive';
import type { WidgetSnapshot } from '../../models/widgetSnapshot';
import { createStyles } from '../../theme/createStyles';

function Figure(props: { name: 'today' | 'focus' | 'mood'; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('widgets');
  return (
    <View style={styles.figure}>
      {props.children}
      <View accessible style={styles.caption}>
        <Text variant="bodyStrong">{t(`names.${props.name}`)}</Text>
        <Text variant="secondary" tone="muted">
          {t(`settings.${props.name}Detail`)}
        </Text>
      </View>
    </View>
  );
}

export function WidgetGallery({ snapshot }: { snapshot: WidgetSnapshot }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('widgets');
  const navigation = useAppNavigation();
  const { billing } = useDevice();
  const isPlusActive = useIsPlusActive();
  const { fontScale } = useWindowDimensions();

  return (
    <>
      <SectionLabel label={t('settings.freeLabel')} />
      <View style={styles.wallpaper}>
        <Figure name="today">
          <TodayWidgetPreview snapshot={snapshot} style={styles.medium} />
        </Figure>
      </View>
      {/* Without a store the launcher does not offer the Plus widgets either. */}
      {billing.isAvailable && (
        <>
          <SectionLabel label={t('settings.plusLabel')} />
          <View style={styles.wallpaper}>
            <Figure name="focus">
              <FocusWidgetPreview
                snapshot={snapshot}
                style={{ width: WIDGET_SIZE * fontScale, maxWidth: '100%' }}
              />
            </Figure>
            <Figure name="mood">
              <MoodWidgetPreview snapshot={snapshot} style={styles.medium} />
            </Figure>
          </View>
          {!isPlusActive && (
            <Button
              variant="tint"
              label={t('settings.seePlus')}
              onPress={() => navigation.navigate('Paywall')}
              style={styles.plusButton}
            />
          )}
        </>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  // The tint stands for a wallpaper. It extends into the gutter, so the widgets keep their width.
  wallpaper: {
    gap: spacing.xl,
    marginHorizontal: -spacing.sm,
    padding: spacing.sm,
    paddingBottom: spacing.lg,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceMuted,
  },
  // The caption goes beside a small widget, and wraps below a medium one.
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: spacing.sm },
  medium: { width: '100%' },
  caption: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: spacing.md },
  plusButton: { marginTop: spacing.lg },
}));
