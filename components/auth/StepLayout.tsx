import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { Entrance } from '../ui/Entrance';
import type { IconName } from '../ui/Icon';
import { IconCircle } from '../ui/IconCircle';
import { Logo } from '../ui/Logo';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const LOGO_SIZE = 76;
const MAX_FORM_WIDTH = 420;

interface StepLayoutProps {
  /** Replaces the logo. */
  icon?: IconName;
  title: string;
  message: string;
  footer: { prompt?: string; label: string; onPress(): void };
  children?: ReactNode;
}

export function StepLayout({ icon, title, message, footer, children }: StepLayoutProps): ReactElement {
  const isNarrowWindow = useIsNarrowWindow();
  const illustration = icon ? <IconCircle isLarge icon={icon} /> : <Logo size={LOGO_SIZE} />;
  return (
    <Entrance style={styles.step}>
      <Column gap="sm" align="center">
        {!isNarrowWindow && illustration}
        <Text role="heading" variant="largeTitle" align="center">
          {title}
        </Text>
        <Text color="secondaryText" align="center" style={styles.message}>
          {message}
        </Text>
      </Column>
      <Column gap="lg" style={styles.form}>
        {children}
      </Column>
      <Row wrap gap="xs" justify="center">
        {footer.prompt !== undefined && <Text color="secondaryText">{footer.prompt}</Text>}
        <TextButton label={footer.label} onPress={footer.onPress} />
      </Row>
    </Entrance>
  );
}

const styles = StyleSheet.create({
  step: { flexGrow: 1, width: '100%', maxWidth: MAX_FORM_WIDTH, alignSelf: 'center', gap: SPACING.lg },
  message: { alignSelf: 'stretch' },
  form: { flexGrow: 1, paddingTop: SPACING.xs },
});
