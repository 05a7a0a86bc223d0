import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';

import { ErrorText } from './ErrorText';
import { InputBox, type InputBoxProps } from './InputBox';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { TextButton } from './TextButton';

/** The action keeps a full touch target without making the label's row taller. */
const LABEL_ACTION_INSET = (SIZES.touchTarget - TEXT_VARIANTS.captionStrong.lineHeight) / 2;

export interface TextFieldProps extends InputBoxProps {
  label: string;
  /** A link at the end of the label's row. */
  labelAction?: { label: string; onPress(): void };
  hint?: string;
  errorMessage?: string;
}

export function TextField({ label, labelAction, hint, errorMessage, ...props }: TextFieldProps): ReactElement {
  return (
    <Column gap="sm">
      <Row gap="md" justify="space-between">
        <Text aria-hidden variant="captionStrong" color="secondaryText" style={labelAction && styles.labelWithAction}>
          {label}
        </Text>
        {labelAction && <TextButton isSmall style={styles.labelAction} {...labelAction} />}
      </Row>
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

const styles = StyleSheet.create({
  labelWithAction: { flexShrink: 0 },
  labelAction: { flexShrink: 1, marginVertical: -LABEL_ACTION_INSET, paddingVertical: LABEL_ACTION_INSET },
});
