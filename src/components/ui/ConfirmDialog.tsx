import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { Notice } from './Notice';
import { Sheet } from './Sheet';

interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isConfirming?: boolean;
  errorMessage?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isConfirming = false,
  errorMessage,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onCancel}>
      <AppText color="textSecondary">{message}</AppText>
      {errorMessage !== undefined && <Notice tone="error" message={errorMessage} />}
      <Button label={confirmLabel} isLoading={isConfirming} onPress={onConfirm} />
      <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
    </Sheet>
  );
}
