import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '@/constants/layout';
import { formatDuration } from '@/domain/common/format';
import { convertPercentToOffset } from '@/domain/reader/ebook-position';
import type { ControlsVisibility } from '@/hooks/reader/use-controls-visibility';
import { useIsSliderLocked } from '@/hooks/reader/use-is-slider-locked';
import { useReaderLocation } from '@/hooks/reader/use-reader-session';
import type { ReaderSession } from '@/services/reader/reader-session';
import { estimateChapterRemainingSec, getChapterName, getLocationPercent } from '@/services/reader/reading-position';
import { getOpenSample } from '@/services/sample/edition';
import { getReadableText } from '@/services/sample/sample-text';

import { CollapsedBar, FooterBar } from './ReaderBar';
import { ReaderVisitBar, ReturnControls } from './ReturnControls';
import { Slider } from '../ui/Slider';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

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

export function ReaderFooter({ session, areControlsShown, onShowControls, children }: ReaderFooterProps): ReactElement {
  const { title, page, position } = session;
  const ebook = getReadableText(title);
  const location = useReaderLocation(session);
  const isVisiting = useStore(position.store, (state) => state.isVisiting);
  const isSliderLocked = useIsSliderLocked(session);
  const [draggedPercent, setDraggedPercent] = useState<number | null>(null);
  if (!location) return <FooterBar />;

  const percent = Math.floor(getLocationPercent(ebook, location));
  const percentUnit = getOpenSample(title) ? '% of sample' : '%';
  const remainingText = `${formatDuration(estimateChapterRemainingSec(title.ebook, location.offset))} left in chapter`;
  if (!areControlsShown) {
    const text = `${percent}${percentUnit} · ${remainingText}`;
    if (!isVisiting) return <CollapsedBar bar="footer" text={text} onPress={onShowControls} />;
    return (
      <FooterBar>
        <ReaderVisitBar session={session} />
        <CollapsedBar bar="footerRow" text={text} onPress={onShowControls} />
      </FooterBar>
    );
  }

  const statusText = isVisiting ? 'Your place is kept' : remainingText;
  // 100 percent is the last page of the main text, not the first page after it.
  const getOffset = (value: number): number =>
    Math.min(convertPercentToOffset(ebook, value), ebook.mainTextEndOffset - 1);

  function handleSlidingComplete(value: number): void {
    setDraggedPercent(null);
    if (value !== percent) position.slideToOffset(getOffset(value));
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
          valueText={`${percent}${percentUnit}`}
          style={[styles.slider, isSliderLocked && styles.locked]}
          onSlidingStart={setDraggedPercent}
          onValueChange={(value) => setDraggedPercent((current) => (current === null ? null : value))}
          onSlidingComplete={handleSlidingComplete}
        />
        <ReturnControls session={session} />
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
          <Text
            isCompact
            variant="captionStrong"
            numberOfLines={1}
          >{`${draggedPercent ?? percent}${percentUnit}`}</Text>
          <Text isCompact variant="footnote" color="secondaryText" numberOfLines={1}>
            {draggedPercent === null ? statusText : getChapterName(ebook, getOffset(draggedPercent))}
          </Text>
        </Column>
        {children}
      </Row>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1 },
  locked: { pointerEvents: 'none' },
  status: { marginBottom: SPACING.sm },
});
