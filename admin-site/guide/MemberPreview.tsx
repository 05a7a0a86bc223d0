import { Group, Stack, Text } from '@mantine/core';
import {
  IconArrowUp,
  IconBook,
  IconBooks,
  IconDirections,
  IconFlag,
  IconHeadphones,
  IconHome,
  IconSchool,
  IconSearch,
  IconSparkles,
} from '@tabler/icons-react';
import type { ReactElement } from 'react';

import { ICON_SIZES } from '@/constants/layout';
import { formatQuotation } from '@/domain/companion/companion';
import type { DraftIdea, DraftSection } from '@/domain/guide/guide-draft';
import { findSituation } from '@/domain/situations/taxonomy';

import { useGuide } from './GuideContext';
import classes from './preview.module.css';
import { CitationSource, QuotationText } from '../ui/Citation';
import { SectionLabel } from '../ui/SectionLabel';

const TAB_ICONS = {
  Home: IconHome,
  Catalog: IconSearch,
  Pathway: IconDirections,
  Companion: IconSparkles,
  Library: IconBooks,
};

function GuideLabel(): ReactElement {
  const { draft } = useGuide();
  return (
    <Group gap="xs" c="dimmed">
      <IconSchool size={ICON_SIZES.xs} aria-hidden />
      <SectionLabel>{draft.draftedBy === 'ai' ? 'Study guide · AI-drafted' : 'Study guide'}</SectionLabel>
    </Group>
  );
}

function IdeaReply({ section, idea }: { section: DraftSection; idea: DraftIdea }): ReactElement {
  const { item } = useGuide();
  const situation = findSituation(idea.situations[0] ?? section.situations[0] ?? '');
  return (
    <>
      <p className={classes.question}>{situation?.label ?? `What’s the idea in “${section.name}”?`}</p>
      {situation && (
        <Group gap="xs" wrap="nowrap">
          <IconSparkles size={ICON_SIZES.md} color="var(--site-accent)" aria-hidden />
          <Text>
            This sounds like <b>{situation.name}</b>.
          </Text>
        </Group>
      )}
      <Stack gap="sm" className={classes.card}>
        <GuideLabel />
        <Text ff="heading" fz="h3" lh="h3" fw={600}>
          {idea.headline || 'Your idea'}
        </Text>
        {idea.explanation && <Text c="dimmed">{idea.explanation}</Text>}
        {idea.quotation && (
          <QuotationText>
            {formatQuotation({ snippet: idea.quotation, isStartCut: false, isEndCut: false })}
          </QuotationText>
        )}
        <CitationSource item={item} sectionName={section.name} />
        <div className={classes.buttons}>
          {item.hasEbook && (
            <span>
              <IconBook size={ICON_SIZES.sm} aria-hidden /> Read
            </span>
          )}
          {(item.hasAudio || item.kind === 'course') && (
            <span>
              <IconHeadphones size={ICON_SIZES.sm} aria-hidden /> Listen
            </span>
          )}
          <span>
            <IconFlag size={ICON_SIZES.sm} aria-hidden /> Try this
          </span>
        </div>
      </Stack>
    </>
  );
}

function SummaryReply({ question, summary }: { question: string; summary: string }): ReactElement {
  return (
    <>
      <p className={classes.question}>{question}</p>
      <Stack gap="sm" className={classes.card}>
        <GuideLabel />
        <Text c={summary ? undefined : 'dimmed'}>{summary || 'The summary appears here as you write it.'}</Text>
      </Stack>
    </>
  );
}

function Reply(): ReactElement {
  const { draft, item, itemSections, selection } = useGuide();
  const itemSection = itemSections[selection.sectionIndex ?? -1];
  const section = draft.sections.find(({ index }) => index === selection.sectionIndex);
  const idea = section?.ideas.find(({ id }) => id === selection.ideaId);

  if (section && idea) return <IdeaReply section={section} idea={idea} />;
  if (itemSection) {
    return <SummaryReply question={`Summarize “${itemSection.name}”`} summary={section?.summary ?? ''} />;
  }
  return <SummaryReply question={`What is “${item.name}” about?`} summary={draft.summary} />;
}

/** An approximation of the app's Companion screen, whose components need React Native. */
export function MemberPreview(): ReactElement {
  return (
    <section aria-label="As members see it" className={classes.preview}>
      <SectionLabel ta="center" mb="xs">
        As members see it
      </SectionLabel>
      <div className={classes.phone}>
        <Stack gap="sm" p="md" flex={1}>
          <div>
            <Text ff="heading" fz="h2" lh="h2" fw={600}>
              Companion
            </Text>
            <Text size="sm" c="accent" fw={600}>
              Whole library
            </Text>
          </div>
          <Reply />
          <div className={classes.composer}>
            Ask a follow-up
            <IconArrowUp size={ICON_SIZES.md} aria-hidden />
          </div>
        </Stack>
        <div className={classes.tabs}>
          {Object.entries(TAB_ICONS).map(([label, TabIcon]) => (
            <span key={label} data-current={label === 'Companion'}>
              <TabIcon size={ICON_SIZES.lg} aria-hidden />
              {label}
            </span>
          ))}
        </div>
      </div>
    </section>
  );
}
