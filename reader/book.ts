import { getSectionIndex } from '@/domain/reader/cfi';
import { findIndexAtOffset } from '@/epub/offset-search';

import type { Publication } from './foliate-adapter';
import { Section, type SpineEntry } from './section';

/** The sections of the open book, with the character counts that publishing measured. */
export class Book {
  readonly entries: SpineEntry[] = [];

  constructor(
    readonly publication: Publication,
    sectionCharacterCounts: readonly number[],
  ) {
    let startOffset = 0;
    for (const [index, { cfi }] of publication.sections.entries()) {
      this.entries.push({ index, cfi, startOffset });
      startOffset += sectionCharacterCounts[index] ?? 0;
    }
  }

  getEntry(sectionIndex: number): SpineEntry {
    const entry = this.entries[sectionIndex];
    if (!entry) throw new Error(`sectionIndex ${sectionIndex} is outside the spine`);
    return entry;
  }

  getEntryAtOffset(offset: number): SpineEntry {
    return this.getEntry(findIndexAtOffset(this.entries, offset));
  }

  findEntryOfCfi(cfi: string): SpineEntry | undefined {
    return this.entries[getSectionIndex(cfi)];
  }

  /** Parses a section without displaying it or loading its images. */
  async parseSection(entry: SpineEntry): Promise<Section> {
    const document = await this.publication.sections[entry.index]?.createDocument();
    if (!document?.body) throw new Error(`sectionIndex ${entry.index} has no body`);
    return new Section(document, entry);
  }

  /** Resolves to null for a link that leaves the spine. An unknown fragment resolves to the body. */
  async resolveLink(source: Section, href: string): Promise<{ section: Section; element: Element } | null> {
    const { sections } = this.publication;
    const [path, fragment = ''] = sections[source.entry.index]?.resolveHref(href).split('#') ?? [];
    const entry = this.entries[sections.findIndex(({ id }) => id === path)];
    if (!entry) return null;

    const section = entry === source.entry ? source : await this.parseSection(entry);
    const { document } = section;
    const element = document.getElementById(fragment) ?? document.getElementsByName(fragment)[0] ?? document.body;
    return { section, element };
  }
}
