import { Input } from '@mantine/core';
import type { ReactElement } from 'react';

/** The error of a list or of one of its rows, which have no input to show it. */
export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  return message ? (
    <Input.Error role="alert" data-field-error>
      {message}
    </Input.Error>
  ) : null;
}
