import { getSectionIndex } from '@/domain/reader/cfi';
import type { HighlightOverlap, PageHighlight } from '@/domain/reader/reader-protocol';
import type { OffsetRange } from '@/epub/text-index';

import { MarkLayer } from './mark-layer';
import type { DisplayedSection } from './renderer';
import type { Section } from './section';
import { SectionHighlights } from './section-highlights';
import { hasSelection } from './selection';

interface MarkedSection extends DisplayedSection {
  highlights: SectionHighlights;
}

/** Gives each section that the renderer has loaded the current fonts, highlights and marks. */
export class DisplayedSections {
  private readonly displayedByIndex = new Map<number, MarkedSection>();
  private fontFaces: readonly FontFace[] = [];
  private highlights: readonly PageHighlight[] = [];
  private spokenCfiRange: string | null = null;

  addSection(section: Section): DisplayedSection {
    const displayed = { section, marks: new MarkLayer(section), highlights: this.selectHighlights(section) };
    this.displayedByIndex.set(section.entry.index, displayed);
    this.setFontFaces(this.fontFaces);
    this.markRange('sentence', this.spokenCfiRange);
    return displayed;
  }

  removeSection(sectionIndex: number): void {
    this.displayedByIndex.delete(sectionIndex);
  }

  findSection(cfi: string): Section | undefined {
    return this.displayedByIndex.get(getSectionIndex(cfi))?.section;
  }

  setFontFaces(fontFaces: readonly FontFace[]): void {
    this.fontFaces = fontFaces;
    for (const { section } of this.displayedByIndex.values()) {
      for (const fontFace of fontFaces) section.document.fonts.add(fontFace);
    }
  }

  setHighlights(highlights: readonly PageHighlight[]): void {
    this.highlights = highlights;
    for (const displayed of this.displayedByIndex.values()) {
      displayed.highlights = this.selectHighlights(displayed.section);
    }
  }

  drawNearbyHighlights(visibleOffsets: OffsetRange): void {
    for (const { marks, highlights } of this.displayedByIndex.values()) {
      marks.setMarks('highlight', highlights.selectNearRange(visibleOffsets));
    }
  }

  findHighlightOverlap(cfiRange: string): HighlightOverlap | undefined {
    return this.displayedByIndex.get(getSectionIndex(cfiRange))?.highlights.findOverlap(cfiRange);
  }

  markSpokenSentence(cfiRange: string | null): void {
    this.spokenCfiRange = cfiRange;
    // Both marks have the same colour.
    if (cfiRange) this.markRange('passage', null);
    this.markRange('sentence', cfiRange);
  }

  markPassage(cfiRange: string | null): void {
    this.markRange('passage', cfiRange === this.spokenCfiRange ? null : cfiRange);
  }

  hasSelection(): boolean {
    return [...this.displayedByIndex.values()].some(({ section }) => hasSelection(section.document));
  }

  clearSelection(exceptSection?: Section): void {
    for (const { section } of this.displayedByIndex.values()) {
      if (section !== exceptSection) section.document.getSelection()?.removeAllRanges();
    }
  }

  private markRange(kind: 'passage' | 'sentence', cfiRange: string | null): void {
    for (const [sectionIndex, { marks }] of this.displayedByIndex) {
      marks.setMarkedRange(kind, getSectionIndex(cfiRange ?? '') === sectionIndex ? cfiRange : null);
    }
  }

  private selectHighlights(section: Section): SectionHighlights {
    const highlights = this.highlights.filter(({ cfiRange }) => getSectionIndex(cfiRange) === section.entry.index);
    return new SectionHighlights(section, highlights);
  }
}
