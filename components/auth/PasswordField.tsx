import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormField, type FormFieldProps } from '../ui/FormField';
import { IconButton } from '../ui/IconButton';

export function PasswordField<Values extends FieldValues>(
  props: Omit<FormFieldProps<Values, Values>, 'label'>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      label="Password"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="done"
      accessory={
        <IconButton
          variant="plain"
          color="secondaryText"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
