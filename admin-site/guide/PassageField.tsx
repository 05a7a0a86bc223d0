import { Anchor, Group, Input, Modal, Text, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { IconLink, IconTextPlus } from '@tabler/icons-react';
import { type ReactElement, useId } from 'react';

import { ICON_SIZES } from '@/constants/layout';
import type { TitleOrCourse } from '@/domain/catalog/catalog';
import type { Quotation } from '@/domain/guide/anchored-guide';
import type { SectionText } from '@/domain/guide/guide-draft';

import classes from './guide.module.css';
import { useGuide } from './GuideContext';
import { PassagePicker } from './PassagePicker';
import { usePassageMatch } from './use-passage-match';
import { useSectionText } from './use-section-text';
import { QueryView } from '../ui/QueryView';
import { SectionLabel } from '../ui/SectionLabel';

const CONTEXT_WORD_COUNT = 9;

interface PassageFieldProps {
  noun: 'quotation' | 'example';
  sectionIndex: number;
  value: string;
  error: string | undefined;
  onChange(passage: string): void;
  /** Makes the passage optional. */
  onRemove?(): void;
}

function describeAnchor(item: TitleOrCourse, { startSec }: Quotation): string {
  if (item.kind === 'course') return 'the lesson';
  if (!item.hasEbook) return 'audio';
  return startSec === null ? 'ebook' : 'ebook and audio';
}

function PassageInContext({ text, snippet }: { text: SectionText; snippet: string }): ReactElement {
  const paragraph = text.paragraphs.find((other) => other.text.includes(snippet))?.text ?? snippet;
  const startOffset = paragraph.indexOf(snippet);
  const wordsBefore = paragraph.slice(0, startOffset).split(' ');
  const wordsAfter = paragraph.slice(startOffset + snippet.length).split(' ');
  return (
    <>
      {wordsBefore.length > CONTEXT_WORD_COUNT && '…'}
      {wordsBefore.slice(-CONTEXT_WORD_COUNT).join(' ')}
      <mark>{snippet}</mark>
      {wordsAfter.slice(0, CONTEXT_WORD_COUNT).join(' ')}
      {wordsAfter.length > CONTEXT_WORD_COUNT && '…'}
    </>
  );
}

export function PassageField({
  noun,
  sectionIndex,
  value,
  error,
  onChange,
  onRemove,
}: PassageFieldProps): ReactElement {
  const textQuery = useSectionText(sectionIndex);
  const { item, itemSections } = useGuide();
  const [isPicking, picker] = useDisclosure();
  const { quotation, problem } = usePassageMatch(textQuery.data, sectionIndex, noun, value);
  const message = error ?? problem;
  const descriptionId = useId();

  function choosePassage(passage: string): void {
    onChange(passage);
    picker.close();
  }

  return (
    <div>
      <Group gap="xs" className={classes.passageHeader}>
        <SectionLabel flex={1}>{onRemove ? `${noun} (optional)` : noun}</SectionLabel>
        {quotation && !onRemove && (
          <Text size="sm" c="accent" fw={600} className={classes.iconText}>
            <IconLink size={ICON_SIZES.sm} aria-hidden />
            Anchored in {describeAnchor(item, quotation)}
          </Text>
        )}
        {value && onRemove && (
          <Anchor component="button" size="sm" fw={600} onClick={onRemove}>
            Remove {noun}
          </Anchor>
        )}
      </Group>
      <UnstyledButton
        className={classes.passage}
        mod={{ empty: value === '', error: message !== undefined }}
        aria-label={`${value ? 'Change' : 'Choose'} the ${noun}`}
        aria-describedby={descriptionId}
        onClick={picker.open}
      >
        {quotation && textQuery.data ? <PassageInContext text={textQuery.data} snippet={quotation.snippet} /> : value}
        {value === '' && (
          <span className={classes.iconText}>
            <IconTextPlus size={ICON_SIZES.sm} aria-hidden />
            Choose the {noun} in the text
          </span>
        )}
      </UnstyledButton>
      <span id={descriptionId}>
        {message ? <Input.Error className={classes.passageError}>{message}</Input.Error> : <span hidden>{value}</span>}
      </span>
      <Modal opened={isPicking} onClose={picker.close} title={itemSections[sectionIndex]?.name} size="xl">
        <QueryView query={textQuery}>
          {(text) => (
            <PassagePicker
              text={text}
              sectionIndex={sectionIndex}
              noun={noun}
              initialPassage={quotation?.snippet ?? ''}
              onChoose={choosePassage}
            />
          )}
        </QueryView>
      </Modal>
    </div>
  );
}
