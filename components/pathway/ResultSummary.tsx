import type { ReactElement } from 'react';

import { CAIRN_WIDTHS } from '@/constants/cairn';
import { useHasLargeText } from '@/hooks/theme/use-has-large-text';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import type { AssessmentResult } from '@/services/pathway/assessment-result';

import { Cairn } from './Cairn';
import { describeGrowthEdge, describeStrength } from './result-wording';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** A link to the full result, with its strength and its growth edge. */
export function ResultSummary({ result, onPress }: { result: AssessmentResult; onPress(): void }): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const hasLargeText = useHasLargeText();
  const FindingGroup = hasLargeText ? Column : Row;
  const findings = [
    { ...describeStrength(result), rating: result.highest.rating },
    { ...describeGrowthEdge(result), rating: result.lowest.rating },
  ];
  const findingsText = findings.map(({ label, title }) => `${label}: ${title}`).join('. ');

  return (
    <Touchable aria-label={`Self-assessment result. ${findingsText}`} onPress={onPress}>
      <Column gap="sm">
        <Row gap="xs" justify="space-between">
          <Text variant="label" color="secondaryText">
            Self-assessment result
          </Text>
          <Row>
            <Text variant="captionStrong" color="accent">
              See all
            </Text>
            <Icon name="chevron-forward" size="sm" color="accent" />
          </Row>
        </Row>
        <FindingGroup gap="sm">
          {findings.map(({ label, title, rating }) => (
            <Row key={label} fill={!hasLargeText} gap="sm">
              {!isNarrow && <Cairn rating={rating} width={CAIRN_WIDTHS.small} />}
              <Column fill>
                <Text variant="footnote" color="secondaryText">
                  {label}
                </Text>
                <Text variant="smallTitle">{title}</Text>
              </Column>
            </Row>
          ))}
        </FindingGroup>
      </Column>
    </Touchable>
  );
}
