import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../hooks/useDevice';
import { RESEND_DELAY_MS } from '../../../models/signIn';
import { SECOND_MS } from '../../../models/time';
import { createStyles } from '../../../theme/createStyles';

interface ResendButtonProps {
  /** The monotonic time of the latest code request. */
  codeRequestedAt: number;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendButton({
  codeRequestedAt,
  isLoading,
  onPress,
}: ResendButtonProps): ReactNode {
  const { t } = useTranslation('sync');
  const styles = useStyles();
  const { clock } = useDevice();
  const [now, setNow] = useState(codeRequestedAt);
  const remainingMs = Math.min(codeRequestedAt + RESEND_DELAY_MS - now, RESEND_DELAY_MS);
  const isWaiting = remainingMs > 0;

  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setInterval(() => setNow(clock.getMonotonicTime()), SECOND_MS);
    return () => clearInterval(timer);
  }, [clock, isWaiting]);

  if (isWaiting) {
    return (
      <Text tone="muted" align="center" style={styles.countdown}>
        {t('code.resendIn', { count: Math.ceil(remainingMs / SECOND_MS) })}
      </Text>
    );
  }
  return (
    <Button
      variant="ghost"
      size="compact"
      label={t('code.resend')}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ countdown: { paddingVertical: spacing.md } }));
