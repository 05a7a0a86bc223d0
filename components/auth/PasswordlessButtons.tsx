import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePasskeySignIn } from '@/hooks/auth/use-passkeys';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';
import { getAccountErrorMessage } from '@/services/account/account-error-messages';

import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface PasswordlessButtonsProps {
  isSendingCode?: boolean;
  onCodePress(): void;
  onSignedIn?(): void;
}

/** The alternatives below a password form. */
export function PasswordlessButtons({
  isSendingCode,
  onCodePress,
  onSignedIn,
}: PasswordlessButtonsProps): ReactElement {
  const styles = useStyles();
  const passkeySignIn = usePasskeySignIn();

  return (
    <Column gap="md">
      <Row gap="md">
        <View style={styles.divider} />
        <Text variant="caption" color="secondaryText">
          or
        </Text>
        <View style={styles.divider} />
      </Row>
      <Column gap="sm">
        <Button
          variant="secondary"
          icon="finger-print"
          label="Use a passkey"
          isLoading={passkeySignIn.isPending}
          onPress={() => passkeySignIn.mutate(undefined, { onSuccess: onSignedIn })}
        />
        <ErrorText message={getAccountErrorMessage(passkeySignIn.error)} />
        <Button
          variant="secondary"
          icon="mail-outline"
          label="Email me a code"
          isLoading={isSendingCode}
          onPress={onCodePress}
        />
      </Column>
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  divider: { flex: 1, height: 1, backgroundColor: palette.cardBorder },
}));
