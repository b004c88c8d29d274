import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { InlineMessage } from './InlineMessage';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string;
  /** Does not close the sheet, so that the caller can show progress or an error. */
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            isDisabled={isLoading}
            onPress={onClose}
          />
        </>
      }
    >
      {message ? <Text tone="muted">{message}</Text> : null}
      {children}
      {error ? <InlineMessage tone="danger" message={error} /> : null}
    </Sheet>
  );
}
