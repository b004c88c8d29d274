import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Illustration, type IllustrationName } from './artwork/Illustration';
import { ScrollScreen } from './ScrollScreen';
import { Text } from './Text';
import { useAnnounce } from './useAnnounce';
import { createStyles } from '../theme/createStyles';

/** Below this window height, the illustration would push the step's controls out of view. */
const MIN_ILLUSTRATED_HEIGHT = 700;

interface StepScreenProps {
  illustration?: IllustrationName;
  title: string;
  message: string;
  onBack?: () => void;
  onClose?: () => void;
  footer: ReactNode;
  children?: ReactNode;
}

/** A screen that asks one thing: a centred heading, its controls, and buttons above the keyboard. */
export function StepScreen({
  illustration,
  title,
  message,
  children,
  ...screenProps
}: StepScreenProps): ReactNode {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  useAnnounce(title);

  return (
    <ScrollScreen {...screenProps} contentStyle={styles.content}>
      <View style={styles.heading}>
        {illustration && height >= MIN_ILLUSTRATED_HEIGHT && (
          <Illustration name={illustration} width={148} />
        )}
        <Text variant="title" role="heading" align="center" style={styles.text}>
          {title}
        </Text>
        <Text tone="muted" align="center" style={styles.text}>
          {message}
        </Text>
      </View>
      {children}
    </ScrollScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { gap: spacing.lg },
  heading: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  text: { alignSelf: 'stretch', paddingHorizontal: spacing.sm },
}));
