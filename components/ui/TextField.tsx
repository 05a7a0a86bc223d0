import type { ReactElement } from 'react';

import { ErrorText } from './ErrorText';
import { InputBox, type InputBoxProps } from './InputBox';
import { Column } from './Stack';
import { Text } from './Text';

export interface TextFieldProps extends InputBoxProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

export function TextField({ label, hint, errorMessage, ...props }: TextFieldProps): ReactElement {
  return (
    <Column gap="sm">
      <Text aria-hidden variant="captionStrong" color="secondaryText">
        {label}
      </Text>
      <InputBox aria-label={label} isInvalid={errorMessage !== undefined} {...props} />
      <ErrorText message={errorMessage} />
      {hint !== undefined && errorMessage === undefined && (
        <Text variant="caption" color="tertiaryText">
          {hint}
        </Text>
      )}
    </Column>
  );
}
