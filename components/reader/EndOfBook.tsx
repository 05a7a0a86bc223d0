import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatAuthorNames } from '@/domain/catalog';
import { useNextItem } from '@/hooks/reader/use-next-item';
import type { ReaderSession } from '@/services/reader/reader-session';

import { type ItemActions, ItemRow } from '../catalog/ItemRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Celebration } from '../ui/Celebration';
import { FixedContent } from '../ui/FixedContent';
import { ScrollContent } from '../ui/ScrollContent';
import { Sheet } from '../ui/Sheet';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface EndOfBookProps extends ItemActions {
  session: ReaderSession;
  onDone(): void;
}

function EndOfBookSheet({ session: { title, position }, onDone, ...itemActions }: EndOfBookProps): ReactElement {
  const next = useNextItem(title);
  return (
    <Sheet isTitleHidden title="Finished" height="full" onClose={() => position.dismissEnd()}>
      <ScrollContent>
        <Column gap="xxl" justify="center" style={{ flexGrow: 1 }}>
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
          {next && (
            <Card gap="xs">
              <Text variant="label" color="accent">
                {next.reason}
              </Text>
              <ItemRow item={next.item} {...itemActions} />
            </Card>
          )}
        </Column>
      </ScrollContent>
      <FixedContent>
        <Row gap="sm">
          <Button fill variant="secondary" label="Keep reading" onPress={() => position.dismissEnd()} />
          <Button fill label="Done" onPress={onDone} />
        </Row>
      </FixedContent>
    </Sheet>
  );
}

/** Appears when the member turns past the last page of the main text. */
export function EndOfBook(props: EndOfBookProps): ReactElement | null {
  const isShown = useStore(props.session.position.store, (state) => state.isEndShown);
  return isShown ? <EndOfBookSheet {...props} /> : null;
}
