import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/feedback/use-announcement';

import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

interface VisitButtonsProps {
  /** The stored position: "62%" or "4:10". */
  positionText: string;
  onReturn(): void;
  /** Absent where the visit cannot become the position. */
  onContinue?: () => void;
}

/** The buttons that end a visit, in the Reader, the Player and a lesson. */
export function VisitButtons({ positionText, onReturn, onContinue }: VisitButtonsProps): ReactElement {
  useAnnouncement(`Your place is kept at ${positionText}`);
  return (
    <Row gap="sm" justify="center">
      <Button
        isAdvancing
        isSmall
        isCompact
        variant="secondary"
        icon="arrow-undo"
        label={`Return to ${positionText}`}
        style={styles.button}
        onPress={onReturn}
      />
      {onContinue && (
        <Button
          isAdvancing
          isSmall
          isCompact
          variant="secondary"
          label="Continue here"
          style={styles.button}
          onPress={onContinue}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1, paddingHorizontal: SPACING.md } });
