import type { PageStyle, ReaderCommand } from '@/domain/reader/reader-protocol';

import { Book } from './book';
import { BookFile } from './book-file';
import { BookSearch } from './book-search';
import { BookView } from './book-view';
import { postEvent } from './bridge';
import { openPublication } from './foliate-adapter';
import { createFontFace } from './fonts';
import { listenForSelection } from './selection';
import { listenForSwipes } from './swipes';
import { listenForKeys, listenForMarginTaps, listenForSectionTaps } from './taps';
import { openZipArchive } from './zip-archive';

function createInteractiveView(book: Book, style: PageStyle): BookView {
  const view = new BookView(book, style, (displayed) => {
    listenForSectionTaps(view, displayed);
    listenForSwipes(view, displayed.section.document);
    listenForKeys(view, displayed.section.document);
    listenForSelection(displayed.section, (cfiRange) => view.sections.findHighlightOverlap(cfiRange));
  });
  return view;
}

/** Carries out the app's commands. Fonts and style arrive first, while the app is still fetching the book. */
export class ReaderPage {
  private fontFaces: FontFace[] = [];
  private style: PageStyle | null = null;
  private file: BookFile | null = null;
  private opening: Promise<void> | null = null;
  private view: BookView | null = null;
  private search: BookSearch | null = null;

  async handleCommand(command: ReaderCommand): Promise<void> {
    switch (command.type) {
      case 'setFonts':
        this.fontFaces = command.files.map(createFontFace);
        return this.view?.sections.setFontFaces(this.fontFaces);
      case 'setStyle':
        return this.setStyle(command.style);
      case 'openBook':
        this.opening = this.openBook(command);
        return this.opening;
      case 'receiveBlocks':
        return this.file?.receiveBlocks(command.firstIndex, command.base64);
      case 'goToTarget':
        await this.opening;
        return this.view?.goToTarget(command.target, command.cause);
      case 'turnPage':
        return this.view?.turnPage(command.isForward);
      case 'setHighlights':
        return this.view?.setHighlights(command.highlights);
      case 'clearSelection':
        return this.view?.sections.clearSelection();
      case 'searchBook':
        return this.searchBook(command.query);
      case 'markSpokenSentence':
        if (this.view) this.view.isNarrating = command.cfiRange !== null && !command.isPaused;
        return this.view?.sections.markSpokenSentence(command.cfiRange);
      case 'followNarration':
        return this.view?.followNarration(command.narration);
    }
  }

  private setStyle(style: PageStyle): void {
    for (const [name, color] of Object.entries(style.colors)) {
      document.documentElement.style.setProperty(`--${name}-color`, color);
    }
    this.style = style;
    void this.view?.setStyle(style);
  }

  private async openBook(command: Extract<ReaderCommand, { type: 'openBook' }>): Promise<void> {
    this.file = new BookFile(command.fileBytes);
    const book = new Book(await openPublication(await openZipArchive(this.file)), command.sectionCharacterCounts);
    this.search = new BookSearch(book);
    if (!this.style) throw new Error('command "setStyle" must precede "openBook"');
    this.view = createInteractiveView(book, this.style);
    this.view.sections.setFontFaces(this.fontFaces);
    await this.view.goToTarget(command.target, command.cause);

    listenForMarginTaps(this.view);
    listenForSwipes(this.view, document);
    listenForKeys(this.view, document);
  }

  private async searchBook(query: string): Promise<void> {
    postEvent({ type: 'searchFinished', query, matches: (await this.search?.findMatches(query)) ?? [] });
  }
}
