import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COVER_ASPECT_RATIO, COVER_WIDTHS } from '@/constants/layout';
import { useCatalogSearch } from '@/hooks/catalog/use-catalog-search';

import { Cover } from '../catalog/Cover';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Logo } from '../ui/Logo';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';

/** The front cover, then the two behind it. */
const COVER_TRANSFORMS = [
  { zIndex: 1 },
  { transform: [{ translateX: -64 }, { translateY: 6 }, { rotate: '-9deg' }, { scale: 0.86 }] },
  { transform: [{ translateX: 64 }, { translateY: 6 }, { rotate: '9deg' }, { scale: 0.86 }] },
] as const;

export function AssessmentPrompt({ onStart }: { onStart(): void }): ReactElement {
  const items = useCatalogSearch({}).items?.slice(0, COVER_TRANSFORMS.length) ?? [];
  return (
    <Card padding="xl" gap="md">
      <Column align="center" justify="center" style={styles.coverStack}>
        {items.length === 0 && <Logo size={COVER_WIDTHS.xl} />}
        {items.map((item, index) => (
          <View key={item.id} style={[styles.cover, COVER_TRANSFORMS[index]]}>
            <Cover item={item} width={COVER_WIDTHS.lg} />
          </View>
        ))}
      </Column>
      <Text role="heading" variant="title" align="center">
        Find your next step{'\n'}as a leader
      </Text>
      <Text color="secondaryText" align="center">
        Twelve questions, two minutes, and a free pathway made for your role.
      </Text>
      <Button label="Take the assessment" onPress={onStart} />
    </Card>
  );
}

const styles = StyleSheet.create({
  coverStack: { height: (COVER_WIDTHS.lg / COVER_ASPECT_RATIO) * 1.1 },
  cover: { position: 'absolute' },
});
