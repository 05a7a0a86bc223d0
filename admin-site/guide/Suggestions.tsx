import { Anchor, Button, CloseButton, Group, Text } from '@mantine/core';
import { IconSparkles } from '@tabler/icons-react';
import { type ReactElement, type ReactNode, useId } from 'react';

import { ICON_SIZES } from '@/constants/layout';
import { formatQuotation } from '@/domain/companion/companion';
import { type DraftSection, MAX_DISMISSED_COUNT } from '@/domain/guide/guide-draft';
import { MAX_SITUATION_COUNT } from '@/domain/guide/study-guide';
import { findSituation } from '@/domain/situations/taxonomy';

import classes from './guide.module.css';
import { useGuide } from './GuideContext';
import { useSectionText, useSuggestions } from './use-section-text';
import { SectionLabel } from '../ui/SectionLabel';

interface SuggestionRowProps {
  label: string;
  /** Undefined when the section has no room for it. */
  onAccept?(): void;
  onDismiss(): void;
  children: ReactNode;
}

function SuggestionRow({ label, onAccept, onDismiss, children }: SuggestionRowProps): ReactElement {
  const id = useId();
  return (
    <Group component="li" gap="xs" wrap="nowrap" className={classes.suggestion}>
      <div id={id}>
        <Text size="xs" c="dimmed" fw={600}>
          {label}
        </Text>
        {children}
      </div>
      <Button variant="light" px="sm" aria-describedby={id} disabled={!onAccept} onClick={onAccept}>
        Accept
      </Button>
      <CloseButton aria-label="Dismiss" aria-describedby={id} onClick={onDismiss} />
    </Group>
  );
}

interface SuggestionsProps {
  section: DraftSection;
  onAcceptQuotation?(quotation: string): void;
}

export function Suggestions({ section, onAcceptQuotation }: SuggestionsProps): ReactElement | null {
  const { sectionNoun, updateSection } = useGuide();
  const { situations, dismissedSuggestions } = section;
  const { quotations, situationIds } = useSuggestions(section);
  const textQuery = useSectionText(section.index);
  const canAddSituation = situations.length < MAX_SITUATION_COUNT;

  const acceptSituation = (id: string): void => updateSection({ ...section, situations: [...situations, id] });
  const dismissSuggestion = (suggestion: string): void =>
    updateSection({
      ...section,
      dismissedSuggestions: [...dismissedSuggestions, suggestion].slice(-MAX_DISMISSED_COUNT),
    });

  if (textQuery.isError) {
    return (
      <Text role="alert" size="sm" c="danger">
        The text of this {sectionNoun} and its suggestions didn’t load.{' '}
        <Anchor component="button" inherit underline="always" onClick={() => textQuery.refetch()}>
          Retry
        </Anchor>
      </Text>
    );
  }
  if (quotations.length + situationIds.length === 0) return null;
  return (
    <section aria-label="Suggestions" className={classes.suggestions}>
      <Group gap="xs" c="accent">
        <IconSparkles size={ICON_SIZES.sm} aria-hidden />
        <SectionLabel c="accent">Suggested from this {sectionNoun}</SectionLabel>
      </Group>
      <ul>
        {quotations.map((snippet) => (
          <SuggestionRow
            key={snippet}
            label="Quotation for a new idea"
            onAccept={onAcceptQuotation && (() => onAcceptQuotation(snippet))}
            onDismiss={() => dismissSuggestion(snippet)}
          >
            <Text ff="var(--site-book-font)">{formatQuotation({ snippet, isStartCut: false, isEndCut: false })}</Text>
          </SuggestionRow>
        ))}
        {situationIds.map((id) => (
          <SuggestionRow
            key={id}
            label="Situation"
            onAccept={canAddSituation ? () => acceptSituation(id) : undefined}
            onDismiss={() => dismissSuggestion(id)}
          >
            <Text fw={600}>{findSituation(id)?.label}</Text>
          </SuggestionRow>
        ))}
      </ul>
    </section>
  );
}
