import { Button, Group, Stack, Text } from '@mantine/core';
import { type KeyboardEvent, type ReactElement, useEffect, useId, useMemo, useRef, useState } from 'react';

import { formatQuotation } from '@/domain/companion/companion';
import type { SectionText } from '@/domain/guide/guide-draft';

import classes from './guide.module.css';
import {
  findKeyTarget,
  findSentenceRange,
  isInRange,
  joinSentences,
  listSentences,
  readSelectedText,
  type SentenceRange,
} from './passage-selection';
import { usePassageMatch } from './use-passage-match';

interface PassagePickerProps {
  text: SectionText;
  sectionIndex: number;
  noun: 'quotation' | 'example';
  initialPassage: string;
  onChoose(passage: string): void;
}

/** A list box of sentences that is set as running text, in which the browser's own selection works too. */
export function PassagePicker({
  text,
  sectionIndex,
  noun,
  initialPassage,
  onChoose,
}: PassagePickerProps): ReactElement {
  const sentences = useMemo(() => listSentences(text), [text]);
  // `range` is null while `passage` comes from the browser's selection.
  const [{ passage, range }, setChoice] = useState(() => ({
    passage: initialPassage,
    range: findSentenceRange(sentences, initialPassage),
  }));
  const { quotation, problem } = usePassageMatch(text, sectionIndex, noun, passage);
  const listRef = useRef<HTMLDivElement>(null);
  const id = useId();
  const activeId = range ? `${id}-${range.focusIndex}` : undefined;

  useEffect(() => {
    function readSelection(): void {
      const selectedText = readSelectedText(listRef.current);
      if (selectedText) setChoice({ passage: selectedText, range: null });
    }
    document.addEventListener('selectionchange', readSelection);
    return () => document.removeEventListener('selectionchange', readSelection);
  }, []);

  useEffect(() => {
    if (activeId) document.getElementById(activeId)?.scrollIntoView({ block: 'nearest' });
  }, [activeId]);

  function selectRange(nextRange: SentenceRange): void {
    document.getSelection()?.removeAllRanges();
    setChoice({
      passage: joinSentences(sentences.filter(({ index }) => isInRange(nextRange, index))),
      range: nextRange,
    });
  }

  function handleClick(index: number): void {
    // The end of a drag is a click too.
    if (!readSelectedText(listRef.current)) selectRange({ anchorIndex: index, focusIndex: index });
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Enter' && quotation) {
      event.preventDefault();
      return onChoose(quotation.snippet);
    }
    const focusIndex = findKeyTarget(sentences, range?.focusIndex ?? -1, event.key);
    if (focusIndex === undefined) return;
    event.preventDefault();
    selectRange({ anchorIndex: event.shiftKey && range ? range.anchorIndex : focusIndex, focusIndex });
  }

  if (sentences.length === 0) return <Text c="dimmed">There is no text here to quote.</Text>;
  return (
    <Stack gap="sm">
      <Text id={`${id}-hint`} size="sm" c="dimmed">
        Click a sentence, or drag across the words. With the keyboard: arrows move, Shift adds a sentence, Enter
        chooses.
      </Text>
      <div
        ref={listRef}
        role="listbox"
        aria-label="Sentences"
        aria-multiselectable
        aria-describedby={`${id}-hint`}
        aria-activedescendant={activeId}
        tabIndex={0}
        data-autofocus
        className={classes.sectionText}
        onKeyDown={handleKeyDown}
      >
        {[...Map.groupBy(sentences, ({ paragraphIndex }) => paragraphIndex)].map(([paragraphIndex, group]) => (
          <div key={paragraphIndex} data-heading={text.paragraphs[paragraphIndex]?.isHeading}>
            {group.map(({ index, text: sentenceText }) => (
              <span
                key={index}
                id={`${id}-${index}`}
                role="option"
                aria-selected={range !== null && isInRange(range, index)}
                onClick={() => handleClick(index)}
              >
                {sentenceText}
              </span>
            ))}
          </div>
        ))}
      </div>
      <Group wrap="nowrap" className={classes.pickerFooter}>
        <Text role="status" flex={1} size="sm" c={problem ? 'danger' : 'dimmed'} lineClamp={3}>
          {quotation ? formatQuotation(quotation) : (problem ?? 'Nothing is chosen yet.')}
        </Text>
        <Button disabled={!quotation} onClick={() => quotation && onChoose(quotation.snippet)}>
          Use this {noun}
        </Button>
      </Group>
    </Stack>
  );
}
