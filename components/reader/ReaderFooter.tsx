import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SIZES, SPACING } from '@/constants/layout';
import { formatDuration } from '@/domain/common/format';
import { convertOffsetToPercent, convertPercentToOffset } from '@/domain/reader/ebook-position';
import type { ControlsVisibility } from '@/hooks/reader/use-controls-visibility';
import { useReaderLocation } from '@/hooks/reader/use-reader-session';
import type { ReaderSession } from '@/services/reader/reader-session';
import { estimateChapterRemainingSec, getChapterName, getLocationPercent } from '@/services/reader/reading-position';

import { CollapsedBar, FooterBar } from './ReaderBar';
import { Icon } from '../ui/Icon';
import { Slider } from '../ui/Slider';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A screen reader takes over the taps and swipes that turn pages. */
const PAGE_ACTIONS = [
  { name: 'nextPage', label: 'Next page' },
  { name: 'previousPage', label: 'Previous page' },
];

interface ReaderFooterProps extends ControlsVisibility {
  session: ReaderSession;
  /** Controls beside the position. */
  children: ReactNode;
}

function UndoJumpButton({ session: { title, position } }: { session: ReaderSession }): ReactElement | null {
  const returnTarget = useStore(position.store, (state) => state.returnTarget);
  if (!returnTarget) return null;
  const label = `${Math.floor(convertOffsetToPercent(title.ebook, returnTarget.offset))}%`;
  return (
    <Touchable aria-label={`Return to ${label}`} style={styles.undoButton} onPress={() => position.undoJump()}>
      <Icon name="arrow-undo" size="sm" color="accent" />
      <Text isCompact variant="captionStrong" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

export function ReaderFooter({ session, areControlsShown, onShowControls, children }: ReaderFooterProps): ReactElement {
  const { title, page, position } = session;
  const { ebook } = title;
  const location = useReaderLocation(session);
  const [draggedPercent, setDraggedPercent] = useState<number | null>(null);
  if (!location) return <FooterBar />;

  const percent = Math.floor(getLocationPercent(ebook, location));
  const remainingText = `${formatDuration(estimateChapterRemainingSec(ebook, location.offset))} left in chapter`;
  if (!areControlsShown) {
    return <CollapsedBar bar="footer" text={`${percent}% · ${remainingText}`} onPress={onShowControls} />;
  }

  // 100 percent is the last page of the main text, not the first page after it.
  const getOffset = (value: number): number =>
    Math.min(convertPercentToOffset(ebook, value), ebook.mainTextEndOffset - 1);

  function handleSlidingComplete(value: number): void {
    setDraggedPercent(null);
    if (value !== percent) position.goToTarget({ offset: getOffset(value) }, 'jump');
  }

  return (
    <FooterBar>
      <Row gap="md">
        <Slider
          label="Position in book"
          minimumValue={0}
          maximumValue={100}
          step={1}
          value={percent}
          valueText={`${percent}%`}
          style={styles.slider}
          onSlidingStart={setDraggedPercent}
          onValueChange={(value) => setDraggedPercent((current) => (current === null ? null : value))}
          onSlidingComplete={handleSlidingComplete}
        />
        <UndoJumpButton session={session} />
      </Row>
      <Row fill gap="sm" style={styles.status}>
        <Column
          fill
          accessible
          accessibilityActions={PAGE_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            page.sendCommand({ type: 'turnPage', isForward: nativeEvent.actionName === 'nextPage' })
          }
        >
          <Text isCompact variant="captionStrong">{`${draggedPercent ?? percent}%`}</Text>
          <Text isCompact variant="footnote" color="secondaryText" numberOfLines={1}>
            {draggedPercent === null ? remainingText : getChapterName(ebook, getOffset(draggedPercent))}
          </Text>
        </Column>
        {children}
      </Row>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
  undoButton: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  status: { marginBottom: SPACING.sm },
});
