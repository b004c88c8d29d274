import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { MoodFace } from '../../components/artwork/MoodFace';
import { Pressable } from '../../components/Pressable';
import { Text } from '../../components/Text';
import { useToggleProgress } from '../../components/useToggleProgress';
import { useDevice } from '../../hooks/useDevice';
import { useMoodNames } from '../../hooks/useMoodNames';
import { MOODS, type Mood } from '../../models/mood';
import { applyOpacity } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import type { CheckInFieldProps } from './useCheckInForm';

const SELECTED_FACE_GROWTH = 0.22;

export function MoodField({ control }: CheckInFieldProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation('checkIns');
  const { haptics } = useDevice();
  const { field } = useController({ control, name: 'mood' });

  return (
    <View role="radiogroup" aria-label={t('mood')} style={styles.scale}>
      {MOODS.map((mood) => (
        <MoodOption
          key={mood}
          mood={mood}
          isSelected={mood === field.value}
          onPress={() => {
            haptics.playEffect('selection');
            field.onChange(mood);
          }}
        />
      ))}
    </View>
  );
}

interface MoodOptionProps {
  mood: Mood;
  isSelected: boolean;
  onPress: () => void;
}

function MoodOption({ mood, isSelected, onPress }: MoodOptionProps): ReactNode {
  const styles = useStyles();
  const color = useTheme().moodColors[mood];
  const name = useMoodNames()[mood];
  const progress = useToggleProgress({ isOn: isSelected });
  const faceStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + SELECTED_FACE_GROWTH * progress.get() }],
  }));

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={name}
      onPress={onPress}
      style={[
        styles.option,
        { backgroundColor: applyOpacity(color, isSelected ? 0.24 : 0.12) },
        isSelected && { borderColor: color },
      ]}
    >
      <Animated.View style={faceStyle}>
        <MoodFace mood={mood} />
      </Animated.View>
      <Text
        variant="caption"
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.name}
      >
        {name}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  scale: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 92,
    borderRadius: radii.button,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  name: { fontSize: 12, lineHeight: 16 },
}));
