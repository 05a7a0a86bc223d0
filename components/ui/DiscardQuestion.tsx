import { type ReactElement, useEffect } from 'react';
import { Keyboard } from 'react-native';

import { useAnnouncement } from '@/hooks/feedback/use-announcement';

import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';

const QUESTION = 'Discard what you wrote?';

/** An inline confirmation, because a dialog cannot open over a sheet. */
export function DiscardQuestion({ onKeep, onDiscard }: { onKeep(): void; onDiscard(): void }): ReactElement {
  useAnnouncement(QUESTION);
  // On a small phone the keyboard would cover the question.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <>
      <Text role="heading" variant="heading">
        {QUESTION}
      </Text>
      <Row gap="sm" align="stretch">
        <Button fill variant="danger" label="Discard" onPress={onDiscard} />
        <Button fill variant="secondary" label="Keep writing" onPress={onKeep} />
      </Row>
    </>
  );
}
