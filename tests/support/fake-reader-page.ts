import { useEffect, useImperativeHandle } from 'react';

import { getSectionIndex } from '@/domain/reader/cfi';
import {
  type LocationCause,
  type ReaderCommand,
  readerCommandSchema,
  type ReaderEvent,
  type ReaderTarget,
} from '@/domain/reader/reader-protocol';
import type { ReaderViewProps } from '@/services/reader/reader-view';

const SECTION_LENGTH = 1000;
const PAGE_LENGTH = 100;

function buildParagraphPath(offset: number) {
  return `/6/${2 * Math.floor(offset / SECTION_LENGTH) + 2}!/4/2`;
}

/** The CFI of a whole-book offset in the book of `buildTitle`, whose sections are one paragraph each. */
export function buildCfi(offset: number) {
  return `epubcfi(${buildParagraphPath(offset)}/1:${offset % SECTION_LENGTH})`;
}

export function buildCfiRange(startOffset: number, length: number) {
  const start = startOffset % SECTION_LENGTH;
  return `epubcfi(${buildParagraphPath(startOffset)},/1:${start},/1:${start + length})`;
}

/** Sixty sentences of 50 characters and 3 seconds each. */
export function buildSyncMap() {
  return Array.from({ length: 60 }, (_, index) => ({
    cfiRange: buildCfiRange(index * 50, 49),
    text: `Sentence ${index}.`,
    startSec: index * 3,
    endSec: index * 3 + 3,
  }));
}

/** Speaks the Reader's protocol for the book of `buildTitle`, at 100 characters a page. */
export class FakeReaderPage {
  readonly commands: ReaderCommand[] = [];
  /** The reading position. */
  offset = 0;
  private sendMessage: ReaderViewProps['onMessage'] = () => {};

  readonly ReaderView = createReaderView(this);

  startPage(sendMessage = this.sendMessage) {
    this.sendMessage = sendMessage;
    queueMicrotask(() => this.postEvent({ type: 'pageStarted' }));
  }

  postEvent(event: ReaderEvent) {
    this.sendMessage(JSON.stringify(event));
  }

  /** Several views can run at once. Events go through the `sendMessage` of the one that last received `openBook`. */
  postMessage(message: string, sendMessage = this.sendMessage) {
    const command = readerCommandSchema.parse(JSON.parse(message));
    this.commands.push(command);
    if (command.type === 'openBook') this.sendMessage = sendMessage;
    if (sendMessage !== this.sendMessage) return;
    queueMicrotask(() => {
      if (command.type === 'openBook' || command.type === 'goToTarget') this.showTarget(command.target, command.cause);
      if (command.type === 'turnPage') this.turnPage(command.isForward);
    });
  }

  getLastCommand<Type extends ReaderCommand['type']>(type: Type) {
    return this.commands.findLast(
      (command): command is Extract<ReaderCommand, { type: Type }> => command.type === type,
    );
  }

  turnPage(isForward = true) {
    this.showOffset(this.offset - (this.offset % PAGE_LENGTH) + (isForward ? PAGE_LENGTH : -PAGE_LENGTH), 'turn');
  }

  private showTarget({ offset = 0, ...target }: ReaderTarget, cause: LocationCause) {
    const cfi = target.pageCfi ?? target.cfi;
    const sectionOffset = Number(cfi?.match(/:(\d+)/)?.[1] ?? 0);
    this.showOffset(cfi ? getSectionIndex(cfi) * SECTION_LENGTH + sectionOffset : offset, cause);
  }

  showOffset(offset: number, cause: LocationCause) {
    this.offset = offset;
    const startOffset = offset - (offset % PAGE_LENGTH);
    const endOffset = startOffset + PAGE_LENGTH;
    const cfis = { cfi: buildCfi(offset), startCfi: buildCfi(startOffset), endCfi: buildCfi(endOffset - 1) };
    const location = { ...cfis, offset, startOffset, endOffset, excerpt: `Text at ${startOffset}` };
    this.postEvent({ type: 'locationChanged', location, cause });
  }
}

function createReaderView(page: FakeReaderPage) {
  return function FakeReaderView({ ref, onMessage }: ReaderViewProps): null {
    useImperativeHandle(ref, () => ({ postMessage: (message) => page.postMessage(message, onMessage) }));
    useEffect(() => queueMicrotask(() => onMessage(JSON.stringify({ type: 'pageStarted' }))), [onMessage]);
    return null;
  };
}
