import type { ReactElement } from 'react';

import { type ContentFormat, DEFAULT_MIN_TIERS, type Plan } from '@/domain/billing/plans';
import { formatByline, type TitleOrCourse } from '@/domain/catalog/catalog';
import { listSections } from '@/domain/catalog/sections';
import { getDailyQuestionLimit } from '@/domain/companion/companion';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import { getRequiredPlan, type PlansTrigger } from '@/services/billing/offers';

import { Cover } from '../catalog/Cover';
import { CenteredMessage } from '../ui/CenteredMessage';
import { IconCircle } from '../ui/IconCircle';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

const WORDING_BY_FORMAT: Record<ContentFormat, { verb: string; pluralNoun: string }> = {
  ebook: { verb: 'Read', pluralNoun: 'Ebooks' },
  audio: { verb: 'Listen to', pluralNoun: 'Audiobooks' },
  course: { verb: 'Take', pluralNoun: 'Courses' },
  worksheet: { verb: 'Get the worksheets for', pluralNoun: 'Worksheets' },
};

const PLAN_LIST_BY_MIN_TIER: Record<Plan, string> = {
  none: 'every account',
  explorer: 'every plan',
  strategist: 'Strategist and Visionary',
  visionary: 'Visionary',
};

interface Wording {
  overline?: string;
  title: string;
  message: string;
}

function getSampleEndWording(item: TitleOrCourse, nextSectionIndex: number | undefined): Wording {
  const overline = 'End of your free sample';
  const sections = listSections(item);
  const section = sections.find(({ index }) => index === nextSectionIndex);
  if (!section) return { overline, title: `Keep going with ${item.name}`, message: formatByline(item) };

  const noun = item.kind === 'course' ? 'Lesson' : 'Chapter';
  const numberedCount = sections.filter(({ number }) => number !== null).length;
  const position = section.number === null ? '' : `${noun} ${section.number} of ${numberedCount} · `;
  return { overline, title: `Next: ${section.name}`, message: position + item.name };
}

function getWording(trigger: PlansTrigger): Wording {
  const { item, format, reason } = trigger;
  if (reason === 'sampleEnd' && item) return getSampleEndWording(item, trigger.nextSectionIndex);
  if (reason === 'companionLimit') {
    const message = `Visionary raises your ${getDailyQuestionLimit('none')} questions a day to ${getDailyQuestionLimit('visionary')}.`;
    return { title: 'Ask more questions', message };
  }
  if (reason === 'resume') {
    return { title: 'Keep your plan', message: 'No break in access. Cancel any time.' };
  }
  if (!format) {
    return item
      ? { title: `Unlock ${item.name}`, message: 'Buy it once, or open the library with a plan.' }
      : { title: 'Choose your plan', message: 'Read, listen and learn. Cancel any time.' };
  }

  const { verb, pluralNoun } = WORDING_BY_FORMAT[format];
  const minTier = getRequiredPlan(trigger);
  const subject = minTier === DEFAULT_MIN_TIERS[format] ? `${pluralNoun} come` : 'Included';
  return {
    title: item ? `${verb} ${item.name}` : `Unlock ${pluralNoun.toLowerCase()}`,
    message: `${subject} with ${PLAN_LIST_BY_MIN_TIER[minTier]}.`,
  };
}

/** Shows the locked content of `trigger`, and the plans that include it. */
export function PlansHeadline({ trigger }: { trigger: PlansTrigger }): ReactElement {
  const { overline, title, message } = getWording(trigger);
  const isNarrowWindow = useIsNarrowWindow();
  if (!trigger.item) {
    return (
      <CenteredMessage
        illustration={
          !isNarrowWindow && (
            <IconCircle isLarge tone="gold" icon={trigger.reason === 'companionLimit' ? 'sparkles' : 'diamond'} />
          )
        }
        title={title}
        titleVariant={isNarrowWindow ? 'title' : 'largeTitle'}
        message={message}
      />
    );
  }

  return (
    <Row gap="lg">
      <Cover item={trigger.item} />
      <Column fill gap="xs">
        {overline && (
          <Text variant="label" color="secondaryText">
            {overline}
          </Text>
        )}
        <Text role="heading" variant="title" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" color="secondaryText">
          {message}
        </Text>
      </Column>
    </Row>
  );
}
