import type { ReactNode } from 'react';
import { useAction } from '@/lib/useAction';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { Text } from './Text';

interface Props {
  open: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The dialog is busy until this settles. It then closes, or shows the failure and stays. */
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  open,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Not now',
  danger,
  onConfirm,
  onClose,
  children,
}: Props) {
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Sheet open={open} title={title} locked={confirm.busy} onClose={onClose}>
      <Text color="secondary">{message}</Text>
      {children}
      <Stack gap="xs">
        <Button
          label={confirmLabel}
          variant={danger ? 'danger' : 'primary'}
          busy={confirm.busy}
          onPress={confirm.run}
        />
        <Button
          label={cancelLabel}
          variant="quiet"
          disabled={confirm.busy}
          onPress={onClose}
        />
      </Stack>
    </Sheet>
  );
}
