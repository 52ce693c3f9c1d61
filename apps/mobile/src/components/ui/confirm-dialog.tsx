import type { ReactNode } from 'react';
import { Banner } from './banner';
import { Button } from './button';
import { Dialog } from './dialog';
import { Text } from './text';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
  destructive?: boolean;
  loading?: boolean;
  error?: string | null;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  destructive = false,
  loading,
  error,
  children,
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog
      visible={visible}
      title={title}
      closeLabel={cancelLabel}
      onClose={onCancel}
      footer={
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          loading={loading}
          onPress={onConfirm}
        />
      }
    >
      {message ? <Text color="textMuted">{message}</Text> : null}
      {children}
      {error ? <Banner tone="error" message={error} /> : null}
    </Dialog>
  );
}
