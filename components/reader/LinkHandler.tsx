import { openURL } from 'expo-linking';
import { type ReactElement, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { truncateText } from '@/domain/common/text';
import type { Footnote } from '@/domain/reader/reader-protocol';
import { usePageEvents } from '@/hooks/reader/use-reader-session';
import type { ReaderSession } from '@/services/reader/reader-session';

import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { IconCircle } from '../ui/IconCircle';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

/** A book may not start calls, scripts or other apps' deep links. */
const PERMITTED_URL_PATTERN = /^(https?:\/\/|mailto:)/i;
const MAX_DISPLAYED_URL_LENGTH = 160;

/** Responds to the book's links: a footnote opens in a sheet, and an external link asks first. */
export function LinkHandler({ session }: { session: ReaderSession }): ReactElement | null {
  const { toasts } = useServices();
  const [footnote, setFootnote] = useState<Footnote | null>(null);
  const [externalUrl, setExternalUrl] = useState<string | null>(null);

  function visitCfi(cfi: string): void {
    setFootnote(null);
    session.position.goToTarget({ cfi }, 'visit');
  }

  function openExternalUrl(url: string): void {
    setExternalUrl(null);
    openURL(url).catch(() => toasts.showError('No app on this phone can open that link.'));
  }

  usePageEvents(session, (event) => {
    if (event.type === 'footnoteTapped') setFootnote(event.footnote);
    if (event.type === 'internalLinkTapped') visitCfi(event.cfi);
    if (event.type === 'externalLinkTapped' && PERMITTED_URL_PATTERN.test(event.url)) setExternalUrl(event.url);
  });

  if (footnote) {
    return (
      <Sheet title={`Note ${footnote.label}`} gap="lg" onClose={() => setFootnote(null)}>
        <Text selectable variant="quotation">
          {footnote.text}
        </Text>
        <Button isSmall variant="secondary" label="Show in the book" onPress={() => visitCfi(footnote.cfi)} />
      </Sheet>
    );
  }
  if (externalUrl === null) return null;

  return (
    <Dialog
      illustration={<IconCircle icon="open-outline" />}
      title="Open this link?"
      message={`It leads outside Cairnway, to ${truncateText(externalUrl, MAX_DISPLAYED_URL_LENGTH)}`}
      action={{ label: 'Open link', onPress: () => openExternalUrl(externalUrl) }}
      onClose={() => setExternalUrl(null)}
    />
  );
}
