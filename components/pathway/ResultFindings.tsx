import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import type { AssessmentResult } from '@/services/pathway/assessment-result';

import { describeGrowthEdge, describeStrength } from './result-wording';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

export function ResultFindings({ result }: { result: AssessmentResult }): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const Layout = isNarrow ? Column : Row;
  return (
    <Layout gap="md" align="stretch">
      {[describeStrength(result), describeGrowthEdge(result)].map(({ label, title, message }) => (
        <Card key={label} accessible gap="xs" style={!isNarrow && styles.column}>
          <Text variant="label" color="secondaryText">
            {label}
          </Text>
          <Text variant="title">{title}</Text>
          <Text variant="caption" color="secondaryText">
            {message}
          </Text>
        </Card>
      ))}
    </Layout>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
