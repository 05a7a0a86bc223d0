import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatAuthorNames, type Title } from '@/domain/catalog/catalog';
import { useNextItem } from '@/hooks/catalog/use-next-item';
import { useAnnouncement } from '@/hooks/feedback/use-announcement';

import { type ItemActions, ItemRow } from './ItemRow';
import { TryThisCard } from '../practice/TryThisCard';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Celebration } from '../ui/Celebration';
import { FixedContent } from '../ui/FixedContent';
import { ScrollContent } from '../ui/ScrollContent';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface FinishedTitleProps extends ItemActions {
  title: Title;
  /** Returns to the Reader or the Player. */
  returnAction: { label: string; onPress(): void };
  onDone(): void;
  /** Called before the Try this sheet opens. */
  onTry?(): void;
}

/** The end state of an ebook or audiobook, with a suggested next item. */
export function FinishedTitle({
  title,
  returnAction,
  onDone,
  onTry,
  ...itemActions
}: FinishedTitleProps): ReactElement {
  const suggestion = useNextItem(title);
  useAnnouncement(`You finished ${title.name}`);

  return (
    <>
      <ScrollContent gap="lg" contentContainerStyle={styles.content}>
        <Column gap="sm">
          <Celebration />
          <Text variant="label" color="goldText" align="center">
            You finished
          </Text>
          <Text role="heading" variant="largeTitle" align="center" numberOfLines={3}>
            {title.name}
          </Text>
          <Text color="secondaryText" align="center">
            {formatAuthorNames(title)}
          </Text>
        </Column>
        <TryThisCard title={title} onPress={onTry} />
        {suggestion && (
          <Card gap="xs">
            <Text variant="label" color="accent">
              {suggestion.reason}
            </Text>
            <ItemRow item={suggestion.item} {...itemActions} />
          </Card>
        )}
      </ScrollContent>
      <FixedContent>
        <Row gap="sm">
          <Button fill variant="secondary" {...returnAction} />
          <Button fill label="Done" onPress={onDone} />
        </Row>
      </FixedContent>
    </>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
