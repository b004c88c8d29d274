import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { Icon } from './Icon';
import { messageTones, type MessageTone } from './messageTones';
import { Text } from './Text';
import { useAnnounce } from './useAnnounce';

interface InlineMessageProps {
  message: string;
  tone?: MessageTone;
  style?: StyleProp<ViewStyle>;
}

/** One line of feedback beside a field or row. Every tone but `info` is announced. */
export function InlineMessage({ message, tone = 'info', style }: InlineMessageProps): ReactNode {
  const styles = useStyles();
  const appearance = messageTones[tone];
  const isAlert = tone !== 'info';
  useAnnounce(isAlert ? message : undefined);

  return (
    <View style={[styles.row, style]}>
      <View style={styles.icon}>
        <Icon icon={appearance.icon} size={14} tone={appearance.tone} />
      </View>
      <Text
        role={isAlert ? 'alert' : undefined}
        variant="secondary"
        tone={appearance.tone}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(() => ({
  row: { flexDirection: 'row', gap: 6 },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
}));
