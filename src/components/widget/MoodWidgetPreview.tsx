import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useToday } from '../../hooks/useClock';
import { useDevice } from '../../hooks/useDevice';
import { useFormatter } from '../../hooks/useFormatter';
import { MOODS, type Mood } from '../../models/mood';
import { toLocalWallTime } from '../../models/time';
import type { WidgetSnapshot } from '../../models/widgetSnapshot';
import { createStyles } from '../../theme/createStyles';
import { MoodFace } from '../artwork/MoodFace';
import { Text } from '../Text';
import { PlusWidgetFrame, type WidgetPreviewProps } from './WidgetFrame';

const BUTTON_FACE_SIZE = 40;

interface MoodWidgetPreviewProps extends WidgetPreviewProps {
  /** Wraps each of the five faces, for a preview whose buttons work. */
  renderButton?: (mood: Mood, face: ReactNode) => ReactNode;
}

function LatestCheckIn({ snapshot }: { snapshot: WidgetSnapshot }): ReactNode {
  const styles = useStyles();
  const { clock } = useDevice();
  const formatter = useFormatter();
  const today = useToday();
  const { isContentHidden, labels, latestCheckIn } = snapshot;

  if (latestCheckIn === null) {
    return <Text variant="headline">{labels.moodPrompt}</Text>;
  }
  const { date, minuteOfDay } = toLocalWallTime(latestCheckIn.at, clock);
  return (
    <View accessible style={styles.summary}>
      {!isContentHidden && <MoodFace mood={latestCheckIn.mood} size={44} />}
      <View style={styles.texts}>
        <Text variant="headline">
          {isContentHidden ? labels.checkInSaved : labels.moodNames[latestCheckIn.mood - 1]}
        </Text>
        <Text variant="secondary" tone="muted">
          {date === today
            ? formatter.formatTime(minuteOfDay)
            : formatter.formatShortDate(date, today)}
        </Text>
      </View>
    </View>
  );
}

/** Mirrors the native Mood Check-ins widget, which has the medium size only. */
export function MoodWidgetPreview({
  snapshot,
  style,
  renderButton = (_mood, face) => face,
}: MoodWidgetPreviewProps): ReactNode {
  const styles = useStyles();
  return (
    <PlusWidgetFrame
      snapshot={snapshot}
      accessibilityLabel={snapshot.labels.moodTitle}
      style={style}
    >
      <LatestCheckIn snapshot={snapshot} />
      <View style={styles.buttons}>
        {MOODS.map((mood) => (
          <View key={mood}>
            {renderButton(mood, <MoodFace mood={mood} size={BUTTON_FACE_SIZE} />)}
          </View>
        ))}
      </View>
    </PlusWidgetFrame>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  texts: { flexShrink: 1 },
  buttons: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-around',
    paddingTop: spacing.sm,
  },
}));
