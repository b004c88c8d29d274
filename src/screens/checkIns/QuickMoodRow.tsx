import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoodFace } from '../../components/artwork/MoodFace';
import { Card } from '../../components/Card';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { useToast } from '../../components/useToast';
import { useAction } from '../../hooks/useAction';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useMoodNames } from '../../hooks/useMoodNames';
import { useServices } from '../../hooks/useServices';
import { MOODS, type Mood } from '../../models/mood';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../../theme/typography';

/** One tap on a face saves a check-in. */
export function QuickMoodRow(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation(['checkIns', 'common']);
  const moodNames = useMoodNames();
  const navigation = useAppNavigation();
  const { checkIns, device } = useServices();
  const { showToast } = useToast();
  const runAction = useAction();

  async function logMood(mood: Mood): Promise<void> {
    const { id } = await checkIns.logMood(mood);
    device.haptics.playEffect('success');
    showToast({
      message: t('quick.logged', { mood: moodNames[mood] }),
      actions: [
        {
          label: t('quick.addDetails'),
          onPress: () => navigation.navigate('CheckInEditor', { checkInId: id }),
        },
        { label: t('common:undo'), onPress: () => runAction(() => checkIns.discardCheckIn(id)) },
      ],
    });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.faces}>
        {MOODS.map((mood) => (
          <Pressable
            key={mood}
            aria-label={t('quick.logMood', { mood: moodNames[mood] })}
            onPress={() => runAction(() => logMood(mood))}
            style={styles.face}
          >
            <MoodFace mood={mood} size={36} />
          </Pressable>
        ))}
      </View>
      <Pressable onPress={() => navigation.navigate('CheckInEditor')} style={styles.link}>
        <Text
          variant="secondaryStrong"
          tone="primary"
          align="right"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('checkIn')}
        </Text>
      </Pressable>
    </Card>
  );
}

const useStyles = createStyles(({ gutter, sizes, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 7,
    // On the narrowest phones, five touch targets and the link need the card's padding.
    paddingLeft: gutter < spacing.xl ? 2 : 11,
    paddingRight: gutter < spacing.xl ? 7 : spacing.lg,
  },
  faces: { flexDirection: 'row', gap: gutter < spacing.xl ? 0 : 2 },
  face: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
