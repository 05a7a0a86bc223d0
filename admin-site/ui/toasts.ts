import { notifications } from '@mantine/notifications';

import { getErrorMessage } from './error-messages';

export function showToast(message: string): void {
  notifications.show({ message });
}

/** For an action without a form, whose error has no other place. */
export function showErrorToast(error: unknown): void {
  const message = getErrorMessage(error);
  notifications.show({ id: message, message, color: 'danger', autoClose: false });
}
