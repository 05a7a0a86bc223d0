import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { createStylesHook } from '@/hooks/theme/create-styles-hook';

import { Button, type ButtonProps } from './Button';
import { CenteredMessage } from './CenteredMessage';
import { Entrance } from './Entrance';
import { Overlay } from './Overlay';
import { Column } from './Stack';
import { TextButton } from './TextButton';

interface DialogProps {
  /** An `IconCircle` or a `Celebration` above the title. */
  illustration?: ReactNode;
  title: string;
  message: string;
  action?: ButtonProps;
  closeLabel?: string;
  onClose(): void;
  /** For a notice of something that the member has just done. */
  onUndo?(): void;
  /** Extra content above the buttons. */
  children?: ReactNode;
}

/** A question or a notice. It is open while it is mounted: `{isOpen && <Dialog … />}`. */
export function Dialog({
  illustration,
  title,
  message,
  action,
  closeLabel = 'Cancel',
  onClose,
  onUndo,
  children,
}: DialogProps): ReactElement {
  const styles = useStyles();
  return (
    <Overlay label={title} justify="center" onClose={onClose}>
      <Entrance onAccessibilityEscape={onClose} style={styles.dialog}>
        <ScrollView bounces={false} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <CenteredMessage illustration={illustration} title={title} message={message} />
          {children}
          <Column gap="sm">
            {action && <Button {...action} />}
            <Button variant="secondary" label={closeLabel} onPress={onClose} />
            {onUndo && <TextButton label="Undo" onPress={onUndo} />}
          </Column>
        </ScrollView>
      </Entrance>
    </Overlay>
  );
}

const useStyles = createStylesHook((palette) => ({
  dialog: {
    flexShrink: 1,
    width: '88%',
    maxWidth: SIZES.maxDialogWidth,
    marginBottom: SPACING.xxxl,
    borderRadius: RADII.sheet,
    backgroundColor: palette.surfaceFill,
    boxShadow: palette.elevatedShadow,
  },
  content: { gap: SPACING.xl, padding: SPACING.xxl },
}));
