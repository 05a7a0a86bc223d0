import { type Element, NAMESPACE } from '@xmldom/xmldom';

import { overlapsAnyRange, pruneSection, type RetainedRanges } from './prune-section';
import { findReferencedNotes } from './referenced-notes';
import { findReferencedResources } from './referenced-resources';
import type { SampleRange } from './sample-range';
import { resolveHref } from '../href';
import { readPackageDocument } from '../package-document';
import type { Book } from '../read-epub';
import { type BookLocation, createLinkResolver, type Section } from '../sections';
import { writeNormalizedEpub } from '../write-epub';
import { findElements, serializeXml } from '../xml';

const EMPTY_DOCUMENT = `<html xmlns="${NAMESPACE.HTML}"><head><title/></head><body/></html>`;
const URL_SCHEME_PATTERN = /^\s*[a-z][a-z\d+.-]*:/i;

/** Returns the XHTML of each spine item: what `range` and its notes keep of it, or else an empty document. */
function createSampleSources({ sections }: Book, range: SampleRange): Map<string, string> {
  const resolveLink = createLinkResolver(sections);
  const notes = findReferencedNotes(range, resolveLink);

  function getRetainedRanges(section: Section): RetainedRanges {
    const textRanges = range.sections.includes(section) ? [range] : [];
    return { textRanges, noteRanges: notes.filter((note) => note.section === section) };
  }

  function isRetained(target: BookLocation): boolean {
    const { textRanges, noteRanges } = getRetainedRanges(target.section);
    return overlapsAnyRange(target, [...textRanges, ...noteRanges]);
  }

  /** Such a link would open an empty page. */
  function disableLinksToRemovedText(root: Element, path: string): void {
    for (const link of findElements(root, 'a')) {
      const href = link.getAttribute('href') ?? '';
      const target = resolveLink(resolveHref(href, path));
      if (!URL_SCHEME_PATTERN.test(href) && !(target && isRetained(target))) link.removeAttribute('href');
    }
  }

  function createSource(section: Section): string {
    const ranges = getRetainedRanges(section);
    if (ranges.textRanges.length === 0 && ranges.noteRanges.length === 0) return EMPTY_DOCUMENT;
    const root = pruneSection(section, ranges);
    disableLinksToRemovedText(root, section.item.path);
    return serializeXml(root);
  }

  return new Map(sections.map((section) => [section.item.path, createSource(section)]));
}

/** Writes an EPUB that holds only `range`, its notes and their resources, at the CFIs and offsets of `book`. */
export async function writeSampleEpub(book: Book, range: SampleRange): Promise<Uint8Array> {
  const { archive } = book;
  const packageDocument = await readPackageDocument(archive);
  const { root, manifest } = packageDocument;
  for (const [index, reference] of findElements(root, 'itemref').entries()) {
    if (!range.sections.some((section) => section.index === index)) reference.setAttribute('linear', 'no');
  }

  const sourceByPath = createSampleSources(book, range);
  const resourcePaths = await findReferencedResources(archive, manifest, sourceByPath);
  const excludedPaths = manifest
    .map(({ path }) => path)
    .filter((path) => !sourceByPath.has(path) && !resourcePaths.has(path));
  return writeNormalizedEpub({ archive, packageDocument, sourceByPath, excludedPaths: new Set(excludedPaths) });
}
