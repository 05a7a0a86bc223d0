import type { Element, Node } from '@xmldom/xmldom';

import { MAX_AUTHOR_COUNT, MAX_NAME_LENGTH, MAX_SYNOPSIS_LENGTH } from '@/domain/admin/admin-inputs';
import { truncateText } from '@/domain/common/text';

import { parseHtml } from './html-repair';
import type { PackageDocument } from './package-document';
import { extractTextBlocks } from './text-blocks';
import { TextIndex } from './text-index';
import { selectTopics } from './topics';
import { collapseWhitespace, findElements, getElementText } from './xml';

const UNKNOWN_AUTHOR_NAME = 'Unknown author';

/** A value that the package document lacks is empty, except `authors`. */
export interface EpubMetadata {
  name: string;
  authors: string[];
  narrator: string;
  /** Plain text, with a blank line between paragraphs. */
  synopsis: string;
  topics: string[];
}

function getProperties(root: Element, property: string, refinedElement?: Element): string[] {
  const refinedHref = refinedElement && `#${refinedElement.getAttribute('id')}`;
  return findElements(root, 'meta')
    .filter((meta) => meta.getAttribute('property') === property)
    .filter((meta) => !refinedHref || meta.getAttribute('refines') === refinedHref)
    .map(getElementText);
}

function getMainTitle(root: Element): string {
  const titles = findElements(root, 'title');
  return getElementText(titles.find((title) => getProperties(root, 'title-type', title).includes('main')) ?? titles[0]);
}

/** Returns MARC relator codes, from an EPUB 3 refinement or an EPUB 2 attribute. */
function getRoles(root: Element, person: Element): string[] {
  const attributeRole = person.getAttribute('opf:role');
  return attributeRole ? [attributeRole] : getProperties(root, 'role', person);
}

function getAuthors(root: Element): string[] {
  const creators = findElements(root, 'creator').filter((creator) => getElementText(creator) !== '');
  if (creators.length === 0) return [UNKNOWN_AUTHOR_NAME];

  const authors = creators.filter((creator) => {
    const roles = getRoles(root, creator);
    return roles.length === 0 || roles.includes('aut');
  });
  // An anthology credits only its editors.
  const credits = (authors.length > 0 ? authors : creators).map(getElementText);
  // Word and InDesign export all authors as one creator, separated by semicolons.
  return credits.flatMap((credit) => credit.split(/ ?; ?/)).filter(Boolean);
}

function getNarrator(root: Element): string {
  const people = [...findElements(root, 'creator'), ...findElements(root, 'contributor')];
  const narrator = people.find((person) => getRoles(root, person).includes('nrt'));
  return getProperties(root, 'media:narrator')[0] ?? getElementText(narrator);
}

/** Publishers put escaped HTML in the description. */
function getSynopsis(root: Element): string {
  const html = parseHtml(findElements(root, 'description')[0]?.textContent ?? '');
  return extractTextBlocks(html, new TextIndex<Node>(html))
    .map((block) => collapseWhitespace(block.text))
    .join('\n\n');
}

export function parseMetadata(packageDocument: PackageDocument): EpubMetadata {
  const root = findElements(packageDocument.root, 'metadata')[0] ?? packageDocument.root;
  const genres = [...getProperties(root, 'schema:genre'), ...getProperties(root, 'se:subject')];
  return {
    name: truncateText(getMainTitle(root), MAX_NAME_LENGTH),
    authors: getAuthors(root)
      .slice(0, MAX_AUTHOR_COUNT)
      .map((name) => truncateText(name, MAX_NAME_LENGTH)),
    narrator: truncateText(getNarrator(root), MAX_NAME_LENGTH),
    synopsis: truncateText(getSynopsis(root), MAX_SYNOPSIS_LENGTH),
    topics: selectTopics([...genres, ...findElements(root, 'subject').map(getElementText)]),
  };
}
