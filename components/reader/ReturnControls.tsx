import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SIZES, SPACING } from '@/constants/layout';
import { convertOffsetToPercent } from '@/domain/reader/ebook-position';
import type { ReaderSession } from '@/services/reader/reader-session';
import { isAfterMainText } from '@/services/reader/reading-position';
import { getReadableText } from '@/services/sample/sample-text';

import { VisitButtons } from '../progress/VisitButtons';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { Touchable } from '../ui/Touchable';

interface SessionProps {
  session: ReaderSession;
}

/** Returns "62%", or null when there is no position to return to. */
function useReturnPercentText({ title, position }: ReaderSession): string | null {
  const returnTarget = useStore(position.store, (state) => state.returnTarget);
  return returnTarget && `${Math.floor(convertOffsetToPercent(getReadableText(title), returnTarget.offset))}%`;
}

function useCanContinue({ title, position }: ReaderSession): boolean {
  return useStore(
    position.store,
    ({ isVisiting, location }) => isVisiting && location !== null && !isAfterMainText(title.ebook, location),
  );
}

/** The buttons beside the slider that undo a jump, or end a visit. */
export function ReturnControls({ session }: SessionProps): ReactElement | null {
  const { position } = session;
  const percentText = useReturnPercentText(session);
  const canContinue = useCanContinue(session);
  if (percentText === null) return null;

  return (
    <>
      <Touchable
        isAdvancing
        aria-label={`Return to ${percentText}`}
        style={styles.returnButton}
        onPress={() => position.goToReturnTarget()}
      >
        <Icon name="arrow-undo" size="sm" color="accent" />
        <Text isCompact variant="captionStrong" color="accent">
          {percentText}
        </Text>
      </Touchable>
      {canContinue && (
        <TextButton isAdvancing isSmall label="Continue here" onPress={() => position.continueFromLocation()} />
      )}
    </>
  );
}

/** The full-width form of `ReturnControls`, shown during a visit while the other controls are hidden. */
export function ReaderVisitBar({ session }: SessionProps): ReactElement | null {
  const { position } = session;
  const percentText = useReturnPercentText(session);
  const canContinue = useCanContinue(session);
  if (percentText === null) return null;

  return (
    <VisitButtons
      positionText={percentText}
      onReturn={() => position.goToReturnTarget()}
      onContinue={canContinue ? () => position.continueFromLocation() : undefined}
    />
  );
}

const styles = StyleSheet.create({
  returnButton: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
