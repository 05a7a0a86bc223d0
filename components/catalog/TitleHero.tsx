import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COVER_WIDTHS, SPACING } from '@/constants/layout';
import type { Title } from '@/domain/catalog/catalog';
import { formatCount, formatDuration } from '@/domain/common/format';
import { estimateReadingSec } from '@/domain/reader/ebook-position';
import { useIsNarrowWindow } from '@/hooks/theme/use-is-narrow-window';
import { listTitleChapters } from '@/services/catalog/title-chapters';

import { Cover } from './Cover';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';

const MAX_LARGE_NAME_LENGTH = 40;

function formatLength(title: Title): string {
  const parts = [
    formatCount(listTitleChapters(title).length, 'chapter'),
    title.ebook && `${formatDuration(estimateReadingSec(title.ebook))} read`,
    title.hasAudio && `${formatDuration(title.durationSec)} listen`,
  ];
  return parts.filter(Boolean).join(' · ');
}

interface TitleHeroProps {
  title: Title;
  onOpenAuthor(authorId: string): void;
}

export function TitleHero({ title, onOpenAuthor }: TitleHeroProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const isNameLarge = !isNarrow && title.name.length <= MAX_LARGE_NAME_LENGTH;
  return (
    <Column align="center">
      <Cover item={title} width={isNarrow ? COVER_WIDTHS.xl : COVER_WIDTHS.hero} />
      <Text role="heading" variant={isNameLarge ? 'largeTitle' : 'title'} align="center" style={styles.name}>
        {title.name}
      </Text>
      <Row wrap justify="center" style={styles.authors}>
        {title.authors.map((author) => (
          <TextButton key={author.id} role="link" label={author.name} onPress={() => onOpenAuthor(author.id)} />
        ))}
      </Row>
      <Text variant="caption" color="secondaryText" align="center">
        {formatLength(title)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: SPACING.lg },
  authors: { columnGap: SPACING.lg, marginVertical: -SPACING.xs },
});
