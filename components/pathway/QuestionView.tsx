import type { ReactElement } from 'react';

import type { Question } from '@/domain/pathway/assessment-questions';
import { useAnnouncement } from '@/hooks/feedback/use-announcement';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';

import { Card } from '../ui/Card';
import { SelectionIcon } from '../ui/SelectionIcon';
import { Slider } from '../ui/Slider';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface QuestionViewProps {
  question: Question;
  value: number | undefined;
  onChange(value: number): void;
}

function ChoiceAnswer({ question, value, onChange }: QuestionViewProps): ReactElement {
  return (
    <Column role="radiogroup" gap="md">
      {question.options.map(({ label }, index) => {
        const isSelected = index === value;
        return (
          <Touchable key={label} role="radio" aria-checked={isSelected} onPress={() => onChange(index)}>
            <Card outline={isSelected ? 'accent' : undefined}>
              <Row gap="md" justify="space-between">
                <Text variant="bodyStrong">{label}</Text>
                <SelectionIcon isSelected={isSelected} />
              </Row>
            </Card>
          </Touchable>
        );
      })}
    </Column>
  );
}

function SliderAnswer({ question: { prompt, options }, value = 0, onChange }: QuestionViewProps): ReactElement {
  const valueText = options[value]?.label ?? '';
  return (
    <Card padding="xl" gap="sm">
      <Text variant="caption" color="secondaryText" align="center">
        How often is this true?
      </Text>
      <Text variant="title" color="accent" align="center">
        {valueText}
      </Text>
      <Slider
        label={prompt}
        value={value}
        valueText={valueText}
        minimumValue={0}
        maximumValue={options.length - 1}
        step={1}
        onValueChange={(position) => onChange(Math.round(position))}
      />
      <Row aria-hidden justify="space-between">
        {[options[0], options.at(-1)].map((option) => (
          <Text key={option?.label} variant="caption" color="secondaryText">
            {option?.label}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

export function QuestionView(props: QuestionViewProps): ReactElement {
  const { kind, sectionName, prompt } = props.question;
  const isNarrow = useIsNarrowWindow();
  useAnnouncement(prompt);

  return (
    <Column gap="xxl">
      <Column gap="md">
        <Text variant="label" color="accent">
          {sectionName}
        </Text>
        <Text role="heading" variant={isNarrow ? 'title' : 'largeTitle'}>
          {prompt}
        </Text>
      </Column>
      {kind === 'choice' ? <ChoiceAnswer {...props} /> : <SliderAnswer {...props} />}
    </Column>
  );
}
