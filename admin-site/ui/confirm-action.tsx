import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';

interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** A reversible action has a green button instead of a red one. */
  isReversible?: boolean;
  onConfirm(): void;
}

export function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Keep it',
  isReversible,
  onConfirm,
}: ConfirmOptions): void {
  // The button still takes clicks during the dialog's exit transition.
  let isConfirmed = false;
  modals.openConfirmModal({
    title,
    children: <Text c="dimmed">{message}</Text>,
    labels: { confirm: confirmLabel, cancel: cancelLabel },
    confirmProps: { color: isReversible ? 'accent' : 'danger' },
    onConfirm() {
      if (isConfirmed) return;
      isConfirmed = true;
      onConfirm();
    },
  });
}
