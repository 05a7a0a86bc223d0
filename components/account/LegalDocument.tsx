import type { ReactElement } from 'react';

import { Card } from '../ui/Card';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

interface LegalDocumentProps {
  title: string;
  effectiveDate: string;
  summary: string;
  sections: { heading: string; paragraphs: string[] }[];
}

export function LegalDocument({ title, effectiveDate, summary, sections }: LegalDocumentProps): ReactElement {
  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="largeTitle">
          {title}
        </Text>
        <Text variant="caption" color="tertiaryText">
          Effective {effectiveDate}
        </Text>
      </Column>
      <Card gap="sm">
        <Text variant="label" color="accent">
          In short
        </Text>
        <Text variant="quotation">{summary}</Text>
      </Card>
      {sections.map(({ heading, paragraphs }) => (
        <Column key={heading} gap="sm">
          <Text role="heading" variant="heading">
            {heading}
          </Text>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} selectable color="secondaryText">
              {paragraph}
            </Text>
          ))}
        </Column>
      ))}
    </>
  );
}
